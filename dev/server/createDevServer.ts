import { codeRequestSchema } from '@cycling/api/auth';
import type { Server } from '@cycling/server/context';
import { createServer, type ServerDependencies } from '@cycling/server/createServer';
import { HttpError } from '@cycling/server/http/errors';
import { createConsoleMailSender } from './consoleMailSender';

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
  const server = await createServer({
    corsOrigins: true,
    mailSender,
    serverSecret: 'development-secret-that-protects-nothing',
    ...overrides,
  });

  server.get('/dev/mail', { schema: { querystring: codeRequestSchema } }, async ({ query }) => {
    const code = mailSender.getLatestCode(query.email);
    if (!code) throw new HttpError('not_found', `no mail was sent to ${query.email}`);
    return { code };
  });
  return server;
}
