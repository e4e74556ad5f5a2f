import { createInstantInZone } from '@cycling/core/time/instant';
import { decodeText } from '@cycling/formats/text';
import { decodeWeightTable } from '@cycling/formats/weight/weightCsv';
import { readWeightTable } from '@cycling/formats/weight/weightTable';
import { systemClock } from '@cycling/mobile/src/adapters/clock';

import type { Inspector } from './inspector';

/** Adds `skippedRowCount` and `firstSkippedRow` where the import would list skipped rows. */
export const inspectWeight: Inspector = ({ bytes }, { weightUnit, dateOrder }) => {
  const table = readWeightTable(decodeText(bytes));
  if (!table) return null;
  const today = createInstantInZone(systemClock.getNowMs(), systemClock).localDate;
  const statedResult = decodeWeightTable(table, { dateOrder }, systemClock, today);
  const { openQuestion, unitQuestion, dateQuestion, readings, skippedRows } =
    statedResult.openQuestion === 'weightUnit'
      ? decodeWeightTable(table, { dateOrder, weightUnit }, systemClock, today)
      : statedResult;
  if (openQuestion === 'columns') return null;
  if (openQuestion === 'weightUnit') {
    throw new Error(
      `The file gives no unit: is ${unitQuestion?.exampleText} in kg or lb? Pass --weight-unit kg or lb.`,
    );
  }
  if (openQuestion === 'dateOrder') {
    throw new Error(
      `Does ${dateQuestion?.exampleText} give the day or the month first? Pass --date-order dayFirst or monthFirst.`,
    );
  }
  const firstSkippedRow =
    skippedRows[0] && `Row ${skippedRows[0].rowNumber}: ${skippedRows[0].cause}`;
  if (readings.length === 0)
    throw new Error(`The file holds no usable weight. ${firstSkippedRow ?? ''}`.trim());
  return {
    recordType: 'weight',
    entryCount: readings.length,
    latestWeightKg: readings.at(-1)!.weightKg,
    ...(firstSkippedRow && { skippedRowCount: skippedRows.length, firstSkippedRow }),
  };
};
