import { sum } from "@brierly/shared/numbers";
import { otherSide, sides } from "@brierly/shared/outcomes";

import type { PlayedMatch } from "../steps";
import { valueOfLine } from "./box-score";
import { playerMinutesOf, PLAYERS_ON_COURT } from "./efficiency";
import { boxScoreValues, impactSettings } from "./settings";

type Measure = keyof typeof impactSettings;

interface RunningTotal {
  total: number;
  minutes: number;
}

export type Players = Map<string, Partial<Record<Measure, RunningTotal>>>;

/** What a whole line-up of such players would add to a margin, by each measure. */
export type Impact = Record<Measure, number>;

/** This much of the team's margin is taken out of each player's plus-minus. */
const TEAM_SHARE_OF_PLUS_MINUS = 0.45;

function worthOf(settings: (typeof impactSettings)[Measure], sums?: RunningTotal): number {
  const { priorMinutes, newcomerRate, worth } = settings;
  const total = (sums?.total ?? 0) + newcomerRate * priorMinutes;
  return (worth * total) / ((sums?.minutes ?? 0) + priorMinutes);
}

export function impactOf(players: Players, playerId: string): Impact {
  const record = players.get(playerId);
  return {
    boxScore: worthOf(impactSettings.boxScore, record?.boxScore),
    plusMinus: worthOf(impactSettings.plusMinus, record?.plusMinus),
  };
}

export function pointsOf({ boxScore, plusMinus }: Impact): number {
  return boxScore + plusMinus;
}

function addGame(players: Players, playerId: string, measure: Measure, game: RunningTotal): void {
  const record = players.get(playerId) ?? {};
  const { total = 0, minutes = 0 } = record[measure] ?? {};
  const { kept } = impactSettings[measure];
  record[measure] = { total: kept * total + game.total, minutes: kept * minutes + game.minutes };
  players.set(playerId, record);
}

/** Box scores are judged against the game's own rate, so pace and era flatter nobody. */
function valuePerMinute({ home, away }: PlayedMatch): number {
  const lines = [...(home.players ?? []), ...(away.players ?? [])];
  const values = lines.map(({ stats }) => (stats.minutes ? valueOfLine(stats, boxScoreValues) : 0));
  return sum(values) / (playerMinutesOf(home) + playerMinutesOf(away));
}

export function recordPlayers(players: Players, match: PlayedMatch): void {
  const usualRate = valuePerMinute(match);
  for (const side of sides) {
    const teamMargin = match[side].score - match[otherSide(side)].score;
    const gameMinutes = playerMinutesOf(match[side]) / PLAYERS_ON_COURT;

    for (const { player, stats } of match[side].players ?? []) {
      const { minutes, plusMinus } = stats;
      if (!minutes) continue;
      const aboveUsual = valueOfLine(stats, boxScoreValues) - usualRate * minutes;
      addGame(players, player, "boxScore", { total: aboveUsual, minutes });

      if (plusMinus === undefined) continue;
      const fromTeam = TEAM_SHARE_OF_PLUS_MINUS * teamMargin * Math.min(1, minutes / gameMinutes);
      addGame(players, player, "plusMinus", { total: plusMinus - fromTeam, minutes });
    }
  }
}
