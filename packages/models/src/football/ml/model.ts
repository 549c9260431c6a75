import { inFull, type FactorShare } from "../../ml/explanation";
import { createStackedModel, type Belief, type Rater } from "../../ml/stacked-model";
import type { StackerSettings } from "../../ml/stacker";
import type { FootballAnchor } from "../in-play";
import type { Entrant } from "./leagues";
import {
  fastSettings,
  learnRatings,
  slowSettings,
  startRatings,
  type FootballRatings,
} from "./ratings";
import { atHome, ratesOf, readFixture, type FootballReading } from "./reading";
import { ratingOn } from "./team-rating";

const USUAL_TOTAL_GOALS = 2.7;

const stacker: StackerSettings = {
  side: [
    { prior: 1.8, ridge: 25 }, // supremacy
    { prior: 0, ridge: 25 }, // playing at home
    { prior: 0, ridge: 25 }, // chances beyond goals
    { prior: 0, ridge: 2 }, // absences
  ],
  draw: [
    { prior: -0.3, ridge: 100 }, // constant
    { prior: -0.6, ridge: 100 }, // total goals
    { prior: -0.1, ridge: 100 }, // supremacy squared
  ],
  window: 8000,
};

function features(reading: FootballReading, share: FactorShare): number[] {
  const rates = ratesOf(reading, share);
  // On the scale of square roots, Poisson noise is the same at any rate.
  const supremacy = 2 * (Math.sqrt(rates.home) - Math.sqrt(rates.away));
  return [
    supremacy,
    atHome(reading, share),
    reading.chanceEdge * share("chanceQuality"),
    reading.injuryEdge * share("injuries"),
    1,
    Math.log((rates.home + rates.away) / USUAL_TOTAL_GOALS),
    supremacy * supremacy,
  ];
}

function strength(ratings: FootballRatings, teamId: string, day: number): Belief {
  const leagueId = ratings.leagues.members.get(teamId)?.leagueId ?? null;
  const isNew = !ratings.slow.teams.has(teamId);
  const entrant: Entrant = { teamId, leagueId, arrival: isNew ? "promoted" : "settled" };
  const views = [
    ratingOn(ratings.slow.teams.get(teamId), entrant, day, slowSettings),
    ratingOn(ratings.fast.teams.get(teamId), entrant, day, fastSettings),
  ];

  const supremacyPerEdge = Math.sqrt(USUAL_TOTAL_GOALS / 2);
  const belief = { mean: 0, variance: 0 };
  for (const { attack, defence, attackVariance, defenceVariance, covariance } of views) {
    const variance = attackVariance + defenceVariance + 2 * covariance;
    belief.mean += (supremacyPerEdge * (attack + defence)) / views.length;
    belief.variance += (supremacyPerEdge ** 2 * variance) / views.length;
  }
  return belief;
}

const footballRater: Rater<FootballRatings, FootballReading, FootballAnchor> = {
  stacker,
  factors: [
    "strength",
    "chanceQuality",
    "leagueStrength",
    "scoringLevel",
    "neutralVenue",
    "injuries",
  ],
  start: startRatings,
  learn: learnRatings,
  read: readFixture,
  features,
  anchor: (reading, probabilities) => ({
    kind: "football",
    rates: ratesOf(reading, inFull),
    probabilities,
  }),
  strength,
};

export const footballMl = createStackedModel(footballRater);
