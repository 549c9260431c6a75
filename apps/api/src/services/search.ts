import { clamp } from "@brierly/models/maths/numbers";
import { dayInZone, shiftDay } from "@brierly/shared/rules/days";
import type { Subject } from "@brierly/shared/schemas/subject";

import type { Storage } from "../dependencies";
import { findByBeginnings, findByLikeness, toSearchWords } from "../repositories/search";
import { findSubjects } from "../repositories/subjects";

const SHORTEST_WITH_TYPO = 4;
const ACTIVE_WITHIN_DAYS = 120;
/** Two swapped letters spoil four trigrams. */
const TRIGRAMS_LOST = 5;
const LEAST_LIKENESS = 0.33;
const MOST_LIKENESS = 0.5;

/** A typo spoils a smaller share of a long name than of a short one. */
function likenessFor(letters: number): number {
  return clamp(1 - TRIGRAMS_LOST / (letters + 1), LEAST_LIKENESS, MOST_LIKENESS);
}

/** Takes the text as it was typed, and allows for typos only when that finds nothing. */
export async function search({ db, clock }: Storage, text: string): Promise<Subject[]> {
  const words = await toSearchWords(db, text);
  if (words.length === 0) return [];
  const activeSince = shiftDay(dayInZone(clock.now(), "UTC"), -ACTIVE_WITHIN_DAYS);
  const letters = words.join(" ").length;

  const asTyped = await findByBeginnings(db, words, activeSince);
  if (asTyped.length > 0 || letters < SHORTEST_WITH_TYPO) return findSubjects(db, asTyped);
  return findSubjects(db, await findByLikeness(db, words, likenessFor(letters), activeSince));
}
