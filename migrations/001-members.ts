import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table members (
      id uuid primary key default gen_random_uuid(),
      auth_provider text not null check (auth_provider in ('apple', 'google')),
      subject_hash bytea not null unique,
      subject_sealed text not null,
      email_hash bytea,
      email_sealed text,
      account_token uuid not null unique default gen_random_uuid(),
      timezone text not null,
      locale text not null,
      quota_week text,
      quota_week_ends_at timestamptz,
      created_at timestamptz not null
    );
    create index members_email on members (email_hash) where email_hash is not null;

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      token_hash bytea not null unique,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index sessions_member on sessions (member_id);
    create index sessions_expiry on sessions (expires_at);

    create table subscriptions (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      store text not null check (store in ('apple', 'google')),
      transaction_hash bytea not null unique,
      transaction_sealed text not null,
      product_id text not null,
      tier text not null check (tier in ('starter', 'pro', 'elite')),
      period text not null check (period in ('month', 'year')),
      status text not null check (status in ('active', 'grace', 'expired', 'revoked')),
      will_renew boolean not null,
      expires_at timestamptz not null,
      checked_at timestamptz not null
    );
    create index subscriptions_member on subscriptions (member_id);

    -- The columns are those that rate-limiter-flexible expects.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
