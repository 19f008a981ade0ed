import { eq, ne } from 'drizzle-orm';

import type { Organisation, Role } from '../../domain/account';
import type { RefuelDraft } from './entries/draft';
import { facts } from './schema';
import { upsertRows } from './sql';
import type { Turn } from './store';

/** The single values that are kept beside the tables. */
export interface Facts {
  organisation: Organisation | null;
  epoch: string | null;
  cursor: string | null;
  /** The role that the cached alerts were chosen for. Null until they first arrive. */
  alertsRole: Role | null;
  alertsRefreshedAt: string | null;
  telemetryRefreshedAt: string | null;
  lastSyncAt: string | null;
  /** Set while history is arriving page by page. */
  progress: { done: number; remaining: number } | null;
  /** The network or the API was unavailable at some point since the last successful pull. */
  hadOutage: boolean;
  /** The most recent sync got no valid response although the phone was online. */
  lastSyncFailed: boolean;
  /** The server was restored from a backup, and the phone has not caught up with that yet. */
  recovering: boolean;
}

const AT_FIRST: Facts = {
  organisation: null,
  epoch: null,
  cursor: null,
  alertsRole: null,
  alertsRefreshedAt: null,
  telemetryRefreshedAt: null,
  lastSyncAt: null,
  progress: null,
  hadOutage: false,
  lastSyncFailed: false,
  recovering: false,
};

const DRAFT = 'draft';

export async function readFacts({ db }: Turn): Promise<Facts> {
  const rows = await db.select().from(facts).where(ne(facts.id, DRAFT));
  return { ...AT_FIRST, ...Object.fromEntries(rows.map(({ id, value }) => [id, value])) };
}

export const noteFacts = (turn: Turn, changed: Partial<Facts>) =>
  upsertRows(
    turn,
    facts,
    Object.entries(changed).map(([id, value]) => ({ id, value })),
  );

export async function readDraft({ db }: Turn) {
  const [row] = await db.select().from(facts).where(eq(facts.id, DRAFT));
  return (row?.value ?? null) as RefuelDraft | null;
}

export const keepDraft = (turn: Turn, value: RefuelDraft | null) =>
  upsertRows(turn, facts, [{ id: DRAFT, value }]);
