import { eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { User } from '../../domain/account';
import type { Alert } from '../../domain/alert';
import { maySeeAlert } from '../../domain/permissions';
import type { Queries } from '../db/connect';
import { anyOf, within } from '../db/queries';
import { alertEvents, alerts, attachments } from '../db/schema';

export type AlertRow = typeof alerts.$inferSelect;

export const findAlert = async (db: Queries, orgId: string, id: string) =>
  (
    await db
      .select()
      .from(alerts)
      .where(within(alerts, orgId, eq(alerts.id, id)))
  )[0];

export const eventsOf = (db: Queries, orgId: string, alertIds: string[]) =>
  db
    .select()
    .from(alertEvents)
    .where(within(alertEvents, orgId, anyOf(alertEvents.alertId, alertIds)))
    .orderBy(alertEvents.position);

/** Those of `rows` that the user may see, each with its history and attachments. */
export async function alertsFor(db: Queries, user: User, rows: AlertRow[]): Promise<Alert[]> {
  const visible = rows.filter((alert) => maySeeAlert(user, alert));
  if (visible.length === 0) return [];
  const ids = visible.map((alert) => alert.id);
  const files = await db
    .select()
    .from(attachments)
    .where(
      within(
        attachments,
        user.orgId,
        anyOf(attachments.parentId, ids),
        eq(attachments.parentType, 'alert'),
        eq(attachments.shared, true),
      ),
    );
  const filesOf = groupBy(files, (file) => file.parentId);
  const historyOf = groupBy(await eventsOf(db, user.orgId, ids), (event) => event.alertId);
  return visible.map((alert) => ({
    ...alert,
    events: historyOf[alert.id] ?? [],
    attachments: filesOf[alert.id] ?? [],
  }));
}

export async function alertFor(db: Queries, user: User, id: string): Promise<Alert | null> {
  const row = await findAlert(db, user.orgId, id);
  return (await alertsFor(db, user, row ? [row] : []))[0] ?? null;
}
