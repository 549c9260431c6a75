import type { Match } from "@brierly/shared/records/match";

import { dot } from "../maths/vectors";
import { raptorInputKeys, raptorInputsOf, type RaptorInputKey } from "./raptor-inputs";

type End = "offence" | "defence";

/** Points for each 100 possessions above an average player, as published RAPTOR is. */
export interface EstimatedRaptor extends Record<End, number> {
  minutes: number;
}

/** A regression on FiveThirtyEight's published RAPTOR (CC BY 4.0): see docs/models-other-sports.md. */
const weights: Record<RaptorInputKey, Record<End, number>> = {
  points: { offence: 0.603, defence: -0.073 },
  fieldGoalsAttempted: { offence: -0.501, defence: 0.011 },
  threePointersMade: { offence: 0.617, defence: -0.137 },
  freeThrowsAttempted: { offence: -0.108, defence: 0.016 },
  offensiveRebounds: { offence: 0.425, defence: -0.067 },
  defensiveRebounds: { offence: -0.029, defence: 0.143 },
  assists: { offence: 0.484, defence: -0.093 },
  steals: { offence: 0.347, defence: 1.49 },
  blocks: { offence: -0.317, defence: 0.803 },
  turnovers: { offence: -0.915, defence: -0.047 },
  fouls: { offence: -0.049, defence: 0.029 },
  plusMinus: { offence: 0.138, defence: 0.232 },
  teamMargin: { offence: -0.066, defence: -0.109 },
  role: { offence: 2.519, defence: 1.04 },
  base: { offence: -1.463, defence: -0.571 },
};

/** From the player's box scores in these matches; null when there is none. */
export function estimateRaptor(
  playerId: string,
  matches: readonly Match[],
): EstimatedRaptor | null {
  const inputs = raptorInputsOf(playerId, matches);
  if (!inputs) return null;
  const weightsFor = (end: End): number[] => raptorInputKeys.map((key) => weights[key][end]);
  return {
    minutes: inputs.minutes,
    offence: dot(inputs.values, weightsFor("offence")),
    defence: dot(inputs.values, weightsFor("defence")),
  };
}
