import { sum } from "@brierly/shared/numbers";
import { outcomeOfScore } from "@brierly/shared/rules/results";
import jStat from "jstat";
import { describe, expect, it } from "vitest";

import { fixture, played } from "../../test/football-league";
import { drawNormal, seededRandom } from "../maths/random";
import { replay, startReplay } from "../replay";
import { atBaseRates, scoreForecasts } from "../scoring";

const TEAMS = 14;
const SEASONS = 8;

/** None of these figures is the model's own, so it has to learn the difference. */
const leagues = [
  { sportId: "rugby", noise: 13, spread: 9, homeEdge: 3.5 },
  { sportId: "handball", noise: 5.2, spread: 3.5, homeEdge: 1.8 },
];

/** Double round robins with normal margins. Strengths change between seasons. */
function simulate({ sportId, noise, spread, homeEdge }) {
  const random = seededRandom(7);
  const results = new Map();
  let strengths = Array.from({ length: TEAMS }, () => spread * drawNormal(random));

  function play(day: number, home: number, away: number) {
    const expected = homeEdge + strengths[home] - strengths[away];
    const margin = Math.round(expected + noise * drawNormal(random));
    const below = (limit: number) => jStat.normal.cdf(limit, expected, noise);
    const truth = { home: 1 - below(0.5), draw: below(0.5) - below(-0.5), away: below(-0.5) };
    const match = played(
      fixture(day, `team-${home}`, `team-${away}`, { sportId }),
      20 + Math.max(0, margin),
      20 + Math.max(0, -margin),
    );
    results.set(match.id, { match, truth, outcome: outcomeOfScore(margin, 0) });
  }

  for (let season = 0; season < SEASONS; season++) {
    for (let gap = 1; gap < TEAMS; gap++) {
      for (let home = 0; home < TEAMS; home++) {
        play(365 * season + 18 * gap, home, (home + gap) % TEAMS);
      }
    }
    strengths = strengths.map((strength) => 0.9 * strength + 0.44 * spread * drawNormal(random));
  }
  return results;
}

describe.each(leagues)("a simulated $sportId league, after its first season", (league) => {
  const results = simulate(league);
  const matches = [...results.values()].map(({ match }) => match);
  const rows = [...replay(startReplay(league.sportId, ["ml"]), matches)]
    .flatMap((step) => step.matches)
    .slice(TEAMS * (TEAMS - 1))
    .map(({ match, forecasts }) => ({
      ...results.get(match.id),
      probabilities: forecasts.ml.probabilities,
    }));

  it("closes over three quarters of the gap in log loss from base rates to the true chances", () => {
    const base = scoreForecasts(atBaseRates(rows)).logLoss;
    const best = scoreForecasts(rows.map((row) => ({ ...row, probabilities: row.truth }))).logLoss;
    expect((base - scoreForecasts(rows).logLoss) / (base - best)).toBeGreaterThan(0.75);
  });

  it.each(["home", "draw", "away"])("gives %s its true share to within 3 points", (outcome) => {
    const errors = rows.map(({ probabilities, truth }) => probabilities[outcome] - truth[outcome]);
    expect(Math.abs(sum(errors) / rows.length)).toBeLessThan(0.03);
  });
});
