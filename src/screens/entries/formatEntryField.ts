import { t } from 'i18next';

import type { EntryContent } from '../../../domain/entry';
import { formatMoment } from '../../utils/dates';
import { formatLitres, formatReading } from '../../utils/numbers';
import { formatPosition } from '../../utils/position';

const formatBoolean = (value: boolean) => t(value ? 'common.yes' : 'common.no');

const FORMATTERS = {
  litres: (entry) => formatLitres(entry.litres),
  meterReading: (entry) =>
    entry.meterReading === null
      ? t('entries.fields.meterNotWorking')
      : formatReading(entry.meterReading, entry.meterUnit),
  isFullTank: (entry) => formatBoolean(entry.isFullTank),
  isBowser: (entry) => formatBoolean(entry.isBowser),
  occurredAt: (entry) => formatMoment(entry.occurredAt),
  position: (entry) => formatPosition(entry) ?? t('photos.noGps'),
  notes: (entry) => entry.notes || t('common.none'),
} satisfies Record<string, (entry: EntryContent) => string>;

type DisplayField = keyof typeof FORMATTERS;

export const DISPLAY_FIELDS = Object.keys(FORMATTERS) as DisplayField[];

export const formatEntryField = (entry: EntryContent, field: DisplayField): string =>
  FORMATTERS[field](entry);
