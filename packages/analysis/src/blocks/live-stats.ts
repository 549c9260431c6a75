import type { Match } from "@brierly/shared/records/match";
import type { DuelBlock } from "@brierly/shared/schemas/blocks";
import type { SportId } from "@brierly/shared/sports";

import { appearanceIn, bySide } from "../appearances";
import { teamMeasures } from "./advanced-stats";
import { duelBlock } from "./duel";
import { trueShootingShare } from "./efficiency";
import { counted, measureRow, perMatch, stat, successRate, type Measure } from "./measures";
import { serveMeasures } from "./serve-and-return";
import { xgFor } from "./xg";

const measuresBySport: Partial<Record<SportId, Measure[]>> = {
  tennis: serveMeasures,
  basketball: [
    successRate("fieldGoals", "fieldGoalsMade", "fieldGoalsAttempted"),
    successRate("threePointers", "threePointersMade", "threePointersAttempted"),
    trueShootingShare,
    perMatch(
      "rebounds",
      "higher",
      ({ own }) => stat(own, "offensiveRebounds") + stat(own, "defensiveRebounds"),
    ),
    counted("assists", "higher"),
    counted("turnovers", "lower"),
    counted("fouls", "lower"),
  ],
};

/** In one match, the shots that a side faced are already in the other's column. */
const otherSportMeasures = teamMeasures.filter(({ key }) => key !== "shotsFaced");

function asCount(measure: Measure): Measure {
  return measure.format === "percent" ? measure : { ...measure, format: "integer" };
}

function measureMatch(match: Match, measures: readonly Measure[]): DuelBlock | undefined {
  const appearances = bySide((side) => [appearanceIn(match, side)]);
  return duelBlock({ rows: measures.map((measure) => measureRow(measure, appearances)) });
}

export function liveStats(match: Match): DuelBlock | undefined {
  return measureMatch(match, (measuresBySport[match.sportId] ?? otherSportMeasures).map(asCount));
}

export function liveXg(match: Match): DuelBlock | undefined {
  return measureMatch(match, [{ ...xgFor, key: "xg" }]);
}
