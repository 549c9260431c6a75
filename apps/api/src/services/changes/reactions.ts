import { injuryAlertReaction } from "../alerts/injuries";
import { forecastReaction } from "../forecasts/reaction";
import { selectionReaction } from "../picks/schedule";
import { settlementReaction } from "../settle-follows";
import type { Reaction } from "./change";

/** Each runs in this order, inside the transaction that makes the change. */
export const reactions: readonly Reaction[] = [
  forecastReaction,
  settlementReaction,
  selectionReaction,
  injuryAlertReaction,
];
