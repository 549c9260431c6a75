import { injuryAlertReaction } from "../alerts/injuries";
import { settlementReaction } from "../follows/settle";
import { forecastReaction } from "../forecasts/reaction";
import { selectionReaction } from "../picks/schedule";
import type { Reaction } from "./change";

/** Each runs in this order, inside the transaction that makes the change. */
export const reactions: readonly Reaction[] = [
  forecastReaction,
  settlementReaction,
  selectionReaction,
  injuryAlertReaction,
];
