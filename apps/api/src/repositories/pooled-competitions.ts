import type { SportId } from "@brierly/shared/sports";

import { anyOf } from "../database/bulk";
import type { Database } from "../database/schema";

export interface PooledCompetition {
  id: string;
  poolId: string;
  sportId: SportId;
}

/** The pools of some competitions, of those in which some teams play, and of whole sports. */
export async function findPooledCompetitions(
  db: Database,
  { ids, teamIds, sportIds }: { ids: string[]; teamIds: string[]; sportIds: SportId[] },
): Promise<PooledCompetition[]> {
  if (ids.length + teamIds.length + sportIds.length === 0) return [];
  const competitions = db.selectFrom("competitions").select(["id", "poolId", "sportId"]);
  const ofTeams = db
    .selectFrom("competitionTeams")
    .select("competitionId")
    .where("teamId", "=", anyOf(teamIds));
  return competitions
    .where("id", "=", anyOf(ids))
    .union(competitions.where("id", "in", ofTeams))
    .$if(sportIds.length > 0, (query) =>
      query.union(competitions.where("sportId", "=", anyOf(sportIds))),
    )
    .orderBy("poolId")
    .execute();
}
