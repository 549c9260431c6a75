import { otherSide, sides, type Side } from "@brierly/shared/outcomes";
import type { IncidentKind, Match } from "@brierly/shared/records/match";
import type { Contribution } from "@brierly/shared/schemas/participant-page";

import { appearanceIn, type Appearance } from "../appearances";
import { reboundsOf } from "../blocks/player-form";

function sideOf(playerId: string, match: Match): Side | undefined {
  const listedFor = sides.find((side) => {
    const { starter, players = [] } = match[side];
    return starter === playerId || players.some(({ player }) => player === playerId);
  });
  const incident = match.incidents?.find(({ player, assist }) =>
    [player, assist].includes(playerId),
  );
  if (listedFor || !incident) return listedFor;
  return incident.kind === "own-goal" ? otherSide(incident.side) : incident.side;
}

/** Each match as the team that the player was then in saw it. */
export function appearancesOfPlayer(playerId: string, matches: readonly Match[]): Appearance[] {
  return matches.flatMap((match) => {
    const side = sideOf(playerId, match);
    return side ? appearanceIn(match, side) : [];
  });
}

/** From the player's line in the box score, or else from the match's incidents. */
export function contributionOf(playerId: string, { match, own }: Appearance): Contribution {
  const stats = own.players?.find(({ player }) => player === playerId)?.stats ?? {};
  const incidents = match.incidents ?? [];
  const assisted = incidents.filter(({ assist }) => assist === playerId).length || undefined;

  function timesNamedFor(...kinds: IncidentKind[]): number | undefined {
    const named = incidents.filter(
      ({ player, kind }) => player === playerId && kinds.includes(kind),
    );
    return named.length || undefined;
  }

  return {
    goals: stats.goals ?? timesNamedFor("goal", "penalty-goal"),
    points: stats.points,
    rebounds: reboundsOf(stats),
    assists: stats.assists ?? assisted,
    ownGoals: timesNamedFor("own-goal"),
    yellowCards: timesNamedFor("yellow-card"),
    redCards: timesNamedFor("red-card"),
    minutes: stats.minutes && Math.round(stats.minutes),
  };
}
