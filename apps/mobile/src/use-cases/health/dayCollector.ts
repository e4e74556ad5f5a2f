import type {
  HealthSample,
  HealthSampleType,
  Measurement,
} from '@cycling/core/recovery/healthSample';
import type { TimeZone } from '@cycling/core/time/instant';
import { MS_PER_MINUTE } from '@cycling/core/time/localDate';
import { hashSampleId, type HealthDay } from '../../storage/recovery/healthDayRepository';
import { getUtcDay } from './readSamples';

const BIN_DURATION_MS = 5 * MS_PER_MINUTE;
/** Wearables sample these at very uneven rates; bins make their means time-weighted, and small. */
const BINNED_TYPES: readonly HealthSampleType[] = [
  'heartRate',
  'oxygenSaturation',
  'respiratoryRate',
  'wristTemperatureDelta',
];
/** In every other type, 0 is a source's placeholder for "not measured". */
const TYPES_WITH_ZERO: readonly HealthSampleType[] = ['sleep', 'workout', 'wristTemperatureDelta'];

type Bin = { -readonly [Key in keyof Measurement]: Measurement[Key] } & { sampleCount: number };

interface DayCollector {
  readonly addSample: (sample: HealthSample) => void;
  readonly listDays: () => HealthDay[];
}

/** Groups the samples of one type by UTC day as they arrive, without keeping the samples. */
export function createDayCollector(type: HealthSampleType, timeZone: TimeZone): DayCollector {
  const days = new Map<number, { bins: Map<string | number, Bin>; idHashes: Set<number> }>();
  const isBinned = BINNED_TYPES.includes(type);
  const exclusiveMin = TYPES_WITH_ZERO.includes(type) ? -Infinity : 0;
  return {
    addSample({ id, startAtMs, endAtMs, value, source, utcOffsetMin }) {
      if (!(value > exclusiveMin && value < Infinity)) return;
      const epochDay = getUtcDay(startAtMs);
      if (!days.has(epochDay)) days.set(epochDay, { bins: new Map(), idHashes: new Set() });
      const { bins, idHashes } = days.get(epochDay)!;
      idHashes.add(hashSampleId(id));
      const binKey = isBinned ? `${Math.floor(startAtMs / BIN_DURATION_MS)} ${source}` : bins.size;
      const bin = bins.get(binKey);
      if (bin) {
        bin.value += (value - bin.value) / ++bin.sampleCount;
        bin.startAtMs = Math.min(bin.startAtMs, startAtMs);
        bin.endAtMs = Math.max(bin.endAtMs, endAtMs);
      } else {
        utcOffsetMin ??= timeZone.getUtcOffsetMin(startAtMs);
        bins.set(binKey, { startAtMs, endAtMs, value, source, utcOffsetMin, sampleCount: 1 });
      }
    },
    listDays: () =>
      [...days].map(([epochDay, { bins, idHashes }]) => ({
        type,
        epochDay,
        idHashes,
        measurements: [...bins.values()],
      })),
  };
}
