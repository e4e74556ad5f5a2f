import { expect, test } from 'vitest';

import { parseDateColumn, resolveDateTime } from './dateColumn';

const parseOne = (text) => parseDateColumn([text]).values[0];
const getDates = (column) => column.values.map((value) => value.localDate);

test.each([
  '2024-01-31',
  '2024/1/31',
  '20240131',
  '31/01/2024',
  '1/31/24',
  '31.01.2024',
  '31 Jan 2024',
  '31-Jan-24',
  ' January 31st, 2024',
  'Wed, 31 Jan 2024',
  '31 janv. 2024',
  '31 ene 2024',
  '45322',
])('parses the date %s', (text) => {
  expect(parseOne(text)).toEqual({
    localDate: '2024-01-31',
    secondOfDay: null,
    utcOffsetMin: null,
  });
});

test.each([
  ['2024-01-31 18:00', null],
  ['2024-01-31T18:00:00.000Z', 0],
  ['2024-01-31 18:00:00 -0530', -330],
  ['31 Jan 2024, 18:00', null],
  ['January 31, 2024 at 6:00:00\u202FPM', null],
  ['45322,75', null],
])('parses the time of %s', (text, utcOffsetMin) => {
  expect(parseOne(text)).toEqual({ localDate: '2024-01-31', secondOfDay: 64_800, utcOffsetMin });
});

test.each(['', 'Total', '2024-02-30', '2024-01-31 25:00', '8:28 AM', '3.2', '5'])(
  'returns null for "%s"',
  (text) => {
    expect(parseOne(text)).toBeNull();
  },
);

test('one unambiguous value decides the order of the column', () => {
  expect(getDates(parseDateColumn(['02/04/2026', '13/04/2026']))[0]).toBe('2026-04-02');
  expect(getDates(parseDateColumn(['02/04/2026', '02/13/2026']))[0]).toBe('2026-02-04');
});

test('reports an undecided order, and follows dateOrder', () => {
  const texts = ['04/04/2026', '02/04/2026'];
  expect(parseDateColumn(texts)).toEqual({
    status: 'ambiguous',
    exampleText: '02/04/2026',
    exampleDates: { dayFirst: '2026-04-02', monthFirst: '2026-02-04' },
  });
  expect(getDates(parseDateColumn(texts, 'dayFirst'))).toEqual(['2026-04-04', '2026-04-02']);
});

test.each([
  ['2024-01-31 23:30:15', '2024-01-31T22:30:15Z', '2024-01-31'],
  ['2024-01-31T23:30:00Z', '2024-01-31T23:30:00Z', '2024-02-01'],
  ['2024-01-31T23:30:00-08:00', '2024-02-01T07:30:00Z', '2024-01-31'],
  ['2024-01-31', '2024-01-31T11:00:00Z', '2024-01-31'],
])('resolveDateTime places %s in UTC+1', (text, expectedIso, localDate) => {
  const instant = resolveDateTime(parseOne(text), { getUtcOffsetMin: () => 60 });
  expect(instant).toMatchObject({ atMs: Date.parse(expectedIso), localDate });
});
