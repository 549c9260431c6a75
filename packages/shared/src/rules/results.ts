import type { Outcome } from "../outcomes";
import type { Match, MatchSide } from "../records/match";
import { hasDraws, sports } from "../sports";

type ScoredSide = Pick<MatchSide, "score" | "regulationScore">;

export interface ScoredMatch extends Pick<Match, "sportId" | "status" | "ending" | "winner"> {
  home: ScoredSide;
  away: ScoredSide;
}

export function outcomeOfScore(home: number, away: number): Outcome {
  if (home === away) return "draw";
  return home > away ? "home" : "away";
}

/** The outcome that forecasts and follows are judged on; null when unplayed or void. */
export function settledOutcome(match: ScoredMatch): Outcome | null {
  const { home, away, ending } = match;
  if (match.status !== "finished" || home.score === null || away.score === null) return null;
  if (ending === "retired" || ending === "walkover") return null;

  if (sports[match.sportId].settlesOn === "regulation") {
    if (home.regulationScore !== undefined && away.regulationScore !== undefined) {
      return outcomeOfScore(home.regulationScore, away.regulationScore);
    }
    return ending === "extra-time" ? "draw" : outcomeOfScore(home.score, away.score);
  }

  const outcome = outcomeOfScore(home.score, away.score);
  if (outcome !== "draw") return outcome;
  return match.winner ?? (hasDraws(match.sportId) ? "draw" : null);
}
