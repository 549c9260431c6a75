import type { PlayedMatch, PlayedSide } from "../../steps";
import type { TeamSportSettings } from "../settings";

/** The rest of a deserved margin comes from the batting, which the order of hits cannot flatter. */
const SHARE_FROM_RUNS = 0.3;
const USUAL_RUNS = 4.5;
const USUAL_PER_AT_BAT = { homeRuns: 0.034, freePasses: 0.1, strikeouts: 0.24 };

/** The runs above average that such batting usually brings, by linear weights. */
function battingRuns({ stats = {} }: PlayedSide): number | null {
  const { atBats, hits, doubles = 0, triples = 0, homeRuns = 0, walks = 0, hitByPitch = 0 } = stats;
  if (atBats === undefined || hits === undefined) return null;
  const fromHits = 0.47 * hits + 0.31 * doubles + 0.6 * triples + 0.93 * homeRuns;
  return fromHits + 0.32 * (walks + hitByPitch) - 0.27 * (atBats - hits);
}

/** Runs above average from the plays in which no fielder has a part, and so little luck. */
function runsOffPitching({ score, stats = {} }: PlayedSide): number {
  const { atBats, homeRuns, walks, strikeouts, hitByPitch = 0 } = stats;
  if (!atBats || homeRuns === undefined || walks === undefined || strikeouts === undefined) {
    return SHARE_FROM_RUNS * (score - USUAL_RUNS);
  }
  return (
    0.35 * (homeRuns - USUAL_PER_AT_BAT.homeRuns * atBats) +
    0.3 * (walks + hitByPitch - USUAL_PER_AT_BAT.freePasses * atBats) -
    0.25 * (strikeouts - USUAL_PER_AT_BAT.strikeouts * atBats)
  );
}

function deservedMargin({ home, away }: PlayedMatch): number {
  const runMargin = home.score - away.score;
  const homeBatting = battingRuns(home);
  const awayBatting = battingRuns(away);
  if (homeBatting === null || awayBatting === null) return runMargin;
  return SHARE_FROM_RUNS * runMargin + (1 - SHARE_FROM_RUNS) * (homeBatting - awayBatting);
}

export const baseballSettings: TeamSportSettings = {
  deservedMargin,
  noise: { deviation: 4.3, cap: 1.5 },
  team: { start: 0, spread: 0.5, drift: 0.03, offSeason: { keep: 0.65, jump: 0.3 } },
  homeAdvantage: { start: 0.3, spread: 0.05, drift: 0.001 },
  backToBackCost: 0,
  edgeWeight: 1.9,
  starter: {
    rating: { start: -0.2, spread: 0.4, drift: 0.02, offSeason: { keep: 0.8, jump: 0.2 } },
    startsKept: 0.93,
    changeCost: 0,
    duel: {
      gainedBy: runsOffPitching,
      noise: { deviation: 2, cap: 3 },
      teamMates: { start: 0, spread: 0.3, drift: 0.01, offSeason: { keep: 0.7, jump: 0.2 } },
      opponent: { start: 0, spread: 0.3, drift: 0.01, offSeason: { keep: 0.7, jump: 0.2 } },
      competition: { start: 0, spread: 0.5, drift: 0.005 },
    },
  },
  absenceCost: { wholeSquad: 1.5, least: 0.03 },
  elo: { k: 3, homeAdvantage: 24, keptOverOffSeason: 0.67 },
  inPlay: {
    sportId: "baseball",
    // A swing is an inning in which a side scores.
    swings: [
      { points: 1, perMatch: 1.15 },
      { points: 2, perMatch: 0.53 },
      { points: 3, perMatch: 0.24 },
      { points: 4, perMatch: 0.11 },
      { points: 5, perMatch: 0.04 },
      { points: 6, perMatch: 0.03 },
    ],
    clock: null,
  },
};
