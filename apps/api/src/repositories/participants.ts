import { YEAR_DAYS } from "@brierly/analysis/evidence";
import { isPlayed, type PlayedMatch } from "@brierly/models/steps";
import type { ParticipantPage, SquadPlayer } from "@brierly/shared/schemas/participant-page";
import { sql } from "kysely";

import type { Database } from "../database/schema";
import { selectMatches, toMatch } from "./pool-history";
import { leagueOfTeam } from "./subjects";

const LARGEST_SQUAD = 100;

export type Affiliations = Pick<ParticipantPage, "league" | "team">;

export async function findAffiliations(db: Database, participantId: string): Promise<Affiliations> {
  const { rows } = await sql<Affiliations>`
    select (select to_json(league) from (${leagueOfTeam}) league) as league,
      (select json_build_object('id', team.id, 'name', team.name)
        from participants team where team.id = participants.team_id) as team
    from participants where id = ${participantId}
  `.execute(db);
  return rows[0] ?? { league: null, team: null };
}

/** No source says who has left, so a player drops out a year after last being seen with the team. */
export async function listSquad(
  db: Database,
  teamId: string,
): Promise<Omit<SquadPlayer, "injury">[]> {
  const { rows } = await sql<Omit<SquadPlayer, "injury">>`
    select id, name, position
    from (
      select *, max(seen_on) over () - seen_on as days_unseen
      from participants where team_id = ${teamId}
    ) players
    where days_unseen is null or days_unseen < ${YEAR_DAYS}
    order by days_unseen, id limit ${LARGEST_SQUAD}
  `.execute(db);
  return rows;
}

/** The latest results that name a team's player, in no order. */
export async function loadResultsOfPlayer(
  db: Database,
  playerId: string,
  count: number,
): Promise<PlayedMatch[]> {
  const rows = await selectMatches(db)
    .where("events.playerIds", "@>", sql<string[]>`array[${playerId}::uuid]`)
    .where("events.status", "=", "finished")
    .orderBy("events.date", "desc")
    .limit(count)
    .execute();
  return rows.map(toMatch).filter(isPlayed);
}
