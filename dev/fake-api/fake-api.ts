import type { Api } from "@brierly/api-client/api";
import { createHttpApi } from "@brierly/api-client/http-api";

import { fakeAccuracy } from "./fake-accuracy";
import { fakeDiscovery } from "./fake-discovery";
import { fakeEvents } from "./fake-events";
import { fakeMatchDay } from "./fake-match-day";
import { fakeMembership } from "./fake-membership";
import { fakePicks } from "./fake-picks";
import { createFakeRouter } from "./fake-router";
import { fakeSignIn } from "./fake-sign-in";
import { createFakeState } from "./fake-state";
import { fakeTickets } from "./fake-tickets";

/** The real client over an in-memory handler, for running the app with no database. */
export function createFakeApi(): Api {
  const state = createFakeState();
  const router = createFakeRouter(state, [
    ...fakeSignIn(state),
    ...fakeMembership(state),
    ...fakeEvents(state),
    ...fakeDiscovery(state),
    ...fakeAccuracy(state),
    ...fakePicks(state),
    ...fakeMatchDay(state),
    ...fakeTickets(state),
  ]);
  return createHttpApi({
    baseUrl: "http://fake-api.invalid",
    fetch: (url, init) => router.request(url, init),
  });
}
