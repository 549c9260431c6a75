import { everydayKind } from "@brierly/importers/resolution/names/entity";
import { injuryStatuses } from "@brierly/shared/records/match";
import type { CurrentInjury, KnownName, NameSearch } from "@brierly/shared/routes/staff-data";
import { sql, type RawBuilder } from "kysely";

import type { Database } from "../database/schema";
import { namesWhere } from "./search";

const NAMES_OFFERED = 50;

/** True of a row whose name holds the text, or any of whose aliases does, accents aside. */
export function isCalledLike(text: string | undefined): RawBuilder<boolean> {
  if (text === undefined) return sql`true`;
  const holdsText = sql`words like '%' || nullif(ltrim(search_words(${text})), '') || '%'`;
  return sql`id in (select entity_id from ${namesWhere([holdsText])})`;
}

const latestCompetition = sql<string | null>`(
  select competitions.name from competition_teams
  join competitions on competitions.id = competition_teams.competition_id
  where competition_teams.team_id = participants.id order by last_day desc limit 1
)`;

export function findKnownNames(db: Database, search: NameSearch): Promise<KnownName[]> {
  const { sportId, teamId, text } = search;
  const kind = everydayKind(search);
  if (kind === "competition") {
    return db
      .selectFrom("competitions")
      .select(["id", "name", "tour as detail"])
      .where("sportId", "=", sportId)
      .where(isCalledLike(text))
      .orderBy("name")
      .limit(NAMES_OFFERED)
      .execute();
  }
  return db
    .selectFrom("participants")
    .select(["id", "name", latestCompetition.as("detail")])
    .where(({ and }) => and({ sportId, kind, teamId }))
    .where(isCalledLike(text))
    .orderBy("name")
    .limit(NAMES_OFFERED)
    .execute();
}

export function listCurrentInjuries(db: Database, teamId: string): Promise<CurrentInjury[]> {
  return db
    .selectFrom("injuries")
    .innerJoin("participants", "participants.id", "injuries.playerId")
    .select(["playerId", "name as playerName", "status", "reason", "since"])
    .where("injuries.teamId", "=", teamId)
    .where("until", "is", null)
    .where("status", "in", injuryStatuses)
    .$narrowType<Pick<CurrentInjury, "status">>()
    .orderBy("name")
    .execute();
}
