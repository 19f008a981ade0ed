import '../../../i18n';

import { expect, test } from 'vitest';

import type { RefuelDraft } from '../../../db/entries/draft';
import { createNewDraft } from '../drafts';
import { readRefuel } from '../form';

function parseForm(input: Partial<RefuelDraft>) {
  return readRefuel(
    {
      ...createNewDraft('entry', { id: 'asset', meterUnit: 'km' }),
      litres: '85.5',
      reading: '120450',
      ...input,
    },
    '.',
  );
}

test('rounds litres to one decimal', () => {
  expect(parseForm({ litres: '42.86' }).content?.litres).toBe(42.9);
});

test.each(['1042.7', '0', '9999999'])('keeps the reading %s exactly', (reading) => {
  expect(parseForm({ reading }).content?.meterReading).toBe(Number(reading));
});

test.each(['', '1e3', '-5', '12..5', '0', '0.04', '2000.1'])('rejects litres of %j', (litres) => {
  expect(parseForm({ litres })).toMatchObject({ content: null, errors: { litres: expect.any(String) } });
});

test.each(['', '-5', '10000000'])('rejects a reading of %j', (reading) => {
  expect(parseForm({ reading })).toMatchObject({ content: null, errors: { reading: expect.any(String) } });
});

test('requires no reading when the meter is not working', () => {
  expect(parseForm({ reading: '', meterNotWorking: true }).content).toMatchObject({ meterReading: null });
});

test('rejects a time in the future', () => {
  expect(parseForm({ occurredAt: '2999-01-01T00:00:00.000Z' }).errors.occurredAt).toContain('future');
});

test('counts an emoji as one of the 500 note characters', () => {
  expect(parseForm({ notes: '🚚'.repeat(500) }).errors.notes).toBeUndefined();
  expect(parseForm({ notes: '🚚'.repeat(501) }).errors.notes).toContain('500');
});
