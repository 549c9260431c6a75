import type { MonthTally } from "@brierly/analysis/accuracy";
import type { Outcome } from "@brierly/shared/outcomes";
import type { FollowOutcome } from "@brierly/shared/schemas/follow";
import type { SelectionScope } from "@brierly/shared/schemas/pick";
import type { SportId } from "@brierly/shared/sports";
import type { Generated, GeneratedAlways } from "kysely";

export interface RecordTables {
  accuracyMonths: MonthTally;
  /** Filled by a trigger whenever scored forecasts come or go. */
  staleAccuracyMonths: { id: GeneratedAlways<number>; month: string; sportId: SportId };
  selections: {
    id: string;
    createdAt: Date;
    scopes: SelectionScope[];
    size: number;
    combinedP: number;
    /** Null while it is on offer. From then on, its figures never change. */
    withdrawnAt: Date | null;
    counted: Generated<boolean>;
    outcome: Generated<FollowOutcome>;
  };
  selectionLegs: {
    selectionId: string;
    position: number;
    eventId: string;
    label: Outcome;
    p: number;
    percent: number;
    outcome: Generated<FollowOutcome>;
    /** Void for good, whatever becomes of the event. */
    calledOff: Generated<boolean>;
  };
}
