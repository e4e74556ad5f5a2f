import { accountResponseSchema } from '@cycling/api/account';
import { deleteSignInCode } from '../auth/signInCodes';
import type { Server, ServerContext } from '../context';
import { ERROR_RESPONSES, HttpError, NO_CONTENT_RESPONSES } from '../http/errors';

export function registerAccountRoutes(server: Server, context: ServerContext): void {
  const { database } = context;

  server.get(
    '/v1/account',
    {
      schema: {
        summary: 'Read the account',
        response: { 200: accountResponseSchema, ...ERROR_RESPONSES },
      },
    },
    ({ session: { userId } }) =>
      database
        .selectFrom('users')
        .select(['id as userId', 'email'])
        .where('id', '=', userId)
        .executeTakeFirstOrThrow(() => new HttpError('unauthorized', 'the account was deleted')),
  );

  server.delete(
    '/v1/account',
    { schema: { summary: 'Delete the account and all its data', response: NO_CONTENT_RESPONSES } },
    async ({ session: { userId } }, reply) => {
      const user = await database
        .deleteFrom('users')
        .where('id', '=', userId)
        .returning('email')
        .executeTakeFirst();
      if (user) await deleteSignInCode(context, user.email);
      return reply.code(204).send();
    },
  );
}
