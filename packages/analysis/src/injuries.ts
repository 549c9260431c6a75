import { compareText } from "@brierly/shared/collections";
import { sides } from "@brierly/shared/outcomes";
import { injuryStatuses } from "@brierly/shared/records/match";
import type { ListedInjury } from "@brierly/shared/schemas/analysis";

import type { Evidence } from "./evidence";
import { lookUp } from "./names";

function outFirst(first: ListedInjury, second: ListedInjury): number {
  return (
    injuryStatuses.indexOf(first.status) - injuryStatuses.indexOf(second.status) ||
    compareText(first.name, second.name)
  );
}

/** The very absences that the forecast allowed for, each with the reason last reported. */
export function listInjuries({ fixture, injuries, names }: Evidence): ListedInjury[] {
  const reports = injuries
    .filter(({ since }) => since <= fixture.date)
    .sort((first, second) => compareText(second.since, first.since));

  return sides.flatMap((side) =>
    (fixture[side].absences ?? [])
      .map(({ playerId, status }): ListedInjury => {
        const reason = reports.find((report) => report.playerId === playerId)?.reason;
        return { playerId, ...lookUp(names, playerId), side, status, reason };
      })
      .sort(outFirst),
  );
}
