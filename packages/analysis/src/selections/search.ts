import { compareText, getOrCreate } from "@brierly/shared/collections";

export interface Candidate {
  eventId: string;
  homeId: string;
  awayId: string;
  p: number;
}

/** Products that differ by rounding alone are a tie, which the first one found wins. */
const CLEARLY_MORE = 1 + 1e-12;

export function combinedProbability(legs: readonly { p: number }[]): number {
  return legs.reduce((product, { p }) => product * p, 1);
}

function likeliestFirst(first: Candidate, second: Candidate): number {
  return second.p - first.p || compareText(first.eventId, second.eventId);
}

function shareParticipant(first: Candidate, second: Candidate): boolean {
  return [first.homeId, first.awayId].some((id) => id === second.homeId || id === second.awayId);
}

/**
 * The few candidates that the best selection can need, likeliest first. The other legs hold only so
 * many participants, so any candidate left out could be swapped for a likelier one that is kept.
 */
function shortlist<Leg extends Candidate>(candidates: readonly Leg[], size: number): Leg[] {
  const inOtherLegs = 2 * (size - 1);
  const mostOpponents = inOtherLegs + 1;
  const opponents = new Map<string, Set<string>>();
  const kept: Leg[] = [];

  for (const candidate of [...candidates].sort(likeliestFirst)) {
    const ofHome = getOrCreate(opponents, candidate.homeId, () => new Set());
    const ofAway = getOrCreate(opponents, candidate.awayId, () => new Set());
    const isRematch = ofHome.has(candidate.awayId);
    if (isRematch || Math.max(ofHome.size, ofAway.size) === mostOpponents) continue;

    ofHome.add(candidate.awayId);
    ofAway.add(candidate.homeId);
    kept.push(candidate);
    if (kept.length > inOtherLegs * mostOpponents) break;
  }
  return kept;
}

/**
 * The legs with the highest product in which nobody plays twice; null when there are too few.
 * Taking the likeliest first is not enough, as one event can shut out two that are nearly as likely.
 */
export function likeliestSelection<Leg extends Candidate>(
  candidates: readonly Leg[],
  size: number,
): Leg[] | null {
  let best: Leg[] | null = null;
  let toBeat = 0;

  function extend(chosen: Leg[], open: readonly Leg[]): void {
    const product = combinedProbability(chosen);
    const missing = size - chosen.length;
    if (missing === 0) {
      best = chosen;
      toBeat = product * CLEARLY_MORE;
      return;
    }
    for (const [index, next] of open.entries()) {
      if (product * next.p ** missing <= toBeat) return;
      const stillOpen = open.slice(index + 1).filter((later) => !shareParticipant(later, next));
      extend([...chosen, next], stillOpen);
    }
  }

  extend([], shortlist(candidates, size));
  return best;
}
