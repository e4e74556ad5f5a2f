import { expect, test } from 'vitest';

import { parseNumberColumn, splitUnit } from './numberColumn';

test.each([
  [
    ['93,5', '2,5', '80'],
    [93.5, 2.5, 80],
  ],
  [
    ['1,234', '2.5', '1,234,567.5'],
    [1234, 2.5, 1_234_567.5],
  ],
  [
    ['102,058', '2,5', '1.234,5'],
    [102.058, 2.5, 1234.5],
  ],
  [
    ['1.735E+02', '１２.５', '1\u00A0200', '−3'],
    [173.5, 12.5, 1200, -3],
  ],
  [['', '--', 'NaN', 'Infinity', '#DIV/0!', 'about 80', '1e999'], Array(7).fill(null)],
])('parseNumberColumn reads %j', (texts, expectedValues) => {
  expect(parseNumberColumn(texts, ';')).toEqual(expectedValues);
});

test('parseNumberColumn refuses a separator that nothing decides', () => {
  expect(parseNumberColumn(['102.058'], ',')).toEqual([102.058]);
  expect(() => parseNumberColumn(['102.058'], ';')).toThrow('ambiguous decimal separator: 102.058');
  expect(() => parseNumberColumn(['1,234'], ',')).toThrow('ambiguous decimal separator: 1,234');
});

test('splitUnit separates a trailing unit', () => {
  expect(['80.5 KG', '176lbs', '1e2'].map(splitUnit)).toEqual([
    { numberText: '80.5', unit: 'kg' },
    { numberText: '176', unit: 'lbs' },
    { numberText: '1e2', unit: '' },
  ]);
});
