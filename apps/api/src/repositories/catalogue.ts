import { dayOfNumber } from "@brierly/importers/resolution/day-numbers";
import { MOST_LOOKALIKES } from "@brierly/importers/resolution/duplicates/words";
import type { Catalogue, Entity, Meeting } from "@brierly/importers/resolution/names/entity";
import { indexById, unique } from "@brierly/shared/collections";
import { isIndividual } from "@brierly/shared/sports";
import { sql } from "kysely";

import { anyOf } from "../database/bulk";
import type { Database, Tables } from "../database/schema";

function storedEntity({
  id,
  sportId,
  name,
  kind,
}: Pick<Entity, "id" | "sportId" | "name" | "kind">): Entity {
  return { id, sportId, kind, name, stored: true, aliases: [], memberships: new Map() };
}

function fromCompetition(row: Tables["competitions"]): Entity {
  const { kind, tour, timezone, poolId } = row;
  return {
    ...storedEntity({ ...row, kind: "competition" }),
    competition: { kind, poolId, tour: tour ?? undefined, timezone: timezone ?? undefined },
  };
}

function fromParticipant(row: Tables["participants"]): Entity {
  if (row.kind === "team" || isIndividual(row.sportId)) {
    return storedEntity({ ...row, kind: "team" });
  }
  const { teamId, position, seenOn } = row;
  return {
    ...storedEntity(row),
    player: {
      teamId: teamId ?? undefined,
      position: position ?? undefined,
      seenOn: seenOn ?? undefined,
    },
  };
}

async function loadEntities(db: Database, ids: string[]): Promise<Entity[]> {
  if (ids.length === 0) return [];
  const wanted = anyOf(unique(ids));
  const competitions = await db
    .selectFrom("competitions")
    .selectAll()
    .where("id", "=", wanted)
    .execute();
  const participants = await db
    .selectFrom("participants")
    .selectAll()
    .where("id", "=", wanted)
    .execute();
  const aliases = await db
    .selectFrom("aliases")
    .selectAll()
    .where("entityId", "=", wanted)
    .execute();
  const memberships = await db
    .selectFrom("competitionTeams")
    .selectAll()
    .where("teamId", "=", wanted)
    .execute();

  const entities = [...competitions.map(fromCompetition), ...participants.map(fromParticipant)];
  const byId = indexById(entities);
  for (const { entityId, ...alias } of aliases) byId.get(entityId)?.aliases.push(alias);
  for (const { teamId, competitionId, lastDay } of memberships) {
    byId.get(teamId)?.memberships.set(competitionId, lastDay);
  }
  return entities;
}

async function idsByAlias(
  db: Database,
  column: "key" | "scope",
  values: string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom("aliases")
    .select("entityId")
    .where(column, "=", anyOf(values))
    .where(column, "<>", "")
    .execute();
  return rows.map((row) => row.entityId);
}

async function idsByStem(db: Database, stems: string[]): Promise<string[]> {
  const { rows } = await sql<{ teamId: string }>`
    select distinct holder.team_id
    from unnest(${stems}::text[]) as wanted (stem),
      lateral (select team_id from team_stems where stem = wanted.stem limit ${MOST_LOOKALIKES}) holder
  `.execute(db);
  return rows.map((row) => row.teamId);
}

async function meetingsOn(db: Database, days: number[]): Promise<Meeting[]> {
  // Wherever a day is spent, its matches start within these hours of its midnight in UTC.
  const { rows } = await sql<Meeting>`
    select date - date '1970-01-01' as day, home_id, away_id, competition_id, source, null as file,
      case when status = 'finished' then score_home || '-' || score_away end as score
    from unnest(${days.map(dayOfNumber)}::date[]) as wanted (day)
    join events on events.date = wanted.day
      and starts_at >= (wanted.day - interval '14 hours') at time zone 'UTC'
      and starts_at < (wanted.day + interval '36 hours') at time zone 'UTC'
  `.execute(db);
  return rows;
}

export function storedCatalogue(db: Database): Catalogue {
  return {
    withIds: (ids) => loadEntities(db, ids),
    withKeys: async (keys) => loadEntities(db, await idsByAlias(db, "key", keys)),
    playersOf: async (teamIds) => loadEntities(db, await idsByAlias(db, "scope", teamIds)),
    teamsWithStems: async (stems) => loadEntities(db, await idsByStem(db, stems)),
    meetingsOn: (days) => meetingsOn(db, days),
  };
}
