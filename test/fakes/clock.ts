import type { Observable, WritableObservable } from '@cycling/core/observable';
import type { Clock } from '@cycling/mobile/src/services/clock';
import { tzOffset } from '@date-fns/tz';

/** Simulated time was `simulatedMs` when real time was `realMs`, and runs at `speed` times real time. */
export interface ClockState {
  readonly realMs: number;
  readonly simulatedMs: number;
  readonly speed: number;
  /** An IANA name. Absent: the system's zone. */
  readonly timeZone?: string;
}

export interface FakeClock extends Clock {
  readonly state: Observable<ClockState>;
  setSpeed(speed: number): void;
  setTimeZone(timeZone: string): void;
  /** Moves forward, firing each timer at its own due time. */
  advance(durationMs: number): Promise<void>;
  /** Moves forward at once, as a suspended app sees it: due timers fire late. */
  jump(durationMs: number): void;
}

interface Timer {
  readonly dueMs: number;
  readonly callback: () => void;
}

/** Lets the promise chains that a timer's callback started settle before the next timer. */
const MICROTASK_TURN_COUNT = 50;
const MAX_REAL_DELAY_MS = 60_000;

export function createFakeClock(state: WritableObservable<ClockState>): FakeClock {
  const timers = new Set<Timer>();
  let realTimeoutId: ReturnType<typeof setTimeout> | undefined;
  /** Set while a callback runs, so that a slow machine at a high speed does not look suspended. */
  let firingAtMs: number | null = null;
  /** Starts at the current time, so that the downtime before a reload has passed. */
  let lastObservedMs = getRunningMs();

  function getRunningMs(): number {
    const { realMs, simulatedMs, speed } = state.getSnapshot();
    return simulatedMs + (Date.now() - realMs) * speed;
  }

  function findNextTimer(untilMs = Infinity): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of timers)
      if (timer.dueMs <= untilMs && timer.dueMs < (nextTimer?.dueMs ?? Infinity)) nextTimer = timer;
    return nextTimer;
  }

  /** Never passes a timer that has not fired yet, and never decreases. */
  function getNowMs(): number {
    lastObservedMs = Math.max(
      lastObservedMs,
      firingAtMs ?? Math.min(getRunningMs(), findNextTimer()?.dueMs ?? Infinity),
    );
    return lastObservedMs;
  }

  function fireNextTimer(untilMs: number): boolean {
    const timer = findNextTimer(untilMs);
    if (!timer) return false;
    timers.delete(timer);
    firingAtMs = timer.dueMs;
    try {
      timer.callback();
    } finally {
      firingAtMs = null;
    }
    return true;
  }

  function fireDueTimers(): void {
    const untilMs = getRunningMs();
    try {
      while (fireNextTimer(untilMs));
    } finally {
      scheduleRealTimeout();
    }
  }

  function scheduleRealTimeout(): void {
    clearTimeout(realTimeoutId);
    const remainingMs = (findNextTimer()?.dueMs ?? Infinity) - getRunningMs();
    const realDelayMs = remainingMs <= 0 ? 0 : remainingMs / state.getSnapshot().speed;
    if (realDelayMs < Infinity)
      realTimeoutId = setTimeout(fireDueTimers, Math.min(realDelayMs, MAX_REAL_DELAY_MS));
  }

  function updateState(changes: Partial<ClockState>): void {
    state.setValue({
      ...state.getSnapshot(),
      simulatedMs: getRunningMs(),
      realMs: Date.now(),
      ...changes,
    });
    scheduleRealTimeout();
  }

  return {
    state,
    getNowMs,
    getUtcOffsetMin(atMs) {
      const { timeZone } = state.getSnapshot();
      return (
        (timeZone ? tzOffset(timeZone, new Date(atMs)) : -new Date(atMs).getTimezoneOffset()) || 0
      );
    },
    startTimer(callback, delayMs) {
      const timer = { callback, dueMs: getNowMs() + Math.max(0, delayMs) };
      timers.add(timer);
      scheduleRealTimeout();
      return () => {
        timers.delete(timer);
        scheduleRealTimeout();
      };
    },
    setSpeed: (speed) => updateState({ speed }),
    setTimeZone: (timeZone) => updateState({ timeZone }),
    async advance(durationMs) {
      const targetMs = getRunningMs() + durationMs;
      do {
        for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn++) await Promise.resolve();
        updateState({
          simulatedMs: Math.max(getRunningMs(), findNextTimer(targetMs)?.dueMs ?? targetMs),
        });
      } while (fireNextTimer(targetMs));
    },
    jump(durationMs) {
      updateState({ simulatedMs: getRunningMs() + durationMs });
      lastObservedMs = getRunningMs();
      fireDueTimers();
    },
  };
}
