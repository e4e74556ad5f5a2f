import type { HealthSample, HealthSampleType } from '@cycling/core/recovery/healthSample';
import { MS_PER_DAY, MS_PER_MINUTE } from '@cycling/core/time/localDate';
import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  type DateFilter,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isObjectTypeAvailable,
  isProtectedDataAvailableAsync,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import {
  type HealthChangePage,
  type HealthRide,
  type HealthSource,
  HealthStoreLockedError,
  OWN_RECORD_PREFIX,
  SYNC_DAY_COUNT,
} from '../../services/health';
import type { PermissionStatus } from '../../services/permission';
import { HEALTH_KIT_TYPES, type HealthKitType, queryAnchoredPage } from './healthKitQueries';

const WORKOUT = HEALTH_KIT_TYPES.workout[0];
const DISTANCE = HEALTH_KIT_TYPES.distance[0];
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const REOPEN_DELAY_MS = 1000;

/** Types that this iOS version lacks are omitted. */
function listAvailableTypes(): HealthKitType[] {
  return (Object.keys(HEALTH_KIT_TYPES) as HealthKitType[]).filter((type) =>
    isObjectTypeAvailable(HEALTH_KIT_TYPES[type][0]),
  );
}

function createAuthorizationRequest(): Parameters<typeof requestAuthorization>[0] {
  return {
    toRead: listAvailableTypes().map((type) => HEALTH_KIT_TYPES[type][0]),
    toShare: [WORKOUT, DISTANCE, ACTIVE_ENERGY],
  };
}

async function getPermission(): Promise<PermissionStatus> {
  const status = await getRequestStatusForAuthorization(createAuthorizationRequest());
  return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
}

/** Reading a type that was never requested fails, and an iOS update can add one. */
async function listReadableTypes(): Promise<HealthSampleType[]> {
  const types: HealthSampleType[] = [];
  for (const type of listAvailableTypes()) {
    const status = await getRequestStatusForAuthorization({ toRead: [HEALTH_KIT_TYPES[type][0]] });
    if (status === AuthorizationRequestStatus.unnecessary) types.push(type);
  }
  return types;
}

/** HealthKit reopens a moment after the phone unlocks, and the app can resume before that. */
async function runQuery<Result>(query: () => Promise<Result>, retryCount = 1): Promise<Result> {
  try {
    return await query();
  } catch (cause) {
    if (!(await isProtectedDataAvailableAsync())) throw new HealthStoreLockedError({ cause });
    if (retryCount === 0) throw cause;
    await new Promise((resolve) => setTimeout(resolve, REOPEN_DELAY_MS));
    return runQuery(query, retryCount - 1);
  }
}

function readPage(
  type: HealthSampleType,
  date: DateFilter,
  anchor: string | null,
): Promise<HealthChangePage> {
  return runQuery(() => queryAnchoredPage(type as HealthKitType, date, anchor));
}

function createRecentFilter(dayCount: number): DateFilter {
  return { startDate: new Date(Date.now() - dayCount * MS_PER_DAY) };
}

/**
 * HealthKit condenses old workouts into series, each of which reads as its mean. The library has no
 * series query, but statistics look inside a series; one minute is their finest interval there.
 */
async function expandSeries(sample: HealthSample): Promise<HealthSample[]> {
  const [identifier, unit] = HEALTH_KIT_TYPES[sample.type as 'power' | 'heartRate'];
  const statistics = await runQuery(() =>
    queryStatisticsCollectionForQuantity(
      identifier,
      ['discreteAverage'],
      new Date(sample.startAtMs),
      { minute: 1 },
      { filter: { uuid: sample.id }, unit },
    ),
  );
  const parts = statistics.flatMap(({ startDate, averageQuantity }) => {
    if (!startDate || !averageQuantity) return [];
    const startAtMs = startDate.getTime();
    const endAtMs = Math.min(sample.endAtMs, startAtMs + MS_PER_MINUTE);
    return { ...sample, value: averageQuantity.quantity, startAtMs, endAtMs };
  });
  return parts.length > 0 ? parts : [sample];
}

function isSeries({ type, startAtMs, endAtMs }: HealthSample): boolean {
  return (type === 'power' || type === 'heartRate') && endAtMs - startAtMs > MS_PER_MINUTE;
}

function canWrite(identifier: Parameters<typeof authorizationStatusFor>[0]): boolean {
  return authorizationStatusFor(identifier) === AuthorizationStatus.sharingAuthorized;
}

async function writeRide(ride: HealthRide): Promise<boolean> {
  if (!canWrite(WORKOUT)) return false;
  const startDate = new Date(ride.startAtMs);
  const endDate = new Date(ride.endAtMs);
  const externalId = OWN_RECORD_PREFIX + ride.id;
  const workouts = await runQuery(() =>
    queryWorkoutSamples({
      filter: { date: { startDate, endDate } },
      limit: 0,
    }),
  );
  if (workouts.some(({ metadata }) => metadata.HKExternalUUID === externalId)) return true;
  const totals = [
    [DISTANCE, ride.distanceM, 'm'],
    [ACTIVE_ENERGY, ride.energyKcal, 'kcal'],
  ] as const;
  const quantities = totals.flatMap(([quantityType, quantity, unit]) =>
    quantity && canWrite(quantityType) ? { quantityType, quantity, unit, startDate, endDate } : [],
  );
  await saveWorkoutSample(WorkoutActivityType.cycling, quantities, startDate, endDate, undefined, {
    HKIndoorWorkout: ride.isIndoor,
    HKExternalUUID: externalId,
  });
  return true;
}

export function createHealthKitSource(): HealthSource | null {
  if (!isHealthDataAvailable()) return null;
  return {
    name: 'Apple Health',
    hasFtp: isObjectTypeAvailable(HEALTH_KIT_TYPES.ftp[0]),
    getPermission,
    requestPermission: () => requestAuthorization(createAuthorizationRequest()).then(getPermission),
    listReadableTypes,
    async readSamples(type, { startAtMs, endAtMs }, pageToken) {
      const date = { startDate: new Date(startAtMs), endDate: new Date(endAtMs) };
      const page = await readPage(type, date, pageToken);
      const parts: HealthSample[][] = [];
      for (const sample of page.samples)
        parts.push(isSeries(sample) ? await expandSeries(sample) : [sample]);
      return {
        samples: parts
          .flat()
          .filter((part) => part.startAtMs >= startAtMs && part.startAtMs < endAtMs),
        nextPageToken: page.hasMore ? page.nextToken : null,
      };
    },
    async createChangeToken(type) {
      // An anchor is a position in the whole store, so a short query reaches the end of it soonest.
      const date = createRecentFilter(2);
      let page = await readPage(type, date, null);
      while (page.hasMore) page = await readPage(type, date, page.nextToken);
      return page.nextToken;
    },
    readChanges: (type, token) => readPage(type, createRecentFilter(SYNC_DAY_COUNT), token),
    writeRide,
    openSettings: () => Linking.openURL('x-apple-health://'),
  };
}
