import { unique } from "@brierly/shared/collections";
import { foldName } from "@brierly/shared/records/names";
import type { SportId } from "@brierly/shared/sports";

const wordSet = (words: string): Set<string> => new Set(words.split(" "));

/** Legal forms and joining words, which one source writes and another drops. */
const fillers = wordSet(
  "fc afc cf sc ac as ss ssc sv fk sk bk if cd ud rc rcd sd us bc hc rfc club calcio the and de of",
);
const clubWords = wordSet("united city town county rovers wanderers albion athletic hotspur");
/** These make another team of the same club, or another tier of the same league. */
const offshootWords = wordSet("b ii iii jong reserves youth women womens ladies w femenino jr");
const shortForms = new Map([
  ["utd", "united"],
  ["st", "saint"],
]);

const STEM_LENGTH = 3;

/** How many teams are compared with a new name. A stem that more of them share says little. */
export const MOST_LOOKALIKES = 300;

export function wordsOf(name: string): string[] {
  const words = name
    .split(/[\s\-_/&,()]+/)
    .map(foldName)
    .filter(Boolean)
    .map((word) => shortForms.get(word) ?? word);
  const telling = words.filter((word) => !fillers.has(word));
  return telling.length > 0 ? telling : words;
}

export function isClubWord(word: string): boolean {
  return clubWords.has(word);
}

export function marksOffshoot(word: string): boolean {
  return offshootWords.has(word) || /^(u\d\d|\d)$/.test(word);
}

/** "psg" for both "Paris Saint-Germain" and "Paris SG". */
export function initialsOf(words: readonly string[]): string {
  return words.map((word) => (word.length <= 2 ? word : word.charAt(0))).join("");
}

/** Keys that similar names are likely to share, so that a name is compared with few others. */
export function stemsOf(sportId: SportId, name: string): string[] {
  const words = wordsOf(name);
  const starts = [...words, initialsOf(words)].map((word) => word.slice(0, STEM_LENGTH));
  const end = `-${words.join("").slice(-STEM_LENGTH)}`;
  const stems = unique([...starts.filter((start) => start.length > 1), end]);
  return stems.map((stem) => `${sportId}:${stem}`);
}
