import '../../../i18n';

import { parse } from 'papaparse';
import { expect, test } from 'vitest';

import type { EntryContent } from '../../../../domain/entry';
import { buildEntry } from '../../../../test/support/records';
import type { EntryView } from '../../../db/entries/queries';
import { entriesCsv } from '../entriesCsv';
import { labelSheet } from '../labels';

function exportRow(overrides: Partial<EntryContent>, decimalMark = '.', delimiter = ',') {
  const view = {
    entry: { ...buildEntry('asset', overrides), id: 'entry' },
    asset: { code: 'TRK-014', name: 'Tipper' },
    author: 'Day Driver',
    state: 'synced',
  };
  return parse<Record<string, string>>(entriesCsv([view as EntryView], decimalMark), {
    header: true,
    delimiter,
  }).data[0];
}

test('the CSV starts with a byte order mark', () => {
  expect(entriesCsv([], '.')).toMatch(/^\ufeffTime,/);
});

test('times are exported in the local zone', () => {
  expect(exportRow({ occurredAt: '2026-03-09T21:30:00.000Z' }).Time).toBe('2026-03-10 07:00');
});

test('emoji, quotes, commas and line breaks survive the export', () => {
  const notes = '⛽ "full", pump 4\nsecond line';
  expect(exportRow({ notes }).Notes).toBe(notes);
});

test.each(['=1+1', '+61 400', '-5', '@SUM(A1)', ' =1+1', '=1\n+1', '007', '1/2', 'MAR-10'])(
  'the note %j is exported as text',
  (notes) => {
    expect(exportRow({ notes }).Notes).toBe(`'${notes}`);
  },
);

test('a negative coordinate stays a number', () => {
  expect(exportRow({ lat: -23.7, lng: 133.9 }).Latitude).toBe('-23.7');
});

test('a decimal-comma locale gets semicolons and decimal commas', () => {
  expect(exportRow({}, ',', ';').Litres).toBe('85,5');
});

test('an asset name is escaped in the label sheet', () => {
  expect(labelSheet([{ code: 'TRK-014', name: '<script>' }])).toContain('<span>&lt;script&gt;</span>');
});
