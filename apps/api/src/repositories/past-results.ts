import { RECENT_MATCHES, YEAR_DAYS } from "@brierly/analysis/evidence";
import type { EventDetails } from "@brierly/importers/resolution/events/event-record";
import { isPlayed, type PlayedMatch } from "@brierly/models/steps";
import type { Match } from "@brierly/shared/records/match";
import type { SportId } from "@brierly/shared/sports";
import { sql, type RawBuilder } from "kysely";

import type { Database } from "../database/schema";
import { selectMatches, toMatch } from "./pool-history";

export interface Pool {
  id: string;
  sportId: SportId;
  /** The days of its first and last results; null while it has none. */
  firstDay: string | null;
  lastDay: string | null;
}

type MatchQuery = ReturnType<typeof selectMatches>;

const wasPlayed = sql`status = 'finished' and ending is distinct from 'walkover'`;

/** Nothing for a pool that has become part of another. */
export async function findPool(db: Database, poolId: string): Promise<Pool | undefined> {
  const results = sql`from events where competition_id = competitions.id and ${wasPlayed}`;
  const { rows } = await sql<Pool>`
    select pool_id as id, sport_id,
      min((select date ${results} order by date limit 1)) as first_day,
      max((select date ${results} order by date desc limit 1)) as last_day
    from competitions
    where pool_id = ${poolId}
    group by pool_id, sport_id
  `.execute(db);
  return rows[0];
}

/** The competitions whose results were written most lately come first. */
export async function orderByLatestResult(
  db: Database,
  competitionIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ wanted: string }>`
    select wanted from unnest(${competitionIds}::uuid[]) as wanted
    order by (
      select updated_at from events where competition_id = wanted and ${wasPlayed}
      order by date desc, updated_at desc limit 1
    ) desc nulls last
  `.execute(db);
  return rows.map(({ wanted }) => wanted);
}

function selectByIds(db: Database, selectIds: RawBuilder<unknown>): MatchQuery {
  return selectMatches(db).where("events.id", "=", sql<string>`any(array(${selectIds}))`);
}

/** The players' lines are most of a match's size. */
async function loadWithoutPlayers(db: Database, matches: MatchQuery): Promise<PlayedMatch[]> {
  const rows = await db
    .selectFrom(matches.as("matches"))
    .select(["id", "sportId", "competitionId", "competitionKind", "tour", "season", "round"])
    .select(["date", "status", "homeId", "awayId", "scoreHome", "scoreAway"])
    .select(sql<EventDetails>`details #- '{home,players}' #- '{away,players}'`.as("details"))
    .execute();
  return rows.map(toMatch).filter(isPlayed);
}

function selectLatestResults(db: Database, sideIds: readonly string[], count: number): MatchQuery {
  const newest = sql`order by date desc, id desc`;
  const latestIds = sql`
    select distinct latest.id
    from unnest(${sideIds}::uuid[]) as side (side_id) cross join lateral (
      select id, max(date) over () - date as age, row_number() over (${newest}) as place
      from (
        (select id, date from events where home_id = side_id and ${wasPlayed} ${newest} limit ${count})
        union all
        (select id, date from events where away_id = side_id and ${wasPlayed} ${newest} limit ${count})
        ${newest} limit ${count}
      ) own
    ) latest
    where place <= ${RECENT_MATCHES} or age < ${YEAR_DAYS}
  `;
  return selectByIds(db, latestIds);
}

/** Each side's latest results, in no order. Past the last ten, only its last year of play counts. */
export async function loadLatestResults(
  db: Database,
  sideIds: readonly string[],
  count: number,
): Promise<PlayedMatch[]> {
  const rows = await selectLatestResults(db, sideIds, count).execute();
  return rows.map(toMatch).filter(isPlayed);
}

/** The same for one side, without players. */
export function loadLatestScores(
  db: Database,
  sideId: string,
  count: number,
): Promise<PlayedMatch[]> {
  return loadWithoutPlayers(db, selectLatestResults(db, [sideId], count));
}

/** Every result between the two sides of each fixture, in no order and without players. */
export function loadMeetings(db: Database, fixtures: readonly Match[]): Promise<PlayedMatch[]> {
  const hosts = fixtures.flatMap(({ home, away }) => [home.id, away.id]);
  const visitors = fixtures.flatMap(({ home, away }) => [away.id, home.id]);
  const meetingIds = sql`
    select unnest(array(select id from events where home_id = host and away_id = visitor))
    from unnest(${hosts}::uuid[], ${visitors}::uuid[]) as pairing (host, visitor)
    group by host, visitor
  `;
  return loadWithoutPlayers(db, selectByIds(db, meetingIds));
}

/** A competition's results from a day on, in no order and without players. */
export function loadResultsSince(
  db: Database,
  competitionId: string,
  day: string,
): Promise<PlayedMatch[]> {
  const results = selectMatches(db)
    .where("events.competitionId", "=", competitionId)
    .where("events.date", ">=", day)
    .where("events.status", "=", "finished");
  return loadWithoutPlayers(db, results);
}
