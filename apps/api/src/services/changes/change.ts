import type { Channel } from "@brierly/importers/resolution/channel";
import type { EventState } from "@brierly/importers/resolution/events/event-record";
import type { Injury } from "@brierly/shared/records/match";
import type { SportId } from "@brierly/shared/sports";

import type { Database } from "../../database/schema";

export type ChangeKind =
  /** A new fixture, or one that is back on after being called off. */
  | "scheduled"
  /** A new day or time. It comes with `scheduled` when a postponed fixture gets its new date. */
  | "rescheduled"
  /** It is now live. */
  | "started"
  /** Anything changed while it stayed live, be it only the clock or a statistic. */
  | "progressed"
  /** A side's score rose in play, or with the final whistle of an event that was live. */
  | "scored"
  | "score-removed"
  | "red-card"
  | "period-ended"
  | "finished"
  /** A result was changed or taken back. */
  | "corrected"
  | "postponed"
  | "cancelled"
  /** None of the above: statistics, scorers or labels of an event that is not live. */
  | "amended";

export interface EventChange {
  /** One update can mean several things, such as `scored` and `finished`. */
  kinds: ChangeKind[];
  /** Null for a new event. */
  before: EventState | null;
  after: EventState;
  /** Upcoming or from the last two days, as opposed to imported history. */
  recent: boolean;
}

/** A change in whether, or how badly, a player is injured now. */
export interface InjuryChange {
  kind: "injured" | "cleared";
  sportId: SportId;
  playerId: string;
  teamId: string;
  before: Injury | null;
  after: Injury | null;
  recent: boolean;
}

/** Two teams became one. Whatever referred to the removed ids has already been moved. */
export interface MergeChange {
  sportId: SportId;
  keptTeamId: string;
  removedTeamId: string;
  /** For each match that both had, the removed event's id and the kept one's. */
  events: Map<string, string>;
}

export interface PoolChange {
  poolId: string;
  sportId: SportId;
  /** The earliest day whose results, or what was known before them, changed; else null. */
  fromDay: string | null;
  /** Pools that have become part of this one. */
  absorbedPoolIds: string[];
}

export interface ChangeContext {
  /** The writer's transaction. */
  db: Database;
  now: Date;
  channel: Channel;
}

/** What follows from changed sports data. It happens with the change, or neither does. */
export interface Reaction {
  /** Called for a few thousand events at a time, once they are written. */
  onEvents?(context: ChangeContext, changes: EventChange[]): Promise<void>;
  onInjuries?(context: ChangeContext, changes: InjuryChange[]): Promise<void>;
  onMerge?(context: ChangeContext, merge: MergeChange): Promise<void>;
  /** Called once and last. Play that merely goes on changes no pool. */
  onPools?(context: ChangeContext, changes: PoolChange[]): Promise<void>;
}
