import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Role } from '../../domain/account';
import type { Alert, AlertStatus, AlertType } from '../../domain/alert';
import type { MeterUnit } from '../../domain/asset';
import type { Attachment } from '../../domain/attachment';
import type { Entry, EntryEdit } from '../../domain/entry';
import type { Telemetry } from '../../domain/telemetry';
import type { Failure, JobState, Subject, SyncEvent, Work } from './queue/types';

// The tables themselves, with their indexes, are made by migrations.ts.

const flag = () => integer({ mode: 'boolean' }).notNull();
const json = <T>() => text({ mode: 'json' }).$type<T>();

export const facts = sqliteTable('facts', { id: text().primaryKey(), value: json<unknown>() });

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  displayName: text().notNull(),
  role: text().$type<Role>().notNull(),
  active: flag(),
  version: integer().notNull(),
  contact: text(),
  lastSyncAt: text(),
});

export const assets = sqliteTable('assets', {
  id: text().primaryKey(),
  code: text().notNull(),
  name: text().notNull(),
  meterUnit: text().$type<MeterUnit>().notNull(),
  hasFuelSensor: flag(),
  hasGps: flag(),
  archived: flag(),
  tankLitres: real(),
  trackerId: text(),
  lastReading: real(),
  lastReadingAt: text(),
  /** 0 while the server does not have it. */
  version: integer().notNull(),
  compactCode: text().notNull(),
  looseCode: text().notNull(),
  compactName: text().notNull(),
});

/** Ids that this phone gave to assets which turned out to exist already. */
export const assetAliases = sqliteTable('asset_aliases', {
  id: text().primaryKey(),
  assetId: text().notNull(),
});

export const entries = sqliteTable('entries', {
  id: text().primaryKey(),
  assetId: text().notNull(),
  userId: text().notNull(),
  occurredAt: text().notNull(),
  litres: real().notNull(),
  isFullTank: flag(),
  isBowser: flag(),
  meterReading: real(),
  meterUnit: text().$type<MeterUnit>().notNull(),
  meterNotWorking: flag(),
  lat: real(),
  lng: real(),
  notes: text().notNull(),
  deleted: flag(),
  version: integer().notNull(),
  edits: json<EntryEdit[]>().notNull(),
  loggedAt: text().notNull(),
  receivedAt: text().notNull(),
  updatedAt: text().notNull(),
  placedAt: text().notNull(),
  /** The row shows a change that the server has not accepted yet. */
  dirty: flag(),
  /** The server's copy, kept aside while the row is dirty. */
  shadow: json<Entry>(),
  /** When the server last accepted a change to it from this phone. */
  syncedAt: text(),
});

/** Count and volume of each user's undeleted entries, maintained by triggers. */
export const entryTotals = sqliteTable('entry_totals', {
  userId: text().primaryKey(),
  entryCount: integer().notNull(),
  decilitres: integer().notNull(),
});

/** What a restored server holds, gathered in full before it is compared with the phone's entries. */
export const restoredEntries = sqliteTable('restored_entries', {
  id: text().primaryKey(),
  entry: json<Entry>().notNull(),
});

export const alerts = sqliteTable('alerts', {
  id: text().primaryKey(),
  server: json<Alert>(),
  version: integer().notNull(),
  /** The server's copy with the queued actions on top. The columns below repeat parts of it, for indexes. */
  shown: json<Alert>().notNull(),
  type: text().$type<AlertType>().notNull(),
  status: text().$type<AlertStatus>().notNull(),
  resolved: flag(),
  assetId: text(),
  createdAt: text().notNull(),
  mine: text().$type<'assigned' | 'reported'>(),
  /** No longer this user's to see. It stays only while they have unsent work on it. */
  withdrawn: flag(),
});

export const attachments = sqliteTable('attachments', {
  id: text().primaryKey(),
  userId: text().notNull(),
  parentType: text().$type<Attachment['parentType']>().notNull(),
  parentId: text().notNull(),
  kind: text().$type<Attachment['kind']>().notNull(),
  mime: text().$type<Attachment['mime']>().notNull(),
  name: text(),
  bytes: integer().notNull(),
  lat: real(),
  lng: real(),
  takenAt: text().notNull(),
  watermarked: flag(),
  uploaded: flag(),
  removed: flag(),
  addJobId: integer(),
  removeJobId: integer(),
  /** The server had accepted this file and lost it in a restore. Discarding its job must not drop it. */
  isReupload: flag().default(false),
});

/** The files in this user's folder. */
export const files = sqliteTable('files', {
  id: text().primaryKey(),
  attachmentId: text().notNull(),
  bytes: integer().notNull(),
  usedAt: text().notNull(),
});

export const telemetry = sqliteTable('telemetry', {
  id: text().primaryKey(),
  latest: json<Telemetry>().notNull(),
});

export const jobs = sqliteTable('jobs', {
  id: integer().primaryKey({ autoIncrement: true }),
  subject: text().$type<Subject>().notNull(),
  subjectId: text().notNull(),
  work: json<Work>().notNull(),
  /** The version of the subject that the work was done on. */
  baseVersion: integer().notNull().default(0),
  /** An asset that has to be on the server first. */
  assetId: text(),
  /** Its request may have reached the server, so it is repeated unchanged until it is answered. */
  sent: flag().default(false),
  state: text().$type<JobState>().notNull().default('pending'),
  attempts: integer().notNull().default(0),
  nextTryAt: real().notNull().default(0),
  failure: text().$type<Failure>(),
  lastError: text(),
  failedFileId: text(),
});

export const syncLog = sqliteTable('sync_log', {
  id: integer().primaryKey(),
  subjectId: text().notNull(),
  event: text().$type<SyncEvent>().notNull(),
  detail: text(),
  at: text().notNull(),
});
