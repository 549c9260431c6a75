import { hasStarted, type EventRecord } from "@brierly/importers/resolution/events/event-record";
import { ApiError } from "@brierly/shared/errors";
import type { SideDetails } from "@brierly/shared/records/match";
import type { SourceMatch } from "@brierly/shared/records/source";
import { keepRedCardsUpTo } from "@brierly/shared/rules/red-cards";

import type { Storage } from "../../dependencies";
import { findEventRecords } from "../../repositories/event-records";
import { lockCompetitions, lockSports } from "../../repositories/write-locks";
import { inWriteTransaction } from "../writer/transaction";
import { byStaff, toName, writeAsStaff, type Start } from "./staff-edits";

type SideEdit = Pick<SideDetails, "regulationScore" | "periodScores" | "stats">;

/** Whatever is left out stays as it is, except that a status or a score restates how play ended. */
export interface EventEdit
  extends Start, Partial<Pick<SourceMatch, "status" | "clock" | "ending" | "winner">> {
  scoreHome?: number;
  scoreAway?: number;
  home?: SideEdit;
  away?: SideEdit;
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
    ...byStaff,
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
