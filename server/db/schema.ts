import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';

import type { Role } from '../../domain/account';
import type { AlertEvent, AlertStatus, AlertType } from '../../domain/alert';
import type { AssetInput, MeterUnit } from '../../domain/asset';
import type { Attachment } from '../../domain/attachment';
import type { EntryContent, EntryEdit } from '../../domain/entry';

/** A timestamptz that the code sees as the ISO text that the API uses. */
const instant = customType<{ data: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value as string).toISOString(),
});

const now = () =>
  instant()
    .notNull()
    .default(sql`now()`);

export const changeSequence = pgSequence('change_seq');
export const nextChange = sql`nextval('change_seq')`;

/** Puts a table in the change feed. Write its rows only inside `inOrganisation`. */
const feedColumns = () => ({
  seq: bigint({ mode: 'number' })
    .notNull()
    .default(nextChange)
    .$onUpdate(() => nextChange),
  version: integer()
    .notNull()
    .default(1)
    .$onUpdate(() => sql`version + 1`),
});

const orgId = () =>
  uuid()
    .notNull()
    .references(() => organisations.id);

/** Ids come from phones, so they are unique only within an organisation. */
const feedKeys = (table: Record<'orgId' | 'id' | 'seq', ExtraConfigColumn>) => [
  primaryKey({ columns: [table.id, table.orgId] }),
  index().on(table.orgId, table.seq),
];

export const epochs = pgTable('epochs', { current: text().notNull() });

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  timeZone: text().notNull(),
  inviteCode: text().notNull().unique(),
  trackerKeyHash: text().unique(),
  createdAt: now(),
  ...feedColumns(),
});

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    orgId: orgId(),
    contact: text().notNull().unique(),
    displayName: text().notNull(),
    role: text().$type<Role>().notNull(),
    active: boolean().notNull().default(true),
    ...feedColumns(),
  },
  (table) => [index().on(table.orgId, table.seq)],
);

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const lastSyncs = pgTable('last_syncs', { userId: userId().primaryKey(), at: now() });

export const sessions = pgTable('sessions', {
  tokenHash: text().primaryKey(),
  userId: userId(),
  expiresAt: instant().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  contact: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** In the layout that rate-limiter-flexible expects. */
export const throttles = pgTable('throttles', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const assets = pgTable(
  'assets',
  {
    id: uuid().notNull(),
    orgId: orgId(),
    code: text().notNull(),
    name: text().notNull(),
    meterUnit: text().$type<MeterUnit>().notNull(),
    hasFuelSensor: boolean().notNull(),
    hasGps: boolean().notNull(),
    archived: boolean().notNull().default(false),
    tankLitres: doublePrecision(),
    trackerId: text(),
    lastReading: doublePrecision(),
    lastReadingAt: instant(),
    ...feedColumns(),
  },
  (table) => [
    ...feedKeys(table),
    uniqueIndex().on(table.code, table.orgId),
    uniqueIndex().on(table.trackerId, table.orgId),
  ],
);

/** The ids under which phones added an asset whose code was taken by the time it arrived. */
export const assetAliases = pgTable(
  'asset_aliases',
  {
    id: uuid().notNull(),
    orgId: orgId(),
    assetId: uuid().notNull(),
    sentAs: jsonb().$type<AssetInput>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.orgId] })],
);

export const entries = pgTable(
  'entries',
  {
    id: uuid().notNull(),
    orgId: orgId(),
    assetId: uuid().notNull(),
    userId: userId(),
    occurredAt: instant().notNull(),
    litres: numeric({ precision: 5, scale: 1, mode: 'number' }).notNull(),
    isFullTank: boolean().notNull(),
    isBowser: boolean().notNull(),
    meterReading: doublePrecision(),
    meterUnit: text().$type<MeterUnit>().notNull(),
    meterNotWorking: boolean().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    notes: text().notNull(),
    deleted: boolean().notNull(),
    edits: jsonb().$type<EntryEdit[]>().notNull(),
    loggedAt: instant().notNull(),
    receivedAt: instant().notNull(),
    updatedAt: instant().notNull(),
    placedAt: instant().notNull(),
    ...feedColumns(),
  },
  (table) => [...feedKeys(table), index().on(table.assetId, table.orgId, table.placedAt)],
);

export const entryRevisions = pgTable(
  'entry_revisions',
  {
    entryId: uuid().notNull(),
    orgId: uuid().notNull(),
    version: integer().notNull(),
    baseVersion: integer().notNull(),
    authorId: uuid().notNull(),
    /** Null for a deletion. */
    content: jsonb().$type<EntryContent>(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entryId, table.orgId, table.version] })],
);

export const attachments = pgTable(
  'attachments',
  {
    id: uuid().notNull(),
    orgId: orgId(),
    userId: userId(),
    parentType: text().$type<Attachment['parentType']>().notNull(),
    parentId: uuid().notNull(),
    kind: text().$type<Attachment['kind']>().notNull(),
    mime: text().$type<Attachment['mime']>().notNull(),
    name: text(),
    bytes: integer().notNull(),
    sha256: text().notNull(),
    storagePath: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    takenAt: now(),
    watermarked: boolean().notNull(),
    /** False until its parent arrives: only the uploader sees it meanwhile. */
    shared: boolean().notNull(),
    removed: boolean().notNull().default(false),
    ...feedColumns(),
  },
  (table) => [...feedKeys(table), index().on(table.parentId)],
);

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().notNull(),
    orgId: orgId(),
    assetId: uuid(),
    entryId: uuid(),
    type: text().$type<AlertType>().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    status: text().$type<AlertStatus>().notNull().default('open'),
    assigneeId: uuid(),
    assignNote: text(),
    reporterIds: uuid().array().notNull().default([]),
    /** Whose phones may hold a copy that has to be withdrawn. */
    everAssignedIds: uuid().array().notNull().default([]),
    createdAt: now(),
    updatedAt: now().$onUpdate(() => sql`now()`),
    ...feedColumns(),
  },
  (table) => [
    ...feedKeys(table),
    uniqueIndex('one_unresolved_meter_fault')
      .on(table.assetId, table.orgId)
      .where(sql`type = 'meter_fault' and status <> 'resolved'`),
  ],
);

export const alertEvents = pgTable(
  'alert_events',
  {
    id: uuid().notNull().defaultRandom(),
    orgId: uuid().notNull(),
    alertId: uuid().notNull(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** The version of the alert that this event made. */
    alertVersion: integer().notNull(),
    actorId: uuid(),
    action: text().$type<AlertEvent['action']>().notNull(),
    assigneeId: uuid(),
    status: text().$type<AlertStatus>(),
    entryId: uuid(),
    note: text(),
    at: now(),
  },
  (table) => [primaryKey({ columns: [table.alertId, table.orgId, table.id] }), index().on(table.entryId)],
);

/** One row for each asset, however often it reports. */
export const telemetry = pgTable(
  'telemetry',
  {
    orgId: orgId(),
    assetId: uuid().notNull(),
    reportedAt: instant().notNull(),
    positionAt: instant(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    speedKmh: doublePrecision(),
    odometerKm: doublePrecision(),
    engineHours: doublePrecision(),
    fuelAt: instant(),
    fuelLevelPct: doublePrecision(),
    lowSince: instant(),
    lowReports: integer().notNull(),
    lowAlerted: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.assetId] })],
);
