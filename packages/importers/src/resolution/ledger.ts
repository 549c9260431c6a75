import type { Problem } from "@brierly/shared/records/source";
import type { ImportCounts, ImportNote, ImportReport } from "@brierly/shared/schemas/import-report";

import type { Reading } from "../reading";
import { fingerprintOf, NumberTable } from "./number-table";
import type { Resolution } from "./resolve-names";

const NOTES_OF_A_KIND = 100;

/** `held` is an event of which the import said only what was outdated or overruled. */
export type EventOutcome = "held" | keyof ImportCounts;

const outcomesByWeight: (EventOutcome | null)[] = [null, "held", "unchanged", "changed", "added"];

const counters = { conflict: "conflicts", skipped: "skipped", duplicate: "duplicates" } as const;

const noCounts = (): ImportCounts => ({ added: 0, changed: 0, unchanged: 0 });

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
  /** Each event's outcome, as its place in `outcomesByWeight`. */
  private readonly weights: NumberTable;

  constructor(matchRecords: number) {
    this.weights = new NumberTable(matchRecords);
  }

  has(eventId: string): boolean {
    return this.weights.get(fingerprintOf(eventId)) > 0;
  }

  enter(eventId: string, outcome: EventOutcome): void {
    const key = fingerprintOf(eventId);
    const earlierWeight = this.weights.get(key);
    const weight = outcomesByWeight.indexOf(outcome);
    if (earlierWeight >= weight) return;

    const earlier = outcomesByWeight[earlierWeight];
    if (earlier && earlier !== "held") this.report[earlier] -= 1;
    if (outcome !== "held") this.report[outcome] += 1;
    this.weights.set(key, weight);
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
