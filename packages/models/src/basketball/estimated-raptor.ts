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
  points: { offence: 0.601, defence: -0.07 },
  fieldGoalsAttempted: { offence: -0.5, defence: 0.01 },
  threePointersMade: { offence: 0.635, defence: -0.15 },
  freeThrowsAttempted: { offence: -0.108, defence: 0.014 },
  offensiveRebounds: { offence: 0.435, defence: -0.071 },
  defensiveRebounds: { offence: -0.029, defence: 0.142 },
  assists: { offence: 0.489, defence: -0.095 },
  steals: { offence: 0.332, defence: 1.492 },
  blocks: { offence: -0.309, defence: 0.798 },
  turnovers: { offence: -0.921, defence: -0.042 },
  fouls: { offence: -0.057, defence: 0.03 },
  plusMinus: { offence: 0.136, defence: 0.234 },
  teamMargin: { offence: -0.066, defence: -0.111 },
  role: { offence: 2.552, defence: 0.962 },
  base: { offence: -1.484, defence: -0.523 },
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
