import { UserFacingError } from '@cycling/core/errors';
import { createEmptyStreams } from '@cycling/core/rides/primaryRecording';
import type { InputFile } from '@cycling/formats/inputFile';
import type { ImportedRide, ImportItem } from '@cycling/formats/rides/importItems';
import type { RiderContext } from '../riderContext';
import { type RideInput, saveRide } from '../rides/saveRide';

export interface SkippedItem {
  readonly name: string;
  /** In the rider's words. */
  readonly cause: string;
}

export interface ImportReport {
  /** Files, archive entries and index rows. 0 until they have been listed. */
  readonly itemCount: number;
  /** Below `itemCount` at the end of a cancelled import. */
  readonly processedCount: number;
  readonly rideCounts: Readonly<Record<'created' | 'merged' | 'unchanged', number>>;
  readonly skippedItems: readonly SkippedItem[];
}

interface ImportOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (report: ImportReport) => void;
}

export const EMPTY_IMPORT_REPORT: ImportReport = {
  itemCount: 0,
  processedCount: 0,
  rideCounts: { created: 0, merged: 0, unchanged: 0 },
  skippedItems: [],
};

function toRideInput(ride: ImportedRide): RideInput {
  if ('streams' in ride) return { source: 'import', ...ride };
  const { startAtMs, movingSec, distanceM, ...attributes } = ride;
  return {
    source: 'manual',
    ...attributes,
    streams: createEmptyStreams(startAtMs, movingSec),
    reportedDistanceM: distanceM,
  };
}

function describeFailure(error: unknown): string {
  if (error instanceof UserFacingError) return error.userMessage;
  console.error(error);
  return 'It could not be read or saved. Check that the device has free space, then import it again.';
}

/** Imports ride files and ZIP archives one item at a time. Each ride commits on its own. */
export async function importRides(
  context: RiderContext,
  files: readonly InputFile[],
  { signal, onProgress }: ImportOptions = {},
): Promise<ImportReport> {
  const { listImportItems } = await import('@cycling/formats/fileCodecs');
  const itemsByFile: ImportItem[][] = [];
  for (const file of files) itemsByFile.push(await listImportItems(file));
  const items = itemsByFile.flat();

  const rideCounts = { ...EMPTY_IMPORT_REPORT.rideCounts };
  const skippedItems: SkippedItem[] = [];
  let processedCount = 0;
  const createReport = (): ImportReport => ({
    itemCount: items.length,
    processedCount,
    rideCounts: { ...rideCounts },
    skippedItems,
  });

  onProgress?.(createReport());
  for (const { name, readRides } of items) {
    if (signal?.aborted) break;
    try {
      for (const ride of await readRides()) {
        const { status } = await saveRide(context, toRideInput(ride));
        if (status !== 'deleted') rideCounts[status]++;
      }
    } catch (error) {
      skippedItems.push({ name, cause: describeFailure(error) });
      // Phones read files synchronously, so without a database call nothing else would get to run.
      await new Promise<void>((resolve) => context.services.clock.startTimer(resolve, 0));
    }
    processedCount++;
    onProgress?.(createReport());
  }
  for (const file of files) file.deleteCopy?.();
  return createReport();
}
