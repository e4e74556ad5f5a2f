import { registerAccountRoutes } from './account/accountRoutes';
import { registerSignInRoutes, registerSignOutRoute } from './auth/authRoutes';
import { requireSession } from './auth/sessions';
import { registerConnectionRoutes } from './connections/connectionRoutes';
import { registerOAuthCallbackRoute, registerOAuthRoutes } from './connections/oauthRoutes';
import type { Server, ServerContext, ServerServices } from './context';
import {
  assertConnection,
  createDatabase,
  createPool,
  migrateDatabase,
} from './database/openDatabase';
import { createHttpServer, type HttpOptions } from './http/createHttpServer';
import { registerHealthRoutes } from './http/healthRoutes';
import { startJobs } from './jobs/startJobs';
import { createKeyring } from './keyring';
import { registerUploadRoutes } from './uploads/uploadRoutes';
import { registerWebRoutes } from './web/webRoutes';

export interface ServerDependencies extends ServerServices, HttpOptions {
  readonly databaseUrl: string;
  readonly serverSecret: string;
  /** Absolute path of the web export. */
  readonly webDirectory?: string;
}

/** Opens a connection pool that closes with `server`. */
function createContext(server: Server, dependencies: ServerDependencies): ServerContext {
  const { databaseUrl, serverSecret, mailSender, purchaseVerifiers, uploaders } = dependencies;
  const pool = createPool(databaseUrl, server.log);
  server.addHook('onClose', () => pool.end());
  return {
    database: createDatabase(pool),
    keyring: createKeyring(serverSecret),
    logger: server.log,
    mailSender,
    pool,
    purchaseVerifiers,
    uploaders,
  };
}

/** Migrates the database, starts the jobs and returns a server that is not yet listening. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const server = await createHttpServer(dependencies);
  const context = createContext(server, dependencies);
  await assertConnection(context.pool);
  await migrateDatabase(context.pool);

  // Jobs have their own pool, so that a slow platform never delays a request. onClose hooks run in
  // reverse order: the jobs stop before their pool ends.
  server.addHook('onClose', startJobs(createContext(server, dependencies)));

  registerHealthRoutes(server, context);
  registerSignInRoutes(server, context);
  registerOAuthCallbackRoute(server, context);
  await server.register(async (scope: Server) => {
    requireSession(scope, context.database);
    registerSignOutRoute(scope, context);
    registerAccountRoutes(scope, context);
    registerConnectionRoutes(scope, context);
    registerOAuthRoutes(scope, context, dependencies);
    registerUploadRoutes(scope, context);
  });
  await server.register((scope: Server) => registerWebRoutes(scope, dependencies.webDirectory));
  return server;
}
