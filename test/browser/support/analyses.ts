import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { eventRoutes } from "@brierly/shared/routes/events";
import type { SportId } from "@brierly/shared/sports";
import type { Page } from "@playwright/test";

import type { MemberOptions } from "../../support/members";
import type { TestServer } from "../../support/test-server";
import { startSignedIn } from "./fixtures";

/** The next sample event of a sport that has an analysis. */
export async function nextAnalysedEvent(server: TestServer, sportId: SportId) {
  const { id } = await server.db
    .selectFrom("events")
    .innerJoin("standingRevisions", "standingRevisions.eventId", "events.id")
    .select("events.id")
    .where("sportId", "=", sportId)
    .where("status", "=", "scheduled")
    .orderBy("startsAt")
    .orderBy("providerRef")
    .executeTakeFirstOrThrow();
  const { event } = await server.guest.call(eventRoutes.read, { params: { id } });
  return event;
}

/** Opens an analysis that the member has already unlocked. */
export async function openAnalysis(
  page: Page,
  server: TestServer,
  id: string,
  options: MemberOptions,
) {
  const member = await server.signIn(options);
  const { analysis } = await member.call(analysisRoutes.unlock, { params: { id } });
  await startSignedIn(page, member.token);
  await page.goto(`/event/${id}`);
  return { member, analysis };
}

export function card(page: Page, title: string | RegExp) {
  return page.getByRole("group", { name: title, exact: true });
}
