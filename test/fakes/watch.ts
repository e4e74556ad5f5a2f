import {
  createEmitter,
  createObservable,
  type Observable,
  type Unsubscribe,
} from '@cycling/core/observable';
import type { RideAction } from '@cycling/core/recording/rideCommands';
import type { RideType } from '@cycling/core/rides/streams';
import {
  MESSAGE_SCHEMAS,
  type PhoneContext,
  type WatchSample,
} from '@cycling/formats/watch/protocol';
import type { Clock } from '@cycling/mobile/src/services/clock';
import type { WatchInstallation, WatchLink } from '@cycling/mobile/src/services/watch';
import { WatchRideLog } from './watchRideLog';

const REPLY_TIMEOUT_MS = 10_000;

interface WatchControls {
  readonly installation: WatchInstallation;
  readonly isInRange: boolean;
  readonly hasPowerMeter: boolean;
}

export const INITIAL_WATCH_CONTROLS: WatchControls = {
  installation: 'unpaired',
  isInRange: true,
  hasPowerMeter: true,
};

interface WatchDisplay {
  readonly ride: { readonly movingSec: number; readonly isPaused: boolean } | null;
  readonly sample: WatchSample | null;
  readonly unsentRideCount: number;
}

/** Calls `onSample` at each whole second until it is stopped. */
export type StartWatchSensors = (onSample: (sample: WatchSample) => void) => Unsubscribe;

export interface FakeWatch extends WatchLink {
  readonly controls: Observable<WatchControls>;
  readonly display: Observable<WatchDisplay>;
  readonly context: Observable<PhoneContext | null>;
  updateControls(changes: Partial<WatchControls>): void;
  startRide(type: RideType): void;
  addCommand(action: RideAction): void;
  /** Resolves when no request awaits its reply. */
  waitForReply(): Promise<void>;
  /** Hands text to the phone outside the watch's own exchange, such as a delayed copy of a request. */
  deliverRequest(json: string): Promise<string>;
  onRequestSent(listener: (json: string) => void): Unsubscribe;
}

/** A watch behind the phone's `WatchLink`. Like the real one, it exchanges JSON text only. */
export function createFakeWatch(
  clock: Clock,
  startSensors: StartWatchSensors,
  controls = createObservable<WatchControls>({
    ...INITIAL_WATCH_CONTROLS,
    installation: 'installed',
  }),
): FakeWatch {
  const log = new WatchRideLog();
  const display = createObservable<WatchDisplay>({ ride: null, sample: null, unsentRideCount: 0 });
  const context = createObservable<PhoneContext | null>(null);
  const sentRequests = createEmitter<string>();
  let phoneListener: Parameters<WatchLink['onRequest']>[0] | null = null;
  let pendingRequest: { sentAtMs: number; completion: Promise<void> } | null = null;
  let stopSensors: Unsubscribe | null = null;

  const getNowMs = (): number => Math.floor(clock.getNowMs());
  const deliverRequest = (json: string): Promise<string> =>
    new Promise((resolve) => phoneListener?.(json, resolve));

  function isReachable(): boolean {
    const { installation, isInRange } = controls.getSnapshot();
    return installation === 'installed' && isInRange && phoneListener !== null;
  }

  function synchronizeState(): void {
    if (log.needsSensors(getNowMs())) {
      stopSensors ??= startSensors(handleSample);
    } else {
      stopSensors?.();
      stopSensors = null;
      log.addSample(null);
    }
    const ride = log.activeRide;
    display.setValue({
      ride: ride
        ? { movingSec: ride.movingSec, isPaused: ride.commands.at(-1)?.action === 'pause' }
        : null,
      sample: log.liveSample,
      unsentRideCount: log.endedRides.length,
    });
  }

  function sendRequest(): void {
    synchronizeState();
    if (pendingRequest && getNowMs() - pendingRequest.sentAtMs < REPLY_TIMEOUT_MS) return;
    pendingRequest = null;
    if (!isReachable()) return log.handleDisconnection();
    const request = log.createRequest();
    const json = JSON.stringify(request);
    const completion: Promise<void> = deliverRequest(json).then((replyJson) => {
      if (pendingRequest?.completion !== completion) return;
      pendingRequest = null;
      log.applyReply(MESSAGE_SCHEMAS.PhoneReply.parse(JSON.parse(replyJson)), request, getNowMs());
      if (request.upload?.hasMore) sendRequest();
      else synchronizeState();
    });
    pendingRequest = { sentAtMs: getNowMs(), completion };
    sentRequests.emit(json);
  }

  function handleSample({ powerW, cadenceRpm, ...sample }: WatchSample): void {
    log.addSample(
      controls.getSnapshot().hasPowerMeter ? { ...sample, powerW, cadenceRpm } : sample,
    );
    sendRequest();
  }

  return {
    controls,
    display,
    context,
    deliverRequest,
    onRequestSent: sentRequests.subscribe,
    updateControls(changes) {
      controls.setValue({ ...controls.getSnapshot(), ...changes });
      sendRequest();
    },
    startRide(type) {
      log.startRide(`watch-ride-${getNowMs()}`, type, getNowMs());
      sendRequest();
    },
    addCommand(action) {
      log.addCommand(action, getNowMs());
      sendRequest();
    },
    async waitForReply() {
      while (pendingRequest) await pendingRequest.completion;
    },
    getInstallation: async () => controls.getSnapshot().installation,
    onRequest(listener) {
      phoneListener = listener;
      pendingRequest = null;
      sendRequest();
      return () => void (phoneListener = null);
    },
    publishContext(json) {
      const message = MESSAGE_SCHEMAS.PhoneContext.parse(JSON.parse(json));
      log.rider = message.rider ?? null;
      context.setValue(message);
      synchronizeState();
    },
    async launchWatchApp() {
      if (!isReachable()) return;
      log.renewSensorLease(getNowMs());
      sendRequest();
    },
  };
}
