import type { SportId } from "@brierly/shared/sports";

import { closenessOf, likenessOf } from "./duplicates/spelling";
import { wordsOf } from "./duplicates/words";
import type { Directory } from "./names/directory";
import { nameKey, spellingsOf, type Entity } from "./names/entity";

const SUGGESTIONS = 3;
const LIKENESS_BONUS = 2;

export type TeamSearch = { id: string } | { suggestions: string[] };

function resemblance(typed: string[], team: Entity): number {
  const scores = spellingsOf(team)
    .map(wordsOf)
    .map((words) => closenessOf(typed, words) + (likenessOf(typed, words) ? LIKENESS_BONUS : 0));
  return Math.max(...scores);
}

/** The team or tennis player with a typed name or id; otherwise the names most like it. */
export function findTeam(directory: Directory, sportId: SportId, typedName: string): TeamSearch {
  if (directory.find(typedName)?.kind === "team") return { id: typedName };
  const named = directory.withKey(nameKey({ sportId, kind: "team" }, typedName));
  if (named.length > 1) return { suggestions: named.map(({ id, name }) => `${id} (${name})`) };
  if (named[0]) return { id: named[0].id };

  const typed = wordsOf(typedName);
  const ranked = directory
    .all()
    .filter((entity) => entity.kind === "team" && entity.sportId === sportId)
    .map((team) => ({ name: team.name, score: resemblance(typed, team) }))
    .sort((first, second) => second.score - first.score);
  return { suggestions: ranked.slice(0, SUGGESTIONS).map(({ name }) => name) };
}
