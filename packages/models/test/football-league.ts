import type { Match, MatchSide } from "@brierly/shared/records/match";
import { shiftDay } from "@brierly/shared/rules/days";

import { drawPoisson, seededRandom } from "../src/maths/random";

export const dayAt = (days: number): string => shiftDay("2020-08-01", days);

type SideInput = string | (Partial<MatchSide> & { id: string });

const sideOf = (input: SideInput, score: number | null): MatchSide =>
  typeof input === "string" ? { id: input, score } : { ...input, score };

export function fixture(day: number, home: SideInput, away: SideInput, rest = {}): Match {
  const sides = { home: sideOf(home, null), away: sideOf(away, null) };
  return {
    id: `${day}:${sides.home.id}:${sides.away.id}`,
    sportId: "football",
    competitionId: "crown",
    competitionKind: "league",
    date: dayAt(day),
    status: "scheduled",
    ...sides,
    ...rest,
  };
}

export function played(match: Match, homeScore: number, awayScore: number): Match {
  return {
    ...match,
    status: "finished",
    home: { ...match.home, score: homeScore },
    away: { ...match.away, score: awayScore },
  };
}

export const TEAM_COUNT = 10;
export const HOME_EDGE = 0.3;

/** Team 0 is the best, in attack and in defence, and team 9 the worst. */
export const qualityOf = (team: number): number => 0.27 - 0.06 * team;

/** One match every other day; each round of 90 pairs every team with every other, home and away. */
export function simulateLeague({ name = "crown", rounds = 2, firstDay = 0, seed = 1 } = {}) {
  const random = seededRandom(seed);
  return Array.from({ length: rounds * TEAM_COUNT * (TEAM_COUNT - 1) }, (_, index) => {
    const home = index % TEAM_COUNT;
    const away = (home + 1 + (Math.floor(index / TEAM_COUNT) % (TEAM_COUNT - 1))) % TEAM_COUNT;
    const edge = qualityOf(home) - qualityOf(away);
    return played(
      fixture(firstDay + 2 * index, `${name}-${home}`, `${name}-${away}`, { competitionId: name }),
      drawPoisson(random, Math.exp(0.12 + HOME_EDGE + edge)),
      drawPoisson(random, Math.exp(0.12 - edge)),
    );
  });
}
