import { sum } from "@brierly/shared/numbers";
import { sides, type Side } from "@brierly/shared/outcomes";
import type { MatchSide } from "@brierly/shared/records/match";

import { chanceOfMissing, credit, fade, shareOf, type Tally } from "../../ml/tally";
import type { PlayedMatch } from "../../steps";

export type Squads = Map<string, { goals: Tally; minutes: Tally }>;

const KEPT_EACH_MATCH = 0.96;
/** Added to a team's total, so that its first scorer is not taken for its whole attack. */
const PRIOR_GOALS = 5;
const PRIOR_MINUTES = 990;
/** What a team would lose, in log rate of goals, were every scorer or every regular replaced. */
const LOSS = { allGoals: 0.2, allMinutes: 0.3, unknownPlayer: 0.01 };

function scorersOf({ incidents = [] }: PlayedMatch, side: Side): string[] {
  return incidents.flatMap((incident) => {
    const isGoal = incident.kind === "goal" || incident.kind === "penalty-goal";
    return isGoal && incident.side === side && incident.player ? [incident.player] : [];
  });
}

export function recordSquads(squads: Squads, match: PlayedMatch): void {
  if (!match.incidents && !match.home.players && !match.away.players) return;
  for (const side of sides) {
    const { id, players = [] } = match[side];
    const squad = squads.get(id) ?? { goals: new Map(), minutes: new Map() };
    fade(squad.goals, KEPT_EACH_MATCH);
    fade(squad.minutes, KEPT_EACH_MATCH);

    const scorers = scorersOf(match, side);
    for (const scorer of scorers) credit(squad.goals, scorer, 1);
    for (const { player, stats } of players) {
      credit(squad.minutes, player, stats.minutes);
      if (scorers.length === 0) credit(squad.goals, player, stats.goals);
    }
    squads.set(id, squad);
  }
}

/** How much weaker a side is for its absent players, in log rate of goals. */
export function absenceCost(squads: Squads, { id, absences = [] }: MatchSide): number {
  const squad = squads.get(id);
  const costs = absences.map(({ playerId, status }) => {
    const importance =
      LOSS.allGoals * shareOf(squad?.goals, playerId, PRIOR_GOALS) +
      LOSS.allMinutes * shareOf(squad?.minutes, playerId, PRIOR_MINUTES);
    return chanceOfMissing[status] * Math.max(importance, LOSS.unknownPlayer);
  });
  return sum(costs);
}
