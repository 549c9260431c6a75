import type { Origin, Problem } from "@brierly/shared/records/source";
import type { SportId } from "@brierly/shared/sports";

import { describeProblem } from "../reading";
import type { EntityKind } from "./names/entity";

const LINES_SHOWN = 30;

/** A question about a name, with its likely answer. Handed back unchanged, it is a decision. */
export interface Suggestion {
  sportId: SportId;
  kind: EntityKind;
  /** Where the name was first met. */
  origin: Origin;
  name: string;
  /** Null where one source likely means another team by a name that others use too. */
  sameAs: string | null;
  source?: string;
  evidence: string;
}

interface Reasons {
  problems?: Problem[];
  suggestions?: Suggestion[];
  /** The names of competitions that have local times and no time zone yet. */
  needTimezone?: string[];
}

export function describeSuggestion({ name, sameAs, evidence }: Suggestion): string {
  const meaning = sameAs === null ? "another team than the one so called" : `"${sameAs}"`;
  return `"${name}" may be ${meaning} (${evidence})`;
}

/** Nothing was written, and a person must mend or decide something first. */
export class ImportRefusedError extends Error {
  override readonly name = "ImportRefusedError";
  readonly problems: Problem[];
  readonly suggestions: Suggestion[];
  readonly needTimezone: string[];

  constructor({ problems = [], suggestions = [], needTimezone = [] }: Reasons) {
    const lines = [
      ...problems.map(describeProblem),
      ...suggestions.map(describeSuggestion),
      ...needTimezone.map((name) => `"${name}" gives local times, and has no time zone yet`),
    ];
    const more = lines.length > LINES_SHOWN ? ["… and more"] : [];
    super([...lines.slice(0, LINES_SHOWN), ...more].join("\n"));
    this.problems = problems;
    this.suggestions = suggestions;
    this.needTimezone = needTimezone;
  }
}

/** Rows that could not be read. The operator may choose to leave them out. */
export class BadRowsError extends ImportRefusedError {}

export function refuse(origin: Origin, cause: string): never {
  throw new ImportRefusedError({ problems: [{ ...origin, cause }] });
}
