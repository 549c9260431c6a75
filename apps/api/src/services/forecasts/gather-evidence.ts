import { bySide, newestFirst, sideIdsOf, takesPart } from "@brierly/analysis/appearances";
import { matchesNeeded, RECENT_MATCHES, type Evidence } from "@brierly/analysis/evidence";
import { idsNamedIn } from "@brierly/analysis/names";
import { competitionReliability } from "@brierly/analysis/reliability";
import { toInjuries } from "@brierly/importers/resolution/injuries";
import { withAbsences } from "@brierly/models/absences";
import type { ReplayState } from "@brierly/models/replay";
import type { PlayedMatch } from "@brierly/models/steps";
import { getOrCreate } from "@brierly/shared/collections";
import { sides } from "@brierly/shared/outcomes";
import type { Match } from "@brierly/shared/records/match";
import { sports } from "@brierly/shared/sports";

import type { Database } from "../../database/schema";
import { loadInjuryReportsSince, loadNames } from "../../repositories/analysis-facts";
import { loadRatingHistory } from "../../repositories/backtests";
import { loadLatestResults, loadMeetings, type Pool } from "../../repositories/past-results";
import { loadPoolRatings } from "../../repositories/pool-history";
import { loadRecord, recordKeyOf } from "../../repositories/scored-forecasts";
import { loadLeague, type LeagueSeason } from "../seasons/league-seasons";

const NO_LEAGUE: LeagueSeason = { season: [], table: [] };

/** Gives up to `count` of a side's own matches, newest first. */
function indexBySide(
  matches: readonly PlayedMatch[],
): (sideId: string, count?: number) => PlayedMatch[] {
  const index = new Map<string, PlayedMatch[]>();
  for (const match of newestFirst(matches)) {
    for (const side of sides) getOrCreate(index, match[side].id, () => []).push(match);
  }
  return (sideId, count) => index.get(sideId)?.slice(0, count) ?? [];
}

/** What is known of each of one competition's fixtures, in a fixed number of queries. */
export async function gatherEvidence(
  db: Database,
  pool: Pool,
  state: ReplayState,
  fixtures: readonly Match[],
): Promise<Evidence[]> {
  const first = newestFirst(fixtures).at(-1);
  if (!first) return [];
  const sideIds = sideIdsOf(fixtures);
  const needed = matchesNeeded(pool.sportId);

  const [latest, meetings, record, reports, seasonAt, playerRatings] = await Promise.all([
    loadLatestResults(db, sideIds, needed),
    loadMeetings(db, fixtures),
    loadRecord(db, recordKeyOf(first)),
    loadInjuryReportsSince(db, sideIds, first.date),
    first.competitionKind === "league" ? loadLeague(db, first.competitionId, first.date) : null,
    sports[pool.sportId].metricKeys.includes("raptor") ? loadPoolRatings(db, pool.id) : [],
  ]);
  const latestOf = indexBySide(latest);
  const meetingsOf = indexBySide(meetings);
  const recent = sideIds.flatMap((sideId) => latestOf(sideId, RECENT_MATCHES));
  const injuries = toInjuries(reports);
  const withInjured = withAbsences(fixtures, injuries);

  const [ratingsOf, names] = await Promise.all([
    loadRatingHistory(db, recent),
    loadNames(db, [...withInjured, ...recent, ...meetings].flatMap(idsNamedIn)),
  ]);
  const competitionIndex = competitionReliability(record);
  const shared = { state, injuries, playerRatings, record, competitionIndex, names };

  return withInjured.map((fixture) => {
    const latestMatches = bySide((side) => latestOf(fixture[side].id, needed));
    return {
      ...shared,
      ...(seasonAt?.(fixture) ?? NO_LEAGUE),
      fixture,
      latestMatches,
      eloHistory: bySide((side) =>
        ratingsOf(fixture[side].id, latestMatches[side].slice(0, RECENT_MATCHES)),
      ),
      meetings: meetingsOf(fixture.home.id).filter((match) => takesPart(fixture.away.id, match)),
    };
  });
}
