import { createRuntime } from '@cycling/mobile/src/shell/createRuntime';
import { findOrCreateAccount } from '@cycling/mobile/src/storage/account/accountRepository';
import { findRider } from '@cycling/mobile/src/storage/account/profileRepository';
import { initializeDatabase } from '@cycling/mobile/src/storage/database';
import { completeOnboarding } from '@cycling/mobile/src/use-cases/account/profile';
import { saveCredentials } from '@cycling/mobile/src/use-cases/account/signIn';
import type { RiderSession } from '@cycling/mobile/src/use-cases/riderSession';
import type { Runtime } from '@cycling/mobile/src/use-cases/runtime';
import { createOnboardingInput, type RiderOverrides } from './testRider';
import { createTestServices, type TestServices, type TestServicesOptions } from './testServices';

export interface TestSession extends RiderSession {
  readonly services: TestServices;
  readonly runtime: Runtime;
}

interface TestSessionOptions extends TestServicesOptions {
  readonly email?: string;
  /** Null leaves onboarding undone. */
  readonly rider?: RiderOverrides | null;
}

/**
 * The real runtime on in-memory SQLite and fakes, signed in and onboarded. To simulate a relaunch, or a
 * second account on the device, pass the `openDatabase` of an earlier session.
 */
export async function createTestSession({
  email = 'rider@example.com',
  rider,
  ...options
}: TestSessionOptions = {}): Promise<TestSession> {
  const services = createTestServices(options);
  const { db } = await initializeDatabase(await services.openDatabase());
  await saveCredentials(
    services,
    await findOrCreateAccount(db, email, services.generateId()),
    'test-token',
  );
  const runtime = createRuntime(services);
  const session = await runtime.getSession();
  if (!session)
    throw new Error('The runtime started without a session', {
      cause: runtime.state.getSnapshot(),
    });
  if (rider !== null && !(await findRider(session.store)))
    await completeOnboarding(session, createOnboardingInput(rider));
  return { ...session, services, runtime };
}
