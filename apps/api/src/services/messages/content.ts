import type { Outcome, Probabilities, Side } from "@brierly/shared/outcomes";
import type { Ending, InjuryStatus } from "@brierly/shared/records/match";
import type { CalledOffStatus, FollowOutcome } from "@brierly/shared/schemas/follow";
import type { SportId } from "@brierly/shared/sports";

// A message is stored as a kind with values, and put into words when it is read or sent.

export type Score = Record<Side, number>;

export type EventNews =
  | { kind: "kickoff" }
  /** Without a side when both scored between two reports. */
  | { kind: "score"; score: Score; side?: Side; scorer?: string; minute?: string }
  | { kind: "score-removed"; score: Score }
  | { kind: "period-end"; score: Score; period: number }
  | { kind: "result"; score?: Score; result: Outcome | null; ending?: Ending; corrected: boolean }
  | { kind: "result-withdrawn" }
  | { kind: "called-off"; status: CalledOffStatus }
  | { kind: "injury"; player: string; status: InjuryStatus | "cleared"; reason?: string }
  | { kind: "shift"; sentOff?: Side };

export interface Pairing {
  sportId: SportId;
  names: Record<Side, string>;
}

export type AlertContent = EventNews & Pairing;

export interface SupportReply {
  kind: "support-reply";
  ticketId: string;
}

/** What quiet hours held back. */
export interface Summary {
  kind: "summary";
  count: number;
  latest: AlertContent | SupportReply;
  latestOutcome: FollowOutcome | null;
  path: string;
}

/** A message for one member alone. */
export type PersonalContent = SupportReply | Summary;

export type MessageContent = AlertContent | PersonalContent;

/** Kept apart from an alert's content, because not every recipient may see it. */
export interface AlertForecast {
  present: Probabilities;
  /** Set when the alert announces a shift. */
  shiftedFrom?: Probabilities;
}
