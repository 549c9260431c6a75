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

    -- A row for each word of each name.
    create table search_names (
      entity_id uuid not null,
      kind text not null,
      words text collate "C" not null,
      place smallint not null,
      word text collate "C" not null,
      primary key (entity_id, words, place)
    );
    create index search_names_word on search_names (kind, word, octet_length(words));
    create index search_names_trigrams on search_names
      using gin (words gin_trgm_ops) with (fastupdate = off) where place = 1;

    create function search_rows(entity_id uuid, name text) returns setof search_names
    language sql stable begin atomic
      select entity_id,
        coalesce((select kind from participants where id = entity_id), 'competition'),
        words, place, word
      from search_words(name) as words,
        unnest(string_to_array(ltrim(words), ' ')) with ordinality as split (word, place);
    end;
    insert into search_names
      select entry.* from aliases, search_rows(entity_id, name) entry on conflict do nothing;

    -- Every name is stored as an alias, so no writer has to remember the search.
    create function add_search_names() returns trigger language plpgsql as $$
    begin
      insert into search_names
        select entry.* from added, search_rows(entity_id, name) entry on conflict do nothing;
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
