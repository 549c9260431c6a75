import { alertListener } from "../alerts/listener";
import { selectionListener } from "../picks/schedule";
import { outlookListener } from "../seasons/listener";
import type { ForecastListener } from "./listener";

/** Each runs in this order, inside the transaction that writes what it hears of. */
export const listeners: readonly ForecastListener[] = [
  alertListener,
  selectionListener,
  outlookListener,
];
