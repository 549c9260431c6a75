import { foldName } from "@brierly/shared/records/names";

export interface NamePart {
  text: string;
  matched: boolean;
}

const WORD_BREAKS = /([\s-]+)/;

/** How much of the word's beginning one of the terms spells, accents aside. */
function matchedLength(word: string, terms: readonly string[]): number {
  for (let length = word.length; length > 0; length -= 1) {
    if (terms.includes(foldName(word.slice(0, length)))) return length;
  }
  return 0;
}

/** A name cut into the parts that were typed and the rest. */
export function splitByMatch(name: string, typed: string): NamePart[] {
  const terms = typed.split(WORD_BREAKS).map((term) => foldName(term));
  return name.split(WORD_BREAKS).flatMap((word) => {
    const length = matchedLength(word, terms);
    const parts = [
      { text: word.slice(0, length), matched: true },
      { text: word.slice(length), matched: false },
    ];
    return parts.filter(({ text }) => text !== "");
  });
}
