import { codeRequestSchema } from '@cycling/api/auth';
import { type Platform, PLATFORMS } from '@cycling/api/connections';
import type { Server } from '@cycling/server/context';
import { createServer, type ServerDependencies } from '@cycling/server/createServer';
import { HttpError } from '@cycling/server/http/errors';
import { fakePurchaseVerifier } from '@cycling/test/fakes/fakePurchaseVerifier';
import { createFakeUploader, type FakeUploader } from '@cycling/test/fakes/fakeUploader';
import { createConsoleMailSender } from './consoleMailSender';
import { registerPlatformRoutes } from './platformRoutes';

interface DevServerOptions extends Partial<ServerDependencies> {
  readonly databaseUrl: string;
  /** Receives what the stand-ins would have sent. */
  readonly printLine?: (line: string) => void;
}

/** The production server with stand-ins for its external services, and routes that read them. */
export async function createDevServer({
  printLine,
  ...overrides
}: DevServerOptions): Promise<Server> {
  const mailSender = createConsoleMailSender(printLine);
  const createUploader = (platform: Platform): FakeUploader =>
    createFakeUploader(
      () => `${overrides.publicUrl ?? server.listeningOrigin}/dev/platforms/${platform}`,
    );
  const uploaders = { strava: createUploader('strava'), intervals: createUploader('intervals') };
  const server = await createServer({
    corsOrigins: true,
    mailSender,
    purchaseVerifiers: { apple: fakePurchaseVerifier, google: fakePurchaseVerifier },
    serverSecret: 'development-secret-that-protects-nothing',
    uploaders,
    ...overrides,
  });

  server.get('/dev/mail', { schema: { querystring: codeRequestSchema } }, async ({ query }) => {
    const code = mailSender.getLatestCode(query.email);
    if (!code) throw new HttpError('not_found', `no mail was sent to ${query.email}`);
    return { code };
  });
  for (const platform of PLATFORMS) registerPlatformRoutes(server, platform, uploaders[platform]);
  return server;
}
