import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { DAY_MS, MINUTE_MS } from "@brierly/shared/rules/days";
import { describe, expect, it } from "vitest";

import { addEvent } from "../support/events";
import { addFan, addFollower, addMatch, reviseForecast } from "../support/match-day";
import { serverForFile } from "../support/server-for-file";
import { passTime } from "../support/test-server";

const server = await serverForFile();
const opening = [
  { label: "home", p: 0.5 },
  { label: "away", p: 0.5 },
] as const;

async function evenEvent() {
  const id = await addEvent(server, {
    sportId: "basketball",
    analysis: { probabilities: [...opening] },
  });
  async function moveTo(home: number) {
    await reviseForecast(server, id, { home, draw: 0, away: 1 - home });
    await server.settle();
  }
  return { id, moveTo };
}

describe("a shift", () => {
  it("is measured from the opening forecast, and then from the last one announced", async () => {
    const event = await evenEvent();
    const fan = await addFollower(server, event, { kinds: ["shift"] });
    await event.moveTo(0.55);
    await event.moveTo(0.5999);
    expect(fan.pushes()).toEqual([]);

    await event.moveTo(0.6);
    await passTime(server, 31 * MINUTE_MS);
    await event.moveTo(0.69);
    await event.moveTo(0.48);
    expect(fan.pushes()).toMatchObject([
      {
        title: "Shift of 10 points",
        message: "Alderwick v Marrow Vale. A win for Alderwick rose from 50% to 60%.",
      },
      {
        title: "Shift of 12 points",
        message: expect.stringContaining("Marrow Vale rose from 40% to 52%"),
      },
    ]);
  });

  it("waits 30 minutes after the last of its own event, and is then sent if it still stands", async () => {
    const [lasting, fleeting] = [await evenEvent(), await evenEvent()];
    const fan = await addFollower(server, lasting, { kinds: ["shift"] });
    await fan.follow(fleeting);
    await lasting.moveTo(0.61);
    await fleeting.moveTo(0.62);
    await lasting.moveTo(0.75);
    await fleeting.moveTo(0.8);
    await fleeting.moveTo(0.65);

    await passTime(server, 29 * MINUTE_MS);
    expect(fan.pushTitles()).toEqual(["Shift of 11 points", "Shift of 12 points"]);
    await passTime(server, MINUTE_MS);
    expect(fan.pushTitles().slice(2)).toEqual(["Shift of 14 points"]);
  });

  it("is one message with the goal that causes it, and the final whistle is none", async () => {
    const match = await addMatch(server);
    const both = await addFollower(server, match, { kinds: ["score", "shift"] });
    const shiftsOnly = await addFollower(server, match, { kinds: ["shift"] });

    await match.play(2, 0, 1);
    await match.play(33, 0, 1);
    await match.finish(0, 1);
    expect(await both.inboxKinds()).toEqual(["score", "result"]);
    expect(shiftsOnly.pushTitles()).toEqual([`Goal for ${match.away}, 0–1`]);
  });

  it("that had to wait goes only to those who did not hear of its goal", async () => {
    const match = await addMatch(server);
    const both = await addFollower(server, match, { kinds: ["score", "shift"] });
    const shiftsOnly = await addFollower(server, match, { kinds: ["shift"] });

    await match.play(2, 1, 0);
    await match.play(25, 2, 0);
    await match.play(33, 2, 0);
    expect(await both.inboxKinds()).toEqual(["score", "score"]);
    expect(await shiftsOnly.inboxKinds()).toEqual(["score", "shift"]);
  });

  it("names the red card behind it", async () => {
    const match = await addMatch(server);
    const fan = await addFollower(server, match, { kinds: ["shift"] });
    await match.play(5, 0, 0, { incidents: [{ kind: "red-card", side: "away", minute: 4 }] });
    expect(await fan.inbox()).toMatchObject([
      {
        kind: "shift",
        body: expect.stringContaining(`Red card for ${match.away}. A win for ${match.home} rose`),
      },
    ]);
  });
});

it("shows probabilities in a message only while the member's tier and unlock allow them", async () => {
  const [match, event] = [await addMatch(server), await evenEvent()];
  const fan = await addFan(server);
  await fan.setRules(
    { eventId: event.id, kinds: ["shift"] },
    { eventId: match.id, kinds: ["score"] },
  );
  const figures = /%|points/;
  const showFigures = async () =>
    (await fan.inbox()).map(({ title, body }) => figures.test(title + body));

  await event.moveTo(0.7);
  await match.play(10, 1, 0);
  expect(fan.pushes().map(({ title, message }) => figures.test(title + message))).toEqual([
    false,
    false,
  ]);
  expect(await showFigures()).toEqual([false, false]);

  for (const { id } of [match, event]) await fan.call(analysisRoutes.unlock, { params: { id } });
  expect(await showFigures()).toEqual([true, true]);

  await fan.setTier("free");
  expect(await showFigures()).toEqual([false, false]);

  await fan.setTier("pro");
  await passTime(server, 7 * DAY_MS);
  expect(await showFigures()).toEqual([false, false]);
});
