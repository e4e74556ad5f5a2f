import { createObservable, type Observable, type Unsubscribe } from '@cycling/core/observable';
import { decodeRequest, encodeReply, type PhoneRide } from '@cycling/formats/watch/protocol';
import type { RecorderDependencies } from '../recording/rideInputs';
import { type HrConsumers, type HrDemand, observeHrDemand } from '../sensors/hrDemand';
import type { WidgetSync } from '../widgets/widgetSync';
import { startRideJournal } from './rideJournal';
import { createWatchReading, startUploadReceiver } from './uploadReceiver';
import { startWatchContext } from './watchContext';
import { startWatchHealthWriter } from './watchHealthWriter';

const REQUEST_TIMEOUT_MS = 8000;

export interface WatchSync {
  /** True while a watch that joined the ride in progress is silent. */
  readonly isLost: Observable<boolean>;
  /** The seconds of the ride in progress that only the watch recorded. They are added at the finish. */
  readonly missingSec: Observable<number>;
  stop(): Promise<void>;
}

/** Answers the watch's requests, and opens its app when heart rate is needed. Null without a `watchLink`. */
export async function startWatchSync(
  dependencies: RecorderDependencies,
  workers: HrConsumers & { readonly widgets: WidgetSync },
): Promise<WatchSync | null> {
  const { clock, watchLink } = dependencies.services;
  if (!watchLink) return null;
  const { recorder, widgets } = workers;
  const watchContext = await startWatchContext(dependencies, watchLink, widgets);
  const journal = await startRideJournal(dependencies, recorder);
  const receiver = startUploadReceiver({ ...dependencies, recorder, journal });
  const healthWriter = startWatchHealthWriter(dependencies);
  const hrDemand = observeHrDemand(workers);
  const isLost = createObservable(false);
  const missingSec = createObservable(0);
  let cancelTimeout: Unsubscribe | undefined;
  let lastReply = Promise.resolve();
  let previousDemand: HrDemand = null;
  /** Whether the watch has uploaded a ride since heart rate has been needed. */
  let hasJoined = false;
  const usesWatch = (): boolean => hasJoined || watchContext.isEnabled.getSnapshot();

  function resetRideState(): void {
    cancelTimeout?.();
    isLost.setValue(false);
    missingSec.setValue(receiver.getMissingSec());
  }

  function describeRide(): PhoneRide | null {
    const { ride, status, progress } = recorder.getState();
    if (!ride || status === 'interrupted' || status === 'finishing' || !usesWatch()) return null;
    return {
      id: ride.id,
      type: ride.type,
      commands: [...journal.getEntry(ride.id).commands],
      movingSec: progress.movingSec + receiver.getMissingSec(),
      isAutoPaused: status === 'autoPaused',
      powerW: progress.powerW && Math.round(progress.powerW),
    };
  }

  async function answerRequest(json: string): Promise<string> {
    const request = decodeRequest(json);
    // The reply's version tells the watch that one of the apps needs an update.
    if (!request) return encodeReply({ needsHr: false });
    const { liveSample, upload } = request;
    const receipt =
      upload?.riderId === dependencies.store.userId ? await receiver.receiveUpload(upload) : null;
    if (receipt && hrDemand.getSnapshot()) hasJoined = true;
    if (liveSample)
      dependencies.sensors.addReadings([createWatchReading(liveSample, clock.getNowMs())]);
    if (upload && upload.id === recorder.getState().ride?.id) {
      resetRideState();
      cancelTimeout = clock.startTimer(() => isLost.setValue(true), REQUEST_TIMEOUT_MS);
    }
    return encodeReply({
      rider: watchContext.getRider(),
      ride: describeRide(),
      receipt,
      needsHr: usesWatch() && hrDemand.getSnapshot() !== null,
    });
  }

  const launchWatchApp = async (): Promise<void> => {
    const demand = hrDemand.getSnapshot();
    if (!demand || !watchContext.isEnabled.getSnapshot()) return;
    if ((await watchLink.getInstallation()) === 'installed')
      await watchLink.launchWatchApp(demand !== 'outdoor');
  };

  const subscriptions = [
    watchLink.onRequest((json, sendReply) => {
      lastReply = lastReply
        .then(() => answerRequest(json))
        .then(sendReply)
        .catch(console.warn);
    }),
    watchContext.isEnabled.subscribe(() => void launchWatchApp().catch(console.warn)),
    hrDemand.subscribe((demand) => {
      if (demand && demand !== previousDemand) launchWatchApp().catch(console.warn);
      if (!demand) hasJoined = false;
      previousDemand = demand;
    }),
    recorder.onEvent(({ type }) => {
      if (type === 'finished' || type === 'discarded') resetRideState();
    }),
  ];

  return {
    isLost,
    missingSec,
    async stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await lastReply;
      cancelTimeout?.();
      await Promise.all([
        receiver.stop(),
        journal.stop(),
        watchContext.stop(),
        healthWriter.stop(),
      ]);
    },
  };
}
