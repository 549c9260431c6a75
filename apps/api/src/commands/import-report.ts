import { describeProblem } from "@brierly/importers/reading";
import type { ImportCounts, ImportNote, ImportReport } from "@brierly/shared/schemas/import-report";
import { formatCount } from "@brierly/shared/text";

const NAMES_SHOWN = 12;
/** Every row that was left out is worth a look. Repeats of an earlier row are not. */
const DUPLICATES_SHOWN = 5;

function countsLine(subject: string, { added, changed, unchanged }: ImportCounts): string {
  return `${subject}: ${formatCount(added)} added, ${formatCount(changed)} changed, ${formatCount(unchanged)} unchanged`;
}

function optionalCounts(subject: string, counts: ImportCounts): string[] {
  return counts.added + counts.changed + counts.unchanged > 0 ? [countsLine(subject, counts)] : [];
}

function namesLine(subject: string, names: string[]): string[] {
  if (names.length === 0) return [];
  const shown = names.toSorted().slice(0, NAMES_SHOWN).join(", ");
  return [
    `${subject} (${formatCount(names.length)}): ${shown}${names.length > NAMES_SHOWN ? ", …" : ""}`,
  ];
}

function noteLines(heading: string, total: number, notes: ImportNote[]): string[] {
  if (total === 0) return [];
  const more = total > notes.length ? [`  … and ${formatCount(total - notes.length)} more`] : [];
  return [
    `${heading}: ${formatCount(total)}`,
    ...notes.map((note) => `  ${describeProblem(note)}`),
    ...more,
  ];
}

export function formatImportReport(report: ImportReport): string {
  const notesOf = (kind: ImportNote["kind"]): ImportNote[] =>
    report.notes.filter((note) => note.kind === kind);
  return [
    `${countsLine("Events", report)}, ${formatCount(report.skipped)} skipped`,
    ...optionalCounts("Injuries", report.injuries),
    ...optionalCounts("Player ratings", report.playerRatings),
    ...namesLine("New competitions", report.newCompetitions),
    ...namesLine("New teams or players", report.newTeams),
    ...noteLines("Skipped rows", report.skipped, notesOf("skipped")),
    ...noteLines(
      "Duplicate rows",
      report.duplicates,
      notesOf("duplicate").slice(0, DUPLICATES_SHOWN),
    ),
    ...noteLines("Conflicts", report.conflicts, notesOf("conflict")),
    ...notesOf("notice").map((note) => `Note: ${describeProblem(note)}`),
  ].join("\n");
}
