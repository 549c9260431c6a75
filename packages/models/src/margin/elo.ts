import { createElo, type EloModel } from "../elo/elo";
import { OFF_SEASON_DAYS } from "./filter";

export interface MarginEloSettings {
  /** Multiplied by ln(1 + the winning margin), so that a rout moves ratings more. */
  k: number;
  homeAdvantage: number;
  keptOverOffSeason: number;
}

export function createMarginElo(settings: MarginEloSettings, drawRate?: number): EloModel {
  return createElo({
    k: ({ home, away }) => settings.k * Math.log1p(Math.max(1, Math.abs(home.score - away.score))),
    homeAdvantage: settings.homeAdvantage,
    offSeason: { days: OFF_SEASON_DAYS, keep: settings.keptOverOffSeason },
    drawRate,
  });
}
