import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table analysis_revisions (
      id bigint generated always as identity primary key,
      event_id uuid not null references events,
      generated_at timestamptz not null,
      content json not null
    );
    create index analysis_revisions_event on analysis_revisions (event_id, id);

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
