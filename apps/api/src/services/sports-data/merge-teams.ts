import type { EventRecord } from "@brierly/importers/resolution/events/event-record";
import {
  joinEvents,
  joinSquads,
  withMovedIds,
  type Moves,
} from "@brierly/importers/resolution/merging";
import { Directory } from "@brierly/importers/resolution/names/directory";
import type { Entity } from "@brierly/importers/resolution/names/entity";
import { joinPools } from "@brierly/importers/resolution/pools";
import { indexById } from "@brierly/shared/collections";
import { ApiError } from "@brierly/shared/errors";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import { storedCatalogue } from "../../repositories/catalogue";
import { movePools, saveMemberships } from "../../repositories/catalogue-writes";
import {
  findAnalysedIds,
  findEventsOfTeam,
  moveAliasScope,
  replaceRows,
} from "../../repositories/merges";
import { lockSports } from "../../repositories/write-locks";
import { reactions } from "../changes/reactions";
import { Aftermath } from "../writer/aftermath";
import { inWriteTransaction } from "../writer/transaction";
import { writeEvents } from "../writer/write-events";
import { writeInjuries } from "../writer/write-injuries";

export interface TeamMerge {
  keptId: string;
  removedId: string;
}

export interface MergeOutcome {
  /** Events that passed to the kept team. */
  movedEvents: number;
  /** Matches that both teams had, which are now one event each. */
  joinedEvents: number;
}

interface Pair {
  kept: Entity;
  removed: Entity;
  directory: Directory;
}

async function loadPair(db: Database, { keptId, removedId }: TeamMerge): Promise<Pair> {
  const directory = new Directory(storedCatalogue(db));
  await directory.loadIds([keptId, removedId]);
  const [kept, removed] = [directory.find(keptId), directory.find(removedId)];
  if (kept?.kind !== "team" || removed?.kind !== "team") {
    throw new ApiError("not_found", "There is no such team.");
  }
  if (kept === removed || kept.sportId !== removed.sportId) {
    throw new ApiError("invalid_request", "Choose two different teams of one sport.");
  }
  return { kept, removed, directory };
}

function requireStrangers({ kept, removed }: Pair, eventsOfRemoved: EventRecord[]): void {
  const meeting = eventsOfRemoved.find(
    ({ homeId, awayId }) => homeId === kept.id || awayId === kept.id,
  );
  if (meeting) {
    throw new ApiError(
      "conflict",
      `${kept.name} and ${removed.name} play each other on ${meeting.date}, so they are two teams.`,
    );
  }
}

async function mergeParticipants(db: Database, { kept, removed, directory }: Pair): Promise<Moves> {
  const { catalogue } = directory;
  const moves = joinSquads(
    await catalogue.playersOf([kept.id]),
    await catalogue.playersOf([removed.id]),
  );
  moves.set(removed.id, kept.id);
  await moveAliasScope(db, removed.id, kept.id);
  await replaceRows(db, "participants", moves);
  return moves;
}

/** Answers with the pools that were absorbed. */
async function mergeCompetitions(db: Database, { kept, removed, directory }: Pair): Promise<Moves> {
  const later = [...removed.memberships].filter(
    ([id, lastDay]) => lastDay > (kept.memberships.get(id) ?? ""),
  );
  for (const [id, lastDay] of later) kept.memberships.set(id, lastDay);
  await saveMemberships(
    db,
    later.map(([competitionId, lastDay]) => ({ teamId: kept.id, competitionId, lastDay })),
  );

  const absorbedPools = await joinPools(directory, [kept]);
  await movePools(db, absorbedPools);
  return absorbedPools;
}

async function merge(aftermath: Aftermath, pair: Pair): Promise<MergeOutcome> {
  const { db } = aftermath.context;
  const { kept, removed, directory } = pair;
  const ofKept = await findEventsOfTeam(db, kept.id);
  const ofRemoved = await findEventsOfTeam(db, removed.id);
  requireStrangers(pair, ofRemoved);

  const participantMoves = await mergeParticipants(db, pair);
  const absorbedPools = await mergeCompetitions(db, pair);

  const renamed = (events: EventRecord[]): EventRecord[] =>
    events.map((event) => withMovedIds(event, participantMoves));
  const analysedIds = await findAnalysedIds(
    db,
    ofRemoved.map((event) => event.id),
  );
  const { events, moves } = joinEvents(renamed(ofKept), renamed(ofRemoved), analysedIds);
  await replaceRows(db, "events", moves);
  const stored = indexById([...ofKept, ...ofRemoved]);
  await writeEvents(
    aftermath,
    directory,
    events.map((after) => ({ before: stored.get(after.id) ?? null, after, heeded: false })),
  );

  aftermath.reviewInjuriesOf(participantMoves.values());
  await writeInjuries(aftermath, []);
  await aftermath.teamsMerged({
    sportId: kept.sportId,
    keptTeamId: kept.id,
    removedTeamId: removed.id,
    events: moves,
  });
  const [firstDay = null] = events.map((event) => event.date).sort();
  await aftermath.touch({ teamIds: [kept.id] }, firstDay);
  await aftermath.finish(absorbedPools);
  return { movedEvents: ofRemoved.length - moves.size, joinedEvents: moves.size };
}

/** Makes two teams, or two tennis players, one. The removed one's names, ids and links lead to it. */
export function mergeTeams({ db, clock }: Storage, teams: TeamMerge): Promise<MergeOutcome> {
  return inWriteTransaction(db, async (transaction) => {
    const { kept } = await loadPair(transaction, teams);
    await lockSports(transaction, [kept.sportId], "alone");
    const aftermath = new Aftermath(
      { db: transaction, now: clock.now(), channel: "staff" },
      reactions,
    );
    // Another writer may have changed either team while this one waited for the lock.
    return merge(aftermath, await loadPair(transaction, teams));
  });
}
