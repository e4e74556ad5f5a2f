import type { Store } from '@cycling/api/account';
import type { Platform } from '@cycling/api/connections';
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
import type { PlatformUploader } from './platforms/platformUploader';
import type { PurchaseVerifier } from './purchases/purchaseVerifier';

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
  /** A platform without an uploader is not offered. */
  readonly uploaders: Partial<Record<Platform, PlatformUploader>>;
  readonly purchaseVerifiers: Partial<Record<Store, PurchaseVerifier>>;
}

/** The dependencies of routes and jobs. */
export interface ServerContext extends ServerServices {
  readonly database: Database;
  readonly keyring: Keyring;
  readonly logger: FastifyBaseLogger;
  readonly pool: Pool;
}
