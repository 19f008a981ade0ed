import { z } from 'zod';

import { alertSchema } from './alert';
import { entrySchema } from './entry';

export const refusalSchema = z.object({
  code: z.string().regex(/^[a-z_]+$/),
  message: z.string(),
  field: z.string().optional(),
  entry: entrySchema.optional(),
  alert: alertSchema.optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

/** A deliberate "no" with a message fit to show: thrown by the server's routes and by the app's client. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
    readonly retryAfterSeconds?: number,
  ) {
    super(body.message);
  }
}

export const invalid = (message: string, field?: string, code = 'invalid') =>
  new Refusal(422, { code, message, field });

export const forbidden = (message: string) => new Refusal(403, { code: 'forbidden', message });

export const notFound = (thing: string) =>
  new Refusal(404, { code: 'not_found', message: `That ${thing} does not exist.` });

export function refusalOf({ issues: [issue] }: z.ZodError): Refusal {
  return invalid(issue?.message ?? 'The request is not valid.', issue?.path.join('.') || undefined);
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw refusalOf(result.error);
  return result.data;
}

export const duplicateCode = (code: string) =>
  invalid(`Another asset already has the code ${code}.`, 'code', 'duplicate_code');
