import type { SourceName } from "./source";

/** The same for spellings that differ only in case, accents or spacing. */
export function foldName(name: string): string {
  return name
    .normalize("NFKD")
    .replace(/[\p{M}\s]/gu, "")
    .toLowerCase();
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
