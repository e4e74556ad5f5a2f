import type { Server } from '../context';
import type { Database } from '../database/schema';
import { offsetNow, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../database/time';
import { HttpError } from '../http/errors';
import { generateToken, hashToken } from './tokens';

interface Session {
  readonly userId: string;
  readonly tokenHash: Buffer;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Present in scopes that called `requireSession`. */
    session: Session;
  }
}

export const SESSION_IDLE_TIMEOUT_SEC = 90 * SECONDS_PER_DAY;

/** `lastUsedAt` is written at most this often, so that most requests only read. */
const RENEWAL_INTERVAL_SEC = SECONDS_PER_HOUR;

/** Creates the account too, on its first sign-in. */
export async function createSession(
  database: Database,
  email: string,
): Promise<{ userId: string; sessionToken: string }> {
  const { id: userId } = await database
    .insertInto('users')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const sessionToken = generateToken();
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(sessionToken) })
    .execute();
  return { userId, sessionToken };
}

async function authenticateToken(database: Database, sessionToken: string): Promise<Session> {
  const tokenHash = hashToken(sessionToken);
  const row = await database
    .selectFrom('sessions')
    .select(['userId', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', offsetNow(-SESSION_IDLE_TIMEOUT_SEC))
    .executeTakeFirst();
  if (!row) throw new HttpError('unauthorized', 'sessionToken is unknown or expired');
  if (Date.now() - row.lastUsedAt.getTime() > RENEWAL_INTERVAL_SEC * 1000) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: offsetNow(0) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { userId: row.userId, tokenHash };
}

/** Refuses every request in `scope` that lacks a valid bearer token, before its body is read. */
export function requireSession(scope: Server, database: Database): void {
  scope.decorateRequest('session');
  scope.addHook('onRequest', async (request, reply) => {
    const sessionToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!sessionToken) throw new HttpError('unauthorized', 'Authorization must be a bearer token');
    request.session = await authenticateToken(database, sessionToken);
    reply.header('cache-control', 'no-store');
  });
}
