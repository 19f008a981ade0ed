import { plainDigits } from './fields';

// Threes, or the twos and a three of 1,20,450, with one kind of separator throughout.
const GROUPED = /^[1-9]\d{0,2}([ .,])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d{2},)+\d{3}$/;

/**
 * Reads a number as people type it, or gives null. `localeDecimal` settles only what could be read
 * both ways, such as `120,450`; whoever calls this shows the result back to the user.
 */
export function readTypedNumber(typed: string, localeDecimal: string): number | null {
  const written = plainDigits(typed)
    .trim()
    .replace(/[\s'’\u066c]/g, ' ');
  const grouping = GROUPED.test(written) ? written.replace(/\d/g, '') : '';
  if (grouping && grouping !== localeDecimal) return Number(written.replace(/\D/g, ''));

  const [, whole = '', fraction = ''] = /^(.*?)(?:[.,\u066b](\d*))?$/.exec(written) ?? [];
  const decimalMark = written.charAt(whole.length);
  const wellGrouped = GROUPED.test(whole) && !whole.includes(decimalMark);
  if (!(whole + fraction) || !(/^\d*$/.test(whole) || wellGrouped)) return null;
  return Number(`0${whole.replace(/\D/g, '')}.${fraction}`);
}

/** Formats `value` without grouping, as it would be typed. Null becomes an empty string. */
export const formatTypedNumber = (value: number | null, decimalMark: string) =>
  String(value ?? '').replace('.', decimalMark);
