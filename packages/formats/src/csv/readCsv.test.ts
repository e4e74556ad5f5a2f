import { assertSurvivesMutation } from '@cycling/test/support/mutations';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeText, encodeText } from '../text';
import { parseDateColumn } from './dateColumn';
import { parseNumberColumn } from './numberColumn';
import { getColumnTexts, readCsvTable } from './readCsv';
import { unescapeFormula, writeCsv } from './writeCsv';

const readTable = (text) => readCsvTable(text, (headers) => headers.includes('weight (kg)'));

test.each([
  ['commas', 'Date,Weight (kg)\n"May 1, 2026",80\n'],
  ['semicolons, a sep line and a BOM', '\uFEFFsep=;\r\nDate;Weight (kg)\r\nMay 1, 2026;80'],
  ['tabs and CR line ends', 'Date\tWeight (kg)\rMay 1, 2026\t80\r'],
  ['a title and empty rows', 'My weight, 2026\n\nDate,Weight (kg)\n  \n"May 1, 2026",80\n,\n'],
  ['header case and spacing', ' DATE , weight（KG） \n"May 1, 2026",80'],
  ['spaces before quoted cells', '"Date", "Weight (kg)"\n "May 1, 2026", "80"'],
  ['a quoted header line', '"Date,""Weight (kg)"""\n"May 1, 2026",80'],
  ['a code fence', '```csv\nDate,Weight (kg)\n"May 1, 2026",80\n```'],
])('readCsvTable reads a file with %s', (_description, text) => {
  const { headers, rows } = readTable(text);
  expect(headers).toEqual(['date', 'weight (kg)']);
  expect(rows.map(({ cells }) => cells)).toEqual([['May 1, 2026', '80']]);
});

test('readCsvTable keeps the preamble, and row numbers across an empty row', () => {
  expect(readTable('Body\nDate,Weight (kg)\na,1\n\nFoods')).toMatchObject({
    preambleRows: [{ rowNumber: 1, cells: ['Body'] }],
    rows: [
      { rowNumber: 3, cells: ['a', '1'] },
      { rowNumber: 5, cells: ['Foods'] },
    ],
  });
});

test('readCsvTable returns null without a header, and refuses too many rows', () => {
  expect(readTable('a,b\n1,2')).toBeNull();
  expect(() => readTable(`Date,Weight (kg)${'\n'.repeat(200_001)}`)).toThrow('at most 200000');
});

test('readCsvTable refuses too many characters or quotes', () => {
  const opening = `Date,Weight (kg)\n${'x'.repeat(100_000)}`;
  expect(() => readTable(opening.padEnd(25_000_001, 'x'))).toThrow('at most 25000000');
  expect(() => readTable(opening + '"'.repeat(10_000_001))).toThrow('at most 10000000');
});

test('writeCsv escapes formula prefixes in strings, but not negative numbers', () => {
  expect(writeCsv(['a', 'b', 'c'], [['=SUM(\nA1)', -5, null]])).toBe(
    `a,b,c\r\n"'=SUM(\nA1)",-5,\r\n`,
  );
});

test('any trimmed text survives writeCsv and readCsvTable', () => {
  const unit = fc.constantFrom(...'a ,;"\'=+-@\n🚴');
  const cell = fc.string({ unit }).map((text) => text.trim());
  fc.assert(
    fc.property(cell, cell, (first, second) => {
      const { rows } = readTable(writeCsv(['weight (kg)', 'b', 'c'], [[1, first, second]]));
      expect(rows[0].cells.map(unescapeFormula)).toEqual(['1', first, second]);
    }),
    { numRuns: 300 },
  );
});

test('mutated CSV gives a result or a UserFacingError', () =>
  assertSurvivesMutation(
    encodeText('Date;Weight (kg)\n"31.01.2026 07:15";80,5\n2026-02-01T06:00:00Z;1.080,25'),
    (bytes) => {
      const { rows = [], delimiter = ',' } = readTable(decodeText(bytes)) ?? {};
      parseDateColumn(getColumnTexts(rows, 0));
      parseNumberColumn(getColumnTexts(rows, 1), delimiter);
    },
  ));

test('readCsvTable reads semicolon rows below a quoted, comma-separated header line', () => {
  const table = readCsvTable('"Date,""Weight (kg)"",Note"\n2026-01-01;70,5;\n', (headers) =>
    headers.includes('date'),
  );
  expect(table).toMatchObject({ delimiter: ';', rows: [{ cells: ['2026-01-01', '70,5', ''] }] });
});
