import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table analysis_revisions (
      id bigint generated always as identity primary key,
      event_id uuid not null references events,
      generated_at timestamptz not null,
      before_start boolean not null,
      p_home double precision not null,
      p_draw double precision not null,
      p_away double precision not null,
      reliability smallint not null check (reliability between 0 and 100),
      fingerprint text not null,
      anchor json,
      content json not null
    );
    create index analysis_revisions_event on analysis_revisions (event_id, id);

    create function refuse_revision_change() returns trigger language plpgsql as $$
    begin
      raise exception 'An analysis revision cannot be altered or deleted.';
    end $$;
    -- Every column but event_id, which a merge of two events repoints.
    create trigger analysis_revisions_frozen
      before delete or truncate or update of
        id, generated_at, before_start, p_home, p_draw, p_away, reliability, fingerprint, anchor, content
      on analysis_revisions for each statement execute function refuse_revision_change();

    -- Each event's last revision from before its start, or else its last.
    create view standing_revisions as
      select events.id as event_id, revision.*
      from events cross join lateral (
        select
          id, generated_at, p_home, p_draw, p_away, reliability, fingerprint, anchor, content,
          before_start and generated_at < events.starts_at as before_start
        from analysis_revisions
        where event_id = events.id
        order by before_start desc, id desc
        limit 1
      ) revision;

    create table backtests (
      event_id uuid primary key references events on delete cascade,
      p_home double precision not null,
      p_draw double precision not null,
      p_away double precision not null,
      home_elo double precision not null,
      home_elo_change double precision not null,
      home_mean double precision not null,
      home_variance double precision not null,
      away_elo double precision not null,
      away_elo_change double precision not null,
      away_mean double precision not null,
      away_variance double precision not null
    );

    create table scored_forecasts (
      event_id uuid primary key references events on delete cascade,
      sport_id text not null,
      competition_id uuid not null,
      record_key text not null,
      date date not null,
      revision_id bigint references analysis_revisions,
      back_tested boolean not null generated always as (revision_id is null) stored,
      p_home double precision not null,
      p_draw double precision not null,
      p_away double precision not null,
      outcome text not null check (outcome in ('home', 'draw', 'away'))
    );
    create index scored_forecasts_record on scored_forecasts (record_key, date, event_id);
    create index scored_forecasts_sport on scored_forecasts (sport_id, date, event_id);

    create table pool_checkpoints (
      pool_id uuid not null,
      resume_day date not null,
      version integer not null,
      state bytea not null,
      primary key (pool_id, resume_day)
    );
    -- A state is mostly floating-point numbers, which compress slowly and badly.
    alter table pool_checkpoints alter column state set storage external;

    create table pool_changes (
      id bigint generated always as identity primary key,
      pool_id uuid not null,
      from_day date not null
    );
    create index pool_changes_pool on pool_changes (pool_id);

    create table unlocks (
      id uuid not null default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      iso_week text not null,
      event_id uuid not null references events,
      unlocked_at timestamptz not null,
      primary key (member_id, iso_week, event_id)
    );
    create index unlocks_event on unlocks (event_id, member_id);
  `.execute(db);
}
