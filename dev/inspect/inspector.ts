import type { WeightUnit } from '@cycling/core/units';
import type { DateOrder } from '@cycling/formats/csv/dateColumn';

export interface InspectedFile {
  readonly name: string;
  /** Never empty, and within the file size limit. */
  readonly bytes: Uint8Array;
}

export interface InspectOptions {
  readonly ftpW: number | null;
  readonly weightUnit: WeightUnit | undefined;
  readonly dateOrder: DateOrder | undefined;
}

export interface InspectRecord {
  readonly recordType: 'ride' | 'workout' | 'strength' | 'weight' | 'error';
  readonly [field: string]: string | number | null;
}

/**
 * Returns null for a file of another kind, which passes it to the next inspector: CSV inspectors
 * decide by the header row. Throws `UserFacingError` for an unreadable file of its own kind.
 */
export type Inspector = (
  file: InspectedFile,
  options: InspectOptions,
) => InspectRecord | null | Promise<InspectRecord | null>;
