import { sql, type Kysely } from "kysely";

/** Tells every server what a commit has changed, whoever wrote it, so that their caches can drop it. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create function topics_of(id uuid, time_confirmed boolean, starts_at timestamptz, day date)
      returns text[] language sql stable
      return array[
        id::text,
        to_char(case when time_confirmed then starts_at at time zone 'UTC' else day end, 'YYYY-MM-DD')
      ];

    -- A notice holds under 8,000 bytes, which is 200 ids.
    create function send_notices(topics text[]) returns void language plpgsql as $$
    begin
      perform pg_notify('brierly_changes', string_agg(topic, ' '))
      from unnest(topics) with ordinality as listed (topic, place)
      group by place / 200;
    end $$;

    create function notice_rows() returns trigger language plpgsql as $$
    begin
      if exists (select from changed offset 1000) then
        perform send_notices('{*}');
      elsif tg_table_name = 'events' then
        perform send_notices(array(
          select distinct unnest(topics_of(id, time_confirmed, starts_at, date)) from changed
        ));
      elsif tg_table_name = 'analysis_revisions' then
        perform send_notices(array(
          select distinct unnest(topics_of(id, time_confirmed, starts_at, date))
          from events where id = any(array(select event_id from changed))
        ));
      else
        perform send_notices(array(select distinct event_id::text from changed));
      end if;
      return null;
    end $$;

    create trigger events_added after insert on events
      referencing new table as changed execute function notice_rows();
    create trigger events_entered after update on events
      referencing new table as changed execute function notice_rows();
    create trigger events_left after update on events
      referencing old table as changed execute function notice_rows();
    create trigger events_removed after delete on events
      referencing old table as changed execute function notice_rows();

    create trigger revisions_added after insert on analysis_revisions
      referencing new table as changed execute function notice_rows();
    create trigger revisions_moved after update on analysis_revisions
      referencing new table as changed execute function notice_rows();

    create trigger points_added after insert on timeline_points
      referencing new table as changed execute function notice_rows();
    create trigger points_changed after update on timeline_points
      referencing new table as changed execute function notice_rows();
    create trigger points_removed after delete on timeline_points
      referencing old table as changed execute function notice_rows();

    create function notice_everything() returns trigger language plpgsql as $$
    begin
      perform send_notices('{*}');
      return null;
    end $$;

    create trigger participants_renamed after update of name on participants
      for each row when (old.name <> new.name) execute function notice_everything();
    create trigger competitions_changed after update on competitions
      for each row when (old is distinct from new) execute function notice_everything();
  `.execute(db);
}
