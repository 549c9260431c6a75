import type { Preview, PreviewMatch, PreviewRow } from "@brierly/shared/schemas/upload";
import { counted, formatCount } from "@brierly/shared/text";
import { Check, TriangleAlert, X } from "lucide-react";
import type { ReactElement, ReactNode } from "react";

import { formatDay } from "../../lib/time";
import { Badge, type BadgeProps } from "../../parts/badge";
import { Table } from "../../parts/table";

const checks: Record<PreviewRow["check"], BadgeProps> = {
  error: { label: "Error", tone: "danger", icon: X },
  unmatched: { label: "Unmatched name", tone: "warning", icon: TriangleAlert },
  ready: { label: "Ready", tone: "accent", icon: Check },
};

interface RowProps {
  row: PreviewRow;
  unmatched: Set<string>;
}

function MatchCells({ match, row, unmatched }: RowProps & { match: PreviewMatch }): ReactElement {
  function shown(part: keyof PreviewMatch): ReactNode {
    const text = match[part];
    if (row.faulty?.includes(part)) return <mark data-faulty>{text || "?"}</mark>;
    return unmatched.has(text) ? <mark>{text}</mark> : text;
  }

  const isRead = row.check !== "error" && match.date !== "";
  return (
    <>
      <td className="unbroken">{isRead ? formatDay(match.date) : shown("date")}</td>
      <td>{shown("home")}</td>
      <td>{shown("away")}</td>
      <td className="unbroken">{shown("score")}</td>
    </>
  );
}

/** A note stands in for the cells where there are none, and else gets a line below them. */
function RowLines({ row, unmatched }: RowProps): ReactElement {
  const { match, note, check } = row;
  const hasTwoLines = match !== undefined && note !== undefined;
  const noteCell = (
    <td colSpan={match ? 5 : 4} className={check === "error" ? "danger" : undefined}>
      {note}
    </td>
  );
  return (
    <>
      <tr>
        <td className="muted unbroken" rowSpan={hasTwoLines ? 2 : 1}>
          {row.row}
        </td>
        {match ? <MatchCells match={match} row={row} unmatched={unmatched} /> : noteCell}
        <td>
          <Badge {...checks[check]} />
        </td>
      </tr>
      {hasTwoLines && <tr className="cause">{noteCell}</tr>}
    </>
  );
}

export function PreviewRows({
  preview: { rows, goodRows, badRows, names },
}: {
  preview: Preview;
}): ReactElement {
  const unmatched = new Set(names.map(({ name }) => name));
  return (
    <div className="preview">
      <div className="row wrap">
        <p className="grow">
          <strong>Preview</strong>{" "}
          <span className="caption">
            · {rows.length} of {counted(goodRows + badRows, "row")}, problems first
          </span>
        </p>
        <Badge {...checks.ready} label={`${formatCount(goodRows)} readable`} />
        {names.length > 0 && (
          <Badge {...checks.unmatched} label={`${formatCount(names.length)} unmatched`} />
        )}
        {badRows > 0 && <Badge {...checks.error} label={counted(badRows, "error")} />}
      </div>
      <Table label="Preview" columns={["Row", "Date", "Home", "Away", "Score", "Check"]}>
        {rows.map((row, place) => (
          <RowLines key={place} row={row} unmatched={unmatched} />
        ))}
      </Table>
    </div>
  );
}
