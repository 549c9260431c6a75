import type { Player } from "./fixture";
import type { League } from "./leagues";
import { squadOf } from "./squads";
import { strengthCurve, type StrengthCurve } from "./strength";

export interface Team {
  name: string;
  squad: readonly Player[];
  strengthOn: StrengthCurve;
}

export function teamsOf(league: League): Team[] {
  return league.teams.map((name, index) => ({
    name,
    squad: squadOf(league, index),
    strengthOn: strengthCurve(name, league.teams),
  }));
}
