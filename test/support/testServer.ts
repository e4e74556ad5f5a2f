import type { ServerDependencies } from '@cycling/server/createServer';
import { createDevServer } from '../../dev/server/createDevServer';
import { createTemporaryDatabase, queryDatabase } from './postgres';

type TestServerOptions = Partial<Omit<ServerDependencies, 'databaseUrl'>>;

export interface TestServer {
  readonly url: string;
  readonly databaseUrl: string;
  readonly runSql: (
    statement: string,
    ...parameters: unknown[]
  ) => Promise<Record<string, unknown>[]>;
  /** Stops the server and drops its database. */
  readonly close: () => Promise<void>;
}

/** Starts the dev server on a fresh database. It believes `X-Forwarded-For` from loopback. */
export async function startTestServer(overrides: TestServerOptions = {}): Promise<TestServer> {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  try {
    const server = await createDevServer({
      databaseUrl,
      trustedProxies: ['127.0.0.1'],
      ...overrides,
    });
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    return {
      url,
      databaseUrl,
      runSql: (statement, ...parameters) => queryDatabase(databaseUrl, statement, parameters),
      close: () => server.close().finally(dropDatabase),
    };
  } catch (error) {
    await dropDatabase();
    throw error;
  }
}
