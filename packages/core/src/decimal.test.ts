import { expect, test } from 'vitest';
import { isAmbiguousDecimal, parseDecimal } from './decimal';

test.each([
  ['93,5', 93.5],
  ['2.5', 2.5],
  [' ,25 ', 0.25],
  ['-4', -4],
  ['', null],
  ['1e3', null],
  ['2,5 mg', null],
  ['1,234.5', null],
])('parseDecimal(%j) returns %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ['1,000', true],
  ['0,125', false],
  ['93,5', false],
])('isAmbiguousDecimal(%j) returns %s', (text, expected) => {
  expect(isAmbiguousDecimal(text)).toBe(expected);
});
