import { createObservable, type Observable } from '@cycling/core/observable';
import {
  CONTROL_RESULTS,
  encodeTargetPower,
  FLAT_ROAD_COMMAND,
} from '@cycling/formats/gatt/controlPoint';
import type { Clock } from '../../services/clock';
import type { GattConnection } from '../../services/sensors';
import { type ControlChannel, createControlChannel } from './controlChannel';

const RETRY_DELAY_MS = 5000;

const FAILURE_MESSAGES = new Map<number | null, string>([
  [null, 'The trainer is not answering.'],
  [CONTROL_RESULTS.unsupported, 'The trainer does not support ERG.'],
  [CONTROL_RESULTS.invalidParameter, 'The trainer cannot hold this target.'],
  [CONTROL_RESULTS.notPermitted, 'The trainer refused control; another app may have it.'],
]);

interface TrainerController {
  /** Why the last command failed, in the rider's words. */
  readonly failureMessage: Observable<string | null>;
  /** Null releases the resistance. */
  setTarget(powerW: number | null): void;
  stop(): Promise<void>;
}

/** A flat road lets the rider use the gears. 0 W is for trainers that simulate no road. */
async function releaseResistance(channel: ControlChannel): Promise<number | null> {
  const resultCode = await channel.sendCommand(FLAT_ROAD_COMMAND);
  return resultCode === CONTROL_RESULTS.success
    ? resultCode
    : channel.sendCommand(encodeTargetPower(0));
}

/**
 * Keeps the connected trainer at the latest target. It sends nothing to a trainer that has had no
 * target, which another app may be controlling; `mayHoldTarget` says that an earlier launch set one.
 */
export function startTrainerController(
  trainer: Observable<GattConnection | null>,
  clock: Clock,
  mayHoldTarget: boolean,
): TrainerController {
  const failureMessage = createObservable<string | null>(null);
  let channel: ControlChannel | null = null;
  let requestedW: number | null = null;
  /** Undefined where the trainer's state is unknown. */
  let confirmedW: number | null | undefined = mayHoldTarget ? undefined : null;
  let pendingUpdate: Promise<void> | null = null;
  let cancelRetry: (() => void) | undefined;

  async function applyTarget(activeChannel: ControlChannel, powerW: number | null): Promise<void> {
    const resultCode = await (powerW === null
      ? releaseResistance(activeChannel)
      : activeChannel.sendCommand(encodeTargetPower(powerW)));
    // Otherwise the trainer would hold the previous target, which may be far harder.
    if (powerW !== null && resultCode === CONTROL_RESULTS.invalidParameter)
      await releaseResistance(activeChannel);
    const isConfirmed = resultCode === CONTROL_RESULTS.success;
    pendingUpdate = null;
    // Repeating a refused release would take control from another app after the ride.
    const isFinal = isConfirmed || (powerW === null && resultCode !== null);
    confirmedW = isFinal && activeChannel === channel ? powerW : undefined;
    if (activeChannel === channel) {
      const message = FAILURE_MESSAGES.get(resultCode) ?? 'The trainer refused the command.';
      failureMessage.setValue(isConfirmed ? null : message);
    }
    if (activeChannel !== channel || powerW !== requestedW) updateTrainer();
    else if (!isFinal) cancelRetry = clock.startTimer(updateTrainer, RETRY_DELAY_MS);
  }

  function updateTrainer(): void {
    cancelRetry?.();
    if (channel && !pendingUpdate && requestedW !== confirmedW)
      pendingUpdate = applyTarget(channel, requestedW);
  }

  function handleConnection(connection: GattConnection | null): void {
    channel?.close();
    channel = connection && createControlChannel(connection, clock);
    if (confirmedW !== null) confirmedW = undefined;
    failureMessage.setValue(null);
    updateTrainer();
  }

  function setTarget(powerW: number | null): void {
    if (powerW === requestedW) return;
    requestedW = powerW;
    updateTrainer();
  }

  const unsubscribe = trainer.subscribe(handleConnection);
  handleConnection(trainer.getSnapshot());

  return {
    failureMessage,
    setTarget,
    async stop() {
      setTarget(null);
      while (pendingUpdate) await pendingUpdate;
      unsubscribe();
      handleConnection(null);
    },
  };
}
