import type { Outcome, Side } from "@brierly/shared/outcomes";
import type { PastMatch } from "@brierly/shared/schemas/blocks";
import type { FormResult } from "@brierly/ui/form-pips";

export function sideIn(match: PastMatch, participantId: string): Side {
  return match.homeId === participantId ? "home" : "away";
}

export function resultFor({ result }: PastMatch, side: Side): FormResult {
  if (result === "draw") return "D";
  return result === side ? "W" : "L";
}

/** Each set, or else the one score, with this side's figure first. */
export function scoresFor({ sets, score }: PastMatch, side: Side): string[] {
  const pairs = sets?.length ? sets : [score.split("–")];
  return pairs.map(([home, away]) => (side === "home" ? `${home}–${away}` : `${away}–${home}`));
}

/** Wins for today's home and away sides, wherever each meeting was played. */
export function tallyOf(meetings: readonly PastMatch[], homeId: string): Record<Outcome, number> {
  const results = meetings.map((match) => resultFor(match, sideIn(match, homeId)));
  const count = (wanted: FormResult): number =>
    results.filter((result) => result === wanted).length;
  return { home: count("W"), draw: count("D"), away: count("L") };
}
