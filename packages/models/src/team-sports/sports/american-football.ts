import type { TeamSportSettings } from "../settings";

export const americanFootballSettings: TeamSportSettings = {
  noise: { deviation: 13, cap: 2.2 },
  team: { start: 0, spread: 5, drift: 0.16, offSeason: { keep: 0.75, jump: 3 } },
  homeAdvantage: { start: 2.5, spread: 0.5, drift: 0.015 },
  backToBackCost: 0,
  edgeWeight: 1.5,
  starter: {
    rating: { start: -4.5, spread: 4.5, drift: 0.03, offSeason: { keep: 0.8, jump: 1.8 } },
    startsKept: 0.2,
    changeCost: 2,
  },
  absenceCost: { wholeSquad: 10, least: 0.2 },
  elo: { k: 18, homeAdvantage: 50, keptOverOffSeason: 0.6 },
  inPlay: {
    sportId: "american-football",
    swings: [
      { points: 3, perMatch: 1.2 },
      { points: 6, perMatch: 0.15 },
      { points: 7, perMatch: 1.45 },
      { points: 8, perMatch: 0.1 },
    ],
    clock: { closingShare: 0.07, overtime: { periods: 1, minutes: 10, isSuddenDeath: false } },
  },
};
