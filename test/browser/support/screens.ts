import { createRequire } from "node:module";

import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { meRoutes } from "@brierly/shared/routes/me";
import type { Page } from "@playwright/test";

import { startTestServer } from "../../support/test-server";
import { crowdWorld, type CrowdedWorld } from "./crowded-world";
import { expect, startSignedIn, test as base } from "./fixtures";

type Role = Parameters<Page["getByRole"]>[0];

/** A screen or a sheet: a path to load, or something to do on the one before it. */
export interface Stop {
  name: string;
  path?: string;
  /** A control's role, and the key of the text in its name. */
  press?: [Role, string];
  type?: string;
}

interface Tour {
  viewer: "guest" | "free" | "elite";
  stops: (world: CrowdedWorld) => Stop[];
}

export const tours: Record<string, Tour> = {
  "a guest's screens": {
    viewer: "guest",
    stops: ({ football }) => [
      { name: "welcome", path: "/welcome" },
      { name: "guest events", press: ["button", "welcome:browse"] },
      { name: "guest profile", press: ["tab", "common:tabs.profile"] },
      { name: "guest preview", path: `/event/${football.id}` },
      { name: "results", path: "/results" },
      { name: "search", path: "/search" },
      { name: "search results", type: "mar" },
      { name: "not found", path: "/nowhere" },
    ],
  },
  "a Free member's screens": {
    viewer: "free",
    stops: ({ football, tennis }) => [
      { name: "free events", path: "/" },
      { name: "free tracking", press: ["tab", "common:tabs.tracking"] },
      { name: "free profile", press: ["tab", "common:tabs.profile"] },
      { name: "empty inbox", press: ["button", "inbox:title"] },
      { name: "locked preview", path: `/event/${tennis.id}` },
      { name: "free analysis", path: `/event/${football.id}` },
      { name: "paywall", path: "/paywall?reason=quota" },
      { name: "delete account", path: "/delete-account" },
    ],
  },
  analyses: {
    viewer: "elite",
    stops: ({ football, basketball, tennis, live, finished }) => [
      { name: "football", path: `/event/${football.id}` },
      { name: "explanation", press: ["button", "analysis:reliability.title"] },
      { name: "follow", press: ["button", "tracking:actions.follow"] },
      { name: "basketball", path: `/event/${basketball.id}` },
      { name: "tennis", path: `/event/${tennis.id}` },
      { name: "live", path: `/event/${live.id}` },
      { name: "finished", path: `/event/${finished.id}` },
    ],
  },
  "team, player and competition pages": {
    viewer: "elite",
    stops: ({ football, basketball, tennis, player }) => [
      { name: "team", path: `/team/${football.homeId}` },
      { name: "places", press: ["button", "competitions:outlook.everyPlace"] },
      { name: "team matches", press: ["radio", "participants:tabs.matches"] },
      { name: "squad", press: ["radio", "participants:tabs.players"] },
      { name: "footballer", path: `/player/${player.id}` },
      { name: "tennis player", path: `/player/${tennis.homeId}` },
      { name: "outlook", path: `/competition/${football.competitionId}` },
      { name: "table", press: ["radio", "competitions:tabs.table"] },
      {
        name: "table by wins",
        path: `/competition/${basketball.competitionId}`,
        press: ["radio", "competitions:tabs.table"],
      },
    ],
  },
  "the record": {
    viewer: "elite",
    stops: ({ selection }) => [
      { name: "accuracy", path: "/accuracy" },
      { name: "about accuracy", press: ["button", "accuracy:about.title"] },
      { name: "month", path: "/accuracy/2027-03" },
      { name: "picks", path: "/picks" },
      { name: "all picks", path: "/picks/all" },
      { name: "selection", path: `/selections/${selection.id}` },
      { name: "past selections", path: "/selections" },
    ],
  },
  "an Elite member's screens": {
    viewer: "elite",
    stops: ({ football, ticket }) => [
      { name: "tracking", path: "/tracking", press: ["button", "tracking:record.bySport"] },
      { name: "events", press: ["tab", "common:tabs.index"] },
      { name: "profile", path: "/profile" },
      { name: "language", press: ["button", "profile:language"] },
      { name: "time zone", press: ["button", "profile:timezone.title"] },
      { name: "inbox", path: "/inbox" },
      { name: "alerts", path: `/alerts?event=${football.id}` },
      { name: "quiet hours", press: ["button", "alerts:quiet.until"] },
      { name: "support", path: "/support", press: ["button", "support:form.send"] },
      { name: "ticket", path: `/support/${ticket.id}` },
    ],
  },
};

const load = createRequire(import.meta.url);

/** A text of the app, by its `namespace:key`. */
export function textOf(language: string, key: string): string {
  const [namespace, ...path] = key.split(/[:.]/);
  const texts = load(`../../../locales/${language}/${namespace}.json`);
  return path.reduce((within, name) => within[name], texts);
}

/** The tours only read, so those that one worker runs share a server. */
export const test = base.extend<object, { world: CrowdedWorld }>({
  world: [
    async ({}, use) => {
      const server = await startTestServer({ template: process.env.SAMPLE_DATABASE });
      await use(await crowdWorld(server));
      await server.stop();
    },
    { scope: "worker", timeout: 180_000 },
  ],
  server: ({ world }, use) => use(world.server),
});

export async function startTour(page: Page, world: CrowdedWorld, tour: Tour, locale: string) {
  if (tour.viewer !== "guest") {
    const email = "maximiliana.featherstonehaugh@privaterelay.example.com";
    const member = tour.viewer === "elite" ? world.elite : await world.server.signIn({ email });
    await member.call(meRoutes.update, { body: { locale, timezone: "UTC" } });
    await member.call(analysisRoutes.unlock, { params: { id: world.football.id } });
    await startSignedIn(page, member.token);
  }
  return tour.stops(world);
}

/** Waits until nothing is loading, and a few frames in a row have changed nothing. */
export async function untilStill(page: Page) {
  await expect(page.locator("[role=heading]:visible").first()).toBeVisible();
  await expect(page.locator("[role=progressbar]:visible")).toHaveCount(0);
  await page.evaluate(async () => {
    let stillFrames = 0;
    const watcher = new MutationObserver(() => (stillFrames = 0));
    watcher.observe(document.body, { subtree: true, childList: true });
    while (stillFrames++ < 3) {
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 300 }));
      await new Promise(requestAnimationFrame);
    }
    watcher.disconnect();
  });
}

/** Loads the app only once: after that a link goes straight to its router, as on a phone. */
async function followLink(page: Page, path: string) {
  if (page.url() === "about:blank") return void (await page.goto(path));
  const screen = page.locator("[role=main]:visible:not([aria-hidden=true] *)");
  await screen.evaluate((leaving, link) => {
    leaving.setAttribute("data-left-for", link);
    history.pushState(null, "", link);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
  await expect(screen).not.toHaveAttribute("data-left-for", path);
}

export async function goTo(page: Page, { path, press, type }: Stop, language: string) {
  await page.setViewportSize({ width: 390, height: 844 });

  await page.keyboard.press("Escape");
  await expect(page.locator("[role=dialog]")).toBeHidden();
  if (path) await followLink(page, path);
  if (press) {
    const [role, key] = press;
    await page.getByRole(role, { name: textOf(language, key) }).click();
  }
  if (type) {
    await page.getByRole("searchbox").fill(type);
    await expect(page.getByRole("link").first()).toBeVisible();
  }
  await untilStill(page);
}
