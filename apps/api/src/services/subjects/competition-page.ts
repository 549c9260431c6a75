import { shiftDay } from "@brierly/shared/rules/days";
import { gateCompetitionPage } from "@brierly/shared/rules/page-gating";
import type { CompetitionPage } from "@brierly/shared/schemas/competition-page";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import { listLeagueIds } from "../../repositories/seasons";
import type { Member } from "../members/sessions";
import { describeSeason, readOutlook } from "../seasons/describe-season";
import { findCurrentSeason, findSeason, type WholeSeason } from "../seasons/whole-season";
import { requireSubject, viewerTier } from "./subject";

async function seasonOn(db: Database, id: string, day?: string): Promise<WholeSeason | undefined> {
  const [leagueId] = await listLeagueIds(db, { id });
  if (!leagueId) return undefined;
  if (!day) return findCurrentSeason(db, leagueId);
  const started = await findSeason(db, leagueId, { before: shiftDay(day, 1) });
  return started ?? findSeason(db, leagueId, { after: day });
}

export async function readCompetitionPage(
  { db }: Storage,
  member: Member | null,
  id: string,
  day: string | undefined,
): Promise<CompetitionPage> {
  const subject = await requireSubject(db, id, ["competition"]);
  const whole = await seasonOn(db, subject.id, day);
  const [season = null, seasonOutlook = null] = await Promise.all([
    whole && describeSeason(db, whole),
    whole && readOutlook(db, whole),
  ]);
  return gateCompetitionPage({ subject, season, seasonOutlook }, viewerTier(member));
}
