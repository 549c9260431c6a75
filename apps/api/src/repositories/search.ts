import { SHORTEST_SEARCH } from "@brierly/shared/routes/search";
import { sql, type RawBuilder } from "kysely";

import type { Database } from "../database/schema";

const RESULTS_OF_A_KIND = 20;

/** The words of a search, spelt as the stored names are. They hold no punctuation. */
export async function toSearchWords(db: Database, text: string): Promise<string[]> {
  const { rows } = await sql<{ words: string }>`select search_words(${text}) as words`.execute(db);
  const words = rows[0]?.words.split(" ").filter(Boolean) ?? [];
  // The index knows only letters and digits, and a single one matches too much to be of use.
  const isSpecific = new RegExp(`[\\p{L}\\p{N}]{${SHORTEST_SEARCH}}`, "u");
  return words.some((word) => isSpecific.test(word)) ? words : [];
}

/** The best of each kind. Among equals, those still playing on `activeSince` come first. */
async function findBest(
  db: Database,
  { matches, closeness }: Record<"matches" | "closeness", RawBuilder<unknown>>,
  activeSince: string,
): Promise<string[]> {
  const { rows } = await sql<{ entityId: string }>`
    with found as materialized (
      select entity_id, kind, ${closeness} as closeness, octet_length(words) as letters
      from search_names where ${matches}
    )
    select entity_id
    from unnest(array['team', 'player', 'competition']) as kinds (wanted) cross join lateral (
      select * from found where kind = wanted
      order by closeness desc, letters, entity_id limit ${RESULTS_OF_A_KIND}
    ) best
    group by entity_id
    order by max(closeness) desc,
      least(${activeSince}::date, coalesce(
        (select max(last_day) from competition_teams where team_id = entity_id),
        (select seen_on from participants where id = entity_id)
      )) desc,
      min(letters), entity_id
  `.execute(db);
  return rows.map(({ entityId }) => entityId);
}

/** Names in which each word begins a word: the very name first, then whole words, then the rest. */
export function findByBeginnings(
  db: Database,
  words: readonly string[],
  activeSince: string,
): Promise<string[]> {
  const phrase = ` ${words.join(" ")}`;
  const beginnings = words.map((word) => sql`words like ${`% ${word}%`}`);
  const closeness = sql`case
    when words = ${phrase} then 2 when words || ' ' like ${`%${phrase} %`} then 1 else 0
  end`;
  return findBest(db, { matches: sql.join(beginnings, sql` and `), closeness }, activeSince);
}

/** Names that hold at least the `likeness` share of the words' trigrams. */
export function findByLikeness(
  db: Database,
  words: readonly string[],
  likeness: number,
  activeSince: string,
): Promise<string[]> {
  const phrase = words.join(" ");
  const matches = sql`${phrase} <% words`;
  const closeness = sql`strict_word_similarity(${phrase}, words)`;
  return db.transaction().execute(async (transaction) => {
    await sql`
      select set_config('pg_trgm.word_similarity_threshold', ${String(likeness)}, true)
    `.execute(transaction);
    return findBest(transaction, { matches, closeness }, activeSince);
  });
}
