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

  '0002_integrations': `
    create table oauth_states (
      state_hash bytea primary key,
      user_id uuid not null references users on delete cascade,
      platform text not null,
      return_url text not null,
      expires_at timestamptz not null,
      unique (user_id, platform)
    );
    create table connections (
      user_id uuid references users on delete cascade,
      platform text,
      encrypted_credentials text not null,
      athlete_name text,
      auto_upload boolean not null default true,
      is_revoked boolean not null,
      primary key (user_id, platform)
    );
    create table uploads (
      id bigint generated always as identity primary key,
      user_id uuid not null,
      platform text not null,
      ride_id text not null,
      title text not null,
      is_indoor boolean not null,
      content bytea,
      status text not null default 'pending',
      attempt_count integer not null default 0,
      next_attempt_at timestamptz not null default now(),
      dispatched_at timestamptz,
      platform_upload_id text,
      activity_url text,
      failure_reason text,
      created_at timestamptz not null default now(),
      unique (user_id, platform, ride_id),
      foreign key (user_id, platform) references connections on delete cascade,
      check ((status = 'pending') = (content is not null))
    );
    -- The files are already compressed.
    alter table uploads alter content set storage external;
    create index on uploads (next_attempt_at) where status = 'pending';
    -- A volatile function takes a new snapshot for each statement, so the count includes every
    -- upload that was committed while the caller waited for the lock.
    create function lock_upload_usage(account_id uuid, out upload_count bigint, out byte_count bigint)
    language plpgsql volatile as $$
    begin
      perform pg_advisory_xact_lock(hashtextextended(account_id::text, 0));
      select count(*), coalesce(sum(octet_length(content)), 0) into upload_count, byte_count
      from uploads where user_id = account_id and content is not null;
    end $$;
    create table platform_pauses (
      platform text,
      is_polling boolean,
      resume_at timestamptz not null,
      primary key (platform, is_polling)
    );
    create table purchases (
      reference_hash text primary key,
      user_id uuid not null references users on delete cascade,
      store text not null,
      encrypted_reference text not null,
      status text not null,
      expires_at timestamptz,
      next_check_at timestamptz not null
    );
    create index on purchases (user_id);`,
};
