import { unique } from "@brierly/shared/collections";
import { dayInZone, shiftDay } from "@brierly/shared/rules/days";
import type { Subject } from "@brierly/shared/schemas/subject";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import {
  findByAnyWord,
  findByBeginnings,
  findByLikeness,
  toSearchWords,
} from "../../repositories/search";
import { findSubjects } from "../../repositories/subjects";

const SHORTEST_WITH_TYPO = 4;
/** In a longer word a slip leaves plenty of trigrams. */
const LONGEST_RESPELT = 14;
/** With fewer results than this, the word may be a slip that happens to begin other names. */
const ENOUGH_RESULTS = 5;
const ACTIVE_WITHIN_DAYS = 120;
const ALPHABET = Array.from("abcdefghijklmnopqrstuvwxyz");

/** Every spelling one slip away. A slip can spoil most of a single word's trigrams. */
function neighboursOf(word: string): string[] {
  const letters = Array.from(word);
  const spellings = [...letters, ""].flatMap((letter, at) => {
    const before = letters.slice(0, at).join("");
    const next = letters[at + 1] ?? "";
    const rest = letters.slice(at + 2).join("");
    const middles = [
      next,
      next + letter,
      ...ALPHABET.map((other) => other + next),
      ...ALPHABET.map((other) => other + letter + next),
    ];
    return middles.map((middle) => before + middle + rest);
  });
  return unique(spellings);
}

/** Takes the words as they were typed, and allows for more only when that finds too little. */
async function findIds(db: Database, words: string[], activeSince: string): Promise<string[]> {
  const phrase = words.join(" ");
  const ids = await findByBeginnings(db, words, activeSince);
  if (phrase.length < SHORTEST_WITH_TYPO || ids.length >= ENOUGH_RESULTS) return ids;

  if (words.length === 1 && phrase.length <= LONGEST_RESPELT) {
    ids.push(...(await findByAnyWord(db, neighboursOf(phrase), activeSince)));
  }
  return ids.length > 0 ? unique(ids) : findByLikeness(db, words, activeSince);
}

export async function search({ db, clock }: Storage, text: string): Promise<Subject[]> {
  const words = await toSearchWords(db, text);
  if (words.length === 0) return [];
  const activeSince = shiftDay(dayInZone(clock.now(), "UTC"), -ACTIVE_WITHIN_DAYS);
  return findSubjects(db, await findIds(db, words, activeSince));
}
