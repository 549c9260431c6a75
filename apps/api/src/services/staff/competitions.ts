import { competitionReliability } from "@brierly/analysis/reliability";
import { unique } from "@brierly/shared/collections";
import { ApiError } from "@brierly/shared/errors";
import type { ParsedInput, RouteAnswer } from "@brierly/shared/route";
import type {
  CompetitionSettings,
  ManagedCompetition,
  RatedCompetition,
  staffCompetitionRoutes,
} from "@brierly/shared/routes/staff-competitions";
import type { CompetitionEdit, Deduction } from "@brierly/shared/schemas/data-edits";
import { nameField } from "@brierly/shared/schemas/feed-fields";
import { idField } from "@brierly/shared/schemas/fields";
import { z } from "zod";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import {
  claimCompetitionName,
  findManagedCompetition,
  listDeductions,
  listEntrants,
  listManagedCompetitions,
  listSeasonNames,
  saveDeduction,
  updateCompetition,
} from "../../repositories/competition-settings";
import { loadRecord, recordKeyOf } from "../../repositories/scored-forecasts";
import { lockCompetitions, lockSports } from "../../repositories/write-locks";
import { decodeCursor, pageOf } from "../paging";
import { announceCompetitionChange } from "../sports-data/staff-edits";
import { audited, type Actor } from "./audit";

type ListRoute = typeof staffCompetitionRoutes.list;

const positionSchema = z.tuple([nameField, idField]);

function recordKey({ id, sportId, tour }: ManagedCompetition): string {
  return recordKeyOf({ sportId, competitionId: id, tour: tour ?? undefined });
}

async function rate(db: Database, competitions: ManagedCompetition[]): Promise<RatedCompetition[]> {
  const ratings = new Map<string, Pick<RatedCompetition, "reliability" | "forecasts">>();
  for (const key of unique(competitions.map(recordKey))) {
    const record = await loadRecord(db, key);
    ratings.set(key, { reliability: competitionReliability(record), forecasts: record.length });
  }
  return competitions.map((competition) => ({
    ...competition,
    reliability: 0,
    forecasts: 0,
    ...ratings.get(recordKey(competition)),
  }));
}

export async function listRatedCompetitions(
  { db }: Storage,
  { text, cursor, limit }: ParsedInput<ListRoute>["query"],
): Promise<RouteAnswer<ListRoute>> {
  const found = await listManagedCompetitions(
    db,
    text,
    decodeCursor(positionSchema, cursor),
    limit + 1,
  );
  const { rows, nextCursor } = pageOf(found, limit, ({ name, id }) => [name, id]);
  return { competitions: await rate(db, rows), nextCursor };
}

async function requireCompetition(db: Database, id: string): Promise<ManagedCompetition> {
  const competition = await findManagedCompetition(db, id);
  if (!competition) throw new ApiError("not_found", "There is no such competition.");
  return competition;
}

async function lockCompetition(db: Database, id: string): Promise<ManagedCompetition> {
  const competition = await requireCompetition(db, id);
  await lockSports(db, [competition.sportId], "shared");
  await lockCompetitions(db, [id], []);
  return competition;
}

export async function readCompetitionSettings(
  { db }: Storage,
  id: string,
): Promise<CompetitionSettings> {
  return {
    competition: await requireCompetition(db, id),
    seasons: await listSeasonNames(db, id),
    teams: await listEntrants(db, id),
    deductions: await listDeductions(db, id),
  };
}

function describeSettings({ name, timezone, tablePoints }: CompetitionEdit): string {
  const points = Object.entries(tablePoints ?? {}).map(([result, earned]) => `${result} ${earned}`);
  return [name, timezone ?? "no time zone", points.join(", ") || "the usual points"].join("; ");
}

export async function editCompetition(
  storage: Storage,
  staff: Actor,
  id: string,
  edit: CompetitionEdit,
): Promise<void> {
  await audited(storage, staff, async (transaction) => {
    const { db } = transaction;
    const before = await lockCompetition(db, id);
    if (edit.name !== before.name && !(await claimCompetitionName(db, before, edit.name))) {
      throw new ApiError("conflict", `"${edit.name}" is a name of another competition.`);
    }
    await updateCompetition(db, id, edit);
    await announceCompetitionChange(transaction, id);
    return {
      action: "competition.edit",
      subjectId: id,
      detail: `${before.name}: ${describeSettings(edit)}`,
    };
  });
}

export async function deductPoints(
  storage: Storage,
  staff: Actor,
  id: string,
  deduction: Deduction,
): Promise<void> {
  const { season, teamId, points } = deduction;
  await audited(storage, staff, async (transaction) => {
    const { name } = await lockCompetition(transaction.db, id);
    const { seasons, teams } = await readCompetitionSettings(transaction, id);
    const team = teams.find((entrant) => entrant.id === teamId);
    if (!team) throw new ApiError("invalid_request", `That team does not play in ${name}.`);
    if (points > 0 && !seasons.includes(season)) {
      throw new ApiError("invalid_request", `${name} has no season "${season}".`);
    }

    await saveDeduction(transaction.db, id, deduction);
    await announceCompetitionChange(transaction, id);
    return {
      action: "competition.deduct",
      subjectId: id,
      detail: `${name} ${season}: ${team.name} loses ${points}`,
    };
  });
}
