import type { InPlayAnchor } from "@brierly/models/in-play/in-play";
import type { Outcome, Side } from "@brierly/shared/outcomes";
import type { AnalysisContent } from "@brierly/shared/schemas/analysis";
import type { TimelinePoint } from "@brierly/shared/schemas/blocks";
import type { SportId } from "@brierly/shared/sports";
import type { Generated, GeneratedAlways } from "kysely";

/** `pDraw` is 0 in a sport without draws. */
export interface ProbabilityColumns {
  pHome: number;
  pDraw: number;
  pAway: number;
}

interface RevisionColumns extends ProbabilityColumns {
  id: GeneratedAlways<number>;
  eventId: string;
  generatedAt: Date;
  /** False when the event was, or may have been, under way by then. */
  beforeStart: boolean;
  reliability: number;
  fingerprint: string;
  /** Without one, an event has no in-play figures. */
  anchor: InPlayAnchor | null;
  content: AnalysisContent;
}

/** Each side's ratings after the match: Elo, and the `ml` model's mean and variance. */
type RatingColumns = Record<`${Side}${"Elo" | "EloChange" | "Mean" | "Variance"}`, number>;

export interface AnalysisTables {
  analysisRevisions: RevisionColumns;
  /** A view of the one revision of each event that members see. */
  standingRevisions: RevisionColumns;
  backtests: { eventId: string } & ProbabilityColumns & RatingColumns;
  scoredForecasts: ProbabilityColumns & {
    eventId: string;
    sportId: SportId;
    competitionId: string;
    /** What reliability is measured over: the tour, or else the competition. */
    recordKey: string;
    date: string;
    revisionId: number | null;
    backTested: GeneratedAlways<boolean>;
    outcome: Outcome;
  };
  poolCheckpoints: {
    poolId: string;
    /** The state has learnt every result before this day. */
    resumeDay: string;
    version: number;
    state: Buffer;
  };
  /** Changes to a pool's history that no job has taken up yet. */
  poolChanges: {
    id: GeneratedAlways<number>;
    poolId: string;
    fromDay: string;
  };
  timelinePoints: ProbabilityColumns &
    Omit<TimelinePoint, "probabilities" | "cause"> & {
      eventId: string;
      position: number;
      cause: NonNullable<TimelinePoint["cause"]> | null;
    };
  unlocks: {
    id: Generated<string>;
    memberId: string;
    isoWeek: string;
    eventId: string;
    unlockedAt: Date;
  };
}
