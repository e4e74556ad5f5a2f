import { sumBy } from '@cycling/core/collections';
import { calculateTotals } from '@cycling/core/strength/metrics';
import { readStrengthCsv } from '@cycling/formats/strength/readStrengthCsv';
import { decodeText } from '@cycling/formats/text';

import type { Inspector } from './inspector';

export const inspectStrength: Inspector = ({ bytes }, options) => {
  const result = readStrengthCsv(decodeText(bytes), { getUtcOffsetMin: () => 0 }, options);
  if (!result) return null;
  if (result.status === 'needsWeightUnit')
    throw new Error('The file states no weight unit. Pass --weight-unit kg or --weight-unit lb.');
  if (result.status === 'ambiguous')
    throw new Error(
      `The date “${result.exampleText}” is ambiguous. Pass --date-order dayFirst or --date-order monthFirst.`,
    );

  const entries = result.workouts.flatMap((workout) => workout.entries);
  const [skippedRow] = result.skippedRows;
  return {
    recordType: 'strength',
    sessionCount: result.workouts.length,
    setCount: sumBy(entries, ({ sets }) => sets.length),
    volumeKg: calculateTotals(entries, 0).volumeKg,
    ...(skippedRow && {
      skippedRowCount: result.skippedRows.length,
      firstSkippedRow: `Row ${skippedRow.rowNumber}: ${skippedRow.cause}`,
    }),
  };
};
