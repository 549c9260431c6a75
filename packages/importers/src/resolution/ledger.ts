import type { Problem } from "@brierly/shared/records/source";
import type { ImportCounts, ImportNote, ImportReport } from "@brierly/shared/schemas/import-report";

import type { Reading } from "../reading";
import type { Resolution } from "./resolve-names";

const NOTES_OF_A_KIND = 100;

/** `held` is an event of which the import said only what was outdated or overruled. */
export type EventOutcome = "held" | keyof ImportCounts;

const outcomesByWeight: EventOutcome[] = ["held", "unchanged", "changed", "added"];

const counters = { conflict: "conflicts", skipped: "skipped", duplicate: "duplicates" } as const;

const noCounts = (): ImportCounts => ({ added: 0, changed: 0, unchanged: 0 });

/** An id's last 52 bits. A million of these take a third of the memory that the ids would. */
function fingerprint(id: string): number {
  return Number.parseInt(id.slice(-14).replace("-", ""), 16);
}

/** Keeps the report of one import, in which each event counts once however many rows it has. */
export class Ledger {
  readonly report: ImportReport = {
    ...noCounts(),
    skipped: 0,
    duplicates: 0,
    conflicts: 0,
    injuries: noCounts(),
    playerRatings: noCounts(),
    newCompetitions: [],
    newTeams: [],
    notes: [],
  };
  private readonly outcomes = new Map<number, EventOutcome>();

  has(eventId: string): boolean {
    return this.outcomes.has(fingerprint(eventId));
  }

  enter(eventId: string, outcome: EventOutcome): void {
    const key = fingerprint(eventId);
    const earlier = this.outcomes.get(key);
    if (earlier && outcomesByWeight.indexOf(earlier) >= outcomesByWeight.indexOf(outcome)) return;
    if (earlier && earlier !== "held") this.report[earlier] -= 1;
    if (outcome !== "held") this.report[outcome] += 1;
    this.outcomes.set(key, outcome);
  }

  note(kind: ImportNote["kind"], problem: Problem): void {
    if (kind !== "notice") {
      this.report[counters[kind]] += 1;
      if (this.report[counters[kind]] > NOTES_OF_A_KIND) return;
    }
    this.report.notes.push({ kind, ...problem });
  }

  /** Whatever the reader left out. Bad rows get this far only when they are to be skipped. */
  enterReading({ skipped, passedOver, problems }: Reading): void {
    const badRows = new Map(problems.map((problem) => [`${problem.row} ${problem.file}`, problem]));
    for (const problem of [...skipped, ...badRows.values()]) this.note("skipped", problem);
    for (const problem of passedOver) this.note("notice", problem);
  }

  enterNames({ identities, notes }: Resolution): void {
    for (const { kind, name, stored } of identities.directory.changed) {
      if (!stored && kind === "competition") this.report.newCompetitions.push(name);
      if (!stored && kind === "team") this.report.newTeams.push(name);
    }
    for (const note of notes) this.note("notice", note);
  }
}
