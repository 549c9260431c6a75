import type { SourceName } from "./source";

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ı: "i",
  þ: "th",
};

/** The same for spellings that differ only in case, accents, spacing, dots or hyphens. */
export function foldName(name: string): string {
  const folded = name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Pd}\s.'’_]/gu, "")
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return folded || name;
}

/** A source's ids outrank its names. A caller with many rows hands in a `fold` that remembers. */
export function isSameParticipant(
  first: SourceName,
  second: SourceName,
  fold: (name: string) => string = foldName,
): boolean {
  if (first.sourceId !== undefined && second.sourceId !== undefined) {
    return first.sourceId === second.sourceId;
  }
  return fold(first.name) === fold(second.name);
}
