import { sum } from "@brierly/shared/numbers";

import { drawModel } from "../elo/draw-model";
import type { EloModel } from "../elo/elo";
import { createMarginElo } from "../margin/elo";
import type { MarginAnchor } from "../margin/in-play";
import { showsStrength, teamStrength, venueEdge } from "../margin/teams";
import type { FactorShare } from "../ml/explanation";
import { createStackedModel, type MlModel, type StackedState } from "../ml/stacked-model";
import type { StackerSettings } from "../ml/stacker";
import { learnMatch, readFixture, startRatings, type Ratings, type Reading } from "./ratings";
import type { TeamSportSettings } from "./settings";

export interface TeamSportModels {
  ml: MlModel<StackedState<Ratings>, MarginAnchor>;
  elo: EloModel;
  overtimeShare?: number;
}

const EDGE_COUNT = 5;
const RIDGE = 20;
const WINDOW = 4000;
/** When margins are normal, draws fall away about this fast with the squared edge. */
const drawsInMismatch = { prior: -0.2, ridge: RIDGE };

function stackerOf({ edgeWeight, drawRate }: TeamSportSettings): StackerSettings {
  return {
    side: Array.from({ length: EDGE_COUNT }, () => ({ prior: edgeWeight, ridge: RIDGE })),
    draw: drawRate === undefined ? [] : drawModel(drawRate).draw.with(1, drawsInMismatch),
    window: WINDOW,
  };
}

function featuresOf(settings: TeamSportSettings, reading: Reading, share: FactorShare): number[] {
  const edges = [
    reading.pairing.strengthEdge * share("strength"),
    venueEdge(reading.pairing, share),
    reading.pairing.restEdge * share("rest"),
    reading.starterEdge * share("starter"),
    reading.injuryEdge * share("injuries"),
  ].map((edge) => edge / settings.noise.deviation);
  return settings.drawRate === undefined ? edges : [...edges, 1, sum(edges) ** 2];
}

/** The models of any sport in which two teams' scores give a margin. */
export function createTeamSportModels(settings: TeamSportSettings): TeamSportModels {
  const ml = createStackedModel<Ratings, Reading, MarginAnchor>({
    stacker: stackerOf(settings),
    factors: ["strength", "neutralVenue", "rest", "starter", "injuries"],
    start: startRatings,
    learn(ratings, { matches, day }) {
      for (const match of matches.filter(showsStrength)) learnMatch(settings, ratings, match, day);
    },
    read: (ratings, fixture, day) => readFixture(settings, ratings, fixture, day),
    features: (reading, share) => featuresOf(settings, reading, share),
    anchor: (_reading, probabilities) => ({ kind: "margin", ...settings.inPlay, probabilities }),
    strength: (ratings, teamId, day) => teamStrength(settings, ratings, teamId, day),
  });
  const elo = createMarginElo(settings.elo, settings.drawRate);
  return { ml, elo, overtimeShare: settings.overtimeShare };
}
