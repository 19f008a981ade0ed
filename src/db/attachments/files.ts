import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import { EXTENSION, type Attachment } from '../../../domain/attachment';
import { attachments, files } from '../schema';
import { among, idsOf, upsertRows } from '../sql';
import type { Turn } from '../store';

/** An attachment apart from its parent: all that a form knows of one that it has not saved yet. */
export type AttachedFile = Pick<
  Attachment,
  'id' | 'kind' | 'mime' | 'name' | 'bytes' | 'lat' | 'lng' | 'takenAt' | 'watermarked'
>;

export type StoredAttachment = typeof attachments.$inferSelect;

export type FileSize = 'full' | 'preview';

/** Relative to the user's folder, whose own address can change with any update of the app. */
export const fileNameOf = ({ id, mime }: Pick<AttachedFile, 'id' | 'mime'>, size: FileSize = 'full') =>
  size === 'full' ? `${id}.${EXTENSION[mime]}` : `${id}.preview.jpg`;

export const attachmentsOf = ({ db }: Turn, parentId: string) =>
  db
    .select()
    .from(attachments)
    .where(
      and(
        eq(attachments.parentId, parentId),
        eq(attachments.removed, false),
        isNull(attachments.removeJobId),
      ),
    )
    .orderBy(sql`rowid`);

export const noteFileUse = (turn: Turn, file: Omit<typeof files.$inferInsert, 'usedAt'>) =>
  upsertRows(turn, files, [{ ...file, usedAt: turn.now }]);

export const touchFile = ({ db, now }: Turn, name: string) =>
  db.update(files).set({ usedAt: now }).where(eq(files.id, name));

export const heldFileNames = async ({ db }: Turn) => idsOf(await db.select({ id: files.id }).from(files));

/**
 * Forgets the files of removed attachments, and the least recently used beyond `budget` bytes, and names them.
 * The files of a record with unsent work stay, whatever their size.
 */
export async function evictFiles({ db }: Turn, budget: number) {
  const held = await db
    .select({
      id: files.id,
      bytes: files.bytes,
      removed: attachments.removed,
      unsent: sql<number>`not ${attachments.uploaded} or exists (select 1 from jobs where subject_id = ${attachments.parentId})`,
    })
    .from(files)
    .leftJoin(attachments, eq(attachments.id, files.attachmentId))
    .orderBy(desc(files.usedAt));

  let room = budget;
  const evicted = idsOf(
    held.filter((file) => file.removed !== false || (!file.unsent && (room -= file.bytes) < 0)),
  );
  await db.delete(files).where(among(files.id, evicted));
  return evicted;
}
