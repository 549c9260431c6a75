import type { Match, MatchSide } from "@brierly/shared/records/match";
import { shiftDay } from "@brierly/shared/rules/days";

export interface PendingMatch {
  date: string;
  homeId: string;
  awayId: string;
}

/** Models know only of results, so this tells a fixture of the matches still to come before it. */
export function backToBackMarker(pending: readonly PendingMatch[]): (fixture: Match) => Match {
  const daysAfterPlay = new Set(
    pending.flatMap(({ date, homeId, awayId }) =>
      [homeId, awayId].map((id) => id + shiftDay(date, 1)),
    ),
  );

  function sideOn(side: MatchSide, date: string): MatchSide {
    return daysAfterPlay.has(side.id + date) ? { ...side, playsDayBefore: true } : side;
  }
  return (fixture) => ({
    ...fixture,
    home: sideOn(fixture.home, fixture.date),
    away: sideOn(fixture.away, fixture.date),
  });
}
