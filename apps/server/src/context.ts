import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import type { Database } from './database/schema';
import type { Keyring } from './keyring';
import type { MailSender } from './mail/mailSender';

export type Server = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The external services that an entry hands to `createServer`. */
export interface ServerServices {
  readonly mailSender: MailSender;
}

/** What routes and jobs work with. */
export interface ServerContext extends ServerServices {
  readonly database: Database;
  readonly keyring: Keyring;
  readonly logger: FastifyBaseLogger;
  readonly pool: Pool;
}
