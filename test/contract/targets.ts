import { randomUUID } from "node:crypto";

import type { Api } from "@brierly/api-client/api";
import { createFakeApi } from "@brierly/dev/fake-api/fake-api";
import { identityTokenRoute } from "@brierly/dev/test-logins";
import type { Route, RouteInput } from "@brierly/shared/route";
import { authRoutes } from "@brierly/shared/routes/auth";
import { eventRoutes } from "@brierly/shared/routes/events";
import { dayInZone, shiftDay } from "@brierly/shared/rules/days";
import { expect } from "vitest";

import { addEvent, addEvents } from "../support/events";
import { serverForFile } from "../support/server-for-file";

export const tomorrow = shiftDay(dayInZone(new Date(), "UTC"), 1);

/** The real server and the fake, each with four analysed events tomorrow and one not yet analysed. */
export async function contractTargets() {
  const server = await serverForFile({ now: new Date().toISOString() });
  const startsAt = new Date(`${tomorrow}T15:00:00Z`);
  await addEvents(server, 4, { startsAt });
  await addEvent(server, { startsAt, analysis: null });

  return [
    { name: "the real server", api: server.guest },
    { name: "the fake API", api: createFakeApi() },
  ];
}

/** A member whose every answer must match its route's schema exactly, with no field to spare. */
export async function signIn(api: Api, subject: string = randomUUID()) {
  const body = await api.call(identityTokenRoute, { body: { provider: "apple", subject } });
  const { token, user } = await api.call(authRoutes.apple, { body });

  async function call<R extends Route>(route: R, input = {} as RouteInput<R>) {
    const answer = await api.call(route, input, { token });
    expect(route.response?.parse(answer)).toEqual(answer);
    return answer;
  }

  const { events } = await call(eventRoutes.list, { query: { date: tomorrow } });
  const analysisIds = events.flatMap((event) => event.analysisId ?? []);
  return { token, user, call, events, analysisIds };
}
