import { eq } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';

import type { User } from '../../domain/account';
import {
  effectOf,
  type AlertChange,
  type AlertEvent,
  type QueuedAction,
  type Raising,
} from '../../domain/alert';
import { mayWorkOnAlert } from '../../domain/permissions';
import { forbidden, invalid, notFound, Refusal } from '../../domain/refusal';
import { assetsById, unknownAsset } from '../assets/lookUp';
import { shareEarlyUploads } from '../attachments/sharing';
import type { Queries } from '../db/connect';
import { within } from '../db/queries';
import { alertEvents, alerts, users } from '../db/schema';
import { raiseAlerts } from './raise';
import { alertFor, eventsOf, findAlert } from './read';

const isDecisive = (event: AlertEvent) => event.action === 'assigned' || event.status === 'resolved';

export async function changeAlert(tx: Queries, user: User, id: string, change: AlertChange & QueuedAction) {
  const { orgId } = user;
  const alert = await findAlert(tx, orgId, id);
  if (!alert) throw notFound('alert');

  const { fields, event } = effectOf(change);
  const history = await eventsOf(tx, orgId, [id]);
  const latest = history.findLast((past) => past.action !== 'reported');
  const repeatsLatest =
    latest?.actorId === user.id &&
    (['action', 'assigneeId', 'status', 'note'] as const).every((key) => latest[key] === event[key]);
  if (history.some((past) => past.id === change.actionId) || (!change.actionId && repeatsLatest)) return;

  const people = await tx.select().from(users).where(within(users, orgId));
  const person = (personId: string | null) => people.find((one) => one.id === personId);
  const overtaken = async (message: string) =>
    new Refusal(409, { code: 'alert_changed', message, alert: (await alertFor(tx, user, id)) ?? undefined });

  const { seenVersion = alert.version } = change;
  const unseen = history.findLast(
    (past) => past.alertVersion > seenVersion && past.actorId !== user.id && isDecisive(past),
  );
  if (unseen && (mayWorkOnAlert(user, alert) || alert.everAssignedIds.includes(user.id))) {
    const deed = unseen.assigneeId
      ? `assigned this alert to ${person(unseen.assigneeId)?.displayName}`
      : 'resolved this alert';
    throw await overtaken(`${person(unseen.actorId)?.displayName} ${deed} before your change arrived.`);
  }
  if (!mayWorkOnAlert(user, alert))
    throw forbidden('Only its assignee or a supervisor can change this alert.');
  if (event.assigneeId && !person(event.assigneeId)?.active) {
    throw invalid('An alert can only be assigned to an active colleague.', 'assigneeId');
  }
  if (alert.status === 'resolved') throw await overtaken('This alert is already resolved.');

  const everAssignedIds = uniq(compact([...alert.everAssignedIds, event.assigneeId]));
  await tx
    .update(alerts)
    .set({ ...fields, everAssignedIds })
    .where(within(alerts, orgId, eq(alerts.id, id)));
  await tx.insert(alertEvents).values({
    ...event,
    id: change.actionId,
    orgId,
    alertId: id,
    alertVersion: alert.version + 1,
    actorId: user.id,
  });
}

export async function raiseByHand(tx: Queries, { id: userId, orgId }: User, id: string, raising: Raising) {
  if (await findAlert(tx, orgId, id)) return;
  const assetId =
    raising.assetId && (await assetsById(tx, orgId, [raising.assetId])).get(raising.assetId)?.id;
  if (assetId === undefined) throw unknownAsset();
  await raiseAlerts(tx, orgId, [{ ...raising, id, assetId, type: 'other', actorId: userId }]);
  await shareEarlyUploads(tx, orgId, 'alert', [{ id, userId }]);
}
