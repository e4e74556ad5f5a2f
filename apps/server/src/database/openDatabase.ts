import type { FastifyBaseLogger } from 'fastify';
import { runMigrations } from 'graphile-worker';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import pg from 'pg';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './schema';

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, logger: FastifyBaseLogger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a restart of PostgreSQL raises an uncaught exception.
  const logError = (err: Error): void => logger.warn({ err }, 'PostgreSQL connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}

export async function assertConnection(pool: pg.Pool): Promise<void> {
  await pool.query('select 1').catch((cause: NodeJS.ErrnoException) => {
    // An AggregateError of several refused addresses has a code and no message.
    const reason = cause.message || cause.code;
    throw new Error(`DATABASE_URL: cannot connect to PostgreSQL (${reason})`, { cause });
  });
}

/** Both migrators lock out other processes, so replicas may start together. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, script]): [string, Migration] => [
    name,
    { up: async (transaction) => void (await sql.raw(script).execute(transaction)) },
  ]);
  const { error } = await new Migrator({
    db: createDatabase(pool).withoutPlugins(),
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  }).migrateToLatest();
  if (error) throw error;
  await runMigrations({ pgPool: pool });
}
