import { createObservable, type WritableObservable } from '@cycling/core/observable';
import { createDataView } from '@cycling/formats/bytes';
import { FTMS_CONTROL_POINT } from '@cycling/formats/gatt/characteristics';
import { CONTROL_OPCODES, CONTROL_RESULTS } from '@cycling/formats/gatt/controlPoint';
import type { FakePeripheral } from './sensorSource';

/** `occupied`: another app holds control. `ergOnly`: the trainer simulates no road. */
export type TrainerBehavior = 'normal' | 'occupied' | 'noErg' | 'ergOnly' | 'silent';

export interface FakeTrainerControlPoint {
  readonly behavior: WritableObservable<TrainerBehavior>;
  /** Every write, in hexadecimal. */
  readonly writtenCommands: string[];
}

const MAX_TARGET_W = 1500;

export function attachTrainerControlPoint(
  trainer: FakePeripheral,
  onErgTarget: (powerW: number | null) => void,
): FakeTrainerControlPoint {
  const behavior = createObservable<TrainerBehavior>('normal');
  const writtenCommands: string[] = [];
  let hasGrantedControl = false;

  function executeCommand(command: Uint8Array): number {
    const [opcode] = command;
    const mode = behavior.getSnapshot();
    hasGrantedControl =
      mode !== 'occupied' && (hasGrantedControl || opcode === CONTROL_OPCODES.requestControl);
    if (!hasGrantedControl) return CONTROL_RESULTS.notPermitted;
    if (opcode === CONTROL_OPCODES.setTargetPower && mode !== 'noErg') {
      const powerW = command.length === 3 ? createDataView(command).getInt16(1, true) : -1;
      if (powerW < 0 || powerW > MAX_TARGET_W) return CONTROL_RESULTS.invalidParameter;
      onErgTarget(powerW);
    } else if (opcode === CONTROL_OPCODES.setSimulation && mode !== 'ergOnly') {
      onErgTarget(null);
    } else if (opcode !== CONTROL_OPCODES.requestControl && opcode !== CONTROL_OPCODES.start) {
      return CONTROL_RESULTS.unsupported;
    }
    return CONTROL_RESULTS.success;
  }

  trainer.isConnected.subscribe(() => (hasGrantedControl = false));
  trainer.setWriteHandler(FTMS_CONTROL_POINT, (command) => {
    writtenCommands.push(
      Array.from(command, (byte) => byte.toString(16).padStart(2, '0')).join(''),
    );
    if (behavior.getSnapshot() === 'silent') return;
    const response = Uint8Array.of(CONTROL_OPCODES.response, command[0]!, executeCommand(command));
    queueMicrotask(() => trainer.notify(FTMS_CONTROL_POINT, response));
  });
  return { behavior, writtenCommands };
}
