import type { Preview, PreviewRow } from "@brierly/shared/schemas/upload";
import { Check, TriangleAlert, X } from "lucide-react";
import type { ReactElement, ReactNode } from "react";

import { formatDay } from "../../lib/time";
import { counted, formatNumber } from "../../lib/wording";
import { Badge, type BadgeProps } from "../../parts/badge";
import { Table } from "../../parts/table";

const checks: Record<PreviewRow["check"], BadgeProps> = {
  error: { label: "Error", tone: "danger", icon: X },
  unmatched: { label: "Unmatched name", tone: "warning", icon: TriangleAlert },
  ready: { label: "Ready", tone: "accent", icon: Check },
};

function Cells({
  row: { match, note, check },
  unmatched,
}: {
  row: PreviewRow;
  unmatched: Set<string>;
}): ReactElement {
  if (!match)
    return (
      <td colSpan={4} className={check === "error" ? "danger" : undefined}>
        {note}
      </td>
    );
  const marked = (name: string): ReactNode => (unmatched.has(name) ? <mark>{name}</mark> : name);
  return (
    <>
      <td className="unbroken">{match.date && formatDay(match.date)}</td>
      <td>{marked(match.home)}</td>
      <td>{marked(match.away)}</td>
      <td className="unbroken">{match.score}</td>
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
        <Badge {...checks.ready} label={`${formatNumber(goodRows)} readable`} />
        {names.length > 0 && (
          <Badge {...checks.unmatched} label={`${formatNumber(names.length)} unmatched`} />
        )}
        {badRows > 0 && <Badge {...checks.error} label={counted(badRows, "error")} />}
      </div>
      <Table label="Preview" columns={["Row", "Date", "Home", "Away", "Score", "Check"]}>
        {rows.map((row, place) => (
          <tr key={place}>
            <td className="muted unbroken">{row.row}</td>
            <Cells row={row} unmatched={unmatched} />
            <td>
              <Badge {...checks[row.check]} />
            </td>
          </tr>
        ))}
      </Table>
    </div>
  );
}
