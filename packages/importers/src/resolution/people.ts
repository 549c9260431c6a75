import { otherSide, type Side } from "@brierly/shared/outcomes";
import type { Incident } from "@brierly/shared/records/match";

/** An own goal is credited to one side and scored by a player of the other. */
export function sideOfPlayerIn({ kind, side }: Incident<unknown>): Side {
  return kind === "own-goal" ? otherSide(side) : side;
}
