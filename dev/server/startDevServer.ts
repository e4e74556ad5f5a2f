import type { Server } from '@cycling/server/context';
import { createDatabaseIfMissing, resolveDatabaseUrl } from '@cycling/test/support/postgres';
import { createDevServer } from './createDevServer';

/** Listens on loopback unless `HOST` is set, because `/dev/mail` reveals every sign-in code. */
export async function startDevServer(): Promise<Server> {
  const databaseUrl = resolveDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const server = await createDevServer({
    databaseUrl,
    logging: { level: 'warn' },
    printLine: console.log,
    publicUrl: process.env.PUBLIC_URL,
  });
  const port = Number(process.env.PORT ?? 3000);
  await server.listen({ host: process.env.HOST ?? 'localhost', port });
  console.log(`Server: http://localhost:${port} (sign-in codes are printed here)`);
  return server;
}

export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
