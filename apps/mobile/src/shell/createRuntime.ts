import { createObservable } from '@cycling/core/observable';
import { z } from 'zod';
import type { Services } from '../services/services';
import { deleteAccountRecords, findAccountEmail } from '../storage/account/accountRepository';
import { type Database, initializeDatabase } from '../storage/database';
import { truncateWriteAheadLog } from '../storage/writeAheadLog';
import { deleteLocalData } from '../use-cases/account/deleteLocalData';
import {
  clearCredentials,
  readSessionToken,
  readSignedInUserId,
  requestSignInCode,
  verifySignInCode,
} from '../use-cases/account/signIn';
import { createApiClient } from '../use-cases/apiClient';
import type { RiderSession } from '../use-cases/riderSession';
import type { Runtime, RuntimeState } from '../use-cases/runtime';
import { loadSessionFactory } from './loadSessionFactory';

// Zod compiles parsers with `new Function`, which the web app's content security policy forbids.
z.config({ jitless: true });

export function createRuntime(services: Services): Runtime {
  const state = createObservable<RuntimeState>({ status: 'starting' });
  const api = createApiClient(services.apiUrl, () => readSessionToken(services));
  let database: Database | undefined;
  let sessionCount = 0;

  async function getDatabase(): Promise<Database> {
    return (database ??= await initializeDatabase(await services.openDatabase()));
  }

  async function restoreSession(): Promise<RuntimeState> {
    const userId = await readSignedInUserId(services);
    // Loads while the database opens. A failure is reported by the second call.
    if (userId) loadSessionFactory().catch(() => {});
    const { db, onTablesChanged } = await getDatabase();
    const email = userId && (await findAccountEmail({ db, userId }));
    if (!userId || !email) return { status: 'signedOut' };
    const createRiderSession = await loadSessionFactory();
    const context = { email, store: { db, userId }, services, api, onTablesChanged };
    return {
      status: 'signedIn',
      session: await createRiderSession(context),
      sessionNumber: ++sessionCount,
    };
  }

  function startRuntime(): Promise<void> {
    return restoreSession().then(state.setValue, (error: unknown) =>
      state.setValue({ status: 'failed', error }),
    );
  }

  let startup = startRuntime();

  async function getSession(): Promise<RiderSession | null> {
    await startup;
    const currentState = state.getSnapshot();
    return currentState.status === 'signedIn' ? currentState.session : null;
  }

  /** Runs `task` while no background work can write, then starts again from what is stored. */
  async function restartSession(task: (session: RiderSession) => Promise<void>): Promise<void> {
    const session = await getSession();
    if (!session) return;
    state.setValue({ status: 'starting' });
    const completion = session.stop().then(() => task(session));
    await (startup = completion.then(startRuntime, startRuntime));
    return completion;
  }

  return {
    services,
    state,
    getSession,
    retryStart: () => (startup = startRuntime()),
    requestSignInCode: (email) => requestSignInCode(api, email),
    async signIn(email, code) {
      await startup;
      await verifySignInCode({ api, services, db: (await getDatabase()).db }, email, code);
      await (startup = startRuntime());
    },
    signOut: () =>
      restartSession(async () => {
        const token = await readSessionToken(services);
        await clearCredentials(services);
        // Sign-out must work offline. A token that the server never revokes expires unused.
        createApiClient(services.apiUrl, async () => token)
          .sendRequest('DELETE', '/v1/auth/sessions/current')
          .catch(() => {});
      }),
    deleteLocalData: () => restartSession(deleteLocalData),
    async deleteAccount() {
      await api.sendRequest('DELETE', '/v1/account');
      await restartSession(async ({ store }) => {
        await deleteAccountRecords(store);
        await clearCredentials(services);
        await truncateWriteAheadLog(store.db);
      });
    },
  };
}
