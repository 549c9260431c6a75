import { gateParticipantPage } from "@brierly/shared/rules/page-gating";
import type { OpenInjury, ParticipantPage } from "@brierly/shared/schemas/participant-page";
import { isSide } from "@brierly/shared/schemas/subject";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import { findAffiliations, listSquad } from "../../repositories/participants";
import { listCurrentInjuries } from "../../repositories/staff-lookups";
import type { Member } from "../members/sessions";
import { rankedBy, readOutlook } from "../seasons/describe-season";
import { findCurrentSeason } from "../seasons/whole-season";
import { findNextMatch } from "./match-lists";
import { loadSideRecord, loadTeamPlayerRecord } from "./records";
import { participantKinds, requireSubject, viewerTier } from "./subject";

type LeaguePlace = Pick<ParticipantPage, "standing" | "seasonOutlook">;

async function loadLeaguePlace(
  db: Database,
  teamId: string,
  leagueId?: string,
): Promise<LeaguePlace> {
  const season = leagueId === undefined ? undefined : await findCurrentSeason(db, leagueId);
  const row = season?.table.find((entry) => entry.teamId === teamId);
  if (!season || !row) return { standing: null, seasonOutlook: null };

  const outlook = await readOutlook(db, season);
  return {
    standing: { ...row, rankedBy: rankedBy(season) },
    seasonOutlook: outlook?.teams.find((team) => team.teamId === teamId) ?? null,
  };
}

async function loadInjuries(db: Database, sideId: string): Promise<Map<string, OpenInjury>> {
  const reports = await listCurrentInjuries(db, sideId);
  return new Map(
    reports.map(({ playerId, status, reason, since }) => [playerId, { status, reason, since }]),
  );
}

export async function readParticipantPage(
  storage: Storage,
  member: Member | null,
  id: string,
): Promise<ParticipantPage> {
  const { db } = storage;
  const subject = await requireSubject(db, id, participantKinds);
  const { league, team } = await findAffiliations(db, subject.id);
  const sideId = team?.id ?? subject.id;

  const [record, place, nextEvent, players, injuries] = await Promise.all([
    isSide(subject) ? loadSideRecord(db, subject) : loadTeamPlayerRecord(db, subject),
    loadLeaguePlace(db, subject.id, league?.id),
    findNextMatch(storage, member, sideId),
    subject.kind === "team" ? listSquad(db, subject.id) : [],
    loadInjuries(db, sideId),
  ]);
  const squad = players.map((player) => ({ ...player, injury: injuries.get(player.id) ?? null }));
  const injury = injuries.get(subject.id) ?? null;

  const page = { subject, league, team, injury, nextEvent, squad, ...record, ...place };
  return gateParticipantPage(page, viewerTier(member));
}
