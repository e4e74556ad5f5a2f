import { createInstant } from '@cycling/core/time/instant';
import { assertSurvivesMutation } from '@cycling/test/support/mutations';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeText, encodeText } from '../text';
import { decodeWeightTable, encodeWeightCsv } from './weightCsv';
import { readWeightTable } from './weightTable';

const UTC = { getUtcOffsetMin: () => 0 };
const decodeCsv = (text, choices = {}) =>
  decodeWeightTable(readWeightTable(text), choices, UTC, '2026-06-15');
const listReadings = ({ readings }) =>
  readings.map(
    ({ atMs, weightKg }) => `${new Date(atMs).toISOString().slice(0, 16)} ${weightKg.toFixed(1)}`,
  );

const LAYOUTS = {
  'a title, semicolons and decimal commas':
    'Waage\n\nDATUM;Uhrzeit;Gewicht [KG]\n14.03.2026;07:05;70,4\n;;\n13.03.2026;18:30;71',
  'pounds and month names':
    'Time of Measurement,Fat-free Body Weight(lb),Weight(lb)\n"March 13, 2026 6:30 PM",130,156.5\n"March 14, 2026 7:05 AM",130,155.2',
  'dates on rows of their own':
    'Time,Weight\n" Mar 14, 2026",\n7:05 AM,70.4 kg\n" Mar 13, 2026",\n6:30 PM,156.5 lbs',
  'the unit in the preamble':
    '#Units:kg\n#date;weight trend;weight\n2026-03-13T18:30:00Z;60;71\n2026-03-14T07:05:00Z;60;70.4',
  'a unit column and days without a weight':
    'date,weight,unit\n2026-03-12,--,\n2026-03-13 18:30,71,kg\n2026-03-14 07:05,155.2,lb',
  'a second table below':
    'Date,Weight kg\n2026-03-13 18:30,71\n2026-03-14 07:05,70.4\nFoods\nLogged,Calories In\n2026-03-15,250\nDate,Floors\n2026-03-16,45',
  'spreadsheet serial numbers': 'Date,Time,weight_kg\n46094,0.7708333,71\n46095,0.2951389,70.4',
};

test.each(Object.entries(LAYOUTS))('decodeWeightTable reads %s', (_, text) => {
  const result = decodeCsv(text);
  expect(listReadings(result)).toEqual(['2026-03-13T18:30 71.0', '2026-03-14T07:05 70.4']);
  expect(result.skippedRows).toEqual([]);
});

test('decodeWeightTable asks for columns, unit and date order in turn, and keeps a headerless first row', () => {
  const text = '01/02/2026,150\n03/02/2026,152';
  const columns = { date: 0, time: -1, weight: 1 };
  expect(decodeCsv(text)).toMatchObject({ openQuestion: 'columns', readings: [] });
  expect(decodeCsv(text, { columns })).toMatchObject({ openQuestion: 'weightUnit', readings: [] });
  expect(decodeCsv(text, { columns, weightUnit: 'lb' })).toMatchObject({
    openQuestion: 'dateOrder',
    readings: [],
  });
  expect(
    listReadings(decodeCsv(text, { columns, weightUnit: 'lb', dateOrder: 'monthFirst' })),
  ).toEqual(['2026-01-02T12:00 68.0', '2026-03-02T12:00 68.9']);
});

test('decodeWeightTable lists each unusable row with its cause', () => {
  const { readings, skippedRows } = decodeCsv(
    'Date,Weight (kg)\nAverage,80\n2026-01-01,abc\n2026-01-02,805\n2026-01-03,12 st\n2027-01-01,80\n,80',
  );
  expect(readings).toEqual([]);
  expect(skippedRows.map(({ rowNumber, cause }) => `${rowNumber} ${cause}`)).toEqual([
    '2 “Average” is not a date.',
    '3 “abc” is not a number.',
    '4 805 kg is outside 30 to 300 kg.',
    '5 The unit “st” is neither kg nor lb.',
    '6 “2027-01-01” is in the future.',
    '7 It has no date.',
  ]);
});

test.each([
  ['repetitions', 'Date,Exercise,Weight,Reps\n2026-01-01,Squat,100,5'],
  ['one person', 'Date,User,Weight\n2026-01-01,A,60\n2026-01-01,B,90'],
  ['differs from the first', 'Date,Weight (kg)\n2026-01-01,70\nDate,Weight (lb)\n2026-01-02,154'],
  ['at most 50000', `Date,Weight\n${'1,1\n'.repeat(50_001)}`],
])('readWeightTable throws "%s"', (expectedMessage, text) => {
  expect(() => readWeightTable(text)).toThrow(expectedMessage);
});

test('an export decodes to the same instants and weights', () => {
  const readingArbitrary = fc
    .tuple(
      fc.integer({ min: 1e9, max: 1.7e9 }),
      fc.integer({ min: -48, max: 56 }),
      fc.double({ min: 30.01, max: 299.99, noNaN: true }),
    )
    .map(([atSec, quarterHourCount, weightKg]) => ({
      ...createInstant(atSec * 1000, quarterHourCount * 15),
      weightKg,
    }));
  fc.assert(
    fc.property(fc.array(readingArbitrary), fc.constantFrom('kg', 'lb'), (readings, unit) => {
      const expected = [...readings]
        .sort((first, second) => first.atMs - second.atMs)
        .map((reading) => ({ ...reading, weightKg: expect.closeTo(reading.weightKg, 1.9) }));
      expect(decodeCsv(encodeWeightCsv(readings, unit)).readings).toEqual(expected);
    }),
  );
});

test.each(Object.entries(LAYOUTS))(
  'a mutated file with %s gives a result or a clear error',
  (_, text) =>
    assertSurvivesMutation(
      encodeText(text),
      (bytes) =>
        readWeightTable(decodeText(bytes)) &&
        decodeCsv(decodeText(bytes), { weightUnit: 'kg', dateOrder: 'dayFirst' }),
      60,
    ),
);
