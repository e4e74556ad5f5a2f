import { groupBy } from '@cycling/core/collections';
import { createObservable, type Observable } from '@cycling/core/observable';
import {
  HEALTH_UNITS,
  type HealthSample,
  type HealthSampleType,
} from '@cycling/core/recovery/healthSample';
import { isInInterval } from '@cycling/core/time/intervals';
import {
  HEALTH_PAGE_SIZE,
  type HealthRide,
  type HealthSource,
  HealthStoreLockedError,
} from '@cycling/mobile/src/services/health';

interface HealthStoreState {
  readonly wasRequested: boolean;
  /** As on HealthKit: the request succeeds, and every read is empty. */
  readonly isReadDenied: boolean;
  readonly isLocked: boolean;
}

export const INITIAL_HEALTH_STATE: HealthStoreState = {
  wasRequested: false,
  isReadDenied: false,
  isLocked: false,
};

export interface FakeHealthSource extends HealthSource {
  readonly state: Observable<HealthStoreState>;
  readonly writtenRides: Observable<readonly HealthRide[]>;
  updateState(changes: Partial<HealthStoreState>): void;
  /** Replaces the records that have the same ids. */
  addSamples(samples: readonly HealthSample[]): void;
  deleteRecord(type: HealthSampleType, id: string): void;
  expireChangeTokens(): void;
}

/** A sample, the id of a deleted record, or null in place of a deleted sample. */
type LogEntry = HealthSample | string | null;

function isSample(entry: LogEntry | undefined): entry is HealthSample {
  return typeof entry === 'object' && entry !== null;
}

/** Samples are in memory only: after a reload the store is empty and its earlier tokens have expired. */
export function createFakeHealthSource(
  state = createObservable(INITIAL_HEALTH_STATE),
): FakeHealthSource {
  const types = Object.keys(HEALTH_UNITS) as HealthSampleType[];
  const logs = new Map<HealthSampleType, LogEntry[]>(types.map((type) => [type, []]));
  const writtenRides = createObservable<readonly HealthRide[]>([]);
  let tokenEpoch = Date.now();
  const updateState = (changes: Partial<HealthStoreState>): void =>
    state.setValue({ ...state.getSnapshot(), ...changes });
  const createToken = (logIndex: number): string => `${tokenEpoch}:${logIndex}`;

  function readLog(type: HealthSampleType): LogEntry[] {
    const { isLocked, isReadDenied } = state.getSnapshot();
    if (isLocked) throw new HealthStoreLockedError();
    return isReadDenied ? logs.get(type)!.map(() => null) : logs.get(type)!;
  }

  function replaceRecords(type: HealthSampleType, ids: Set<string>, entries: LogEntry[]): void {
    const log = logs
      .get(type)!
      .map((entry) => (isSample(entry) && ids.has(entry.id) ? null : entry));
    logs.set(type, log.concat(entries));
  }

  return {
    name: 'Apple Health',
    hasFtp: true,
    state,
    writtenRides,
    updateState,
    addSamples(samples) {
      for (const [type, typeSamples] of groupBy(samples, (sample) => sample.type))
        replaceRecords(type, new Set(typeSamples.map(({ id }) => id)), typeSamples);
    },
    deleteRecord: (type, id) => replaceRecords(type, new Set([id]), [id]),
    expireChangeTokens: () => void tokenEpoch++,
    getPermission: async () => (state.getSnapshot().wasRequested ? 'granted' : 'undetermined'),
    async requestPermission() {
      updateState({ wasRequested: true });
      return 'granted';
    },
    listReadableTypes: async () => (state.getSnapshot().wasRequested ? types : []),
    async readSamples(type, interval, pageToken) {
      const log = readLog(type);
      const samples: HealthSample[] = [];
      let logIndex = Number(pageToken);
      for (; logIndex < log.length && samples.length < HEALTH_PAGE_SIZE; logIndex++) {
        const entry = log[logIndex];
        // A copy, as from a native call, so that a reader that retains samples shows in the heap.
        if (isSample(entry) && isInInterval(entry.startAtMs, interval)) samples.push({ ...entry });
      }
      return { samples, nextPageToken: logIndex < log.length ? String(logIndex) : null };
    },
    createChangeToken: async (type) => createToken(readLog(type).length),
    async readChanges(type, token) {
      const log = readLog(type);
      const [epoch, logIndex = 0] = token.split(':').map(Number);
      if (epoch !== tokenEpoch) return 'expired';
      const entries = log.slice(logIndex, logIndex + HEALTH_PAGE_SIZE);
      return {
        samples: entries.filter(isSample),
        deletedIds: entries.filter((entry) => typeof entry === 'string'),
        nextToken: createToken(logIndex + entries.length),
        hasMore: logIndex + entries.length < log.length,
      };
    },
    async writeRide(ride) {
      if (!state.getSnapshot().wasRequested) return false;
      writtenRides.setValue([
        ...writtenRides.getSnapshot().filter(({ id }) => id !== ride.id),
        ride,
      ]);
      return true;
    },
    openSettings: async () => updateState({ isReadDenied: false }),
  };
}
