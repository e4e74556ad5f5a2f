export const READING_LIFETIME_MS = 5000;

/** The lower number wins. Sources of one class add an offset below 1000, so that no two tie. */
export const SOURCE_PRIORITIES = { sensor: 0, watch: 1000, trainer: 2000 } as const;

const SENSOR_METRICS = ['hr', 'powerW', 'cadenceRpm', 'speedMs'] as const;
export type SensorMetric = (typeof SENSOR_METRICS)[number];

/** An absent metric keeps its previous value; null withdraws it, as when a strap loses contact. */
export interface SensorValues extends Partial<Record<SensorMetric, number | null>> {
  /** Cumulative, from any origin. It accompanies `speedMs`. */
  odometerM?: number;
  /** The beats since the previous reading, oldest first. */
  rrIntervalsMs?: readonly number[];
}

export interface SensorReading extends Readonly<SensorValues> {
  readonly sourceId: string;
  readonly priority: number;
  /** When it was measured, which may be long before it arrives. */
  readonly atMs: number;
}

export function isFresh(measuredAtMs: number, atMs: number): boolean {
  return measuredAtMs <= atMs && atMs - measuredAtMs < READING_LIFETIME_MS;
}

/** The latest reading of each metric from each source. */
interface ReadingTable {
  addReading(reading: SensorReading, nowMs: number): void;
  /** The reading of the preferred source among those that have a fresh value at `atMs`. */
  findReading(metric: SensorMetric, atMs: number, sourceId?: string): SensorReading | null;
}

export function createReadingTable(): ReadingTable {
  const readingsByMetric = new Map(
    SENSOR_METRICS.map((metric) => [metric, new Map<number, SensorReading>()]),
  );
  return {
    addReading(reading, nowMs) {
      for (const [metric, readingsByPriority] of readingsByMetric) {
        const previousAtMs = readingsByPriority.get(reading.priority)?.atMs ?? -Infinity;
        // A previous reading lies in the future after the system clock was set back.
        const isLatest = reading.atMs >= previousAtMs || previousAtMs > nowMs;
        if (reading[metric] !== undefined && isLatest)
          readingsByPriority.set(reading.priority, reading);
      }
    },
    findReading(metric, atMs, sourceId) {
      let preferredReading: SensorReading | null = null;
      for (const reading of readingsByMetric.get(metric)!.values()) {
        if (reading[metric] === null || !isFresh(reading.atMs, atMs)) continue;
        if (sourceId !== undefined && reading.sourceId !== sourceId) continue;
        if (!preferredReading || reading.priority < preferredReading.priority)
          preferredReading = reading;
      }
      return preferredReading;
    },
  };
}
