import { getLocales } from 'expo-localization';

import { UNIT_SYMBOL, type MeterUnit } from '../../domain/asset';
import { RATE_SYMBOL } from '../../domain/consumption';
import { formatTypedNumber } from '../../domain/typedNumber';

// The phone's own separators, which the user can set apart from its language.
const [{ decimalSeparator, digitGroupingSeparator }] = getLocales();
export const DECIMAL_MARK = decimalSeparator ?? '.';

const ROUNDED = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });
const EXACT = new Intl.NumberFormat('en', { maximumFractionDigits: 6 });

const localised = (english: string, group = digitGroupingSeparator ?? ',') =>
  english.replace(/[,.]/g, (mark) => (mark === '.' ? DECIMAL_MARK : group));

export const formatNumber = (value: number) => localised(ROUNDED.format(value));

export const formatLitres = (litres: number) => `${formatNumber(litres)}\u00a0L`;

export const formatReading = (reading: number, unit: MeterUnit) =>
  `${localised(EXACT.format(reading))}\u00a0${UNIT_SYMBOL[unit]}`;

export const formatRate = (rate: number, unit: MeterUnit) => `${formatNumber(rate)} ${RATE_SYMBOL[unit]}`;

/** Grouped with spaces, which nobody takes for a decimal mark. */
export const formatUnmistakably = (value: number) => localised(EXACT.format(value), '\u00a0');

/** As it would be typed into a field. */
export const formatForField = (value: number | null) => formatTypedNumber(value, DECIMAL_MARK);
