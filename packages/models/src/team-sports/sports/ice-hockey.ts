import type { PlayedMatch } from "../../steps";
import type { TeamSportSettings } from "../settings";

/** A win in overtime or a shootout is mostly luck. */
const OVERTIME_WIN = 0.4;

function deservedMargin({ home, away, ending }: PlayedMatch): number {
  const margin = home.score - away.score;
  return ending === "extra-time" || ending === "shootout" ? OVERTIME_WIN * margin : margin;
}

export const iceHockeySettings: TeamSportSettings = {
  deservedMargin,
  noise: { deviation: 2.3, cap: 3 },
  team: { start: 0, spread: 0.5, drift: 0.012, offSeason: { keep: 0.8, jump: 0.2 } },
  homeAdvantage: { start: 0.25, spread: 0.05, drift: 0.001 },
  backToBackCost: 0.28,
  edgeWeight: 1.7,
  absenceCost: { wholeSquad: 1.5, least: 0.02 },
  overtimeShare: 0.23,
  elo: { k: 8, homeAdvantage: 30, keptOverOffSeason: 0.7 },
  inPlay: {
    sportId: "ice-hockey",
    swings: [{ points: 1, perMatch: 2.9 }],
    clock: { closingShare: 0.04, overtime: { periods: 1, minutes: 5, isSuddenDeath: true } },
  },
};
