import type { createRiderSession } from './createRiderSession';

/** From the chunk of the screens, because Expo loads whatever two chunks share before sign-in. */
export async function loadSessionFactory(): Promise<typeof createRiderSession> {
  const { createRiderSession: createSession } = await import('./RiderApp');
  return createSession;
}
