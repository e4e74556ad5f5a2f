import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { createServer } from './createServer';
import { createServices } from './createServices';
import { parseEnvironment } from './environment';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const webDirectory = fileURLToPath(new URL('../web', import.meta.url));
  const server = await createServer({
    ...createServices(environment),
    corsOrigins: environment.CORS_ORIGINS,
    databaseUrl: environment.DATABASE_URL,
    logging: { level: environment.LOG_LEVEL },
    publicUrl: environment.PUBLIC_URL,
    serverSecret: environment.SERVER_SECRET,
    trustedProxies: environment.TRUSTED_PROXIES,
    webDirectory: existsSync(webDirectory) ? webDirectory : undefined,
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err }) => {
    if (err) server.log.fatal({ err }, 'shutting down after an uncaught error');
    await server.close();
  });
  await server.listen({ host: environment.HOST, port: environment.PORT });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
