import type { ImportCounts, ImportReport } from "@brierly/shared/schemas/import-report";
import { counted, formatCount } from "@brierly/shared/text";
import type { ReactElement } from "react";

import type { Tone } from "../../parts/badge";
import { Notice } from "../../parts/notice";

const LINES_SHOWN = 400;

function describeCounts({ added, changed, unchanged }: ImportCounts, noun: string): string[] {
  if (added + changed + unchanged === 0) return [];
  return [
    `${counted(added, noun)} added, ${formatCount(changed)} changed, ${formatCount(unchanged)} unchanged`,
  ];
}

function summaryOf(report: ImportReport): string {
  const parts = [
    ...describeCounts(report, "event"),
    ...describeCounts(report.injuries, "injury report"),
    ...describeCounts(report.playerRatings, "player rating"),
  ];
  if (report.skipped > 0) parts.push(`${formatCount(report.skipped)} skipped`);
  if (report.conflicts > 0) {
    parts.push(`${counted(report.conflicts, "conflict")} with what is stored, which stands`);
  }
  return parts.join("; ") || "nothing changes";
}

function Folded({ noun, lines }: { noun: string; lines: string[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <details>
      <summary>{counted(lines.length, noun)}</summary>
      <p className="caption">{lines.slice(0, LINES_SHOWN).join("\n")}</p>
    </details>
  );
}

interface ReportSummaryProps {
  report: ImportReport;
  lead: string;
  tone: Tone;
}

export function ReportSummary({ report, lead, tone }: ReportSummaryProps): ReactElement {
  return (
    <Notice tone={tone}>
      <p>
        <strong>{lead}:</strong> {summaryOf(report)}.
      </p>
      <Folded noun="new competition" lines={report.newCompetitions} />
      <Folded noun="new team" lines={report.newTeams} />
      <Folded
        noun="note"
        lines={report.notes.map(({ row, cause }) => (row ? `Row ${row}: ${cause}` : cause))}
      />
    </Notice>
  );
}
