import { codeRequestSchema, sessionRequestSchema, sessionResponseSchema } from '@cycling/api/auth';
import type { FastifyRequest } from 'fastify';
import type { Server, ServerContext } from '../context';
import { SECONDS_PER_HOUR } from '../database/time';
import { ERROR_RESPONSES, HttpError, NO_CONTENT_RESPONSES } from '../http/errors';
import { createRateLimit } from '../http/rateLimits';
import { createSession } from './sessions';
import { consumeSignInCode, createSignInCode, createSignInMail } from './signInCodes';

const IP_LIMIT = { name: 'signInRequestCount', maxCount: 60, windowSec: 60 };
const CODE_LIMIT = { name: 'codeCount', maxCount: 5, windowSec: SECONDS_PER_HOUR };
const FAILURE_LIMIT = { name: 'failureCount', maxCount: 10, windowSec: SECONDS_PER_HOUR };

export function registerSignInRoutes(server: Server, context: ServerContext): void {
  const ipLimit = createRateLimit(context, IP_LIMIT);
  const codeLimit = createRateLimit(context, CODE_LIMIT);
  const failureLimit = createRateLimit(context, FAILURE_LIMIT);
  const limitByIp = (request: FastifyRequest): Promise<void> => ipLimit.consumePoint(request.ip);

  server.post(
    '/v1/auth/codes',
    {
      onRequest: limitByIp,
      schema: {
        summary: 'E-mail a sign-in code',
        security: [],
        body: codeRequestSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async ({ body: { email }, log }, reply) => {
      await codeLimit.consumePoint(email);
      const mail = createSignInMail(email, await createSignInCode(context, email));
      await context.mailSender.sendMail(mail).catch(async (error: NodeJS.ErrnoException) => {
        // error.message quotes the SMTP reply, which can repeat the address or the subject.
        log.error({ errorCode: error.code }, 'sending the sign-in mail failed');
        await codeLimit.refundPoint(email);
        throw new HttpError('unavailable', 'the mail server did not accept the message');
      });
      return reply.code(204).send();
    },
  );

  server.post(
    '/v1/auth/sessions',
    {
      onRequest: limitByIp,
      schema: {
        summary: 'Exchange a sign-in code for a session token',
        security: [],
        body: sessionRequestSchema,
        response: { 201: sessionResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ body: { email, code } }, reply) => {
      // Counted first and refunded on success, so that concurrent guesses cannot pass the limit.
      await failureLimit.consumePoint(email);
      const session = await context.database.transaction().execute(async (database) => {
        const isValid = await consumeSignInCode({ ...context, database }, email, code);
        return isValid ? createSession(database, email) : null;
      });
      if (!session) throw new HttpError('invalid_code', 'code is wrong, used or expired');
      await failureLimit.refundPoint(email);
      return reply.code(201).send(session);
    },
  );
}

export function registerSignOutRoute(server: Server, { database }: ServerContext): void {
  server.delete(
    '/v1/auth/sessions/current',
    { schema: { summary: 'End the current session', response: NO_CONTENT_RESPONSES } },
    async ({ session }, reply) => {
      await database.deleteFrom('sessions').where('tokenHash', '=', session.tokenHash).execute();
      return reply.code(204).send();
    },
  );
}
