import {
  authorizationRequestSchema,
  authorizationResponseSchema,
  grantRequestSchema,
  NATIVE_OAUTH_RETURN_URL,
  type Platform,
  platformParamsSchema,
} from '@cycling/api/connections';
import { z } from 'zod';
import { generateToken, hashToken } from '../auth/tokens';
import type { Server, ServerContext } from '../context';
import { offsetNow } from '../database/time';
import type { HttpOptions } from '../http/createHttpServer';
import { ERROR_RESPONSES, HttpError, NO_CONTENT_RESPONSES } from '../http/errors';
import { createRateLimit } from '../http/rateLimits';
import type { OAuthAuthenticator } from '../platforms/platformUploader';
import { CONNECT_LIMIT } from './connectionRoutes';
import { saveConnection } from './connections';

const CALLBACK_PATH = '/v1/oauth/callback';
const STATE_LIFETIME_SEC = 900;

const callbackQuerySchema = grantRequestSchema.extend({ error: z.string() }).partial();

function getAuthenticator({ uploaders }: ServerContext, platform: Platform): OAuthAuthenticator {
  const authenticator = uploaders[platform]?.authenticator;
  if (authenticator?.method === 'oauth') return authenticator;
  throw new HttpError('not_found', `${platform} is not offered with OAuth`);
}

export function registerOAuthRoutes(
  server: Server,
  context: ServerContext,
  { publicUrl, corsOrigins = [] }: HttpOptions,
): void {
  const { database } = context;
  const connectLimit = createRateLimit(context, CONNECT_LIMIT);

  server.post(
    '/v1/connections/:platform/authorizations',
    {
      schema: {
        summary: 'Start an OAuth authorization',
        params: platformParamsSchema,
        body: authorizationRequestSchema,
        response: { 201: authorizationResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ session: { userId }, params: { platform }, body }, reply) => {
      const authenticator = getAuthenticator(context, platform);
      const callbackUrl = new URL(CALLBACK_PATH, publicUrl ?? server.listeningOrigin);
      const { href: returnUrl, origin } = new URL(body.returnUrl);
      const isNative = returnUrl === NATIVE_OAUTH_RETURN_URL;
      const isWebApp =
        corsOrigins === true || [callbackUrl.origin, ...corsOrigins].includes(origin);
      if (!isNative && !isWebApp) {
        throw new HttpError('invalid_request', `returnUrl has the foreign origin ${origin}`);
      }
      const state = generateToken();
      const expiresAt = offsetNow(STATE_LIFETIME_SEC);
      const values = { stateHash: hashToken(state), returnUrl, expiresAt };
      await database
        .insertInto('oauthStates')
        .values({ userId, platform, ...values })
        .onConflict((conflict) => conflict.columns(['userId', 'platform']).doUpdateSet(values))
        .execute();
      const request = { state, redirectUrl: callbackUrl.href, isNative };
      return reply
        .code(201)
        .send({ authorizationUrl: authenticator.createAuthorizationUrl(request) });
    },
  );

  server.put(
    '/v1/connections/:platform/grant',
    {
      schema: {
        summary: 'Complete an OAuth authorization',
        params: platformParamsSchema,
        body: grantRequestSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async ({ session: { userId }, params: { platform }, body: { code, state, scope } }, reply) => {
      await connectLimit.consumePoint(userId);
      await database
        .deleteFrom('oauthStates')
        .where((builder) => builder.and({ userId, platform, stateHash: hashToken(state) }))
        .where('expiresAt', '>', offsetNow(0))
        .returning('platform')
        .executeTakeFirstOrThrow(
          () => new HttpError('invalid_state', 'state is unknown, used or expired'),
        );
      const grant = await getAuthenticator(context, platform).exchangeCode(code, scope);
      await saveConnection(context, { userId, platform }, grant);
      return reply.code(204).send();
    },
  );
}

/**
 * The callback only relays its parameters to the app, which completes the grant with its session
 * token. A link that one account sends to another person therefore connects nothing.
 */
export function registerOAuthCallbackRoute(server: Server, { database }: ServerContext): void {
  server.get(
    CALLBACK_PATH,
    {
      schema: {
        summary: "Redirect a platform's OAuth response to the app",
        security: [],
        querystring: callbackQuerySchema,
        response: { 302: z.undefined(), 410: z.string(), ...ERROR_RESPONSES },
      },
    },
    async ({ query }, reply) => {
      const row = await database
        .selectFrom('oauthStates')
        .select('returnUrl')
        .where('stateHash', '=', hashToken(query.state ?? ''))
        .where('expiresAt', '>', offsetNow(0))
        .executeTakeFirst();
      if (!row) {
        return reply.code(410).send('Nothing was connected. Close this page to return to the app.');
      }
      const returnUrl = new URL(row.returnUrl);
      returnUrl.search = new URLSearchParams(query).toString();
      return reply.redirect(returnUrl.href);
    },
  );
}
