import { STAFF_SOURCE } from "@brierly/importers/resolution/channel";
import { nameKey } from "@brierly/importers/resolution/names/entity";
import type {
  CompetitionSettings,
  ManagedCompetition,
} from "@brierly/shared/routes/staff-competitions";
import type { CompetitionEdit, Deduction } from "@brierly/shared/schemas/data-edits";
import { sql } from "kysely";

import type { Database } from "../database/schema";
import { isCalledLike } from "./staff-lookups";

const columns = ["id", "sportId", "name", "kind", "tour", "timezone", "tablePoints"] as const;

export function listManagedCompetitions(
  db: Database,
  text: string | undefined,
  after: [name: string, id: string] | undefined,
  limit: number,
): Promise<ManagedCompetition[]> {
  let query = db.selectFrom("competitions").select(columns).where(isCalledLike(text));
  if (after) query = query.where(sql<boolean>`(name, id) > (${sql.join(after)})`);
  return query.orderBy("name").orderBy("id").limit(limit).execute();
}

export function findManagedCompetition(
  db: Database,
  id: string,
): Promise<ManagedCompetition | undefined> {
  return db.selectFrom("competitions").select(columns).where("id", "=", id).executeTakeFirst();
}

export async function updateCompetition(
  db: Database,
  id: string,
  edit: CompetitionEdit,
): Promise<void> {
  await db.updateTable("competitions").set(edit).where("id", "=", id).execute();
}

/** Lets files use a competition's new name. False when the name already means another one. */
export async function claimCompetitionName(
  db: Database,
  { id, sportId, tour }: ManagedCompetition,
  name: string,
): Promise<boolean> {
  const alias = { key: nameKey({ sportId, kind: "competition" }, name), scope: tour ?? "" };
  const holders = await db
    .selectFrom("aliases")
    .select("entityId")
    .where(({ and }) => and(alias))
    .execute();
  if (holders.length > 0) return holders.some(({ entityId }) => entityId === id);
  await db
    .insertInto("aliases")
    .values({ ...alias, name, entityId: id, source: STAFF_SOURCE })
    .execute();
  return true;
}

export async function listSeasonNames(db: Database, competitionId: string): Promise<string[]> {
  const rows = await db
    .selectFrom("events")
    .select("season")
    .where("competitionId", "=", competitionId)
    .groupBy("season")
    .orderBy(({ fn }) => fn.max("date"), "desc")
    .execute();
  return rows.flatMap(({ season }) => season ?? []);
}

export function listEntrants(
  db: Database,
  competitionId: string,
): Promise<CompetitionSettings["teams"]> {
  return db
    .selectFrom("competitionTeams")
    .innerJoin("participants", "participants.id", "competitionTeams.teamId")
    .select(["id", "name"])
    .where("competitionId", "=", competitionId)
    .orderBy("name")
    .execute();
}

export function listDeductions(db: Database, competitionId: string): Promise<Deduction[]> {
  return db
    .selectFrom("pointDeductions")
    .select(["season", "teamId", "points"])
    .where("competitionId", "=", competitionId)
    .orderBy("season", "desc")
    .execute();
}

export async function saveDeduction(
  db: Database,
  competitionId: string,
  { points, ...whose }: Deduction,
): Promise<void> {
  const key = { ...whose, competitionId };
  await db
    .deleteFrom("pointDeductions")
    .where(({ and }) => and(key))
    .execute();
  if (points > 0) {
    await db
      .insertInto("pointDeductions")
      .values({ ...key, points })
      .execute();
  }
}
