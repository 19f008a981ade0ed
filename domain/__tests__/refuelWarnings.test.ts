import { expect, test } from 'vitest';

import { litresWarning, readingWarning } from '../refuelWarnings';

test.each([
  { litres: 600, nearbyLitres: [], expected: null },
  { litres: 600.1, nearbyLitres: [], expected: 'large' },
  { litres: 85.5, nearbyLitres: [85.5], expected: 'repeat' },
  { litres: 85.5, nearbyLitres: [40], expected: null },
])('$litres L near $nearbyLitres gives the warning $expected', ({ litres, nearbyLitres, expected }) => {
  expect(litresWarning(litres, nearbyLitres)).toBe(expected);
});

test.each([
  [120_450, 120_449, 'km', 'below'],
  [120_450, 120_450, 'km', null],
  [120_450, 121_400, 'km', null],
  [120_450, 1_204_900, 'km', 'jump'],
  [1000, 1020, 'hours', null],
  [1000, 1030, 'hours', 'jump'],
] as const)('%d then %d %s one day later gives the warning %s', (lastValue, value, unit, expected) => {
  const lastReading = { value: lastValue, at: '2026-03-09T07:00:00Z' };
  expect(readingWarning({ value, at: '2026-03-10T07:00:00Z' }, lastReading, unit)).toBe(expected);
});
