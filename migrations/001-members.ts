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

    -- Numbers each question put to a store, so that a late answer never replaces a newer one.
    create sequence store_readings;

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
      environment text not null default 'production'
        check (environment in ('production', 'sandbox')),
      order_hash bytea,
      replaces_hash bytea,
      reading bigint not null default 0,
      checked_at timestamptz not null,
      due_at timestamptz
    );
    create index subscriptions_member on subscriptions (member_id);
    create index subscriptions_replaces on subscriptions (replaces_hash)
      where replaces_hash is not null;
    create index subscriptions_due on subscriptions (store, due_at) where due_at is not null;

    create table pending_receipts (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      store text not null check (store in ('apple', 'google')),
      transaction_hash bytea not null,
      transaction_sealed text not null,
      created_at timestamptz not null,
      due_at timestamptz not null,
      unique (member_id, transaction_hash)
    );
    create index pending_receipts_due on pending_receipts (store, due_at);

    create table apple_notifications (
      id uuid primary key,
      received_at timestamptz not null
    );
    create index apple_notifications_age on apple_notifications (received_at);

    create table apple_grants (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      client_id text not null,
      refresh_token_sealed text not null,
      unique (member_id, client_id)
    );

    -- Grants of deleted members, held only until Apple has revoked them.
    create table apple_revocations (
      id uuid primary key default gen_random_uuid(),
      client_id text not null,
      refresh_token_sealed text not null,
      created_at timestamptz not null,
      due_at timestamptz not null
    );
    create index apple_revocations_due on apple_revocations (due_at);

    create table chores (
      name text primary key,
      last_period bigint not null
    );

    -- The columns are those that rate-limiter-flexible expects.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
