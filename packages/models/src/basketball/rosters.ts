import type { MatchSide } from "@brierly/shared/records/match";

import { OFF_SEASON_DAYS } from "../margin/filter";
import { credit, fade, type Tally } from "../ml/tally";
import { PLAYERS_ON_COURT } from "./efficiency";
import { rosterSettings } from "./settings";

const horizons = ["recent", "usual"] as const;

/** Each player's minutes a game, over the last game or two and over the last few weeks. */
interface Roster extends Record<(typeof horizons)[number], Tally> {
  lastDay: number;
}

export interface Rosters {
  byTeam: Map<string, Roster>;
  teamOfPlayer: Map<string, string>;
}

export function startRosters(): Rosters {
  return { byTeam: new Map(), teamOfPlayer: new Map() };
}

/** Null when the source lists too few players to show the line-up. */
export function minutesPlayed({ players = [] }: MatchSide): Tally | null {
  const minutes: Tally = new Map();
  for (const { player, stats } of players) credit(minutes, player, stats.minutes);
  return minutes.size < PLAYERS_ON_COURT ? null : minutes;
}

function sign({ byTeam, teamOfPlayer }: Rosters, playerId: string, teamId: string): void {
  const formerId = teamOfPlayer.get(playerId);
  teamOfPlayer.set(playerId, teamId);
  if (formerId === undefined || formerId === teamId) return;
  for (const horizon of horizons) byTeam.get(formerId)?.[horizon].delete(playerId);
}

export function recordRoster(rosters: Rosters, side: MatchSide, day: number): void {
  const played = minutesPlayed(side);
  if (!played) return;
  const roster = rosters.byTeam.get(side.id) ?? {
    recent: new Map(),
    usual: new Map(),
    lastDay: day,
  };
  const keptOverBreak =
    day - roster.lastDay > OFF_SEASON_DAYS ? rosterSettings.keptOverOffSeason : 1;

  for (const playerId of played.keys()) sign(rosters, playerId, side.id);
  for (const horizon of horizons) {
    const kept = keptOverBreak * rosterSettings.kept[horizon];
    fade(roster[horizon], kept);
    for (const [playerId, minutes] of played) {
      credit(roster[horizon], playerId, (1 - kept) * minutes);
    }
  }
  rosters.byTeam.set(side.id, { ...roster, lastDay: day });
}

/** How much each player should count in the team's next game, judged from earlier games alone. */
export function expectedLineUp(rosters: Rosters, teamId: string, isPlayoff: boolean): Tally {
  const lineUp: Tally = new Map();
  const roster = rosters.byTeam.get(teamId);
  if (!roster) return lineUp;

  const { usualShare, emphasis } = rosterSettings;
  for (const [playerId, usual] of roster.usual) {
    const minutes = usualShare * usual + (1 - usualShare) * (roster.recent.get(playerId) ?? 0);
    lineUp.set(playerId, minutes ** (isPlayoff ? emphasis.playoff : emphasis.regular));
  }
  return lineUp;
}
