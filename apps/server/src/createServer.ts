import { registerAccountRoutes } from './account/accountRoutes';
import { registerSignInRoutes, registerSignOutRoute } from './auth/authRoutes';
import { requireSession } from './auth/sessions';
import type { Server, ServerContext, ServerServices } from './context';
import {
  assertConnection,
  createDatabase,
  createPool,
  migrateDatabase,
} from './database/openDatabase';
import { createHttpServer, type HttpOptions } from './http/createHttpServer';
import { registerHealthRoutes } from './http/healthRoutes';
import { createKeyring } from './keyring';
import { registerWebRoutes } from './web/webRoutes';

export interface ServerDependencies extends ServerServices, HttpOptions {
  readonly databaseUrl: string;
  readonly serverSecret: string;
  /** Absolute path of the web export. */
  readonly webDirectory?: string;
}

/** Migrates the database and returns a server that is not yet listening. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const server = await createHttpServer(dependencies);
  const pool = createPool(dependencies.databaseUrl, server.log);
  const context: ServerContext = {
    mailSender: dependencies.mailSender,
    database: createDatabase(pool),
    keyring: createKeyring(dependencies.serverSecret),
    logger: server.log,
    pool,
  };
  server.addHook('onClose', () => pool.end());
  await assertConnection(pool);
  await migrateDatabase(context.database);

  registerHealthRoutes(server, context);
  registerSignInRoutes(server, context);
  await server.register(async (scope: Server) => {
    requireSession(scope, context.database);
    registerSignOutRoute(scope, context);
    registerAccountRoutes(scope, context);
  });
  await registerWebRoutes(server, dependencies.webDirectory);
  return server;
}
