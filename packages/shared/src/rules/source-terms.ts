import { foldName } from "../records/names";

export type TermKind = "round" | "position" | "injury";

/** One language's words, by the folded English term. In a key, `N` stands for any number. */
export type Glossary = Readonly<Record<string, string>>;

/** A source's round, position or injury in the glossary's language. Any other stays as written. */
export function translateTerm(glossary: Glossary, written: string): string {
  const term = foldName(written).replace(/injury$/, "");
  const [number = ""] = term.match(/\d+$/) ?? [];
  const keys = [term, term.replace(/\d+$/, "N")];
  const key = keys.find((candidate) => Object.hasOwn(glossary, candidate));
  const wording = key === undefined ? undefined : glossary[key];
  return wording?.replace("{{number}}", number) ?? written;
}
