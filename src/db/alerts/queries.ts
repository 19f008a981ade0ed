import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { AlertStatus, AlertType } from '../../../domain/alert';
import { attachmentsOf } from '../attachments/files';
import { isFirstJobOf, jobsOf } from '../queue/jobs';
import { alerts, assets, jobs } from '../schema';
import type { Turn } from '../store';

export type AlertView = Awaited<ReturnType<typeof listAlerts>>[number];
export type AlertDetail = NonNullable<Awaited<ReturnType<typeof findAlert>>>;

export interface AlertFilter {
  onlyMine?: boolean;
  unresolved?: boolean;
  status?: AlertStatus;
  type?: AlertType;
  assetId?: string;
}

const views = ({ db }: Turn) =>
  db
    .select({
      alert: alerts.shown,
      mine: alerts.mine,
      withdrawn: alerts.withdrawn,
      asset: { id: assets.id, code: assets.code, name: assets.name },
      state: jobs.state,
    })
    .from(alerts)
    .leftJoin(assets, eq(assets.id, alerts.assetId))
    .leftJoin(jobs, isFirstJobOf(alerts.id));

export const listAlerts = (
  turn: Turn,
  { onlyMine, unresolved, status, type, assetId }: AlertFilter,
  limit = -1,
) =>
  views(turn)
    .where(
      and(
        onlyMine ? isNotNull(alerts.mine) : undefined,
        unresolved || status ? eq(alerts.resolved, status === 'resolved') : undefined,
        status && eq(alerts.status, status),
        type && eq(alerts.type, type),
        assetId ? eq(alerts.assetId, assetId) : undefined,
      ),
    )
    .orderBy(alerts.resolved, ...(onlyMine ? [alerts.mine] : []), desc(alerts.createdAt))
    .limit(limit);

export async function findAlert(turn: Turn, id: string) {
  const [view] = await views(turn).where(eq(alerts.id, id));
  return view ? { ...view, jobs: await jobsOf(turn, id), attachments: await attachmentsOf(turn, id) } : null;
}

export async function countOpenAlerts({ db }: Turn) {
  const [open] = await db
    .select({ mine: sql<number>`count(*)`, assigned: sql<number>`total(mine = 'assigned')` })
    .from(alerts)
    .where(and(eq(alerts.resolved, false), isNotNull(alerts.mine)));
  const [everyones] = await db
    .select({ all: sql<number>`count(*)` })
    .from(alerts)
    .where(eq(alerts.resolved, false));
  return { mine: 0, assigned: 0, all: 0, ...open, ...everyones };
}
