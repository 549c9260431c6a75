import { DAY_MS } from "@brierly/shared/rules/days";
import { alertKinds } from "@brierly/shared/schemas/alert-rule";
import { describe, expect, it } from "vitest";

import {
  addFan,
  addFavourite,
  addFollower,
  addMatch,
  importFile,
  postFeed,
} from "../support/match-day";
import { serverForFile } from "../support/server-for-file";

const server = await serverForFile({ now: "2027-03-08T01:00:00Z" });
const everything = { kinds: [...alertKinds] };

describe("a kickoff alert", () => {
  it("is sent once, whether the clock or the feed is first", async () => {
    const [early, late] = [await addMatch(server), await addMatch(server)];
    const fan = await addFollower(server, early, { kinds: ["kickoff"] });
    await fan.follow(late);

    await early.play(-1, 0, 0, { clock: undefined });
    expect(fan.pushes()).toHaveLength(1);
    await server.travelTo(late.instantAt(0));
    await late.play(4, 0, 0, { startsAt: late.instantAt(3).toISOString() });

    expect(await fan.inbox()).toMatchObject([
      {
        title: "Kickoff",
        body: `${early.home} v ${early.away} has started.`,
        path: `/event/${early.id}`,
      },
      { title: "Kickoff", path: `/event/${late.id}` },
    ]);
  });

  it("follows a start that moves, and is not sent for a postponed event", async () => {
    const [moved, postponed] = [await addMatch(server), await addMatch(server)];
    const fan = await addFan(server);
    await fan.setRules(
      ...[moved, postponed].map(({ id }) => ({ eventId: id, kinds: ["kickoff"] })),
    );
    await moved.report({ startsAt: moved.instantAt(120).toISOString() });
    await postponed.report({ status: "postponed" });

    await server.travelTo(moved.instantAt(1));
    expect(await fan.inbox()).toEqual([]);
    await server.travelTo(moved.instantAt(120));
    expect(await fan.inbox()).toMatchObject([{ path: `/event/${moved.id}` }]);
  });

  it("is not sent for a fixture without a time", async () => {
    const tomorrow = new Date(server.clock.now().getTime() + DAY_MS).toISOString().slice(0, 10);
    const match = await addMatch(server, { startsAt: tomorrow });
    const fan = await addFollower(server, match, everything);
    await server.travelTo(match.instantAt(0));
    expect(await fan.inbox()).toEqual([]);
  });
});

describe("score alerts", () => {
  it("tell of a goal, its removal, another goal and the result with the follow's outcome", async () => {
    const match = await addMatch(server);
    const fan = await addFollower(server, match, { kinds: ["score"] });
    const goal = { kind: "goal", side: "home", minute: 23, player: "Nico Adair" } as const;

    await match.play(24, 1, 0, { incidents: [goal] });
    await match.play(25, 1, 0, { incidents: [goal] });
    await match.play(26, 0, 0, { incidents: [] });
    await match.play(70, 1, 0);
    await match.finish(1, 0);

    const scored = `Goal for ${match.home}, 1–0`;
    expect(fan.pushTitles()).toEqual([
      scored,
      "Goal disallowed",
      scored,
      "Your follow was correct",
    ]);
    expect(fan.pushes()[0].message).toMatch(
      new RegExp(
        `^Nico Adair, 23'. ${match.home} 1–0 ${match.away}. A win for ${match.home} is now \\d\\d% likely.$`,
      ),
    );
  });

  it("are not repeated by a report that comes again, or out of order", async () => {
    const match = await addMatch(server);
    const fan = await addFollower(server, match, { kinds: ["score"] });
    const stamp = (minute: number) => ({ updatedAt: match.instantAt(minute).toISOString() });

    await match.play(30, 0, 1, stamp(30));
    await match.play(31, 0, 0, stamp(29));
    await match.play(32, 0, 1, stamp(30));
    expect(fan.pushTitles()).toEqual([`Goal for ${match.away}, 0–1`]);
  });

  it("tell of a corrected result, and of a postponement", async () => {
    const [played, postponed] = [await addMatch(server), await addMatch(server)];
    const fan = await addFollower(server, played, { kinds: ["score"] });
    await fan.follow(postponed);

    await postponed.report({ status: "postponed" });
    await played.finish(0, 1);
    await played.finish(2, 1);
    expect(fan.pushes()).toMatchObject([
      { title: "Postponed", message: expect.stringContaining("Your follow is void") },
      { title: "Your follow was wrong" },
      { title: "Result corrected", message: expect.stringContaining("counts as correct") },
    ]);
  });

  it("wait for the end of a quarter in basketball", async () => {
    const match = await addMatch(server, { sportId: "basketball" });
    const fan = await addFollower(server, match, { kinds: ["score"] });

    await match.play(5, 8, 6, { clock: { period: 1, minute: 3 } });
    await match.play(25, 28, 22, { clock: { period: 1, minute: 12, inBreak: true } });
    await match.play(30, 30, 22, { clock: { period: 2, minute: 13 } });
    await match.play(55, 51, 50, { clock: { period: 2, minute: 24, inBreak: true } });
    expect(fan.pushTitles()).toEqual(["End of quarter 1", "Half-time"]);
  });

  it("wait for the end of a set in tennis", async () => {
    const match = await addMatch(server, { sportId: "tennis" });
    const fan = await addFollower(server, match, { kinds: ["score"] });

    await match.play(20, 0, 0, {
      clock: { period: 1 },
      homePeriodScores: [3],
      awayPeriodScores: [2],
    });
    await match.play(45, 1, 0, {
      clock: { period: 2 },
      homePeriodScores: [6, 0],
      awayPeriodScores: [4, 0],
    });
    await match.play(50, 1, 0, {
      clock: { period: 2 },
      homePeriodScores: [6, 1],
      awayPeriodScores: [4, 0],
    });
    expect(fan.pushTitles()).toEqual(["End of set 1"]);
  });
});

it("tells of each change in an injury once, however many of the team's events are followed", async () => {
  const first = await addMatch(server);
  const { competition, homeName } = first.fixture;
  const second = await addMatch(server, {
    competition,
    homeName,
    startsAt: first.instantAt(4320).toISOString(),
  });
  const keen = await addFollower(server, first, { kinds: ["injury"] });
  await keen.follow(second);
  const casual = await addFollower(server, second, { kinds: ["injury"] });
  const spanish = await addFollower(server, second, { kinds: ["injury"] }, { locale: "es" });

  for (const status of ["out", "out", "doubtful", "cleared"] as const) {
    const injury = { playerName: "Teo Marchand", teamName: homeName, reason: "Hamstring", status };
    await postFeed(server, { injuries: [{ sportId: "football", ...injury }] });
    await server.settle();
  }

  const titles = [
    "Teo Marchand is out",
    "Teo Marchand is doubtful",
    "Teo Marchand is available again",
  ];
  expect([keen.pushTitles(), casual.pushTitles()]).toEqual([titles, titles]);
  expect((await casual.inbox())[0]).toMatchObject({
    body: `Reason: Hamstring. Ahead of ${homeName} v ${second.away}.`,
    path: `/event/${second.id}`,
  });
  expect((await spanish.inbox())[0].body).toContain("Isquiotibiales");
});

describe("with files alone", () => {
  it("the start time sends the kickoff and closes follows, and the next file settles them", async () => {
    const match = await addMatch(server, {}, importFile);
    const fan = await addFollower(server, match, everything);

    await server.travelTo(match.instantAt(0));
    expect(fan.pushTitles()).toEqual(["Kickoff"]);
    await expect(fan.follow(match, "away")).rejects.toMatchObject({ code: "event_started" });

    await server.travelTo(match.instantAt(16 * 60));
    await match.finish(2, 1);
    expect(fan.pushTitles()).toEqual(["Kickoff", "Your follow was correct"]);
    expect((await fan.tracking()).hitRate).toBe(1);
  });

  it("importing history, or correcting it, sends nothing", async () => {
    const match = await addMatch(server, {}, importFile);
    const fan = await addFollower(server, match, everything);
    await addFavourite(server, fan, { competitionId: match.competitionId });
    const daysAgo = (days: number) => match.instantAt(-days * 24 * 60).toISOString();
    const results = (scoreAway: number) =>
      Array.from({ length: 12 }, (_, week) => ({
        ...match.fixture,
        providerRef: `history ${week}`,
        startsAt: daysAgo(1 + week * 7),
        status: "finished" as const,
        scoreHome: 0,
        scoreAway,
      }));
    const injury = {
      playerName: "Ivo Brandt",
      teamName: match.home,
      date: daysAgo(20).slice(0, 10),
    };

    await importFile(server, {
      events: results(4),
      injuries: [{ sportId: "football", status: "out", ...injury }],
    });
    await importFile(server, { events: results(5).slice(1) });
    await server.settle();
    expect(await fan.inbox()).toEqual([]);

    // Nor is the large move that those results caused announced later.
    await postFeed(server, {
      events: [{ ...match.fixture, status: "live", scoreHome: 0, scoreAway: 0 }],
    });
    await server.settle();
    expect(await fan.inboxKinds()).toEqual(["kickoff"]);
  });
});
