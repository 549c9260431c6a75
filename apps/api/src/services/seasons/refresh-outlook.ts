import { hash } from "node:crypto";

import { isFixtureListComplete } from "@brierly/analysis/fixture-list";
import { forecastFixture, type ReplayState } from "@brierly/models/replay";
import { simulateSeason, type Season } from "@brierly/models/season/outlook";
import type { Match } from "@brierly/shared/records/match";
import { wholePercentages } from "@brierly/shared/rules/percentages";

import type { Database } from "../../database/schema";
import { deleteOutlook, findOutlook, saveOutlook } from "../../repositories/outlooks";
import { findCurrentSeason, findSeason, type WholeSeason } from "./whole-season";

function isToBePlayed({ status }: Match): boolean {
  return status !== "finished" && status !== "cancelled";
}

async function canLookAhead(db: Database, season: WholeSeason): Promise<boolean> {
  if (!season.matches.some(isToBePlayed)) return false;
  const before = await findSeason(db, season.competitionId, { before: season.firstDay });
  return isFixtureListComplete(season.matches, before?.matches ?? []);
}

/** The next two rounds' forecasts stand for the ratings, which results elsewhere also move. */
function fingerprintOf(state: ReplayState, { table, fixtures, tablePoints }: Season): string {
  const forecasts = fixtures
    .slice(-table.length)
    .map((fixture) => wholePercentages(forecastFixture(state, fixture).ml.probabilities));
  const pairings = fixtures.map(({ date, home, away }) => [date, home.id, away.id]);
  return hash("sha256", JSON.stringify([table, tablePoints, pairings, forecasts]), "base64url");
}

/** Simulates a league's season again if anything that bears on it has changed. */
export async function refreshOutlook(
  db: Database,
  competitionId: string,
  state: ReplayState,
): Promise<void> {
  const season = await findCurrentSeason(db, competitionId);
  if (!season || !(await canLookAhead(db, season))) return deleteOutlook(db, competitionId);

  const { table, tablePoints, firstDay } = season;
  const rest = { table, tablePoints, fixtures: season.matches.filter(isToBePlayed) };
  const fingerprint = fingerprintOf(state, rest);
  const stored = await findOutlook(db, competitionId);
  if (stored?.fingerprint === fingerprint && stored.firstDay === firstDay) return;
  await saveOutlook(db, {
    competitionId,
    firstDay,
    fingerprint,
    teams: simulateSeason(state, rest),
  });
}
