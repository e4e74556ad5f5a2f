/** A coasting sensor repeats its last event. The rate holds this long, and is then zero. */
const COAST_TIMEOUT_MS = 3000;
/** After a longer gap the event time may have wrapped, so differences mean nothing. */
const BASELINE_TIMEOUT_MS = 10_000;
const TICK_MODULUS = 2 ** 16;

interface RevolutionEvent {
  readonly count: number;
  readonly eventTicks: number;
  readonly receivedAtMs: number;
}

interface RevolutionState {
  readonly ratePerSec: number | null;
  /** Since the tracker was created, without counter resets. */
  readonly totalCount: number;
}

interface CounterOptions {
  readonly countModulus: number;
  readonly ticksPerSec: number;
  /** A higher rate is a counter reset. */
  readonly maxRatePerSec: number;
}

/** Derives the rate of a crank or wheel from its cumulative count and last event time. */
export function createRevolutionTracker({
  countModulus,
  ticksPerSec,
  maxRatePerSec,
}: CounterOptions): (event: RevolutionEvent) => RevolutionState {
  let baseline: RevolutionEvent | null = null;
  /** Null until the first revolution: some cadence sensors also flag a wheel that never turns. */
  let lastRevolutionAtMs: number | null = null;
  /** When the current count was first received, which is at or after its event time. */
  let countReceivedAtMs = 0;
  let ratePerSec: number | null = null;
  let totalCount = 0;

  return (event) => {
    const previousBaseline = baseline;
    baseline = event;
    if (
      !previousBaseline ||
      event.receivedAtMs - previousBaseline.receivedAtMs > BASELINE_TIMEOUT_MS
    ) {
      ratePerSec = lastRevolutionAtMs = null;
      countReceivedAtMs = event.receivedAtMs;
      return { ratePerSec, totalCount };
    }
    const countStep = (event.count - previousBaseline.count + countModulus) % countModulus;
    const tickStep = (event.eventTicks - previousBaseline.eventTicks + TICK_MODULUS) % TICK_MODULUS;
    if (countStep > 0 && tickStep > 0) {
      const idleMs = event.receivedAtMs - countReceivedAtMs;
      ratePerSec =
        idleMs > BASELINE_TIMEOUT_MS
          ? (countStep * 1000) / idleMs
          : (countStep * ticksPerSec) / tickStep;
      lastRevolutionAtMs = countReceivedAtMs = event.receivedAtMs;
      if (ratePerSec > maxRatePerSec) ratePerSec = null;
      else totalCount += countStep;
    } else if (
      lastRevolutionAtMs !== null &&
      event.receivedAtMs - lastRevolutionAtMs >= COAST_TIMEOUT_MS
    ) {
      ratePerSec = 0;
    }
    return { ratePerSec, totalCount };
  };
}
