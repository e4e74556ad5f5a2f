import { createContext, use } from 'react';
import type { RiderSession } from '../use-cases/riderSession';
import type { Runtime } from '../use-cases/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);
export const SessionContext = createContext<RiderSession | null>(null);

export function useRuntime(): Runtime {
  return use(RuntimeContext)!;
}

/** Available on every screen after sign-in. */
export function useSession(): RiderSession {
  return use(SessionContext)!;
}
