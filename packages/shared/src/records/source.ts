import type { SportId } from "../sports";
import type {
  CompetitionKind,
  EventStatus,
  InjuryStatus,
  MatchClock,
  MatchDetails,
  PlayerRating,
  SideDetails,
} from "./match";

/** Where a record was read: a line of a text file, or an item's place from 1. */
export interface Origin {
  file: string;
  row: number;
}

export interface SourceName {
  name: string;
  /** The source's own id, which outranks the name. */
  sourceId?: string;
  /** What the file says, where `name` spells out a code. */
  written?: string;
  position?: string;
}

export interface SourceCompetition {
  name: string;
  sourceId?: string;
  /** What the file or its folder says, where `name` is the usual name for it. */
  written?: string;
  /** Only its folder names it, and that is not the name of a well-known competition. */
  fromFolder?: true;
  kind?: CompetitionKind;
  tour?: string;
  timezone?: string;
}

interface SourceRecord {
  origin: Origin;
  /** The publisher. Its ids and its spellings are its own. */
  source: string;
  sportId: SportId;
}

export interface SourceSide extends SourceName, SideDetails<SourceName> {
  score: number | null;
}

/** A fixture, live update or result as a file, the feed or the console gives it. */
export interface SourceMatch extends SourceRecord, MatchDetails<SourceName> {
  /** Absent on a record that only adds details, such as scorers, to a match given elsewhere. */
  competition?: SourceCompetition;
  /** The source's id for the match, unique within that source and sport. */
  ref?: string;
  /** What the file calls the match, where that is not unique enough to be `ref`. */
  writtenRef?: string;
  /** Tells apart games that share a day and both teams. */
  gameNumber?: number;
  season?: string;
  round?: string;
  /** The local match day. Absent when only `startsAt` is given. */
  date?: string;
  /** `HH:mm` in `timezone`, else in the competition's zone. */
  time?: string;
  timezone?: string;
  startsAt?: string;
  status: EventStatus;
  clock?: MatchClock;
  /** The feed's own time of this update. */
  reportedAt?: string;
  home: SourceSide;
  away: SourceSide;
}

export interface SourceInjury extends SourceRecord {
  player: SourceName;
  /** Absent in a sport played by individuals. */
  team?: SourceName;
  status: InjuryStatus | "cleared";
  reason?: string;
  /** The day of the report; today when absent. */
  date?: string;
}

export interface SourcePlayerRating extends SourceRecord, Omit<PlayerRating, "playerId"> {
  player: SourceName;
}

export interface SourceBatch {
  matches: SourceMatch[];
  injuries: SourceInjury[];
  playerRatings: SourcePlayerRating[];
}

export interface Problem {
  file: string;
  row?: number;
  column?: string;
  cause: string;
  /** With `quoteBadRows`: the row's date, sides and scores as written, in that order. */
  cells?: { column: string; text: string }[];
}
