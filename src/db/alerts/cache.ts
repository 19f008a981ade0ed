import { and, eq, sql } from 'drizzle-orm';
import { compact, groupBy, keyBy, uniq } from 'es-toolkit';

import type { Role } from '../../../domain/account';
import type { Alert, AlertAction } from '../../../domain/alert';
import { maySeeAlert } from '../../../domain/permissions';
import { currentAssetId } from '../assets/queries';
import { addFiles, forgetBelongings, receiveAttachments } from '../attachments/changes';
import type { AttachedFile } from '../attachments/files';
import { restartJobs } from '../queue/attempts';
import { enqueue, jobsWhere } from '../queue/jobs';
import type { Outcome } from '../queue/types';
import { alerts, jobs } from '../schema';
import { among, idsOf, upsertRows } from '../sql';
import type { Turn } from '../store';
import { withQueuedActions } from './overlay';

type Row = typeof alerts.$inferSelect;

function rowOf(shown: Alert, held: Pick<Row, 'server' | 'version' | 'withdrawn'>, userId: string): Row {
  const { id, type, status, assetId, createdAt, assigneeId, reporterIds } = shown;
  const mine = assigneeId === userId ? 'assigned' : reporterIds.includes(userId) ? 'reported' : null;
  return { ...held, id, shown, type, status, resolved: status === 'resolved', assetId, createdAt, mine };
}

/** Takes in the server's copies, and works out again what the alerts among `ids` show. */
export async function receiveAlerts(turn: Turn, incoming: Alert[], ids = idsOf(incoming)) {
  if (ids.length === 0) return;
  const { id, server, version, withdrawn } = alerts;
  const stored = keyBy(
    await turn.db.select({ id, server, version, withdrawn }).from(alerts).where(among(id, ids)),
    (row) => row.id,
  );
  const queued = groupBy(await jobsWhere(turn, among(jobs.subjectId, ids)), (job) => job.subjectId);
  for (const alert of incoming) {
    if (alert.version < (stored[alert.id]?.version ?? 0)) continue;
    stored[alert.id] = { id: alert.id, server: alert, version: alert.version, withdrawn: false };
  }

  const rows: Row[] = [];
  const gone: string[] = [];
  for (const alertId of uniq(ids)) {
    const held = stored[alertId] ?? { server: null, version: 0, withdrawn: false };
    const shown = withQueuedActions(held.server, queued[alertId] ?? [], turn);
    if (shown && (queued[alertId] || !held.withdrawn)) rows.push(rowOf(shown, held, turn.userId));
    else gone.push(alertId);
  }
  await upsertRows(turn, alerts, rows);
  await receiveAttachments(
    turn,
    incoming.flatMap((alert) => alert.attachments),
  );
  if (gone.length === 0) return;
  await turn.db.delete(alerts).where(among(id, gone));
  await forgetBelongings(turn, gone);
}

/**
 * Restarts failed actions that the server has applied after all, from a delayed duplicate request.
 * The server acknowledges the repeat, which completes the job.
 */
export function restartAppliedActions(turn: Turn) {
  const isApplied = sql`exists (
    select 1 from alerts, json_each(alerts.server, '$.events') event
    where alerts.id = jobs.subject_id and event.value ->> 'id' = jobs.work ->> 'actionId')`;
  return restartJobs(turn, and(eq(jobs.subject, 'alert'), eq(jobs.failure, 'refused'), isApplied));
}

export async function withdrawAlerts(turn: Turn, ids: string[]) {
  if (ids.length === 0) return;
  await turn.db.update(alerts).set({ withdrawn: true }).where(among(alerts.id, ids));
  await receiveAlerts(turn, [], ids);
}

export async function withdrawAlertsBeyond(turn: Turn, role: Role) {
  if (role === 'supervisor') return;
  const held = await turn.db.select({ id: alerts.id, server: alerts.server }).from(alerts);
  await withdrawAlerts(
    turn,
    idsOf(held.filter(({ server }) => server && !maySeeAlert({ id: turn.userId, role }, server))),
  );
}

export const alertsSettled = (turn: Turn, outcomes: Outcome[]) =>
  receiveAlerts(
    turn,
    compact(outcomes.map(({ answer }) => answer.alert)),
    outcomes.map(({ job }) => job.subjectId),
  );

/** The user has read why an action was refused, and wants it all the same. */
export const rebaseActions = ({ db }: Turn, alertId: string) =>
  db
    .update(jobs)
    .set({ baseVersion: sql`(select version from alerts where id = ${alertId})` })
    .where(eq(jobs.subjectId, alertId));

export interface AlertDeed {
  alertId: string;
  actionId: string;
  action: AlertAction;
  /** The version of the alert that the user had in front of them. */
  seenVersion: number;
  added: AttachedFile[];
}

export async function actOnAlert(turn: Turn, { alertId, actionId, action, seenVersion, added }: AlertDeed) {
  const [held] = await turn.db.select({ shown: alerts.shown }).from(alerts).where(eq(alerts.id, alertId));
  if (held?.shown.events.some((event) => event.id === actionId)) return;

  const assetId =
    action.type === 'raise' && action.assetId ? await currentAssetId(turn, action.assetId) : null;
  const body = action.type === 'raise' ? { ...action, assetId } : action;
  const work = { kind: 'actOnAlert', body, actionId, at: turn.now } as const;
  const jobId = await enqueue(turn, {
    subject: 'alert',
    subjectId: alertId,
    work,
    assetId,
    baseVersion: seenVersion,
  });
  await addFiles(turn, { parentType: 'alert', parentId: alertId }, added, jobId);
  await receiveAlerts(turn, [], [alertId]);
}
