import type { GattCharacteristic } from '@cycling/formats/gatt/characteristics';
import type { PermissionSource } from './permission';

export interface DiscoveredSensor {
  readonly id: string;
  readonly name: string | null;
  /** The advertised services. A browser reveals none before connecting. */
  readonly serviceUuids: readonly number[];
}

/** Valid until the sensor disconnects. A method rejects where the sensor lacks the characteristic. */
export interface GattConnection {
  readonly serviceUuids: readonly number[];
  /** Enables notifications or indications. They end with the connection. */
  subscribe(
    characteristic: GattCharacteristic,
    onValue: (bytes: Uint8Array) => void,
  ): Promise<void>;
  read(characteristic: GattCharacteristic): Promise<Uint8Array>;
  /** Writes with response. */
  write(characteristic: GattCharacteristic, bytes: Uint8Array): Promise<void>;
}

export interface ConnectionOptions {
  /** Aborting it cancels the attempt or closes the connection. Callers abort it after any failure. */
  readonly signal: AbortSignal;
  readonly onDisconnect: () => void;
}

/** The Bluetooth Low Energy central. */
export interface SensorSource extends PermissionSource {
  /** True in a browser, where a scan opens the browser's own list and reports only the choice. */
  readonly hasSystemChooser: boolean;
  /** Reports sensors until `signal` aborts. Resolves once the scan runs, or the chooser has closed. */
  startScan(onSensor: (sensor: DiscoveredSensor) => void, signal: AbortSignal): Promise<void>;
  connectSensor(sensorId: string, options: ConnectionOptions): Promise<GattConnection>;
  /**
   * Call at module scope. iOS keeps the connections of an app that it has killed, and relaunches it for
   * their packets. `onRelaunch` then runs, and resolves to whether the connections are still needed.
   */
  readonly registerBackgroundTask?: (onRelaunch: () => Promise<boolean>) => void;
}
