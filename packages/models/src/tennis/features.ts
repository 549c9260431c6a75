import type { FactorKey } from "@brierly/shared/model-names";

import { predictMargin } from "../margin/filter";
import type { FactorShare } from "../ml/explanation";
import type { StackerSettings } from "../ml/stacker";
import { chanceOfPlaying } from "../ml/tally";
import { practiceOn } from "./careers";
import { isLongMatch, marginTerms, skillOf, type PlayerReading, type Reading } from "./ratings";
import { careerSettings } from "./settings";

/** Something measured of each player. The stacker weighs the difference, so sides mirror exactly. */
interface Trait {
  factor: FactorKey;
  prior: number;
  of(player: PlayerReading, reading: Reading): number;
}

/** Margins enter in tenths, so that every feature is about as large as the others. */
export const MARGIN_UNIT = 0.1;
const SERVE_RATE_UNIT = 0.03;
/** The deviation of a predicted margin between two regular players, and the most that is heeded. */
const UNCERTAINTY = { usual: 0.07, most: 0.12 };
/** The ranking counts half as much once a player has this many matches on file. */
const MATCHES_TO_KNOW = 10;
const RIDGE = 100;
const WINDOW = 20_000;

function ageOf({ career }: PlayerReading): number {
  return career.age ?? careerSettings.ageing.peak;
}

function shareOnSurface({ career }: PlayerReading, { surface }: Reading): number {
  return surface ? career.matchesOn[surface] / (career.matches + MATCHES_TO_KNOW) : 0;
}

/** A low-ranked player who is missing from the files has usually been playing smaller events. */
function rustOf({ career }: PlayerReading): number {
  return career.rust / (1 + Math.exp(-2 * career.bestLevel));
}

/** Grass rewards those in whose matches the serve dominates. */
function serveOnGrass({ serveRate }: PlayerReading, { surface }: Reading): number {
  return surface === "grass" ? serveRate / SERVE_RATE_UNIT : 0;
}

const traits: Trait[] = [
  { factor: "strength", prior: 0.7, of: ({ clutch }) => clutch.mean / MARGIN_UNIT },
  { factor: "strength", prior: 0.13, of: ({ career }) => career.oppositionLevel },
  { factor: "strength", prior: 0.025, of: ({ condition }) => condition.form / MARGIN_UNIT },
  { factor: "rest", prior: -0.006, of: ({ condition }) => condition.extraGames },
  { factor: "ranking", prior: 0, of: ({ condition }) => condition.pointsTrend },
  { factor: "surface", prior: -0.1, of: ({ surface }) => (surface?.mean ?? 0) / MARGIN_UNIT },
  { factor: "surface", prior: 0.25, of: shareOnSurface },
  { factor: "surface", prior: 0.15, of: serveOnGrass },
  {
    factor: "surface",
    prior: 0.05,
    of: ({ career }, { surface }) => Math.log1p(practiceOn(career, surface)),
  },
  { factor: "ranking", prior: 0.1, of: ({ career }) => career.bestLevel },
  { factor: "ranking", prior: 0.12, of: ({ side }) => Number(side.entry === "WC") },
  {
    factor: "ranking",
    prior: 0.1,
    of: ({ career }) => career.level / (1 + career.matches / MATCHES_TO_KNOW),
  },
  { factor: "age", prior: -0.01, of: ageOf },
  {
    factor: "age",
    prior: 0.04,
    of: (player) => Math.max(0, careerSettings.youthEnds - ageOf(player)),
  },
  { factor: "matchPractice", prior: 0.28, of: ({ career }) => Math.log1p(career.practice) },
  { factor: "matchPractice", prior: -0.25, of: rustOf },
  { factor: "matchPractice", prior: 0.15, of: ({ side }) => Number(side.entry === "Q") },
  { factor: "matchPractice", prior: 0, of: ({ career }) => Math.log1p(career.matches) },
  { factor: "retirements", prior: -0.12, of: ({ career }) => career.retirements },
  { factor: "injuries", prior: 0.6, of: ({ side }) => chanceOfPlaying(side, side.id) },
];

const marginPriors = { alone: 0.75, inLongMatch: 0.4, timesUncertainty: -0.9 };

export const stackerSettings: StackerSettings = {
  side: [...Object.values(marginPriors), ...traits.map(({ prior }) => prior)].map((prior) => ({
    prior,
    ridge: RIDGE,
  })),
  draw: [],
  window: WINDOW,
};

export function features(reading: Reading, share: FactorShare): number[] {
  const { home, away } = reading;
  const skillEdge = skillOf(home) - skillOf(away);
  const surfaceEdge = (home.surface?.mean ?? 0) - (away.surface?.mean ?? 0);
  const margin = (skillEdge * share("strength") + surfaceEdge * share("surface")) / MARGIN_UNIT;
  const deviation = Math.sqrt(predictMargin(marginTerms(reading)).variance);
  const uncertainty = (Math.min(deviation, UNCERTAINTY.most) - UNCERTAINTY.usual) / MARGIN_UNIT;
  return [
    margin,
    isLongMatch(reading) ? margin : 0,
    margin * uncertainty,
    ...traits.map(
      (trait) => (trait.of(home, reading) - trait.of(away, reading)) * share(trait.factor),
    ),
  ];
}
