import { STAFF_SOURCE, type Channel } from "../channel";
import { hasSameScore, hasStarted, type EventRecord, type EventUpdate } from "./event-record";
import { mergeDetails, type Lapse } from "./merge-details";
import { isOutdated, objectionTo, type Arrival } from "./objections";
import { PartMerger } from "./part-merger";

export interface Applied {
  event: EventRecord;
  /** What the record says against the stored event, which stands. */
  conflict?: string;
  /** The feed had already reported something newer. */
  outdated?: boolean;
}

type Start = Pick<EventRecord, "date" | "startsAt">;
type Progress = Pick<EventRecord, "scoreHome" | "scoreAway" | "clock">;

function refsOf({ source, ref }: EventUpdate): EventRecord["refs"] {
  return ref === undefined || source === STAFF_SOURCE ? {} : { [source]: ref };
}

export function newEvent(
  update: EventUpdate,
  id: string,
  competitionId: string,
  setBy: Channel,
): EventRecord {
  return {
    id,
    sportId: update.sportId,
    competitionId,
    homeId: update.homeId,
    awayId: update.awayId,
    date: update.date,
    startsAt: update.startsAt,
    gameNumber: update.gameNumber,
    season: update.season,
    round: update.round,
    status: update.status,
    scoreHome: update.scoreHome,
    scoreAway: update.scoreAway,
    clock: update.clock,
    details: update.details,
    source: update.source,
    refs: refsOf(update),
    setBy,
    stamps: null,
  };
}

function startAfter(stored: Start, update: Start, keepsStored: boolean): Start {
  const [first, second] = keepsStored ? [stored, update] : [update, stored];
  const sameInstant = update.startsAt !== null && update.startsAt === stored.startsAt;
  return {
    date: sameInstant ? stored.date : first.date,
    startsAt: first.startsAt ?? (first.date === second.date ? second.startsAt : null),
  };
}

function lapseOf(stored: EventRecord, update: EventUpdate, channel: Channel): Lapse {
  if (!hasStarted(update)) return channel === "feed" || hasStarted(stored) ? "play" : "nothing";
  if (channel === "feed") return "ending";
  const isCorrection =
    stored.status === "finished" && update.scoreHome !== null && !hasSameScore(stored, update);
  if (isCorrection) return "result";
  return channel === "staff" ? "ending" : "nothing";
}

function progressAfter(merger: PartMerger, stored: Progress, update: EventUpdate): Progress {
  const withdrawn: (keyof Progress)[] = update.status === "live" ? [] : ["clock"];
  if (!hasStarted(update)) withdrawn.push("scoreHome", "scoreAway");
  const [known, given] = [stored, update].map(({ scoreHome, scoreAway, clock }) => ({
    scoreHome,
    scoreAway,
    clock,
  }));
  const merged = merger.pickFields<Progress>("", known, given, withdrawn);
  return { scoreHome: null, scoreAway: null, clock: null, ...merged };
}

function merge(
  stored: EventRecord,
  update: EventUpdate,
  { channel, repeated }: Arrival,
): EventRecord {
  const sameStatus = update.status === stored.status;
  const isSettledByStaff = stored.setBy === "staff" && stored.status === "finished";
  const isSecondRow = repeated && channel === "file" && !update.reportedAt;
  const fillsOnly = sameStatus && (isSecondRow || (isSettledByStaff && channel !== "staff"));
  const merger = new PartMerger(stored.stamps, update.reportedAt, fillsOnly);

  // Sources label and date the same match in their own ways. The first one's way stands.
  const isOwner = update.source === stored.source;
  const label = <Value>(part: string, known: Value, given: Value | null): Value =>
    isOwner || known === null ? merger.pick(part, known, given) : known;
  const keepsStart = fillsOnly || (channel === "file" && !isOwner && hasStarted(stored));
  // The feed can take back a time of its own by sending the day alone.
  const knownStart = channel === "feed" && isOwner ? { date: stored.date, startsAt: null } : stored;
  const start = merger.isNewest("status") ? startAfter(knownStart, update, keepsStart) : {};
  const lapse = fillsOnly ? "nothing" : lapseOf(stored, update, channel);

  const event: EventRecord = {
    ...stored,
    ...start,
    ...progressAfter(merger, stored, update),
    status: merger.pick("status", stored.status, update.status),
    competitionId: label("competition", stored.competitionId, update.competitionId),
    gameNumber: label("gameNumber", stored.gameNumber, update.gameNumber),
    season: label("season", stored.season, update.season),
    round: label("round", stored.round, update.round),
    details: mergeDetails(merger, stored.details, update.details, lapse),
    stamps: merger.stamps,
  };
  const movedOn =
    event.status !== stored.status || event.date !== stored.date || !hasSameScore(event, stored);
  return movedOn || channel === "staff" ? { ...event, setBy: channel } : event;
}

/** The stored event once an update has had its say, by the rules of precedence. */
export function applyUpdate(known: EventRecord, update: EventUpdate, arrival: Arrival): Applied {
  if (update.homeId !== known.homeId || update.awayId !== known.awayId) {
    return { event: known, conflict: `its id belongs to another pairing on ${known.date}` };
  }

  const stored = { ...known, refs: { ...refsOf(update), ...known.refs } };
  if (update.competitionId === null) {
    const merger = new PartMerger(null, undefined, stored.setBy === "staff");
    const details = mergeDetails(merger, stored.details, update.details, "nothing");
    return { event: { ...stored, details } };
  }

  if (isOutdated(stored, update, arrival.channel)) {
    // It can still supply a part that no newer update has stated, as it would have in order.
    const isOlder = update.reportedAt && update.reportedAt < (stored.stamps?.status ?? "");
    const fillsGaps = isOlder && stored.setBy === arrival.channel;
    return { event: fillsGaps ? merge(stored, update, arrival) : stored, outdated: true };
  }

  const objection = objectionTo(stored, update, arrival);
  if (objection) return { event: stored, conflict: objection };

  const event = merge(stored, update, arrival);
  const lacksKnownTime =
    arrival.channel === "file" &&
    update.status === "scheduled" &&
    !update.startsAt &&
    event.startsAt;
  if (!lacksKnownTime) return { event };
  return { event, conflict: `it has no time here, but starts at ${event.startsAt}` };
}
