import { FileRefusedError } from "../reading";
import type { TableLayout } from "./layout";

/** Recognised only to be turned away: other people's forecasts are never an input. */
export const forecasts: TableLayout = {
  name: "FiveThirtyEight forecasts",
  columns: ["prob1", "prob1_outcome"],
  open({ place }) {
    const cause = "it holds someone else's forecasts, which are never imported";
    throw new FileRefusedError("forecasts", { file: place.path, cause });
  },
};
