import type { LockScreen } from '../../services/lockScreen';

/** A web page cannot draw on the lock screen. */
export function createLockScreen(): LockScreen | null {
  return null;
}
