import type { HealthSample, HealthSampleType } from '@cycling/core/recovery/healthSample';
import type { TimeInterval } from '@cycling/core/time/intervals';
import type { PermissionSource } from './permission';

/** Starts the client id of every record that the app writes, by which reads recognize and omit it. */
export const OWN_RECORD_PREFIX = 'cycling-tracker:';

/** How far back the store is read. */
export const SYNC_DAY_COUNT = 366;

/** Records per page. */
export const HEALTH_PAGE_SIZE = 1000;

/** HealthKit is encrypted while the phone is locked; Health Connect serves only a foreground app. */
export class HealthStoreLockedError extends Error {
  constructor(options?: ErrorOptions) {
    super(
      'The health store is unreadable while the device is locked or the app is in the background',
      options,
    );
    this.name = 'HealthStoreLockedError';
  }
}

export interface HealthSamplePage {
  readonly samples: readonly HealthSample[];
  readonly nextPageToken: string | null;
}

export interface HealthChangePage {
  /** Added or replaced. */
  readonly samples: readonly HealthSample[];
  readonly deletedIds: readonly string[];
  readonly nextToken: string;
  readonly hasMore: boolean;
}

export interface HealthRide extends TimeInterval {
  readonly id: string;
  readonly title: string;
  readonly isIndoor: boolean;
  readonly distanceM: number | null;
  readonly energyKcal: number | null;
}

/** The platform's health store. Reads omit what the app wrote, and may reject with `HealthStoreLockedError`. */
export interface HealthSource extends PermissionSource {
  /** As the rider knows it. */
  readonly name: string;
  readonly hasFtp: boolean;
  /** The only types that may be read. HealthKit hides a denial: the type is listed, and reads empty. */
  listReadableTypes(): Promise<HealthSampleType[]>;
  /** The samples that start within `interval`, in any order. */
  readSamples(
    type: HealthSampleType,
    interval: TimeInterval,
    pageToken: string | null,
  ): Promise<HealthSamplePage>;
  /** A token from which `readChanges` reports every later change, and possibly some earlier ones. */
  createChangeToken(type: HealthSampleType): Promise<string>;
  readChanges(type: HealthSampleType, token: string): Promise<HealthChangePage | 'expired'>;
  /** Writing one `id` twice leaves one workout. Resolves to false without permission to write. */
  writeRide(ride: HealthRide): Promise<boolean>;
  /** Opens the place where the rider changes what the app may read. */
  openSettings(): Promise<void>;
}
