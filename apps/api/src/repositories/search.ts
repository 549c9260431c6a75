import { SHORTEST_SEARCH } from "@brierly/shared/routes/search";
import { subjectKinds } from "@brierly/shared/schemas/subject";
import { sql, type RawBuilder } from "kysely";

import type { Database } from "../database/schema";

const RESULTS_OF_A_KIND = 20;
/** The stricter is tried first, since far fewer names have to be compared. */
const LIKENESSES = [0.6, 0.4];
const LAST_CHARACTER = "\u{10FFFF}";

/** The trigram index holds each name once, by its first word. */
export function namesWhere(conditions: readonly RawBuilder<unknown>[]): RawBuilder<unknown> {
  return sql`search_names where place = 1 and ${sql.join(conditions, sql` and `)}`;
}

/** The words of a search, spelt as the stored names are. They hold no punctuation. */
export async function toSearchWords(db: Database, text: string): Promise<string[]> {
  const { rows } = await sql<{ words: string }>`select search_words(${text}) as words`.execute(db);
  const words = rows[0]?.words.split(" ").filter(Boolean) ?? [];
  // The index knows only letters and digits, and a single one matches too much to be of use.
  const isSpecific = new RegExp(`[\\p{L}\\p{N}]{${SHORTEST_SEARCH}}`, "u");
  return words.some((word) => isSpecific.test(word)) ? words : [];
}

/** Closest first, then those still playing on `activeSince`, then the shortest. */
async function inOrder(
  db: Database,
  best: RawBuilder<unknown>,
  activeSince: string,
): Promise<string[]> {
  const { rows } = await sql<{ entityId: string }>`
    select entity_id from (${best}) best
    group by entity_id
    order by max(closeness) desc,
      least(${activeSince}::date, coalesce(
        (select max(last_day) from competition_teams where team_id = entity_id),
        (select seen_on from participants where id = entity_id)
      )) desc,
      min(octet_length(words)), entity_id
  `.execute(db);
  return rows.map(({ entityId }) => entityId);
}

/** The very name is closest, then a name that holds the words whole. */
function wholeness(words: readonly string[]): RawBuilder<unknown> {
  const phrase = ` ${words.join(" ")}`;
  return sql`(words = ${phrase})::int + (words || ' ' like ${`%${phrase} %`})::int`;
}

/** Reads no more of the index of words than it answers with, however common the word. */
function firstOfEachKind(beginning: string): RawBuilder<unknown> {
  return sql`
    select entity_id, words, ${wholeness([beginning])} as closeness
    from unnest(${subjectKinds}::text[]) as wanted cross join lateral (
      select entity_id, words from search_names
      where kind = wanted and word >= ${beginning} and word < ${beginning + LAST_CHARACTER}
      order by word, octet_length(words) limit ${RESULTS_OF_A_KIND}
    ) earliest
  `;
}

function bestOfEachKind(
  names: RawBuilder<unknown>,
  closeness: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    select * from (
      select *, row_number() over (
        partition by kind order by closeness desc, octet_length(words)
      ) as standing
      from (select *, ${closeness} as closeness from ${names}) found
    ) ranked
    where standing <= ${RESULTS_OF_A_KIND}
  `;
}

/** Names in which each of these begins a word. */
export function findByBeginnings(
  db: Database,
  words: readonly string[],
  activeSince: string,
): Promise<string[]> {
  if (words.length === 1) return inOrder(db, firstOfEachKind(words.join("")), activeSince);
  const beginnings = words.map((word) => sql`words like ${`% ${word}%`}`);
  return inOrder(db, bestOfEachKind(namesWhere(beginnings), wholeness(words)), activeSince);
}

export function findByAnyWord(
  db: Database,
  words: readonly string[],
  activeSince: string,
): Promise<string[]> {
  const firstOfEachWord = sql`(
    select earliest.*
    from unnest(${subjectKinds}::text[]) as wanted, unnest(${words}::text[]) as spelling, lateral (
      select * from search_names where kind = wanted and word = spelling
      order by octet_length(words) limit ${RESULTS_OF_A_KIND}
    ) earliest
  ) spelt`;
  const isWholeName = sql`(words = ' ' || word)::int`;
  return inOrder(db, bestOfEachKind(firstOfEachWord, isWholeName), activeSince);
}

/** Names with a stretch that shares enough of its trigrams with the words. */
export function findByLikeness(
  db: Database,
  words: readonly string[],
  activeSince: string,
): Promise<string[]> {
  const phrase = words.join(" ");
  const best = bestOfEachKind(
    namesWhere([sql`${phrase} <% words`]),
    sql`similarity(${phrase}, words)`,
  );
  return db.transaction().execute(async (transaction) => {
    for (const likeness of LIKENESSES) {
      await sql`set local pg_trgm.word_similarity_threshold = ${sql.lit(likeness)}`.execute(
        transaction,
      );
      const ids = await inOrder(transaction, best, activeSince);
      if (ids.length > 0) return ids;
    }
    return [];
  });
}
