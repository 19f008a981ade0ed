import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { UNIT_SYMBOL } from '../../../domain/asset';
import { LARGE_FILL_LITRES, litresWarning, readingWarning } from '../../../domain/refuelWarnings';
import { useSurroundings } from '../../hooks/useEntries';
import { formatDay } from '../../utils/dates';
import { formatForField, formatReading, formatUnmistakably } from '../../utils/numbers';
import type { RefuelFormState } from './useRefuelForm';

/** A separator followed by exactly three digits is either a decimal mark or a grouping mark. */
const AMBIGUOUS_NUMBER = /[.,]\d{3}$/;

/** Hints and non-blocking warnings for the litres and reading fields. */
export function useQuantityMessages({ draft, parsed }: Pick<RefuelFormState, 'draft' | 'parsed'>) {
  const { t } = useTranslation();
  const { last: lastReading = null, nearbyLitres = [] } = useSurroundings(draft) ?? {};
  const { litres, reading, occurredAt } = parsed;
  const { meterUnit } = draft;

  function describeParsedValue(input: string, value: number | null, unit: string) {
    const isLiteral = input === formatForField(value) && !AMBIGUOUS_NUMBER.test(input);
    return value === null || isLiteral
      ? undefined
      : t('refuel.readAs', { value: formatUnmistakably(value), unit });
  }

  const litresWarningType = litres === null ? null : litresWarning(litres, nearbyLitres);
  const readingWarningType =
    reading === null ? null : readingWarning({ value: reading, at: occurredAt }, lastReading, meterUnit);
  const lastReadingHint =
    lastReading &&
    t('refuel.lastReading', {
      reading: formatReading(lastReading.value, meterUnit),
      day: formatDay(lastReading.at),
    });

  return {
    litres: {
      hint: describeParsedValue(draft.litres, litres, 'L'),
      warning: litresWarningType
        ? t(`refuel.warnings.${litresWarningType}`, { limit: LARGE_FILL_LITRES })
        : undefined,
    },
    reading: {
      hint: compact([
        describeParsedValue(draft.reading, reading, UNIT_SYMBOL[meterUnit]),
        lastReadingHint,
      ]).join('\n'),
      warning: readingWarningType ? t(`refuel.warnings.${readingWarningType}`) : undefined,
    },
  };
}
