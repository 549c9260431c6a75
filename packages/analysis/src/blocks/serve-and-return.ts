import { servePointsOf } from "@brierly/models/tennis/margin";
import { sides } from "@brierly/shared/outcomes";
import type { MatchSide } from "@brierly/shared/records/match";
import type { DuelBlock } from "@brierly/shared/schemas/blocks";

import { bySide } from "../appearances";
import type { Study } from "../evidence";
import { phrase } from "../wording";
import { duelBlock } from "./duel";
import { counted, measureRow, share, stat, successRate, type Measure } from "./measures";

const FEWEST_ON_SURFACE = 5;

function servePointsLost(server: MatchSide): number {
  const points = servePointsOf(server);
  return points ? points.played - points.won : NaN;
}

export const serveMeasures: Measure[] = [
  successRate("firstServesIn", "firstServesIn", "servePoints"),
  successRate("firstServePointsWon", "firstServePointsWon", "firstServesIn"),
  share(
    "secondServePointsWon",
    ({ own }) => stat(own, "secondServePointsWon"),
    ({ own }) => stat(own, "servePoints") - stat(own, "firstServesIn"),
  ),
  counted("aces", "higher"),
  counted("doubleFaults", "lower"),
  successRate("breakPointsSaved", "breakPointsSaved", "breakPointsFaced"),
  share(
    "returnPointsWon",
    ({ opponent }) => servePointsLost(opponent),
    ({ opponent }) => stat(opponent, "servePoints"),
  ),
  share(
    "breakPointsConverted",
    ({ opponent }) => stat(opponent, "breakPointsFaced") - stat(opponent, "breakPointsSaved"),
    ({ opponent }) => stat(opponent, "breakPointsFaced"),
  ),
];

/** On the fixture's own surface when both players have played enough there. */
export function serveAndReturn({ fixture, sample }: Study): DuelBlock | undefined {
  const { surface } = fixture;
  const onSurface = bySide((side) =>
    sample.appearances[side].filter(({ match, own }) => match.surface === surface && own.stats),
  );
  const isEnough = surface && sides.every((side) => onSurface[side].length >= FEWEST_ON_SURFACE);
  const appearances = isEnough ? onSurface : sample.appearances;

  return duelBlock({
    caption: phrase(isEnough ? `${surface}Courts` : "allCourts"),
    rows: serveMeasures.map((measure) => measureRow(measure, appearances)),
  });
}
