import { sum } from "@brierly/shared/numbers";
import type { InjuryStatus, MatchSide } from "@brierly/shared/records/match";

/** Each player's recent total of something, older matches counting for less. */
export type Tally = Map<string, number>;

const FORGOTTEN_BELOW = 0.05;

export const chanceOfMissing: Record<InjuryStatus, number> = { out: 1, doubtful: 0.5 };

export function chanceOfPlaying({ absences }: MatchSide, playerId: string): number {
  const absence = absences?.find((candidate) => candidate.playerId === playerId);
  return absence ? 1 - chanceOfMissing[absence.status] : 1;
}

export function fade(tally: Tally, kept: number): void {
  for (const [playerId, amount] of tally) {
    if (amount < FORGOTTEN_BELOW) tally.delete(playerId);
    else tally.set(playerId, amount * kept);
  }
}

export function credit(tally: Tally, playerId: string, amount = 0): void {
  if (amount > 0) tally.set(playerId, (tally.get(playerId) ?? 0) + amount);
}

/** `prior` is added to the team's total, so that a short record overstates nobody. */
export function shareOf(tally: Tally | undefined, playerId: string, prior: number): number {
  if (!tally) return 0;
  return (tally.get(playerId) ?? 0) / (sum([...tally.values()]) + prior);
}
