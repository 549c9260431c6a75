import type {
  EventStatus,
  MatchClock,
  MatchDetails,
  SideDetails,
} from "@brierly/shared/records/match";
import type { Origin } from "@brierly/shared/records/source";
import type { SportId } from "@brierly/shared/sports";
import { dequal } from "dequal/lite";

import type { Channel } from "../channel";

export interface EventDetails extends MatchDetails {
  home?: SideDetails;
  away?: SideDetails;
}

/** What is known of a match, with its names resolved. */
export interface EventFacts {
  sportId: SportId;
  competitionId: string;
  homeId: string;
  awayId: string;
  date: string;
  /** An ISO instant; null while the time is not confirmed. */
  startsAt: string | null;
  gameNumber: number | null;
  season: string | null;
  round: string | null;
  status: EventStatus;
  scoreHome: number | null;
  scoreAway: number | null;
  clock: MatchClock | null;
  details: EventDetails;
}

export interface EventState extends EventFacts {
  id: string;
}

/** An event with what the rules of precedence need to know of its past. */
export interface EventRecord extends EventState {
  /** The source that first gave it. */
  source: string;
  /** Each source's id for it. */
  refs: Record<string, string>;
  /** Who last set its status, start or score. */
  setBy: Channel;
  /** For each part that the feed has stated, the feed's own time of that update. */
  stamps: Record<string, string> | null;
}

/** What one record says of a match. */
export interface EventUpdate extends Omit<EventFacts, "competitionId"> {
  /** Null on a record that only adds details to a match given elsewhere. */
  competitionId: string | null;
  origin: Origin;
  source: string;
  ref?: string;
  reportedAt?: string;
}

type Scored = Pick<EventFacts, "scoreHome" | "scoreAway">;

export function hasStarted({ status }: Pick<EventFacts, "status">): boolean {
  return status === "live" || status === "finished";
}

export function hasSameScore(first: Scored, second: Scored): boolean {
  return first.scoreHome === second.scoreHome && first.scoreAway === second.scoreAway;
}

/** Bookkeeping aside, the two say the same of the match. */
export function hasSameFacts(first: EventRecord, second: EventRecord): boolean {
  const { refs, setBy, stamps } = first;
  return dequal(first, { ...second, refs, setBy, stamps });
}

export function isSameRecord(first: EventRecord | null, second: EventRecord): boolean {
  return dequal(first, second);
}

export function describeScore({ scoreHome, scoreAway }: Scored): string {
  return `${scoreHome ?? 0}–${scoreAway ?? 0}`;
}
