import { expect, test } from 'vitest';

import { readTypedNumber } from '../typedNumber';

test.each([
  ['85,5', 85.5],
  [' 85.5 ', 85.5],
  ['٨٥٫٥', 85.5],
  ['８５．５', 85.5],
  ['85.', 85],
  ['.5', 0.5],
  ['0', 0],
  ['0120450', 120_450],
  ['120 450', 120_450],
  ['120\u202f450', 120_450],
  ["120'450", 120_450],
  ['1,20,450', 120_450],
  ['1,204,500', 1_204_500],
  ['1.042,7', 1042.7],
  ['1,042.7', 1042.7],
])('parses %j as %d in either locale', (input, expected) => {
  expect([readTypedNumber(input, '.'), readTypedNumber(input, ',')]).toEqual([expected, expected]);
});

test.each([
  ['120,450', '.', 120_450],
  ['120,450', ',', 120.45],
  ['120.450', ',', 120_450],
  ['1,200', '.', 1200],
  ['1,200', ',', 1.2],
])('parses the ambiguous %j with decimal mark %j as %d', (input, decimalMark, expected) => {
  expect(readTypedNumber(input, decimalMark)).toBe(expected);
});

test.each(['', ' ', '.', '1e3', '-5', '12..5', '85 5', '1,2,3', '0x10', 'Infinity', '85 L'])(
  'rejects %j',
  (input) => {
    expect(readTypedNumber(input, '.')).toBeNull();
  },
);
