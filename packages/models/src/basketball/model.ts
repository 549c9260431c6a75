import { createMarginElo } from "../margin/elo";
import type { MarginAnchor } from "../margin/in-play";
import { showsStrength, teamStrength, venueEdge } from "../margin/teams";
import type { FactorShare } from "../ml/explanation";
import { createStackedModel } from "../ml/stacked-model";
import { learnMatch, readFixture, startRatings, type Ratings, type Reading } from "./ratings";
import { eloSettings, inPlaySettings, stackerSettings, teamSettings } from "./settings";

function features(reading: Reading, share: FactorShare): number[] {
  const { pairing, lineUpEdge, injuryEdge, runInEdge, isPlayoff } = reading;
  return [
    pairing.strengthEdge * share("strength"),
    venueEdge(pairing, share),
    pairing.restEdge * share("rest"),
    lineUpEdge.boxScore * share("lineUp"),
    lineUpEdge.plusMinus * share("lineUp"),
    injuryEdge * share("injuries"),
    runInEdge * share("runIn"),
    isPlayoff ? venueEdge(pairing, share) : 0,
  ].map((edge) => edge / teamSettings.noise.deviation);
}

export const basketballMl = createStackedModel<Ratings, Reading, MarginAnchor>({
  stacker: stackerSettings,
  factors: ["strength", "neutralVenue", "rest", "lineUp", "injuries", "runIn"],
  start: startRatings,
  learn(ratings, { matches, day }) {
    for (const match of matches.filter(showsStrength)) learnMatch(ratings, match, day);
  },
  read: readFixture,
  features,
  anchor: (_reading, probabilities) => ({ kind: "margin", ...inPlaySettings, probabilities }),
  strength: (ratings, teamId, day) => teamStrength(teamSettings, ratings, teamId, day),
});

export const basketballElo = createMarginElo(eloSettings);
