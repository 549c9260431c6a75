import { withAbsences } from "@brierly/models/absences";
import { backToBackMarker } from "@brierly/models/back-to-backs";
import { isPlayed } from "@brierly/models/steps";
import type { Match, Surface } from "@brierly/shared/records/match";
import { shiftDay } from "@brierly/shared/rules/days";
import { isIndividual } from "@brierly/shared/sports";

import { OperatorError } from "../operator-error";
import type { SportHistory } from "./sport-history";

export interface FixtureRequest {
  /** Names, as the operator typed them. */
  home: string;
  away: string;
  date?: string;
  neutral?: boolean;
  surface?: Surface;
  bestOf?: number;
}

/** Long enough after the last result that neither side counts as tired. */
const REST_DAYS = 3;

function findSide(history: SportHistory, typedName: string): string {
  const found = history.findTeam(history.sportId, typedName);
  if ("id" in found) return found.id;

  const noun = isIndividual(history.sportId) ? "player" : "team";
  const quoted = found.suggestions.map((name) => `"${name}"`);
  const choices = new Intl.ListFormat("en-GB", { type: "disjunction" }).format(quoted);
  throw new OperatorError(
    `"${typedName}" does not name one ${noun} in these files. Did you mean ${choices}?`,
  );
}

/** A side's latest league match or, for one that has no league, its latest match. */
function usualMatchOf(matches: readonly Match[], sideId: string): Match | undefined {
  const own = matches.filter(({ home, away }) => home.id === sideId || away.id === sideId);
  return own.findLast(({ competitionKind }) => competitionKind === "league") ?? own.at(-1);
}

/** Set in the home side's competition, as a cup tie unless both sides play in it. */
function imagineFixture(
  history: SportHistory,
  homeId: string,
  awayId: string,
  date: string,
): Match {
  const earlier = history.matches.filter((match) => match.date < date);
  const home = usualMatchOf(earlier, homeId);
  const away = usualMatchOf(earlier, awayId);
  const isShared = home !== undefined && home.competitionId === away?.competitionId;
  const fixture: Match = {
    id: "",
    sportId: history.sportId,
    competitionId: home?.competitionId ?? "",
    competitionKind: isShared ? home.competitionKind : "cup",
    tour: home?.tour,
    date,
    status: "scheduled",
    home: { id: homeId, score: null },
    away: { id: awayId, score: null },
  };
  return withAbsences([...earlier, fixture], history.injuries).at(-1) ?? fixture;
}

/** The two sides' match on the day asked for, else their next one, else one after the last result. */
export function nextFixture(history: SportHistory, request: FixtureRequest): Match {
  const homeId = findSide(history, request.home);
  const awayId = findSide(history, request.away);
  if (homeId === awayId) throw new OperatorError("--home and --away name the same side.");

  const lastDay = (history.matches.findLast(isPlayed) ?? history.matches[0])?.date ?? "";
  const listed = history.matches
    .filter(({ home, away }) => home.id === homeId && away.id === awayId)
    .find(({ date, status }) =>
      request.date ? date === request.date : status === "scheduled" && date >= lastDay,
    );
  const fixture =
    listed ?? imagineFixture(history, homeId, awayId, request.date ?? shiftDay(lastDay, REST_DAYS));

  const pending = history.matches
    .filter(({ status }) => status === "scheduled" || status === "live")
    .map(({ date, home, away }) => ({ date, homeId: home.id, awayId: away.id }));
  return {
    ...backToBackMarker(pending)(fixture),
    neutral: request.neutral ?? fixture.neutral,
    surface: request.surface ?? fixture.surface,
    bestOf: request.bestOf ?? fixture.bestOf,
  };
}
