import { type SensorReading, SOURCE_PRIORITIES } from '@cycling/core/recording/readings';
import { listMissingSeconds, type WatchLog } from '@cycling/core/recording/watchLog';
import type { RideUpload, UploadReceipt, WatchSample } from '@cycling/formats/watch/protocol';
import { storeWatchLog } from './storeWatchLog';
import { applyCommands, endRide, type WatchDependencies } from './watchCommands';

/** A batch of this size follows a disconnection. */
const MIN_BACKLOG_SAMPLE_COUNT = 10;

interface UploadBuffer extends Pick<RideUpload, 'id' | 'type' | 'samples'> {
  hasBacklog: boolean;
  missingSec: number;
}

export interface UploadReceiver {
  receiveUpload(upload: RideUpload): Promise<UploadReceipt>;
  /** How long the watch recorded the ride in progress without the phone. */
  getMissingSec(): number;
  stop(): Promise<void>;
}

export function createWatchReading(sample: WatchSample, nowMs: number): SensorReading {
  return {
    sourceId: 'watch',
    priority: SOURCE_PRIORITIES.watch,
    // The watch's clock may be slightly ahead, and a reading from the future is not current.
    atMs: Math.min(sample.atMs, nowMs),
    hr: sample.hr || null,
    powerW: sample.powerW ?? null,
    cadenceRpm: sample.cadenceRpm ?? null,
  };
}

/** Samples are held in memory only: the watch keeps them until they are stored, and resends from the cursor. */
export function startUploadReceiver(dependencies: WatchDependencies): UploadReceiver {
  const { services, sensors, recorder, journal } = dependencies;
  const buffers = new Map<string, UploadBuffer>();
  let lastStore = Promise.resolve();

  function getLog(buffer: UploadBuffer): WatchLog {
    return { ...buffer, commands: journal.getEntry(buffer.id).commands };
  }

  function getCursorMs({ samples }: UploadBuffer): number {
    return samples.at(-1)?.atMs ?? 0;
  }

  function storeBuffer(buffer: UploadBuffer): Promise<void> {
    return storeWatchLog(dependencies, journal.getEntry(buffer.id), getLog(buffer));
  }

  function appendSamples(buffer: UploadBuffer, upload: RideUpload): void {
    const cursorMs = getCursorMs(buffer);
    const newSamples = upload.samples.filter(({ atMs }) => atMs > cursorMs);
    buffer.samples.push(...newSamples);
    const { recording } = recorder.actor.getSnapshot().context;
    if (recording?.ride.id !== upload.id) return;
    sensors.addReadings(
      newSamples.map((sample) => createWatchReading(sample, services.clock.getNowMs())),
    );
    buffer.hasBacklog ||= newSamples.length >= MIN_BACKLOG_SAMPLE_COUNT;
    if (!buffer.hasBacklog || upload.hasMore) return;
    buffer.hasBacklog = false;
    buffer.missingSec = listMissingSeconds(recording.log.samples, getLog(buffer)).length;
  }

  // Uploads and the health store read a ride as soon as it is saved, before the watch's last batch.
  const unsubscribe = recorder.onEvent(({ type, rideId }) => {
    const buffer = type === 'finished' && buffers.get(rideId);
    if (buffer) lastStore = storeBuffer(buffer).catch(console.warn);
  });

  return {
    async receiveUpload(upload) {
      const { id, type } = upload;
      const buffer = buffers.get(id) ?? { id, type, samples: [], hasBacklog: false, missingSec: 0 };
      buffers.set(id, buffer);
      await applyCommands(dependencies, upload);
      const isContiguous = upload.cursorMs <= getCursorMs(buffer);
      if (isContiguous) appendSamples(buffer, upload);
      if (isContiguous && !upload.hasMore) {
        await endRide(dependencies, id);
        const { stage, commands } = journal.getEntry(id);
        // A delayed request may predate the end. A ride in progress may duplicate this one, and is saved first.
        const isComplete = upload.commands.at(-1)!.atMs === commands.at(-1)!.atMs;
        if (stage === 'closed' && isComplete && !recorder.actor.getSnapshot().matches('active')) {
          await storeBuffer(buffer);
          journal.updateEntry(id, { stage: 'stored' });
        }
      }
      const { stage, commands } = journal.getEntry(id);
      if (stage === 'stored') buffers.delete(id);
      return {
        commands: [...commands],
        cursorMs: getCursorMs(buffer),
        isStored: stage === 'stored',
      };
    },
    getMissingSec: () => buffers.get(recorder.getState().ride?.id ?? '')?.missingSec ?? 0,
    stop() {
      unsubscribe();
      return lastStore;
    },
  };
}
