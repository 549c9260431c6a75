import { bounds } from "@brierly/shared/records/bounds";
import type { Ending } from "@brierly/shared/records/match";

export type Role = "winner" | "loser";
type Games = Record<Role, number>;

export interface TennisScore {
  sets: Record<Role, number>;
  games: Record<Role, number[]>;
  ending?: Ending;
}

const SET = /(\[)?(\d{1,3})[-–](\d{1,3})/g;
const TIE_BREAK_POINTS = /\([\d-]*\)/g;

function isComplete({ winner, loser }: Games): boolean {
  const most = Math.max(winner, loser);
  const lead = Math.abs(winner - loser);
  return (most >= 6 && lead >= 2) || (most === 7 && lead === 1);
}

function setsWon(sets: Games[]): Record<Role, number> {
  return {
    winner: sets.filter((set) => set.winner > set.loser).length,
    loser: sets.filter((set) => set.loser > set.winner).length,
  };
}

function parseSets(text: string, wasStopped: boolean): Games[] {
  const written = [...text.replace(TIE_BREAK_POINTS, "").matchAll(SET)].slice(0, bounds.periods);
  return written.flatMap(([, bracket, winner, loser]) => {
    if (!bracket) return [{ winner: Number(winner), loser: Number(loser) }];
    // A match tie-break counts as one game. The publisher writes its points either way round.
    return wasStopped ? [] : [{ winner: 1, loser: 0 }];
  });
}

/** Reads a score such as `7-6(5) 4-6 [10-8]`. Any word in it means that play was cut short. */
export function parseTennisScore(text: string): TennisScore {
  const wasStopped = /[a-z]/i.test(text);
  const played = parseSets(text, wasStopped);
  const games = { winner: played.map((set) => set.winner), loser: played.map((set) => set.loser) };
  const sets = setsWon(played);
  if (!wasStopped && sets.winner >= 2 && sets.winner > sets.loser) return { sets, games };
  const completed = played.filter((set, index) => index < played.length - 1 || isComplete(set));
  const hasStarted = played.length > 0 || /ret/i.test(text);
  return { sets: setsWon(completed), games, ending: hasStarted ? "retired" : "walkover" };
}
