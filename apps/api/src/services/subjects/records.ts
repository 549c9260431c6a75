import {
  appearancesOf,
  FORM_MATCHES,
  formOf,
  newestFirst,
  type Appearance,
} from "@brierly/analysis/appearances";
import { appearancesOfPlayer, contributionOf } from "@brierly/analysis/pages/player-matches";
import { statGroupsOf } from "@brierly/analysis/pages/stat-groups";
import { describePastMatch } from "@brierly/analysis/past-matches";
import { latestYear } from "@brierly/analysis/sample";
import { compareSteps, stepKeyOf } from "@brierly/models/steps";
import type { Match } from "@brierly/shared/records/match";
import type {
  EloHistory,
  OwnMatch,
  ParticipantPage,
} from "@brierly/shared/schemas/participant-page";
import type { Subject } from "@brierly/shared/schemas/subject";

import type { Database } from "../../database/schema";
import { loadNames } from "../../repositories/analysis-facts";
import { loadRatingHistory } from "../../repositories/backtests";
import { loadResultsOfPlayer } from "../../repositories/participants";
import { loadLatestScores } from "../../repositories/past-results";

/** A baseball season with its play-offs. */
const MOST_MATCHES_A_YEAR = 200;
const PLAYER_MATCHES = 20;

export type PlayingRecord = Pick<
  ParticipantPage,
  "form" | "recentMatches" | "stats" | "ratingHistory"
>;

function matchesIn(appearances: readonly Appearance[]): Match[] {
  return appearances.map(({ match }) => match);
}

async function describeAppearances(
  db: Database,
  appearances: readonly Appearance[],
  playerId?: string,
): Promise<OwnMatch[]> {
  const ids = appearances.flatMap(({ match }) => [
    match.competitionId,
    match.home.id,
    match.away.id,
  ]);
  const names = await loadNames(db, ids);
  return appearances.map((appearance) => ({
    match: describePastMatch(appearance.match, names),
    side: appearance.side,
    contribution: playerId === undefined ? undefined : contributionOf(playerId, appearance),
  }));
}

async function loadEloHistory(
  db: Database,
  sideId: string,
  appearances: readonly Appearance[],
): Promise<EloHistory | null> {
  const matches = matchesIn(appearances);
  const ratingsAfter = await loadRatingHistory(db, matches);
  const oldestFirst = ratingsAfter(sideId, matchesIn(latestYear(appearances))).reverse();
  // Of several matches on one date, the last one stands.
  const byDate = new Map(oldestFirst.map(({ date, elo }) => [date, Math.round(elo)]));
  if (byDate.size === 0) return null;

  function changeFrom(match: Match): number | null {
    const [after] = ratingsAfter(sideId, [match]);
    // Matches of one day or round move the rating together, so none has a change of its own.
    const together = matches.filter(
      (other) => compareSteps(stepKeyOf(other), stepKeyOf(match)) === 0,
    );
    return after && together.length === 1 ? Math.round(after.eloChange) : null;
  }
  return {
    points: Array.from(byDate, ([date, rating]) => ({ date, rating })),
    changes: matches.slice(0, FORM_MATCHES).map(changeFrom),
  };
}

/** Of a team, or of a player who is a side by themselves. */
export async function loadSideRecord(
  db: Database,
  { id, sportId }: Subject,
): Promise<PlayingRecord> {
  const appearances = appearancesOf(id, await loadLatestScores(db, id, MOST_MATCHES_A_YEAR));
  const [recentMatches, ratingHistory] = await Promise.all([
    describeAppearances(db, appearances.slice(0, FORM_MATCHES)),
    loadEloHistory(db, id, appearances),
  ]);
  const stats = statGroupsOf(sportId, latestYear(appearances));
  return { form: formOf(appearances), recentMatches, stats, ratingHistory };
}

export async function loadTeamPlayerRecord(db: Database, { id }: Subject): Promise<PlayingRecord> {
  const results = await loadResultsOfPlayer(db, id, PLAYER_MATCHES);
  const appearances = appearancesOfPlayer(id, newestFirst(results));
  const recentMatches = await describeAppearances(db, appearances, id);
  return { form: formOf(appearances), recentMatches, stats: [], ratingHistory: null };
}
