import { expect, test } from 'vitest';

import { suspicionOf } from '../suspiciousFill';
import { buildFill } from './buildFill';

const TRUCK = { code: 'TRK-014', meterUnit: 'km', tankLitres: 400 } as const;
const NORMAL_LITRES = Array<number>(10).fill(100);

/** Evaluates one fill per 500 km, in order, and returns the alert descriptions. */
function listAlertDescriptions(litresPerFill: number[]) {
  const fills = litresPerFill.map((litres, index) => buildFill(litres, 500 * index));
  return fills.flatMap((fill, index) => suspicionOf(TRUCK, fill, fills.slice(0, index))?.description ?? []);
}

test('flags more litres than the tank holds', () => {
  expect(listAlertDescriptions([450])).toEqual([
    '450 L was logged for TRK-014, but its tank holds 400 L. That is 50 L too much.',
  ]);
});

test('flags a fill with no meter movement since a full tank', () => {
  expect(suspicionOf(TRUCK, buildFill(80, 1000), [buildFill(100, 1000)])?.title).toBe(
    'Fuel added with no meter movement',
  );
});

test('ignores a small top-up at the same reading', () => {
  expect(suspicionOf(TRUCK, buildFill(4, 1000), [buildFill(100, 1000)])).toBeNull();
});

test('ignores a second fill at the same reading after a partial one', () => {
  expect(suspicionOf(TRUCK, buildFill(80, 1000), [buildFill(100, 1000, { isFullTank: false })])).toBeNull();
});

test('ignores a single high interval', () => {
  expect(listAlertDescriptions([...NORMAL_LITRES, 300, 100, 100])).toEqual([]);
});

test('flags sustained high consumption once, with the arithmetic', () => {
  expect(listAlertDescriptions([...NORMAL_LITRES, 200, 200, 200, 200])).toEqual([
    'Over its last 3 full tanks TRK-014 took 500 L for 1,500 km, which is 33.3 L/100 km. It usually takes 20 L/100 km, so this is 1.7 times as much.',
  ]);
});
