import { replay, startReplay } from "@brierly/models/replay";
import type { PlayedMatch } from "@brierly/models/steps";
import type { Match, SideDetails } from "@brierly/shared/records/match";

import { bySide, newestFirst, takesPart } from "../src/appearances";
import type { Evidence } from "../src/evidence";
import { idsNamedIn } from "../src/names";

export interface Extras extends Partial<Omit<Match, "home" | "away">> {
  home?: SideDetails;
  away?: SideDetails;
}

/** From a line such as "2027-01-02 ash 2-1 elm". */
export function played(line: string, { home, away, ...extras }: Extras = {}): PlayedMatch {
  const [date, homeId, score, awayId] = line.split(" ");
  const [homeScore, awayScore] = score.split("-").map(Number);
  return {
    id: line,
    sportId: "football",
    competitionId: "league",
    competitionKind: "league",
    date,
    status: "finished",
    home: { id: homeId, score: homeScore, ...home },
    away: { id: awayId, score: awayScore, ...away },
    ...extras,
  };
}

/** For ash against elm after these results, with every id as its own name. */
export function evidenceAfter(results: PlayedMatch[], extras: Extras = {}): Evidence {
  const fixture = played("2027-03-01 ash 0-0 elm", { status: "scheduled", ...extras });
  const state = startReplay(fixture.sportId);
  Array.from(replay(state, results));
  return {
    fixture,
    state,
    latestMatches: bySide((side) =>
      newestFirst(results.filter((match) => takesPart(fixture[side].id, match))),
    ),
    eloHistory: { home: [], away: [] },
    meetings: results.filter((match) => takesPart("ash", match) && takesPart("elm", match)),
    season: [],
    table: [],
    injuries: [],
    playerRatings: [],
    record: [],
    competitionIndex: 90,
    names: new Map([fixture, ...results].flatMap(idsNamedIn).map((id) => [id, { name: id }])),
  };
}
