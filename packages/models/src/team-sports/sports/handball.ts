import type { TeamSportSettings } from "../settings";

export const handballSettings: TeamSportSettings = {
  noise: { deviation: 4.7, cap: 2.5 },
  team: { start: 0, spread: 3, drift: 0.05, offSeason: { keep: 0.9, jump: 1 } },
  homeAdvantage: { start: 1.3, spread: 0.4, drift: 0.005 },
  backToBackCost: 0.5,
  edgeWeight: 1.75,
  absenceCost: { wholeSquad: 6, least: 0.1 },
  drawRate: 0.1,
  elo: { k: 20, homeAdvantage: 70, keptOverOffSeason: 0.9 },
  inPlay: {
    sportId: "handball",
    swings: [{ points: 1, perMatch: 12 }],
    clock: { closingShare: 0.02, overtime: { periods: 2, minutes: 5, isSuddenDeath: false } },
  },
};
