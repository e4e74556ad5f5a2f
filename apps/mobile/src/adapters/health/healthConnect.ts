import { UserFacingError } from '@cycling/core/errors';
import type { HealthSampleType } from '@cycling/core/recovery/healthSample';
import { isInInterval } from '@cycling/core/time/intervals';
import { MS_PER_DAY } from '@cycling/core/time/localDate';
import { AppState } from 'react-native';
import {
  DeviceType,
  ExerciseType,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  type HealthConnectRecord,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import {
  HEALTH_PAGE_SIZE,
  type HealthRide,
  type HealthSource,
  HealthStoreLockedError,
  OWN_RECORD_PREFIX,
} from '../../services/health';
import { convertRecord, RECORD_READERS } from './healthConnectRecords';

const WRITTEN_RECORD_TYPES = ['ExerciseSession', 'Distance', 'ActiveCaloriesBurned'] as const;
/** One record of these types can hold hours of samples. */
const SERIES_TYPES: readonly HealthSampleType[] = ['heartRate', 'power'];
const SERIES_PAGE_SIZE = 500;

async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function requireClient(): Promise<void> {
  if (await initializeClient()) return;
  throw new UserFacingError(
    'getSdkStatus did not return SDK_AVAILABLE',
    'Install or update Health Connect from Google Play, then try again.',
  );
}

async function listGrantedRecordTypes(access: 'read' | 'write'): Promise<string[]> {
  const permissions = (await initializeClient()) ? await getGrantedPermissions() : [];
  return permissions
    .filter(({ accessType }) => accessType === access)
    .map(({ recordType }) => recordType);
}

async function listReadableTypes(): Promise<HealthSampleType[]> {
  const grantedTypes = await listGrantedRecordTypes('read');
  return (Object.keys(RECORD_READERS) as HealthSampleType[]).filter((type) =>
    grantedTypes.includes(RECORD_READERS[type]!.recordType),
  );
}

function assertForeground(): void {
  if (AppState.currentState === 'background') throw new HealthStoreLockedError();
}

/** In the background, Android 14 and later return only the app's own records, without an error. */
function readInForeground<Result>(readPage: () => Promise<Result>): Promise<Result> {
  assertForeground();
  return readPage().finally(assertForeground);
}

function createRideRecords(ride: HealthRide): HealthConnectRecord[] {
  const { distanceM, energyKcal } = ride;
  const commonFields = {
    startTime: new Date(ride.startAtMs).toISOString(),
    endTime: new Date(ride.endAtMs).toISOString(),
    metadata: {
      // A record replaces the one of its type that has the same clientRecordId.
      clientRecordId: OWN_RECORD_PREFIX + ride.id,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
      device: { type: DeviceType.TYPE_PHONE },
    },
  };
  const exerciseType = ride.isIndoor ? ExerciseType.BIKING_STATIONARY : ExerciseType.BIKING;
  const records: HealthConnectRecord[] = [
    { ...commonFields, recordType: 'ExerciseSession', exerciseType, title: ride.title },
  ];
  if (distanceM)
    records.push({
      ...commonFields,
      recordType: 'Distance',
      distance: { value: distanceM, unit: 'meters' },
    });
  if (energyKcal) {
    const energy = { value: energyKcal, unit: 'kilocalories' } as const;
    records.push({ ...commonFields, recordType: 'ActiveCaloriesBurned', energy });
  }
  return records;
}

export function createHealthConnectSource(): HealthSource {
  let wasDenied = false;

  const getPermission: HealthSource['getPermission'] = async () => {
    if ((await listReadableTypes()).length > 0) return 'granted';
    return wasDenied ? 'denied' : 'undetermined';
  };

  return {
    name: 'Health Connect',
    hasFtp: false,
    getPermission,
    async requestPermission() {
      await requireClient();
      const readTypes = new Set(Object.values(RECORD_READERS).map(({ recordType }) => recordType));
      await requestPermission([
        ...[...readTypes].map((recordType) => ({ accessType: 'read', recordType }) as const),
        ...WRITTEN_RECORD_TYPES.map((recordType) => ({ accessType: 'write', recordType }) as const),
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
      wasDenied = (await listReadableTypes()).length === 0;
      return getPermission();
    },
    listReadableTypes,
    async readSamples(type, interval, pageToken) {
      const page = await readInForeground(() =>
        readRecords(RECORD_READERS[type]!.recordType, {
          // The filter matches a record by its start, and the record's parts can begin hours later.
          timeRangeFilter: {
            operator: 'between',
            startTime: new Date(interval.startAtMs - MS_PER_DAY).toISOString(),
            endTime: new Date(interval.endAtMs).toISOString(),
          },
          pageSize: SERIES_TYPES.includes(type) ? SERIES_PAGE_SIZE : HEALTH_PAGE_SIZE,
          ...(pageToken && { pageToken }),
        }),
      );
      return {
        samples: page.records
          .flatMap((record) => convertRecord(type, record))
          .filter(({ startAtMs }) => isInInterval(startAtMs, interval)),
        // Before Android 14, the last page's token is an empty string.
        nextPageToken: page.pageToken || null,
      };
    },
    async createChangeToken(type) {
      const recordTypes = [RECORD_READERS[type]!.recordType];
      return (await readInForeground(() => getChanges({ recordTypes }))).nextChangesToken;
    },
    async readChanges(type, changesToken) {
      const page = await readInForeground(() => getChanges({ changesToken }));
      if (page.changesTokenExpired) return 'expired';
      return {
        samples: page.upsertionChanges.flatMap(({ record }) => convertRecord(type, record)),
        deletedIds: page.deletionChanges.map(({ recordId }) => recordId),
        nextToken: page.nextChangesToken,
        hasMore: page.hasMore,
      };
    },
    async writeRide(ride) {
      const grantedTypes = await listGrantedRecordTypes('write');
      if (!grantedTypes.includes('ExerciseSession')) return false;
      // One call takes records of one type only.
      for (const record of createRideRecords(ride))
        if (grantedTypes.includes(record.recordType)) await insertRecords([record]);
      return true;
    },
    openSettings: () => requireClient().then(openHealthConnectSettings),
  };
}
