import type { createRiderSession } from './createRiderSession';

export async function loadSessionFactory(): Promise<typeof createRiderSession> {
  return (await import('./createRiderSession')).createRiderSession;
}
