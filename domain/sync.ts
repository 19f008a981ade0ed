import { z } from 'zod';

import { organisationSchema, roleSchema, userSchema } from './account';
import { alertSchema } from './alert';
import { assetSchema } from './asset';
import { attachmentSchema } from './attachment';
import { entryAnswerSchema, entrySchema } from './entry';
import { refusalSchema } from './refusal';

/** Names the database history that a phone's versions belong to. A restore from backup starts a new one. */
export const EPOCH_HEADER = 'brimlog-epoch';

/** Stands for Content-Encoding, which React Native on Android strips from binary bodies. */
export const ENCODING_HEADER = 'brimlog-encoding';

export const changesSchema = z.object({
  entries: z.array(entrySchema),
  assets: z.array(assetSchema),
  alerts: z.array(alertSchema),
  withdrawnAlertIds: z.array(z.string()).describe('Alerts that this user may no longer see.'),
  attachments: z.array(attachmentSchema),
  users: z.array(userSchema),
  organisation: organisationSchema.optional(),
  role: roleSchema.describe('The role that this page was filtered for.'),
  epoch: z.string(),
  cursor: z.string(),
  more: z.boolean(),
  remaining: z.number().describe('Entries that are still to come after this page.'),
});
export type Changes = z.infer<typeof changesSchema>;

const resultFields = { id: z.string().nullable(), status: z.number() };

export const batchAnswerSchema = z.object({
  results: z.array(z.union([entryAnswerSchema.extend(resultFields), refusalSchema.extend(resultFields)])),
});
