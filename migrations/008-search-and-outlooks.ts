import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;
    create extension if not exists unaccent;

    -- Plain lower-case words, each with a space before it: ' atletico verano'.
    create function search_words(name text) returns text language sql stable strict
      return rtrim(regexp_replace(
        ' ' || translate(lower(unaccent(name)), '.''', ''), '[[:punct:][:space:]]+', ' ', 'g'
      ));

    create table search_names (
      entity_id uuid not null,
      kind text not null,
      words text collate "C" not null,
      primary key (entity_id, words)
    );
    create index search_names_trigrams on search_names
      using gin (words gin_trgm_ops) with (fastupdate = off);

    create function kind_of(entity_id uuid) returns text language sql stable
      return coalesce((select kind from participants where id = entity_id), 'competition');
    insert into search_names
      select entity_id, kind_of(entity_id), search_words(name) from aliases where name is not null
      on conflict do nothing;

    -- Every name is stored as an alias, so no writer has to remember the search.
    create function add_search_names() returns trigger language plpgsql as $$
    begin
      insert into search_names
        select entity_id, kind_of(entity_id), search_words(name) from added where name is not null
        on conflict do nothing;
      return null;
    end $$;
    create trigger aliases_searchable after insert on aliases
      referencing new table as added for each statement execute function add_search_names();

    -- Lets a season's table be read without unpacking every match's box score.
    alter table events add stage text generated always as (details ->> 'stage') stored;

    create table season_outlooks (
      competition_id uuid primary key references competitions on delete cascade,
      first_day date not null,
      fingerprint text not null,
      teams json not null
    );
  `.execute(db);
}
