import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backendHandlers, FAKE_SIGN_IN_CODE } from '@cycling/test/fakes/backendHandlers';
import { mockNetwork } from '@cycling/test/support/mockNetwork';
import { createSqliteConnection } from '@cycling/test/support/sqliteConnection';
import { createTestPrescription } from '@cycling/test/support/testPrescription';
import { createOnboardingInput } from '@cycling/test/support/testRider';
import { createTestServices } from '@cycling/test/support/testServices';
import { expect, onTestFinished, test } from 'vitest';
import { completeOnboarding } from '../use-cases/account/profile';
import { addMedication } from '../use-cases/medication/medications';
import { createRuntime } from './createRuntime';

mockNetwork(backendHandlers);

test.each(['deleteLocalData', 'deleteAccount'])(
  '%s leaves no record in the files of a WAL database',
  async (methodName) => {
    const directory = mkdtempSync(join(tmpdir(), 'cycling-erasure-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const listFilesWithRecord = () =>
      readdirSync(directory).filter((name) =>
        readFileSync(join(directory, name)).includes('Wegovy'),
      );
    const connection = createSqliteConnection(join(directory, 'cycling.db'));
    await connection.executeScript('pragma journal_mode = wal');
    const runtime = createRuntime({
      ...createTestServices(),
      openDatabase: async () => connection,
    });
    await runtime.signIn('ada@example.com', FAKE_SIGN_IN_CODE);
    const session = await runtime.getSession();
    await completeOnboarding(session, createOnboardingInput());
    await addMedication(session, createTestPrescription({ name: 'Wegovy' }));
    expect(listFilesWithRecord()).not.toEqual([]);

    await runtime[methodName]();

    expect(listFilesWithRecord()).toEqual([]);
    await (await runtime.getSession())?.stop();
  },
);
