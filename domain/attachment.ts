import { z } from 'zod';

import { id, instant, latitude, longitude, text } from './fields';
import { LIMITS, MEGABYTE } from './limits';

const parentTypeSchema = z.enum(['entry', 'alert'], 'parentType must be entry or alert.');
const kindSchema = z.enum(
  ['receipt', 'meter', 'document', 'other'],
  'kind must be receipt, meter, document or other.',
);

export const FILE_TYPE_RULE = 'Only JPEG and PNG pictures and PDF documents can be attached.';
export const FILE_SIZE_RULE = `A file can be at most ${LIMITS.fileMegabytes} MB.`;
export const MAX_FILE_BYTES = LIMITS.fileMegabytes * MEGABYTE;

export const mimeSchema = z.enum(['image/jpeg', 'image/png', 'application/pdf'], FILE_TYPE_RULE);
export type Mime = z.infer<typeof mimeSchema>;

export const EXTENSION = { 'image/jpeg': 'jpg', 'image/png': 'png', 'application/pdf': 'pdf' } as const;

export const PDF_HEADER_SEARCH_BYTES = 1024;

/** `leadingBytes` is a Latin-1 string. Some generators emit a BOM or whitespace before the header, and readers accept that. */
export const hasPdfHeader = (leadingBytes: string) => /^(?:\xef\xbb\xbf|\s)*%PDF-/.test(leadingBytes);

export const attachmentSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  userId: z.string(),
  parentType: parentTypeSchema,
  parentId: z.string(),
  kind: kindSchema,
  mime: mimeSchema,
  name: z.string().nullable(),
  bytes: z.number(),
  storagePath: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  takenAt: z.string(),
  watermarked: z.boolean(),
  removed: z.boolean(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
export type Parent = Pick<Attachment, 'parentType' | 'parentId'>;

/** Form fields are text, and clients write "no value" as an empty field or as `null`. */
const optionalField = <Schema extends z.ZodType>(schema: Schema, read = (field: unknown) => field) =>
  z
    .preprocess((field) => (field === '' || field === 'null' ? null : read(field)), schema.nullable())
    .default(null);

export const uploadFieldsSchema = z.object({
  id: optionalField(id),
  parentType: parentTypeSchema,
  parentId: id,
  kind: kindSchema,
  name: optionalField(text('The file name', LIMITS.fileNameLength)),
  lat: optionalField(latitude, Number),
  lng: optionalField(longitude, Number),
  takenAt: optionalField(instant),
  watermarked: z.stringbool('watermarked must be true or false.').default(false),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;
