import { forecastReaction } from "../forecasts/reaction";
import type { Reaction } from "./change";

/** Each runs in this order, inside the transaction that makes the change. */
export const reactions: readonly Reaction[] = [forecastReaction];
