/** Forward-only, applied in name order. A released migration is never edited. */
export const MIGRATIONS: Record<string, string> = {
  '0001_accounts': `
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null default now()
    );
    create table sign_in_codes (
      email_hash text primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );
    create table sessions (
      token_hash bytea primary key,
      user_id uuid not null references users on delete cascade,
      last_used_at timestamptz not null default now()
    );
    create index on sessions (user_id);
    create index on sessions (last_used_at);
    -- The columns are those that rate-limiter-flexible expects; expire is Unix time in ms.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );`,
};
