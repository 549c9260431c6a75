import type { Subject } from "@brierly/shared/schemas/subject";
import { sql } from "kysely";

import type { Database } from "../database/schema";

/** The league that the row of `participants` in scope plays in, or last played in. */
export const leagueOfTeam = sql`
  select competitions.id, competitions.name
  from competition_teams join competitions on competitions.id = competition_id
  where competition_teams.team_id = participants.id and competitions.kind = 'league'
  order by last_day desc, competitions.id limit 1
`;

const latestRank = sql`
  select rank::int from (
    (select date, details #>> '{home,rank}' as rank from events
      where home_id = participants.id and status = 'finished' order by date desc limit 1)
    union all
    (select date, details #>> '{away,rank}' from events
      where away_id = participants.id and status = 'finished' order by date desc limit 1)
    order by date desc limit 1
  ) latest
`;

/** In the order of the ids. The id of a merged team or player gives the one that was kept. */
export async function findSubjects(db: Database, ids: readonly string[]): Promise<Subject[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<Subject>`
    select subject.*
    from unnest(${ids}::uuid[]) with ordinality as wanted (old_id, place)
    left join redirects using (old_id)
    cross join lateral (
      select id, kind, name, sport_id, position,
        case kind
          when 'team' then (select name from (${leagueOfTeam}) league)
          else (select team.name from participants team where team.id = participants.team_id)
        end as affiliation,
        case when kind = 'player' and team_id is null then (${latestRank}) end as rank
      from participants where id = coalesce(new_id, old_id)
      union all
      select id, 'competition', name, sport_id, null, tour, null from competitions where id = old_id
      limit 1
    ) subject
    order by place
  `.execute(db);
  return rows;
}
