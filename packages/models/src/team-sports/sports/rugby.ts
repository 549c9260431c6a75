import type { TeamSportSettings } from "../settings";

export const rugbySettings: TeamSportSettings = {
  noise: { deviation: 15, cap: 2.5 },
  team: { start: 0, spread: 8, drift: 0.2, offSeason: { keep: 0.85, jump: 3 } },
  homeAdvantage: { start: 5, spread: 1.5, drift: 0.02 },
  backToBackCost: 0,
  edgeWeight: 1.6,
  absenceCost: { wholeSquad: 14, least: 0.3 },
  drawRate: 0.03,
  elo: { k: 14, homeAdvantage: 85, keptOverOffSeason: 0.85 },
  inPlay: {
    sportId: "rugby",
    swings: [
      { points: 3, perMatch: 1.4 },
      { points: 5, perMatch: 0.7 },
      { points: 7, perMatch: 1.7 },
    ],
    clock: { closingShare: 0.04, overtime: { periods: 2, minutes: 10, isSuddenDeath: false } },
    extraPlayerEffect: 1.25,
  },
};
