import type { HealthSource } from '../services/health';

/** Browsers have no health store. */
export function createHealthSource(): HealthSource | null {
  return null;
}
