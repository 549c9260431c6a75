import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table timeline_points (
      event_id uuid not null references events on delete cascade,
      position smallint not null,
      progress double precision not null,
      clock json not null,
      score_home integer not null,
      score_away integer not null,
      p_home double precision not null,
      p_draw double precision not null,
      p_away double precision not null,
      cause json,
      primary key (event_id, position)
    );

    create index events_live on events (competition_id) where status = 'live';
  `.execute(db);
}
