import { countCharacters } from "@brierly/shared/schemas/fields";

const NO_VALUE = /^(-{1,2}|[–—]|NA|#?N\/A|n\/a|NaN|null|NULL|None)$/;
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g;
const SHOWN_CHARACTERS = 40;

export interface Fault {
  cause: string;
}

/** True for an empty cell, and for the marks that spreadsheets and scripts write in one. */
export function isBlank(trimmed: string): boolean {
  return trimmed === "" || (trimmed.length <= 4 && NO_VALUE.test(trimmed));
}

/** The text with tidy spacing, or why it cannot be stored. */
export function parseText(written: string, maxCharacters: number): string | Fault {
  const text = written.replace(INVISIBLE, "").normalize().trim().split(/\s+/).join(" ");
  if (text.length > maxCharacters && countCharacters(text) > maxCharacters) {
    return { cause: `${quote(text)} is longer than ${maxCharacters} characters` };
  }
  if (printable(text) !== text) return { cause: `${quote(text)} holds a control character` };
  return isBlank(text) ? "" : text;
}

/** The same for headings or keywords that differ only in case, spacing or punctuation. */
export function keywordOf(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
}

/** A file's own text, made safe to print in a terminal. */
export function printable(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}]/gu, "?");
}

export function quote(text: string, maxCharacters = SHOWN_CHARACTERS): string {
  const ellipsis = text.length > maxCharacters ? "…" : "";
  return `"${printable(text.slice(0, maxCharacters))}${ellipsis}"`;
}
