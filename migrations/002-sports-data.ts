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
      position text
    );
    create index participants_team on participants (team_id) where team_id is not null;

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
      provider_ref text,
      reported_at timestamptz,
      updated_at timestamptz not null,
      check (home_id <> away_id)
    );
    create index events_start on events (starts_at);
    create index events_untimed_day on events (date) where not time_confirmed;
    create index events_competition on events (competition_id, date);
    create index events_home on events (home_id, date);
    create index events_away on events (away_id, date);
  `.execute(db);
}
