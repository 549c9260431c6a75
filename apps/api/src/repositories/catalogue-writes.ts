import { stemsOf } from "@brierly/importers/resolution/duplicates/words";
import type { Directory } from "@brierly/importers/resolution/names/directory";
import { everydayKind, type Entity } from "@brierly/importers/resolution/names/entity";
import type { Resolution } from "@brierly/importers/resolution/resolve-names";
import { sql } from "kysely";

import { insertRows } from "../database/bulk";
import type { Database, Tables } from "../database/schema";

function saveCompetitions(db: Database, entities: Entity[]): Promise<void> {
  const rows = entities.flatMap(({ id, sportId, name, competition }) => {
    if (!competition) return [];
    const { kind, tour, timezone, poolId } = competition;
    return { id, sportId, name, kind, tour, timezone, poolId };
  });
  return insertRows(db, "competitions", rows, { key: ["id"], update: ["timezone"] });
}

function saveParticipants(db: Database, entities: Entity[]): Promise<void> {
  const rows = entities.flatMap((entity) => {
    const kind = everydayKind(entity);
    if (kind === "competition") return [];
    const { teamId, position, seenOn } = entity.player ?? {};
    return {
      id: entity.id,
      sportId: entity.sportId,
      name: entity.name,
      kind,
      teamId,
      position,
      seenOn,
    };
  });
  // A player's row refers to a team's.
  rows.sort((first, second) => Number(first.kind === "player") - Number(second.kind === "player"));
  return insertRows(db, "participants", rows, { key: ["id"] });
}

async function saveAliases(db: Database, directory: Directory): Promise<void> {
  const added = directory.newAliases.filter(
    ({ entity }) => entity.stored || directory.changed.has(entity),
  );
  const aliases = added.map(({ entity, alias }) => ({ ...alias, entityId: entity.id }));
  await insertRows(db, "aliases", aliases, {
    key: ["key", "entityId", "source", "scope"],
    update: [],
  });

  const stems = added.flatMap(({ entity, alias }) =>
    entity.kind === "team" && alias.name !== null
      ? stemsOf(entity.sportId, alias.name).map((stem) => ({ stem, teamId: entity.id }))
      : [],
  );
  await insertRows(db, "teamStems", stems, { key: ["stem", "teamId"] });
}

/** Stores the competitions, teams, players, aliases and memberships that an import brings. */
export async function saveResolution(db: Database, resolution: Resolution): Promise<void> {
  const { directory } = resolution.identities;
  await saveCompetitions(db, [...directory.changed]);
  await saveParticipants(db, [...directory.changed]);
  await saveAliases(db, directory);
  const memberships = resolution.memberships.map(({ team, competition, lastDay }) => ({
    teamId: team.id,
    competitionId: competition.id,
    lastDay,
  }));
  await saveMemberships(db, memberships);
}

export function saveMemberships(db: Database, rows: Tables["competitionTeams"][]): Promise<void> {
  return insertRows(db, "competitionTeams", rows, { key: ["teamId", "competitionId"] });
}

/** `absorbed` maps a pool to the one that takes in its competitions. */
export async function movePools(db: Database, absorbed: Map<string, string>): Promise<void> {
  if (absorbed.size === 0) return;
  await sql`
    update competitions set pool_id = move.kept_id
    from unnest(${[...absorbed.keys()]}::uuid[], ${[...absorbed.values()]}::uuid[])
      as move (absorbed_id, kept_id)
    where pool_id = move.absorbed_id
  `.execute(db);
}
