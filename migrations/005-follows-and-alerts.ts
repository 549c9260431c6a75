import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table follows (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      event_id uuid not null references events,
      sport_id text not null,
      predicted_label text not null check (predicted_label in ('home', 'draw', 'away')),
      model_label text check (model_label in ('home', 'draw', 'away')),
      result_label text check (result_label in ('home', 'draw', 'away')),
      outcome text not null default 'pending'
        check (outcome in ('pending', 'correct', 'wrong', 'void')),
      called_off text check (called_off in ('postponed', 'cancelled')),
      -- Null once called off, which frees the unique key for a follow of the rescheduled event.
      in_force boolean generated always as (case when called_off is null then true end) stored,
      created_at timestamptz not null,
      settled_at timestamptz,
      unique (event_id, member_id, in_force)
    );
    create index follows_member on follows (member_id, outcome);

    create table favourites (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      participant_id uuid references participants,
      competition_id uuid references competitions,
      created_at timestamptz not null,
      check (num_nonnulls(participant_id, competition_id) = 1),
      unique (participant_id, member_id),
      unique (competition_id, member_id)
    );
    create index favourites_member on favourites (member_id);

    create table alert_rules (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      event_id uuid references events,
      kinds text[] not null,
      quiet_start text,
      quiet_end text,
      check ((quiet_start is null) = (quiet_end is null)),
      unique (member_id, event_id)
    );
    create unique index alert_rules_global on alert_rules (member_id) where event_id is null;
    create index alert_rules_event on alert_rules (event_id, member_id) where event_id is not null;

    create table devices (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      session_id uuid not null references sessions on delete cascade,
      platform text not null check (platform in ('ios', 'android')),
      token_hash bytea not null unique,
      token_sealed text not null,
      registered_at timestamptz not null
    );
    create index devices_member on devices (member_id);
    create index devices_session on devices (session_id);

    create table alerts (
      id bigint generated always as identity primary key,
      event_id uuid not null references events,
      news_id uuid not null,
      once_key text unique,
      kinds text[] not null,
      content json not null,
      forecast json,
      created_at timestamptz not null,
      review_at timestamptz
    );
    create index alerts_event on alerts (event_id, created_at);
    create index alerts_age on alerts (created_at);
    create index alerts_review on alerts (review_at) where review_at is not null;

    create table inbox_messages (
      id bigint generated always as identity primary key,
      member_id uuid not null references members on delete cascade,
      news_id uuid not null default gen_random_uuid(),
      -- An alert outlives its messages. A foreign key would check that once for every recipient.
      alert_id bigint,
      content json,
      predicted_label text,
      created_at timestamptz not null,
      read_at timestamptz,
      held_until timestamptz,
      check (num_nonnulls(alert_id, content) = 1),
      unique (news_id, member_id)
    );
    create index inbox_messages_member on inbox_messages (member_id, created_at, id);
    create index inbox_messages_unread on inbox_messages (member_id) where read_at is null;
    create index inbox_messages_held on inbox_messages (held_until) where held_until is not null;
    create index inbox_messages_age on inbox_messages (created_at);

    create table push_batches (
      id bigint generated always as identity primary key,
      message_ids bigint[] not null,
      device_ids uuid[] not null,
      created_at timestamptz not null,
      retry_at timestamptz
    );
    create index push_batches_retry on push_batches (retry_at) where retry_at is not null;
  `.execute(db);
}
