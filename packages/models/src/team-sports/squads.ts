import { sum } from "@brierly/shared/numbers";
import type { MatchSide } from "@brierly/shared/records/match";

import { chanceOfMissing, credit, fade, shareOf, type Tally } from "../ml/tally";
import type { TeamSportSettings } from "./settings";

/** For each team, its players' recent parts in its matches, in per cent of a match. */
export type Squads = Map<string, Tally>;

const KEPT_EACH_MATCH = 0.9;
const WHOLE_MATCH = 100;
/** The best measure of a player's part that a source gives, in this order. */
const MEASURES = ["minutes", "points", "goals"] as const;

export function recordSquad(squads: Squads, { id, players }: MatchSide): void {
  if (!players) return;
  const measure = MEASURES.find((key) => players.some(({ stats }) => stats[key]));
  if (!measure) return;

  const squad = squads.get(id) ?? new Map<string, number>();
  const total = sum(players.map(({ stats }) => stats[measure] ?? 0));
  fade(squad, KEPT_EACH_MATCH);
  for (const { player, stats } of players) {
    credit(squad, player, (WHOLE_MATCH * (stats[measure] ?? 0)) / total);
  }
  squads.set(id, squad);
}

/** What a side's absent players take off its margin. */
export function marginLostToAbsences(
  { absenceCost }: TeamSportSettings,
  squads: Squads,
  { id, absences = [] }: MatchSide,
): number {
  const costs = absences.map(({ playerId, status }) => {
    const cost = absenceCost.wholeSquad * shareOf(squads.get(id), playerId, WHOLE_MATCH);
    return chanceOfMissing[status] * Math.max(cost, absenceCost.least);
  });
  return sum(costs);
}
