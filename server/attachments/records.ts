import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import type { User } from '../../domain/account';
import type { Parent } from '../../domain/attachment';
import { forbidden, invalid } from '../../domain/refusal';
import type { Queries } from '../db/connect';
import { only, within } from '../db/queries';
import { alerts, attachments, nextChange } from '../db/schema';
import { rightsOn } from './sharing';
import type { Upload } from './upload';

const NOT_YOURS = 'Only someone who may edit this record can change its attachments.';

/** An alert carries its attachments through the change feed, so it has to go again when they change. */
async function resendParent(tx: Queries, orgId: string, { parentType, parentId }: Parent) {
  if (parentType !== 'alert') return;
  await tx
    .update(alerts)
    .set({ seq: nextChange })
    .where(within(alerts, orgId, eq(alerts.id, parentId)));
}

/** Gives the new attachment, or the one that this upload repeats. */
export async function addAttachment(tx: Queries, user: User, upload: Upload) {
  const { orgId } = user;
  const sameFile = and(
    eq(attachments.parentId, upload.parentId),
    eq(attachments.userId, user.id),
    eq(attachments.kind, upload.kind),
    eq(attachments.sha256, upload.sha256),
  );
  const [first] = await tx
    .select()
    .from(attachments)
    .where(within(attachments, orgId, upload.id ? eq(attachments.id, upload.id) : sameFile));
  if (first?.userId === user.id && first.parentId === upload.parentId) return first;
  if (first) throw invalid('Another attachment has that id.', 'id');

  const rights = await rightsOn(tx, user, upload);
  if (rights && !rights.change) throw forbidden(NOT_YOURS);
  await resendParent(tx, orgId, upload);
  const row = { ...upload, id: upload.id ?? randomUUID(), takenAt: upload.takenAt ?? undefined };
  return only(
    await tx
      .insert(attachments)
      .values({ ...row, orgId, userId: user.id, shared: rights !== null })
      .returning(),
  );
}

export async function visibleAttachment(db: Queries, user: User, id: string) {
  const [attachment] = await db
    .select()
    .from(attachments)
    .where(within(attachments, user.orgId, eq(attachments.id, id), eq(attachments.removed, false)));
  if (!attachment) return null;
  const own = attachment.userId === user.id;
  const rights = attachment.shared ? await rightsOn(db, user, attachment) : { see: own, change: own };
  return { attachment, mayRead: Boolean(rights?.see), mayRemove: own || Boolean(rights?.change) };
}

export async function removeAttachment(tx: Queries, user: User, id: string) {
  const found = await visibleAttachment(tx, user, id);
  if (found?.mayRead && !found.mayRemove) throw forbidden(NOT_YOURS);
  if (!found?.mayRemove) return;
  await tx
    .update(attachments)
    .set({ removed: true })
    .where(within(attachments, user.orgId, eq(attachments.id, id)));
  await resendParent(tx, user.orgId, found.attachment);
}
