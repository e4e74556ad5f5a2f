import { getSampleTimeMs } from '@cycling/core/rides/segments';
import type { RideStreams, RideType } from '@cycling/core/rides/streams';

export interface ExportedRide {
  readonly title: string;
  readonly type: RideType;
  readonly utcOffsetMin: number;
  readonly streams: RideStreams;
}

/** ISO 8601 in UTC, to the second. */
export function formatSampleTime(streams: RideStreams, index: number): string {
  return `${new Date(getSampleTimeMs(streams, index)).toISOString().slice(0, 19)}Z`;
}

/** An XML element, or nothing for a gap. */
export function formatNumberElement(name: string, value: number | null | undefined): string {
  return Number.isFinite(value) ? `<${name}>${value}</${name}>` : '';
}

/** An XML element, or nothing when `markup` is empty. */
export function wrapMarkup(name: string, markup: string): string {
  return markup && `<${name}>${markup}</${name}>`;
}
