import { SECOND } from '../../domain/limits';
import { useNow } from './useNow';
import { useFacts } from './useSync';
import { useFetching } from './useWorkspace';

const REFRESH = 30 * SECOND;

export type Liveness = ReturnType<typeof useTelemetry>;

/** Keeps the stored telemetry fresh while the screen is open, and says how fresh it is. */
export function useTelemetry() {
  const { failing, refetch } = useFetching('telemetry', REFRESH, async ({ api, repo }) =>
    repo.assets.receiveTelemetry(await api.telemetry.latest()),
  );
  const refreshedAt = useFacts()?.telemetryRefreshedAt ?? null;
  const now = useNow();
  // Ages come from the server. The phone adds only the time since it asked, so its own clock can be wrong.
  const elapsed = refreshedAt ? Math.max(0, now - Date.parse(refreshedAt)) : Infinity;
  const status = failing ? 'notLive' : elapsed < 3 * REFRESH ? 'live' : 'connecting';
  return { status, refreshedAt, elapsed, refetch } as const;
}
