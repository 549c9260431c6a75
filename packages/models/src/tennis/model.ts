import { createElo } from "../elo/elo";
import { createStackedModel } from "../ml/stacked-model";
import { features, MARGIN_UNIT, stackerSettings } from "./features";
import type { TennisAnchor } from "./in-play";
import {
  learnMatch,
  readFixture,
  readPlayer,
  skillOf,
  startRatings,
  type Ratings,
  type Reading,
} from "./ratings";

export const tennisMl = createStackedModel<Ratings, Reading, TennisAnchor>({
  stacker: stackerSettings,
  factors: [
    "strength",
    "surface",
    "ranking",
    "age",
    "matchPractice",
    "rest",
    "retirements",
    "injuries",
  ],
  start: startRatings,
  learn(ratings, { matches, day }) {
    for (const match of matches) learnMatch(ratings, match, day);
  },
  read: readFixture,
  features,
  anchor: ({ home, away, bestOf }, probabilities) => ({
    kind: "tennis",
    probabilities,
    bestOf,
    serveRate: (home.serveRate + away.serveRate) / 2,
  }),
  strength(ratings, id, day) {
    const player = readPlayer(ratings, { id, score: null }, undefined, day);
    return {
      mean: skillOf(player) / MARGIN_UNIT,
      variance: player.skill.variance / MARGIN_UNIT ** 2,
    };
  },
});

/** A rating moves less as the player's record grows. */
export const tennisElo = createElo({
  k: (_match, played) => 200 / (played + 5) ** 0.4,
  homeAdvantage: 0,
});
