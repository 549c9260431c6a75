import { randomUUID } from "node:crypto";

import { STAFF_SOURCE } from "@brierly/importers/resolution/channel";
import type { Decision } from "@brierly/importers/resolution/names/decisions";
import type { EntityKind } from "@brierly/importers/resolution/names/entity";
import { ImportRefusedError } from "@brierly/importers/resolution/refusal";
import { ApiError } from "@brierly/shared/errors";
import type {
  SourceBatch,
  SourceInjury,
  SourceMatch,
  SourceName,
} from "@brierly/shared/records/source";
import type { ImportReport } from "@brierly/shared/schemas/import-report";
import { isIndividual, type SportId } from "@brierly/shared/sports";

import type { Storage } from "../../dependencies";
import { reactions } from "../changes/reactions";
import { Aftermath } from "../writer/aftermath";
import { inWriteTransaction } from "../writer/transaction";
import { writeBatch } from "../writer/write-records";

/** Picked from a list, or typed. `isNew` says that a name which looks like a known one is not. */
export type Named = { id: string } | { name: string; isNew?: boolean };

/** An instant, or a day with a local time if one is known. */
export type Start = Pick<SourceMatch, "startsAt" | "date" | "time" | "timezone">;

export interface NewFixture
  extends Start, Pick<SourceMatch, "season" | "round" | "gameNumber" | "neutral"> {
  sportId: SportId;
  competition: Named;
  home: Named;
  away: Named;
}

export interface InjuryEdit extends Pick<SourceInjury, "sportId" | "status" | "reason" | "date"> {
  player: Named;
  /** Left out in tennis. */
  teamId?: string;
}

export const byStaff = { source: STAFF_SOURCE, origin: { file: "The form", row: 1 } };

export function toName(named: Named): SourceName {
  return "id" in named ? { name: named.id, sourceId: named.id } : { name: named.name };
}

function decisionsOn(sportId: SportId, kind: EntityKind, ...names: Named[]): Decision[] {
  return names.flatMap((named) =>
    "name" in named && named.isNew
      ? { origin: byStaff.origin, sportId, kind, name: named.name, sameAs: null }
      : [],
  );
}

export async function writeAsStaff(
  storage: Storage,
  batch: Partial<SourceBatch>,
  decisions: Decision[] = [],
): Promise<ImportReport> {
  try {
    return await writeBatch(storage, batch, { channel: "staff", decisions });
  } catch (error) {
    if (!(error instanceof ImportRefusedError)) throw error;
    if (error.suggestions.length > 0) throw new ApiError("conflict", error.message);
    throw new ApiError("invalid_request", error.problems[0]?.cause ?? error.message);
  }
}

/** Answers with the new event's id. */
export function addFixture({ db, clock }: Storage, fixture: NewFixture): Promise<string> {
  const { sportId, competition, home, away } = fixture;
  const id = randomUUID();
  const match: SourceMatch = {
    ...fixture,
    ...byStaff,
    ref: id,
    status: "scheduled",
    competition: toName(competition),
    home: { ...toName(home), score: null },
    away: { ...toName(away), score: null },
  };
  const decisions = [
    ...decisionsOn(sportId, "competition", competition),
    ...decisionsOn(sportId, "team", home, away),
  ];

  return inWriteTransaction(db, async (transaction) => {
    const { added } = await writeAsStaff(
      { db: transaction, clock },
      { matches: [match] },
      decisions,
    );
    if (added === 0) throw new ApiError("conflict", "These two already meet on that day.");
    return id;
  });
}

/** Adds an injury or, with the status `cleared`, ends one. */
export async function reportInjury(
  storage: Storage,
  { player, teamId, ...report }: InjuryEdit,
): Promise<void> {
  const playsAlone = isIndividual(report.sportId);
  if (!playsAlone && !teamId) throw new ApiError("invalid_request", "Name the player's team.");
  const team = teamId ? toName({ id: teamId }) : undefined;
  const injury = { ...report, ...byStaff, player: toName(player), team };
  await writeAsStaff(
    storage,
    { injuries: [injury] },
    decisionsOn(report.sportId, playsAlone ? "team" : "player", player),
  );
}

/** Has a competition's analyses made again. Call it in the transaction that changes its settings. */
export async function announceCompetitionChange(
  { db, clock }: Storage,
  competitionId: string,
): Promise<void> {
  const aftermath = new Aftermath({ db, now: clock.now(), channel: "staff" }, reactions);
  await aftermath.touch({ ids: [competitionId] }, null);
  await aftermath.finish(new Map());
}
