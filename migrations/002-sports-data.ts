import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table competitions (
      id uuid primary key,
      sport_id text not null,
      name text not null,
      kind text not null check (kind in ('league', 'cup')),
      tour text,
      timezone text,
      table_points jsonb,
      pool_id uuid not null
    );
    create index competitions_pool on competitions (pool_id);

    create table participants (
      id uuid primary key,
      sport_id text not null,
      kind text not null check (kind in ('team', 'player')),
      name text not null,
      team_id uuid references participants,
      position text,
      seen_on date
    );
    create index participants_team on participants (team_id) where team_id is not null;

    create table aliases (
      key text not null,
      entity_id uuid not null,
      source text not null,
      scope text not null,
      name text,
      primary key (key, entity_id, source, scope)
    );
    create index aliases_entity on aliases (entity_id);
    create index aliases_scope on aliases (scope) where scope <> '';

    create table team_stems (
      stem text not null,
      team_id uuid not null references participants,
      primary key (stem, team_id)
    );
    create index team_stems_team on team_stems (team_id);

    create table competition_teams (
      team_id uuid not null references participants,
      competition_id uuid not null references competitions,
      last_day date not null,
      primary key (team_id, competition_id)
    );
    create index competition_teams_competition on competition_teams (competition_id);

    create table point_deductions (
      competition_id uuid not null references competitions,
      season text not null,
      team_id uuid not null references participants,
      points integer not null,
      primary key (competition_id, season, team_id)
    );

    create table events (
      id uuid primary key,
      sport_id text not null,
      competition_id uuid not null references competitions,
      home_id uuid not null references participants,
      away_id uuid not null references participants,
      season text,
      round text,
      surface text,
      date date not null,
      starts_at timestamptz not null,
      time_confirmed boolean not null,
      status text not null
        check (status in ('scheduled', 'live', 'finished', 'postponed', 'cancelled')),
      score_home integer,
      score_away integer,
      ending text,
      clock jsonb,
      details jsonb not null default '{}',
      game_number smallint,
      player_ids uuid[],
      provider_ref text,
      source text not null default 'staff',
      refs jsonb,
      set_by text not null default 'file',
      stamps jsonb,
      reported_at timestamptz,
      updated_at timestamptz not null,
      check (home_id <> away_id)
    );
    create index events_start on events (starts_at);
    create index events_untimed_day on events (date) where not time_confirmed;
    create index events_competition on events (competition_id, date);
    create index events_home on events (home_id, date);
    create index events_away on events (away_id, date);
    create index events_awaiting_play on events (home_id, away_id)
      where status in ('scheduled', 'postponed');
    create index events_players on events using gin (player_ids) where player_ids is not null;

    create table event_refs (
      ref text not null,
      source text not null,
      sport_id text not null,
      event_id uuid not null references events,
      primary key (ref, source, sport_id)
    );
    create index event_refs_event on event_refs (event_id);

    create table injuries (
      player_id uuid not null references participants,
      since date not null,
      until date,
      team_id uuid not null references participants,
      status text not null check (status in ('out', 'doubtful', 'cleared')),
      reason text,
      primary key (player_id, since)
    );
    create index injuries_team on injuries (team_id, until);

    create table player_ratings (
      player_id uuid not null references participants,
      season smallint not null,
      minutes double precision not null,
      offence double precision not null,
      defence double precision not null,
      primary key (player_id, season)
    );

    create table redirects (
      old_id uuid primary key,
      new_id uuid not null
    );
    create index redirects_new on redirects (new_id);

    create table feed_keys (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      key_hash bytea not null unique,
      created_at timestamptz not null,
      last_used_at timestamptz,
      revoked_at timestamptz
    );
  `.execute(db);
}
