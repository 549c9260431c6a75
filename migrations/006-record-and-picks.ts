import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create index scored_forecasts_date on scored_forecasts (date, event_id);

    create table accuracy_months (
      month text not null,
      sport_id text not null,
      back_tested boolean not null,
      tally json not null,
      primary key (month, sport_id, back_tested)
    );

    -- A month may be here many times, so that no writer ever waits for another.
    create table stale_accuracy_months (
      id bigint generated always as identity primary key,
      month text not null,
      sport_id text not null
    );
    create index stale_accuracy_months_month on stale_accuracy_months (month, sport_id);

    create function mark_accuracy_stale() returns trigger language plpgsql as $$
    begin
      insert into stale_accuracy_months (month, sport_id)
        select distinct to_char(date, 'YYYY-MM'), sport_id from changed;
      return null;
    end $$;
    -- A scored forecast is replaced, never updated.
    create trigger scored_forecasts_added after insert on scored_forecasts
      referencing new table as changed for each statement execute function mark_accuracy_stale();
    create trigger scored_forecasts_removed after delete on scored_forecasts
      referencing old table as changed for each statement execute function mark_accuracy_stale();

    create table selections (
      id uuid primary key,
      created_at timestamptz not null,
      scopes text[] not null,
      size smallint not null check (size between 2 and 5),
      combined_p double precision not null,
      withdrawn_at timestamptz,
      counted boolean not null default false,
      outcome text not null default 'pending'
        check (outcome in ('pending', 'correct', 'wrong', 'void'))
    );
    create index selections_withdrawn on selections (withdrawn_at, id);
    create index selections_counted on selections (withdrawn_at, id)
      include (size, combined_p, outcome) where counted;

    create table selection_legs (
      selection_id uuid not null references selections on delete cascade,
      position smallint not null,
      event_id uuid not null references events,
      label text not null check (label in ('home', 'draw', 'away')),
      p double precision not null,
      percent smallint not null,
      outcome text not null default 'pending'
        check (outcome in ('pending', 'correct', 'wrong', 'void')),
      called_off boolean not null default false,
      primary key (selection_id, position)
    );
    create index selection_legs_event on selection_legs (event_id);
  `.execute(db);
}
