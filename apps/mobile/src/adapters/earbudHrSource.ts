import type { EarbudHrSource } from '../services/earbuds';

/** Only iOS has workout sessions on the phone. */
export function createEarbudHrSource(): EarbudHrSource | null {
  return null;
}
