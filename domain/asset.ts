import { z } from 'zod';

import { between, flag, plainDigits, requiredText, text } from './fields';
import { LIMITS } from './limits';

export const meterUnitSchema = z.enum(['km', 'hours'], 'The meter unit must be km or hours.');
export type MeterUnit = z.infer<typeof meterUnitSchema>;

export const UNIT_SYMBOL = { km: 'km', hours: 'h' } as const;

export const assetSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  code: z.string(),
  name: z.string(),
  meterUnit: meterUnitSchema,
  hasFuelSensor: z.boolean(),
  hasGps: z.boolean(),
  archived: z.boolean(),
  tankLitres: z.number().nullable(),
  trackerId: z.string().nullable(),
  lastReading: z.number().nullable(),
  lastReadingAt: z.string().nullable(),
  version: z.number(),
});
export type Asset = z.infer<typeof assetSchema>;

/** Undoes what keyboards and scanners do to a code: case, typographic dashes and a line end. */
export const tidyAssetCode = (typed: string) =>
  plainDigits(typed)
    .trim()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .toUpperCase();

const CODE_RULE = `Use 1 to ${LIMITS.assetCodeLength} letters, digits or dashes, with no spaces.`;

/** An optional field that is left out keeps the value that it has. */
export const assetInputSchema = z.object({
  code: z
    .string(CODE_RULE)
    .overwrite(tidyAssetCode)
    .regex(new RegExp(`^[A-Z0-9-]{1,${LIMITS.assetCodeLength}}$`), CODE_RULE),
  name: requiredText('The name', LIMITS.nameLength),
  meterUnit: meterUnitSchema,
  hasFuelSensor: flag('hasFuelSensor'),
  hasGps: flag('hasGps'),
  archived: flag('archived').optional(),
  tankLitres: between(1, LIMITS.tankLitres, `A tank holds 1 to ${LIMITS.tankLitres} litres.`).nullish(),
  trackerId: text('The tracker id', LIMITS.nameLength)
    .trim()
    .transform((typed) => typed || null)
    .nullish(),
});
export type AssetInput = z.infer<typeof assetInputSchema>;

export const assetPutSchema = assetInputSchema.extend({
  createOnly: flag('createOnly').optional().describe('Leaves the asset as it is if it exists already.'),
});
export type AssetPut = z.infer<typeof assetPutSchema>;

export const assetAnswerSchema = z.object({ asset: assetSchema });

export const isTracked = (asset: Pick<Asset, 'hasGps' | 'hasFuelSensor' | 'archived'>) =>
  !asset.archived && (asset.hasGps || asset.hasFuelSensor);
