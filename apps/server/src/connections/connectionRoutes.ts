import {
  apiKeyRequestSchema,
  connectionListSchema,
  connectionUpdateSchema,
  platformParamsSchema,
} from '@cycling/api/connections';
import type { Server, ServerContext } from '../context';
import { SECONDS_PER_HOUR } from '../database/time';
import { ERROR_RESPONSES, HttpError, NO_CONTENT_RESPONSES } from '../http/errors';
import { createRateLimit } from '../http/rateLimits';
import { deleteConnections, listConnections, saveConnection } from './connections';

/** Each attempt calls the platform, whose own limit all accounts share. */
export const CONNECT_LIMIT = { name: 'connectCount', maxCount: 20, windowSec: SECONDS_PER_HOUR };

export function registerConnectionRoutes(server: Server, context: ServerContext): void {
  const { database, uploaders } = context;
  const connectLimit = createRateLimit(context, CONNECT_LIMIT);
  const commonSchema = { params: platformParamsSchema, response: NO_CONTENT_RESPONSES };

  server.get(
    '/v1/connections',
    {
      schema: {
        summary: 'List the platforms that this server offers',
        response: { 200: connectionListSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ session }) => ({ connections: await listConnections(context, session.userId) }),
  );

  server.put(
    '/v1/connections/:platform/api-key',
    { schema: { ...commonSchema, summary: 'Connect with an API key', body: apiKeyRequestSchema } },
    async ({ session: { userId }, params: { platform }, body }, reply) => {
      const authenticator = uploaders[platform]?.authenticator;
      if (authenticator?.method !== 'apiKey') {
        throw new HttpError('not_found', `${platform} is not offered with an API key`);
      }
      await connectLimit.consumePoint(userId);
      const grant = await authenticator.verifyApiKey(body.apiKey);
      await saveConnection(context, { userId, platform }, grant);
      return reply.code(204).send();
    },
  );

  server.patch(
    '/v1/connections/:platform',
    { schema: { ...commonSchema, summary: 'Change a connection', body: connectionUpdateSchema } },
    async ({ session: { userId }, params: { platform }, body }, reply) => {
      await database
        .updateTable('connections')
        .set({ autoUpload: body.autoUpload })
        .where((builder) => builder.and({ userId, platform }))
        .returning('platform')
        .executeTakeFirstOrThrow(
          () => new HttpError('not_connected', `${platform} is not connected`),
        );
      return reply.code(204).send();
    },
  );

  server.delete(
    '/v1/connections/:platform',
    { schema: { ...commonSchema, summary: 'Revoke a connection and delete its uploads' } },
    async ({ session: { userId }, params: { platform } }, reply) => {
      await database
        .transaction()
        .execute((transaction) => deleteConnections(transaction, { userId, platform }));
      return reply.code(204).send();
    },
  );
}
