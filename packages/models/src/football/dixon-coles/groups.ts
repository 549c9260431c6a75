import type { PlayedMatch } from "../../steps";
import { regulationGoals } from "../goals";
import type { GoalResult } from "./likelihood";

/** Teams that a chain of matches links. Groups say nothing of each other, so each is fitted alone. */
export interface Group {
  teamNumbers: Map<string, number>;
  /** Oldest first. */
  results: GoalResult[];
}

export type GroupsByTeam = Map<string, Group>;

const WINDOW_DAYS = 5 * 365;

function groupOf(groups: GroupsByTeam, teamId: string): Group {
  const group = groups.get(teamId) ?? { teamNumbers: new Map([[teamId, 0]]), results: [] };
  groups.set(teamId, group);
  return group;
}

function merge(groups: GroupsByTeam, first: Group, second: Group): Group {
  if (first === second) return first;
  if (first.teamNumbers.size < second.teamNumbers.size) return merge(groups, second, first);

  const offset = first.teamNumbers.size;
  for (const [teamId, number] of second.teamNumbers) {
    first.teamNumbers.set(teamId, offset + number);
    groups.set(teamId, first);
  }
  for (const result of second.results) {
    first.results.push({ ...result, home: offset + result.home, away: offset + result.away });
  }
  if (second.results.length > 0) first.results.sort((one, other) => one.day - other.day);
  return first;
}

/** Adds a result to its teams' group, forgets those that have left the window, and returns the group. */
export function recordResult(groups: GroupsByTeam, match: PlayedMatch, day: number): Group {
  const group = merge(groups, groupOf(groups, match.home.id), groupOf(groups, match.away.id));
  const goals = regulationGoals(match);
  group.results.push({
    home: group.teamNumbers.get(match.home.id)!,
    away: group.teamNumbers.get(match.away.id)!,
    homeGoals: goals.home,
    awayGoals: goals.away,
    neutral: match.neutral ?? false,
    day,
  });
  const expired = group.results.findIndex((result) => day - result.day <= WINDOW_DAYS);
  if (expired > 0) group.results.splice(0, expired);
  return group;
}
