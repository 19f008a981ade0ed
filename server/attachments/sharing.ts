import { eq, inArray, or, sql } from 'drizzle-orm';

import type { User } from '../../domain/account';
import type { Parent } from '../../domain/attachment';
import { mayEditEntry, maySeeAlert, mayWorkOnAlert } from '../../domain/permissions';
import { findAlert } from '../alerts/read';
import type { Queries } from '../db/connect';
import { anyOf, within } from '../db/queries';
import { attachments, entries, users } from '../db/schema';

/** What the user may do with an attachment's parent, or null while it has not arrived. */
export async function rightsOn(db: Queries, user: User, { parentType, parentId }: Parent) {
  if (parentType === 'alert') {
    const alert = await findAlert(db, user.orgId, parentId);
    return alert ? { see: maySeeAlert(user, alert), change: mayWorkOnAlert(user, alert) } : null;
  }
  const [entry] = await db
    .select({ userId: entries.userId })
    .from(entries)
    .where(within(entries, user.orgId, eq(entries.id, parentId)));
  return entry ? { see: true, change: mayEditEntry(user, entry) } : null;
}

/** Shares the uploads that arrived before these new `parents`, if the uploader may edit the parent. */
export async function shareEarlyUploads(
  tx: Queries,
  orgId: string,
  parentType: Parent['parentType'],
  parents: { id: string; userId: string }[],
) {
  if (parents.length === 0) return;
  const authors = Object.fromEntries(parents.map(({ id, userId }) => [id, userId]));
  const isByAuthor = sql`${attachments.userId}::text = ${JSON.stringify(authors)}::jsonb ->> ${attachments.parentId}::text`;
  const supervisorIds = tx
    .select({ id: users.id })
    .from(users)
    .where(within(users, orgId, eq(users.role, 'supervisor')));
  await tx
    .update(attachments)
    .set({ shared: true })
    .where(
      within(
        attachments,
        orgId,
        eq(attachments.parentType, parentType),
        anyOf(attachments.parentId, Object.keys(authors)),
        or(isByAuthor, inArray(attachments.userId, supervisorIds)),
      ),
    );
}
