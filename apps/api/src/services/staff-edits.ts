import { randomUUID } from "node:crypto";

import { STAFF_SOURCE } from "@brierly/importers/resolution/channel";
import { hasStarted, type EventRecord } from "@brierly/importers/resolution/events/event-record";
import type { Decision } from "@brierly/importers/resolution/names/decisions";
import { isIndividual, type EntityKind } from "@brierly/importers/resolution/names/entity";
import { ImportRefusedError } from "@brierly/importers/resolution/refusal";
import { ApiError } from "@brierly/shared/errors";
import type { SideDetails } from "@brierly/shared/records/match";
import type {
  SourceBatch,
  SourceInjury,
  SourceMatch,
  SourceName,
} from "@brierly/shared/records/source";
import { keepRedCardsUpTo } from "@brierly/shared/rules/red-cards";
import type { ImportReport } from "@brierly/shared/schemas/import-report";
import type { SportId } from "@brierly/shared/sports";

import type { Storage } from "../dependencies";
import { findEventRecords } from "../repositories/event-records";
import { lockCompetitions, lockSports } from "../repositories/write-locks";
import { reactions } from "./changes/reactions";
import { Aftermath } from "./writer/aftermath";
import { inWriteTransaction } from "./writer/transaction";
import { writeBatch } from "./writer/write-records";

/** Picked from a list, or typed. `isNew` says that a name which looks like a known one is not. */
export type Named = { id: string } | { name: string; isNew?: boolean };

/** An instant, or a day with a local time if one is known. */
type Start = Pick<SourceMatch, "startsAt" | "date" | "time" | "timezone">;

export interface NewFixture
  extends Start, Pick<SourceMatch, "season" | "round" | "gameNumber" | "neutral"> {
  sportId: SportId;
  competition: Named;
  home: Named;
  away: Named;
}

type SideEdit = Pick<SideDetails, "regulationScore" | "periodScores" | "stats">;

/** Whatever is left out stays as it is, except that a status or a score restates how play ended. */
export interface EventEdit
  extends Start, Partial<Pick<SourceMatch, "status" | "clock" | "ending" | "winner">> {
  scoreHome?: number;
  scoreAway?: number;
  home?: SideEdit;
  away?: SideEdit;
}

export interface InjuryEdit extends Pick<SourceInjury, "sportId" | "status" | "reason" | "date"> {
  player: Named;
  /** Left out in tennis. */
  teamId?: string;
}

const staff = { source: STAFF_SOURCE, origin: { file: "The form", row: 1 } };

function toName(named: Named): SourceName {
  return "id" in named ? { name: named.id, sourceId: named.id } : { name: named.name };
}

function decisionsOn(sportId: SportId, kind: EntityKind, ...names: Named[]): Decision[] {
  return names.flatMap((named) =>
    "name" in named && named.isNew
      ? { origin: staff.origin, sportId, kind, name: named.name, sameAs: null }
      : [],
  );
}

async function writeAsStaff(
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
    ...staff,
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

function keepingEnding({ details }: EventRecord, edit: EventEdit): EventEdit {
  const statesResult = (edit.status ?? edit.scoreHome ?? edit.scoreAway) !== undefined;
  if (statesResult) return edit;
  return {
    ending: details.ending,
    winner: details.winner,
    ...edit,
    home: {
      ...edit.home,
      regulationScore: edit.home?.regulationScore ?? details.home?.regulationScore,
    },
    away: {
      ...edit.away,
      regulationScore: edit.away?.regulationScore ?? details.away?.regulationScore,
    },
  };
}

/** A count below the red cards that were reported one by one takes back the latest of those. */
function incidentsAfter({ details }: EventRecord, edit: EventEdit): SourceMatch["incidents"] {
  const counts = { home: edit.home?.stats?.redCards, away: edit.away?.stats?.redCards };
  const reported = details.incidents ?? [];
  const standing = keepRedCardsUpTo(reported, counts);
  if (standing.length === reported.length) return undefined;
  return standing.map(({ player, assist, ...incident }) => ({
    ...incident,
    player: player === undefined ? undefined : toName({ id: player }),
    assist: assist === undefined ? undefined : toName({ id: assist }),
  }));
}

function editedMatch(
  event: EventRecord,
  { scoreHome, scoreAway, ...edit }: EventEdit,
): SourceMatch {
  const status = edit.status ?? event.status;
  const score = {
    scoreHome: scoreHome ?? event.scoreHome,
    scoreAway: scoreAway ?? event.scoreAway,
  };
  if (hasStarted({ status }) && (score.scoreHome === null || score.scoreAway === null)) {
    throw new ApiError("invalid_request", `A ${status} event needs both scores.`);
  }
  if (!hasStarted({ status }) && (scoreHome !== undefined || scoreAway !== undefined)) {
    throw new ApiError("invalid_request", `A ${status} event cannot have a score.`);
  }

  const keptStart = edit.startsAt ? {} : { date: edit.date ?? event.date };
  return {
    ...edit,
    ...keptStart,
    ...staff,
    status,
    ref: event.id,
    incidents: incidentsAfter(event, edit),
    sportId: event.sportId,
    competition: toName({ id: event.competitionId }),
    home: { ...toName({ id: event.homeId }), ...edit.home, score: score.scoreHome },
    away: { ...toName({ id: event.awayId }), ...edit.away, score: score.scoreAway },
  };
}

async function requireEvent({ db }: Storage, eventId: string): Promise<EventRecord> {
  const [event] = await findEventRecords(db, [eventId]);
  if (!event) throw new ApiError("not_found", "There is no such event.");
  return event;
}

/** Reschedules, postpones or cancels an event, or sets its live score or its result. */
export async function editEvent(
  { db, clock }: Storage,
  eventId: string,
  edit: EventEdit,
): Promise<void> {
  await inWriteTransaction(db, async (transaction) => {
    const storage = { db: transaction, clock };
    const { sportId, competitionId } = await requireEvent(storage, eventId);
    await lockSports(transaction, [sportId], "shared");
    await lockCompetitions(transaction, [competitionId], []);
    // What the edit leaves out is taken from the event, so it is read again under the lock.
    const event = await requireEvent(storage, eventId);
    const match = editedMatch(event, keepingEnding(event, edit));
    await writeAsStaff(storage, { matches: [match] });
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
  const injury = { ...report, ...staff, player: toName(player), team };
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
