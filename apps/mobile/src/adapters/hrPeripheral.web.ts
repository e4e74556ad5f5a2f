import type { HrPeripheral } from '../services/broadcast';

/** Web Bluetooth has no peripheral role. */
export function createHrPeripheral(): HrPeripheral | null {
  return null;
}
