import { readdirSync } from 'node:fs';

import { convertToKg } from '@cycling/core/units';
import { decodeText } from '@cycling/formats/text';
import { decodeWeightTable } from '@cycling/formats/weight/weightCsv';
import { readWeightTable } from '@cycling/formats/weight/weightTable';
import { expect, test } from 'vitest';

import { getCorpusPath, readCorpusBytes } from './corpusFiles';

const EXPECTATIONS = {
  'fitbit-sections-no-unit.csv': {
    count: 21,
    latest: ['2019-10-21', 217, 'lb'],
    answer: { weightUnit: 'lb' },
  },
  'garmin-connect-date-rows.csv': { count: 3, latest: ['2026-07-18', 80, 'kg'] },
  'libra-v5.csv': { count: 3, latest: ['2008-09-07', 84.1, 'kg'] },
  'openscale-2.5-stray-rows.csv': {
    count: 4,
    latest: ['2025-08-11', 74.95, 'kg'],
    answer: { weightUnit: 'kg' },
    skippedRowCount: 2,
  },
  'renpho-kg-day-first.csv': {
    count: 2,
    latest: ['2026-04-02', 86.95, 'kg'],
    answer: { dateOrder: 'dayFirst' },
  },
  'renpho-lb-bom.csv': { count: 25, latest: ['2022-07-04', 164.2, 'lb'] },
  'shotsy-kg-localized-headers.csv': { count: 4, latest: ['2025-01-13', 118.4, 'kg'] },
  'withings-kg-quoted-header-line.csv': { count: 25, latest: ['2026-06-27', 68.59, 'kg'] },
  'withings-lb.csv': { count: 25, latest: ['2025-03-30', 173.5, 'lb'] },
};

test.each(readdirSync(getCorpusPath('weight')).filter((file) => file.endsWith('.csv')))(
  '%s imports after at most one question',
  (file) => {
    const {
      count,
      latest: [localDate, weight, unit],
      answer = {},
      skippedRowCount = 0,
    } = EXPECTATIONS[file];
    const table = readWeightTable(decodeText(readCorpusBytes('weight', file)));
    const decodeRows = (choices) =>
      decodeWeightTable(table, choices, { getUtcOffsetMin: () => 0 }, '2027-01-01');
    expect(decodeRows({}).openQuestion).toBe(Object.keys(answer)[0] ?? null);
    const { readings, skippedRows } = decodeRows(answer);
    expect(readings).toHaveLength(count);
    expect(readings.at(-1)).toMatchObject({ localDate, weightKg: convertToKg(weight, unit) });
    expect(skippedRows).toHaveLength(skippedRowCount);
  },
);
