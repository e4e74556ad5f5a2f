import {
  accountEntitlementSchema,
  accountResponseSchema,
  purchaseRequestSchema,
} from '@cycling/api/account';
import { deleteSignInCode } from '../auth/signInCodes';
import { deleteConnections } from '../connections/connections';
import type { Server, ServerContext } from '../context';
import { SECONDS_PER_HOUR } from '../database/time';
import { ERROR_RESPONSES, HttpError, NO_CONTENT_RESPONSES } from '../http/errors';
import { createRateLimit } from '../http/rateLimits';
import { bindPurchase, getEntitlement } from '../purchases/entitlements';

/** Each request calls the store, whose own limit all accounts share. */
const PURCHASE_LIMIT = { name: 'purchaseRequestCount', maxCount: 10, windowSec: SECONDS_PER_HOUR };

export function registerAccountRoutes(server: Server, context: ServerContext): void {
  const purchaseLimit = createRateLimit(context, PURCHASE_LIMIT);

  server.get(
    '/v1/account',
    {
      schema: {
        summary: 'Read the account and its entitlement',
        response: { 200: accountResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ session: { userId } }) => {
      const { email } = await context.database
        .selectFrom('users')
        .select('email')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow(() => new HttpError('unauthorized', 'the account was deleted'));
      return { userId, email, entitlement: await getEntitlement(context, userId) };
    },
  );

  server.put(
    '/v1/account/purchase',
    {
      schema: {
        summary: 'Confirm a purchase with its store and bind it to the account',
        body: purchaseRequestSchema,
        response: { 200: accountEntitlementSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ session: { userId }, body }) => {
      await purchaseLimit.consumePoint(userId);
      await bindPurchase(context, userId, body);
      return getEntitlement(context, userId);
    },
  );

  server.delete(
    '/v1/account',
    { schema: { summary: 'Delete the account and all its data', response: NO_CONTENT_RESPONSES } },
    async ({ session: { userId } }, reply) => {
      await context.database.transaction().execute(async (database) => {
        await deleteConnections(database, { userId });
        const user = await database
          .deleteFrom('users')
          .where('id', '=', userId)
          .returning('email')
          .executeTakeFirst();
        if (user) await deleteSignInCode({ ...context, database }, user.email);
      });
      return reply.code(204).send();
    },
  );
}
