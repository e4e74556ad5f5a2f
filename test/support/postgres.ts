import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Where Linux distributions, and then Homebrew and source builds, put the server's socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const INVALID_CATALOG_NAME = '3D000';

export interface TemporaryDatabase {
  readonly databaseUrl: string;
  readonly dropDatabase: () => Promise<void>;
}

/** `DATABASE_URL`, or else the database `cycling_dev` on the server that psql would reach. */
export function resolveDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const port = process.env.PGPORT ?? '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${port}`),
  );
  const parameters = new URLSearchParams({
    host: process.env.PGHOST ?? socketDirectory ?? 'localhost',
    port,
    user: process.env.PGUSER ?? userInfo().username,
  });
  return `postgresql:///cycling_dev?${parameters}`;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

function createSetupError(cause: NodeJS.ErrnoException): Error {
  return new Error(
    `Cannot use PostgreSQL (${cause.message || cause.code}). Start a PostgreSQL server and set ` +
      'DATABASE_URL to a role that may create databases, such as ' +
      'postgresql://user:password@localhost:5432/cycling_dev.',
    { cause },
  );
}

export async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), statement).catch((error) => {
    throw createSetupError(error);
  });
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await queryDatabase(databaseUrl, 'select 1').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== INVALID_CATALOG_NAME) throw createSetupError(error);
    const identifier = pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
    return runMaintenanceStatement(databaseUrl, `create database ${identifier}`);
  });
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = resolveDatabaseUrl();
  const databaseName = `cycling_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(serverUrl, `create database ${databaseName}`);
  const dropStatement = `drop database if exists ${databaseName}`;
  return {
    databaseUrl: replaceDatabaseName(serverUrl, databaseName),
    // Only a superuser may force out an autovacuum worker, which a plain drop ends by itself.
    dropDatabase: () =>
      runMaintenanceStatement(serverUrl, `${dropStatement} with (force)`).catch(() =>
        runMaintenanceStatement(serverUrl, dropStatement),
      ),
  };
}
