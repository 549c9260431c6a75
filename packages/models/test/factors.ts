import type { FactorKey } from "@brierly/shared/model-names";
import type { Match } from "@brierly/shared/records/match";

import { sportModels } from "../src/registry";
import type { ReplayState } from "../src/replay";

/** The percentage points, unrounded, that one factor adds to the home side's chance. */
export function homePointsFrom(key: FactorKey, state: ReplayState, fixture: Match): number {
  const { factors } = sportModels(state.sportId).ml.explain(state.models.get("ml"), fixture);
  return 100 * factors.find((factor) => factor.key === key).shift.home;
}

export function without(id: string, playerId: string, status = "out") {
  return { id, absences: [{ playerId, status }] };
}
