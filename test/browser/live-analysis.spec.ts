import { DEV_FEED_KEY } from "@brierly/dev/backend/keys";
import { ingestRoute } from "@brierly/shared/routes/ingest";
import { MINUTE_MS } from "@brierly/shared/rules/days";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { FeedEvent } from "@brierly/shared/schemas/feed";
import type { Page } from "@playwright/test";

import type { TestServer } from "../support/test-server";
import { card, nextAnalysedEvent, openAnalysis } from "./support/analyses";
import { expect, test } from "./support/fixtures";

const POLL_MS = 30_000;

function setMatchClock(server: TestServer, event: SportEvent, minute: number) {
  server.clock.set(new Date(Date.parse(event.startsAt) + minute * MINUTE_MS));
}

function report(server: TestServer, event: SportEvent, minute: number, news: Partial<FeedEvent>) {
  setMatchClock(server, event, minute);
  const { providerRef, sportId, competition, homeName, awayName, startsAt } = event;
  const fixture = { providerRef, sportId, competition, homeName, awayName, startsAt };
  const update: FeedEvent = { ...fixture, status: "live", clock: { minute }, ...news };
  return server.guest.call(ingestRoute, { body: { events: [update] } }, { token: DEV_FEED_KEY });
}

function watchReads(page: Page) {
  const reads: string[] = [];
  page.on("request", (request) => {
    if (request.url().includes("/analyses/")) reads.push(request.url());
  });
  return reads;
}

function homeChanceIn(reading: string | null) {
  return Number(reading?.match(/(\d+)%/)?.[1]);
}

test("an open analysis follows its match through kickoff, a goal, a delay and the end", async ({
  page,
  server,
}) => {
  const event = await nextAnalysedEvent(server, "football");
  const figuresIn = (title: string) =>
    card(page, title).getByRole("img").first().getAttribute("aria-label");
  const oneNil: Partial<FeedEvent> = {
    scoreHome: 1,
    scoreAway: 0,
    incidents: [{ kind: "goal", side: "home", minute: 23, player: "Nico Adair" }],
    homeStats: { shots: 7 },
    awayStats: { shots: 2 },
  };

  setMatchClock(server, event, -1);
  await page.clock.install();
  await openAnalysis(page, server, event.id, { tier: "starter" });
  await expect(card(page, "How likely")).toBeVisible();

  await test.step("it notices the kickoff", async () => {
    await report(server, event, 0, { scoreHome: 0, scoreAway: 0 });
    const reads = watchReads(page);
    // In small steps, since a leap with the read under way would time it out.
    await expect(async () => {
      await page.clock.fastForward(2000);
      expect(reads).not.toEqual([]);
    }).toPass({ intervals: [0] });
    await expect(page.getByText("Live 0'")).toBeVisible();
  });
  const atKickoff = await figuresIn("How likely now");

  await test.step("a goal moves the figures within one refresh", async () => {
    await report(server, event, 24, oneNil);
    await page.clock.fastForward(POLL_MS);

    await expect(page.getByText("Live 24'")).toBeVisible();
    expect(homeChanceIn(await figuresIn("How likely now"))).toBeGreaterThan(
      homeChanceIn(atKickoff),
    );
    await expect(card(page, "Probability timeline")).toContainText("23'Goal, 1–0Nico Adair");
    await expect(page.getByRole("link", { name: /^Goal, 1–0 Nico Adair/ })).toBeVisible();
    await expect(card(page, "Match stats")).toContainText("7Shots2");
  });

  await test.step("a tap on the timeline reads a point", async () => {
    await page.getByRole("img", { name: /^At the start/ }).click({ position: { x: 55, y: 150 } });
    await expect(card(page, "Probability timeline").getByRole("status")).toContainText("0–0");
  });

  await test.step("a silent feed is labelled", async () => {
    setMatchClock(server, event, 28.5);
    await page.clock.fastForward(POLL_MS);
    await expect(page.getByText("Live data is 4 minutes old")).toBeVisible();
  });

  await test.step("nothing is asked while another screen covers it", async () => {
    await page.getByRole("link", { name: event.competition }).click();
    await expect(page).toHaveURL(`/competition/${event.competitionId}`);
    await expect(card(page, "How likely now")).toBeHidden();

    const reads = watchReads(page);
    await page.clock.fastForward(2 * POLL_MS);
    await report(server, event, 110, { ...oneNil, status: "finished", clock: undefined });
    expect(reads).toEqual([]);
  });

  await test.step("the result stands beside the forecast from before the start", async () => {
    await page.goBack();
    await expect(card(page, "Before the start")).toContainText(`1–0 · ${event.homeName} won`);
    expect(await figuresIn("Before the start")).toBe(atKickoff);
  });
});
