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

/** An import writes its suggested aliases to a file, which often ends up beside the data. */
export const aliases: TableLayout = {
  name: "Aliases",
  columns: ["same_as"],
  open({ place }) {
    const cause = "it is a list of aliases, which is passed with --aliases";
    throw new FileRefusedError("aliases", { file: place.path, cause });
  },
};
