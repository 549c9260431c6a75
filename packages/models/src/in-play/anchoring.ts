import { outcomes, type Probabilities } from "@brierly/shared/outcomes";

import { openProbabilities } from "../probabilities";

interface Anchor {
  probabilities: Probabilities;
}

const MOST_STEPS = 60;
const TOLERANCE = 1e-10;

/** A timeline asks about one anchor many times over. */
const solvedEdges = new WeakMap<Anchor, number>();

/** Where a rising function crosses 0, or the nearer limit: false position, in its Illinois form. */
function findRoot(valueAt: (point: number) => number, limit: number): number {
  let older = { point: -limit, value: valueAt(-limit) };
  let newer = { point: limit, value: valueAt(limit) };
  if (older.value >= 0) return older.point;
  if (newer.value <= 0) return newer.point;

  for (let step = 0; step < MOST_STEPS && Math.abs(newer.value) > TOLERANCE; step++) {
    const slope = (newer.value - older.value) / (newer.point - older.point);
    const point = newer.point - newer.value / slope;
    const value = valueAt(point);
    older = value * newer.value < 0 ? newer : { point: older.point, value: older.value / 2 };
    newer = { point, value };
  }
  return newer.point;
}

function homeTilt({ home, away }: Probabilities): number {
  return Math.log(Math.max(home, Number.EPSILON) / Math.max(away, Number.EPSILON));
}

/** The edge, within ±`limit`, at which a model favours the home side as much as the forecast does. */
export function solveEdge(
  anchor: Anchor,
  limit: number,
  chancesAtStart: (edge: number) => Probabilities,
): number {
  const wanted = homeTilt(anchor.probabilities);
  const edge =
    solvedEdges.get(anchor) ??
    findRoot((candidate) => homeTilt(chancesAtStart(candidate)) - wanted, limit);
  solvedEdges.set(anchor, edge);
  return edge;
}

/** Corrects a model's chances by its gap to the forecast at the start, fading with the time left. */
export function anchorChances(
  chances: Record<"now" | "atStart" | "preMatch", Probabilities>,
  timeLeft: number,
): Probabilities {
  const { now, atStart, preMatch } = chances;
  const corrected = { ...now };
  for (const outcome of outcomes) {
    if (atStart[outcome] === 0) continue;
    corrected[outcome] *= (preMatch[outcome] / atStart[outcome]) ** timeLeft;
  }
  return openProbabilities(corrected, preMatch.draw > 0);
}
