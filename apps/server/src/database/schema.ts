import type { Generated, Kysely } from 'kysely';

export interface Tables {
  users: { id: Generated<string>; email: string };
  signInCodes: { emailHash: string; codeHash: string; attemptCount: number; expiresAt: Date };
  sessions: { tokenHash: Buffer; userId: string; lastUsedAt: Generated<Date> };
  rateLimits: { key: string; points: number; expire: number | null };
}

export type Database = Kysely<Tables>;
