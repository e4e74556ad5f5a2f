import { FTP_RANGE_W } from '@cycling/core/limits';
import { expect, test } from 'vitest';
import { createBodyWeightSchema, createOptionalNumberSchema } from './numberSchema';

const ftpSchema = createOptionalNumberSchema({
  ...FTP_RANGE_W,
  noun: 'an FTP',
  unit: 'watts',
  isInteger: true,
});

test('createBodyWeightSchema accepts a decimal comma and converts pounds', () => {
  expect(createBodyWeightSchema('kg').parse('93,5')).toBe(93.5);
  expect(createBodyWeightSchema('lb').parse('180')).toBeCloseTo(81.647, 3);
  expect(createBodyWeightSchema('lb').safeParse('66').success).toBe(false);
});

test.each([
  ['900', 'Enter an FTP between 50 and 600 watts.'],
  ['abc', 'Enter an FTP between 50 and 600 watts.'],
  ['200.5', 'Enter a whole number.'],
  ['200,000', 'Write 200000 or 200.000, so that it is clear which you mean.'],
])('a number schema rejects %j', (text, expectedMessage) => {
  expect(ftpSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});

test('createOptionalNumberSchema parses blank text as null', () => {
  expect(ftpSchema.parse(' ')).toBeNull();
});
