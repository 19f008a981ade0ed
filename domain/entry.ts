import { pick, round } from 'es-toolkit';
import { z } from 'zod';

import { meterUnitSchema } from './asset';
import { between, flag, id, instant, latitude, longitude, text } from './fields';
import { LIMITS } from './limits';

/** What a user states about a refuel. Copies with equal content are the same refuel. */
const contentSchema = z.object({
  assetId: z.string(),
  occurredAt: z.string(),
  litres: z.number(),
  isFullTank: z.boolean(),
  isBowser: z.boolean(),
  meterReading: z.number().nullable(),
  meterUnit: meterUnitSchema,
  meterNotWorking: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  notes: z.string(),
});
export type EntryContent = z.infer<typeof contentSchema>;

const CONTENT_FIELDS = contentSchema.keyof().options;

export const contentOf = (entry: EntryContent): EntryContent => pick(entry, CONTENT_FIELDS);

export const changedFields = (a: Partial<EntryContent>, b: Partial<EntryContent>) =>
  CONTENT_FIELDS.filter((field) => a[field] !== b[field]);

/** An entry's content, or null once it is deleted. */
export const stateOf = (entry: EntryContent & { deleted: boolean }) =>
  entry.deleted ? null : contentOf(entry);

export const sameState = (a: EntryContent | null, b: EntryContent | null) =>
  a && b ? changedFields(a, b).length === 0 : a === b;

export const CONFLICT_MESSAGE = 'Changed by someone else';

const editSchema = z.object({
  version: z.number(),
  action: z.enum(['edited', 'deleted', 'restored']),
  userId: z.string(),
  at: z.string(),
  from: contentSchema.partial(),
  to: contentSchema.partial(),
});
export type EntryEdit = z.infer<typeof editSchema>;

export const entrySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  ...contentSchema.shape,
  userId: z.string(),
  version: z.number(),
  deleted: z.boolean(),
  edits: z.array(editSchema).describe('The latest changes since it was logged, oldest first.'),
  loggedAt: z.string().describe('When it was first saved, by the phone’s clock.'),
  receivedAt: z.string(),
  updatedAt: z.string(),
});
export type Entry = z.infer<typeof entrySchema>;

export const litresSchema = z
  .number('Enter the litres as a number.')
  .max(LIMITS.litres, `Litres must be at most ${LIMITS.litres}.`)
  .overwrite((litres) => round(litres, 1))
  .positive('Litres must be more than 0.');

export const readingSchema = between(
  0,
  LIMITS.reading,
  `The reading must be between 0 and ${LIMITS.reading.toLocaleString('en')}.`,
);

export const notesSchema = text('Notes', LIMITS.noteLength);

export const READING_REQUIRED = 'Enter the reading, or switch on “Meter not working”.';

const VERSION_RULE = 'The version must be a whole number: 0 for a new entry.';
export const versionSchema = z.int32(VERSION_RULE).min(0, VERSION_RULE);

export const entryPutSchema = z
  .object(
    {
      version: versionSchema.describe('The version that this change was made on.'),
      assetId: id,
      occurredAt: instant,
      litres: litresSchema,
      isFullTank: flag('isFullTank'),
      isBowser: flag('isBowser'),
      meterReading: readingSchema.nullable().default(null),
      meterUnit: meterUnitSchema,
      meterNotWorking: flag('meterNotWorking'),
      lat: latitude.nullable().default(null),
      lng: longitude.nullable().default(null),
      notes: notesSchema.nullish().transform((notes) => notes ?? ''),
      loggedAt: instant.optional(),
      loggedBy: id
        .optional()
        .describe('Keeps the author of an entry that a supervisor sends after a restore.'),
    },
    'An entry must be a JSON object.',
  )
  .refine((entry) => entry.meterNotWorking || entry.meterReading !== null, {
    path: ['meterReading'],
    error: READING_REQUIRED,
  })
  .refine((entry) => !entry.meterNotWorking || entry.meterReading === null, {
    path: ['meterReading'],
    error: 'Give a reading or “Meter not working”, but not both.',
  })
  .refine((entry) => (entry.lat === null) === (entry.lng === null), {
    path: ['lat'],
    error: 'A position needs both latitude and longitude.',
  });
export type EntryPut = z.infer<typeof entryPutSchema>;

export const entryAnswerSchema = z.object({
  entry: entrySchema.nullable().describe('As it stands now. Null only for a deletion of an unknown id.'),
  existing: z.boolean(),
  appliedVersion: z.number().describe('The version that this request made, now or the first time.'),
});
export type EntryAnswer = z.infer<typeof entryAnswerSchema>;
