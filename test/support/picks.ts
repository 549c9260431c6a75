import { MINUTE_MS } from "@brierly/shared/rules/days";
import { labelProbabilities } from "@brierly/shared/rules/percentages";
import { hasDraws } from "@brierly/shared/sports";

import { addEvent, type EventOptions } from "./events";
import { passTime, type TestServer } from "./test-server";

/** Stores an event whose home side is the favourite, with a reliable analysis unless told otherwise. */
export function addPick(
  server: TestServer,
  home: number,
  {
    reliability = 84,
    sportId = "football",
    ...event
  }: EventOptions & { reliability?: number } = {},
) {
  const draw = hasDraws(sportId) ? (1 - home) / 2 : 0;
  const probabilities = labelProbabilities(sportId, { home, draw, away: 1 - home - draw });
  return addEvent(server, { ...event, sportId, analysis: { probabilities, reliability } });
}

/** Events that bypass the writer are noticed at the next minute's review. */
export function reviewOffers(server: TestServer) {
  return passTime(server, MINUTE_MS);
}
