import { inProcessWorker } from "@brierly/dev/backend/workers";
import { test as base, type Page } from "@playwright/test";

import type { MemberOptions, TestMember } from "../../support/members";
import { startTestServer, type TestServer } from "../../support/test-server";

interface Fixtures {
  /** The real server and worker, on this test's own copy of the sample leagues. */
  server: TestServer;
  /** Opens the app at a path, signed in as a member. */
  openAs(member: MemberOptions, path?: string): Promise<TestMember>;
}

/** Stores the session once only, so that a sign-out survives a reload. */
export function startSignedIn(page: Page, token: string) {
  return page.addInitScript((session) => {
    if (localStorage.getItem(`handed:${session}`)) return;
    localStorage.setItem(`handed:${session}`, "yes");
    localStorage.setItem("brierly.session", session);
  }, token);
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, use) => use(process.env.APP_URL),

  async server({}, use) {
    const template = process.env.SAMPLE_DATABASE;
    const server = await startTestServer({ template, worker: inProcessWorker });
    await use(server);
    await server.stop();
  },

  async context({ context, server }, use) {
    await context.addInitScript(
      (url) => Object.assign(globalThis, { BRIERLY_API_URL: url }),
      server.url,
    );
    // Against a running Metro, an edit elsewhere must not reload the page in mid-test.
    await context.routeWebSocket(/\/(hot|message)/, () => {});
    await use(context);
  },

  async openAs({ page, server }, use) {
    await use(async (options, path = "/") => {
      const member = await server.signIn(options);
      await startSignedIn(page, member.token);
      await page.goto(path);
      return member;
    });
  },
});

export { expect } from "@playwright/test";
