import { UserFacingError } from '@cycling/core/errors';
import { readWholeFile } from '@cycling/formats/inputFile';
import { decodeText, encodeText } from '@cycling/formats/text';
import type { WeightCsvChoices, WeightCsvResult } from '@cycling/formats/weight/weightCsv';
import { getRider } from '../../storage/account/profileRepository';
import { runTransaction, splitIntoBatches } from '../../storage/store';
import { listWeightEntries } from '../../storage/weight/weightRepository';
import { getToday, type RiderContext } from '../riderContext';
import { assertNotAborted, type TransferOptions } from '../transferOptions';
import { mergeWeights } from './mergeWeights';

export interface WeightFile {
  readonly name: string;
  readonly headers: readonly string[];
  readonly detectedColumns: WeightCsvResult['columns'];
  /** Stores nothing. Throws `UserFacingError` for an ambiguous number. */
  readonly decodeRows: (choices: WeightCsvChoices) => WeightCsvResult;
}

/** Null when the rider cancels the picker. */
export async function pickWeightFile(context: RiderContext): Promise<WeightFile | null> {
  const [file] = await context.services.filePicker.pickFiles({ multiple: false });
  if (!file) return null;
  const { readWeightTable, decodeWeightTable } = await import('@cycling/formats/fileCodecs');
  const table = readWeightTable(decodeText(await readWholeFile(file)));
  if (!table || table.headers.some((header) => header.includes('\0'))) {
    throw new UserFacingError(
      'file holds no UTF-8 CSV table',
      'This file is not a CSV table. Export your weights as CSV (UTF-8), with a date column and a weight column.',
    );
  }
  return {
    name: file.name,
    headers: table.headers,
    detectedColumns: table.detectedColumns,
    decodeRows: (choices) =>
      decodeWeightTable(table, choices, context.services.clock, getToday(context)),
  };
}

/** Stores all new readings, or none after a failure or an abort. Resolves to the number added. */
export function importWeights(
  { store, services }: RiderContext,
  readings: WeightCsvResult['readings'],
  { signal, onProgress }: TransferOptions = {},
): Promise<number> {
  return runTransaction(store, async (transaction) => {
    const batches = splitIntoBatches(readings);
    let addedCount = 0;
    for (const [batchIndex, batch] of batches.entries()) {
      const entries = batch.map((reading) => ({
        ...reading,
        id: services.generateId(),
        source: 'import' as const,
      }));
      addedCount += (await mergeWeights(transaction, entries)).length;
      onProgress?.((batchIndex + 1) / batches.length);
      assertNotAborted(signal);
    }
    return addedCount;
  });
}

export async function exportWeights(context: RiderContext): Promise<void> {
  const { encodeWeightCsv } = await import('@cycling/formats/fileCodecs');
  const { weightUnit } = await getRider(context.store);
  const entries = (await listWeightEntries(context.store)).reverse();
  await context.services.fileSharer.shareFile({
    name: `weight-${getToday(context)}.csv`,
    mimeType: 'text/csv',
    content: encodeText(encodeWeightCsv(entries, weightUnit)),
  });
}
