import type { ReplayState } from "@brierly/models/replay";
import type { Probabilities } from "@brierly/shared/outcomes";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import type { ChangeContext, EventChange } from "../changes/change";

export interface RevisionChange {
  eventId: string;
  /** Null for an event's opening forecast. */
  before: Probabilities | null;
  after: Probabilities;
}

export interface RevisionContext {
  db: Database;
  now: Date;
  /** The forecasts moved because old results were imported or corrected, not because of news. */
  fromHistory: boolean;
}

/** Before an event's first report, `before` is its pre-match forecast; after its last, the result is certain. */
export interface InPlayChange {
  before: Probabilities;
  after: Probabilities;
}

export interface ForecastListener {
  /** The new revisions of one competition. */
  onRevisions?(context: RevisionContext, changes: RevisionChange[]): Promise<void>;
  /** Every batch of the writer's changes, with the in-play figures of the events that have them. */
  onPlay?(
    context: ChangeContext,
    changes: EventChange[],
    inPlay: ReadonlyMap<string, InPlayChange>,
  ): Promise<void>;
  /** Last in a pool's job, and outside any transaction, with all that its models have learnt. */
  onForecast?(storage: Storage, poolId: string, state: ReplayState): Promise<void>;
}
