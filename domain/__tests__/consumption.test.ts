import { expect, test } from 'vitest';

import { consumptionOf } from '../consumption';
import { buildFill } from './buildFill';

const PARTIAL = { isFullTank: false };

test('a partial fill adds its litres and closes no interval', () => {
  const fills = [buildFill(50, 1000), buildFill(40, 1200, PARTIAL), buildFill(80, 1400)];
  expect(consumptionOf(fills, 'km')).toMatchObject({ average: 30, counted: [{ closedBy: fills[2] }] });
});

test('an hour meter gives litres per hour', () => {
  const fills = [buildFill(90, 200, { meterUnit: 'hours' }), buildFill(150, 212.5, { meterUnit: 'hours' })];
  expect(consumptionOf(fills, 'hours').average).toBe(12);
});

test('a fill without a reading adds its litres and closes no interval', () => {
  const fills = [buildFill(50, 1000), buildFill(40, null), buildFill(80, 1400)];
  expect(consumptionOf(fills, 'km').counted).toMatchObject([{ litres: 120, usage: 400 }]);
});

test('partial fills alone give no average', () => {
  expect(
    consumptionOf([buildFill(40, 1000, PARTIAL), buildFill(40, 1400, PARTIAL)], 'km').average,
  ).toBeNull();
});

test('a replaced meter skips one interval', () => {
  const fills = [buildFill(50, 90_000), buildFill(50, 100), buildFill(60, 300)];
  expect(consumptionOf(fills, 'km').counted).toMatchObject([{ rate: 30 }]);
});

test('a mistyped reading is excluded from the average', () => {
  const fills = [1000, 1400, 1800, 22_000, 2600, 3000].map((reading) => buildFill(120, reading));
  expect(consumptionOf(fills, 'km')).toMatchObject({
    average: 30,
    leftOut: [{ closedBy: { meterReading: 22_000 } }],
  });
});
