import { FTMS_CONTROL_POINT } from '@cycling/formats/gatt/characteristics';
import {
  CONTROL_RESULTS,
  decodeControlResponse,
  REQUEST_CONTROL_COMMAND,
  START_COMMAND,
} from '@cycling/formats/gatt/controlPoint';
import type { Clock } from '../../services/clock';
import type { GattConnection } from '../../services/sensors';

const COMMAND_TIMEOUT_MS = 3000;

/** The Control Point of one connection. Callers await each command before they send the next. */
export interface ControlChannel {
  /** Requests control first where needed. Resolves to the result code, or null without a response. */
  sendCommand(command: Uint8Array): Promise<number | null>;
  /** Ends the pending command. */
  close(): void;
}

export function createControlChannel(connection: GattConnection, clock: Clock): ControlChannel {
  let pendingCommand: {
    opcode: number;
    settleCommand: (resultCode: number | null) => void;
  } | null = null;
  let subscription: Promise<void> | null = null;
  let hasControl = false;

  function handleIndication(bytes: Uint8Array): void {
    const response = decodeControlResponse(bytes);
    if (response && response.requestOpcode === pendingCommand?.opcode)
      pendingCommand.settleCommand(response.resultCode);
  }

  function enableIndications(): Promise<void> {
    subscription ??= connection
      .subscribe(FTMS_CONTROL_POINT, handleIndication)
      .catch((error: unknown) => {
        subscription = null;
        throw error;
      });
    return subscription;
  }

  function exchangeCommand(command: Uint8Array): Promise<number | null> {
    return new Promise((resolve) => {
      const cancelTimeout = clock.startTimer(() => settleCommand(null), COMMAND_TIMEOUT_MS);
      const isPending = (): boolean => pendingCommand?.settleCommand === settleCommand;
      function settleCommand(resultCode: number | null): void {
        cancelTimeout();
        if (isPending()) pendingCommand = null;
        resolve(resultCode);
      }
      pendingCommand = { opcode: command[0]!, settleCommand };
      enableIndications()
        .then(() => (isPending() ? connection.write(FTMS_CONTROL_POINT, command) : undefined))
        .catch(() => settleCommand(null));
    });
  }

  return {
    async sendCommand(command) {
      if (hasControl) {
        const resultCode = await exchangeCommand(command);
        if (resultCode !== CONTROL_RESULTS.notPermitted) return resultCode;
      }
      const controlResultCode = await exchangeCommand(REQUEST_CONTROL_COMMAND);
      hasControl = controlResultCode === CONTROL_RESULTS.success;
      if (!hasControl) return controlResultCode;
      // A trainer that is already running refuses this, and takes targets all the same.
      await exchangeCommand(START_COMMAND);
      return exchangeCommand(command);
    },
    close: () => pendingCommand?.settleCommand(null),
  };
}
