import { t } from 'i18next';
import { z } from 'zod';

import {
  litresSchema,
  notesSchema,
  READING_REQUIRED,
  readingSchema,
  type EntryContent,
} from '../../../domain/entry';
import { MINUTE } from '../../../domain/limits';
import { readTypedNumber } from '../../../domain/typedNumber';
import type { RefuelDraft } from '../../db/entries/draft';

/** Returns a schema that parses a text input into a number and validates it with `rule`. */
const createNumberInputSchema = (
  rule: z.ZodType<number, number>,
  decimalMark: string,
  requiredMessage: string,
) =>
  z
    .string()
    .trim()
    .min(1, { error: requiredMessage, abort: true })
    .transform((typed) => readTypedNumber(typed, decimalMark))
    .pipe(z.number(t('errors.notANumber', { example: `85${decimalMark}5` })))
    .pipe(rule);

/** Reads the form as it stands: each number, each field's error, and the entry if there are no errors. */
export function readRefuel(draft: RefuelDraft, decimalMark: string, now = new Date()) {
  const { assetId, meterUnit, isFullTank, isBowser, meterNotWorking, position, seen } = draft;
  const litres = createNumberInputSchema(litresSchema, decimalMark, t('refuel.litresRequired')).safeParse(
    draft.litres,
  );
  const reading = meterNotWorking
    ? null
    : createNumberInputSchema(readingSchema, decimalMark, READING_REQUIRED).safeParse(draft.reading);
  const notes = notesSchema.safeParse(draft.notes);
  const occurredAt = draft.occurredAt ?? now.toISOString();
  const inFuture = occurredAt !== seen?.occurredAt && Date.parse(occurredAt) > now.getTime() + MINUTE;

  const errors = {
    litres: litres.error?.issues[0]?.message,
    reading: reading?.error?.issues[0]?.message,
    occurredAt: inFuture ? t('refuel.inFuture') : undefined,
    notes: notes.error?.issues[0]?.message,
  };
  const meterReading = reading?.data ?? null;
  const facts = {
    assetId,
    occurredAt,
    isFullTank,
    isBowser,
    meterReading,
    meterUnit,
    meterNotWorking,
    lat: null,
    lng: null,
    ...position,
  };
  const content: EntryContent | null =
    litres.success && notes.success && !Object.values(errors).some(Boolean)
      ? { ...facts, litres: litres.data, notes: notes.data }
      : null;
  return { litres: litres.data ?? null, reading: meterReading, occurredAt, errors, content };
}
