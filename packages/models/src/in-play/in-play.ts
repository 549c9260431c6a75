import type { Probabilities } from "@brierly/shared/outcomes";

import { footballInPlay, type FootballAnchor } from "../football/in-play";
import { marginInPlay, type MarginAnchor } from "../margin/in-play";
import { tennisInPlay, type TennisAnchor } from "../tennis/in-play";
import type { LiveState } from "./live-state";

/** What a pre-match forecast leaves for the in-play model, which reads no ratings. It is JSON. */
export type InPlayAnchor = FootballAnchor | MarginAnchor | TennisAnchor;

/** Equals the pre-match forecast at the start, and is never 0 or 1. */
export function inPlayProbabilities(anchor: InPlayAnchor, live: LiveState): Probabilities {
  switch (anchor.kind) {
    case "football":
      return footballInPlay(anchor, live);
    case "margin":
      return marginInPlay(anchor, live);
    case "tennis":
      return tennisInPlay(anchor, live);
  }
}
