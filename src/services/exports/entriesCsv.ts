import { t } from 'i18next';
import { unparse } from 'papaparse';

import { UNIT_SYMBOL } from '../../../domain/asset';
import { formatTypedNumber } from '../../../domain/typedNumber';
import type { EntryView } from '../../db/entries/queries';
import { formatStamp } from '../../utils/dates';

const BYTE_ORDER_MARK = '\ufeff';

const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const NUMBER_OR_DATE =
  /^[\d\s.,:/%-]+$|^\d+e-?\d+$|^(\d+[ -])?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)([ -]?\d+)?$/i;

/** A spreadsheet would run or rewrite such text. A leading apostrophe keeps it as it is. */
const asText = (text: string) => (FORMULA.test(text) || NUMBER_OR_DATE.test(text) ? `'${text}` : text);

/** Where the decimal mark is a comma, spreadsheets expect semicolons between the fields. */
export function entriesCsv(views: EntryView[], decimalMark: string) {
  const commas = decimalMark === ',';
  const number = (value: number | null) => (commas ? formatTypedNumber(value, ',') : value);
  const [yes, no] = [t('common.yes'), t('common.no')];
  const states = t('states', { returnObjects: true });

  const data = views.map(({ entry, asset, author, state }) => [
    formatStamp(entry.occurredAt),
    asText(asset?.code ?? ''),
    asText(asset?.name ?? ''),
    number(entry.litres),
    entry.isFullTank ? yes : no,
    entry.isBowser ? yes : no,
    number(entry.meterReading),
    UNIT_SYMBOL[entry.meterUnit],
    entry.meterNotWorking ? yes : no,
    asText(author ?? ''),
    number(entry.lat),
    number(entry.lng),
    asText(entry.notes),
    states[state],
    entry.id,
  ]);
  const fields = [...t('entries.csvColumns', { returnObjects: true })];
  return (
    BYTE_ORDER_MARK +
    unparse({ fields, data }, { delimiter: commas ? ';' : ',', quotes: (cell) => /[,;\t]/.test(cell) })
  );
}
