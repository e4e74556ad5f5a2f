export type PeripheralProblem = 'poweredOff' | 'unauthorized' | 'unsupported' | 'failed';

export interface PeripheralState {
  readonly status: 'advertising' | PeripheralProblem;
  /** What receivers list. Null where the name does not fit into the advertisement. */
  readonly name: string | null;
  readonly subscriberCount: number;
}

/** The Bluetooth Low Energy peripheral: the Heart Rate service with its measurement characteristic. */
export interface HrPeripheral {
  /** Asks for the permission if needed. Android advertises the phone's own name instead of `name`. */
  startAdvertising(name: string, onState: (state: PeripheralState) => void): Promise<void>;
  notifySubscribers(bytes: Uint8Array): Promise<void>;
  stopAdvertising(): Promise<void>;
}
