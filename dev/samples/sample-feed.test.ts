import { readBytes } from "@brierly/importers/read-bytes";
import { limits } from "@brierly/shared/limits";
import {
  DAY_MS,
  dayInZone,
  HOUR_MS,
  MINUTE_MS,
  shiftDay,
  startOfDayInZone,
} from "@brierly/shared/rules/days";
import { sportIds } from "@brierly/shared/sports";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { leagues } from "./leagues";
import { LONGEST_MATCH_MS } from "./play";
import { sampleFeed } from "./sample-feed";
import { teamsOf } from "./teams";

const now = new Date("2027-03-14T17:00:00Z");
const world = sampleFeed({ now });

const instants = fc.date({
  min: new Date("2020-01-01"),
  max: new Date("2060-01-01"),
  noInvalidDate: true,
});
const zones = fc.constantFrom(
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "Asia/Kathmandu",
  "Europe/London",
);
const after = (instant: Date, ms: number) => new Date(instant.getTime() + ms);
const byRef = (events) =>
  new Map(
    events.map(({ providerRef, updatedAt, ...facts }) => [providerRef, JSON.stringify(facts)]),
  );

describe("the sample world", () => {
  it("is read with no problems as a file in our own JSON format", async () => {
    const { batch, problems, skipped } = await readBytes(
      Buffer.from(JSON.stringify(world)),
      "samples.json",
      {},
    );

    expect([...problems, ...skipped]).toEqual([]);
    expect(batch.matches).toHaveLength(world.events.length);
    expect(batch.injuries).toHaveLength(world.injuries.length);
  });

  it("stays small, with every sport and every state of an event", () => {
    expect(world.events.length).toBeGreaterThan(6000);
    expect(world.events.length).toBeLessThan(7000);
    expect(new Set(world.events.map((event) => event.sportId))).toEqual(new Set(sportIds));
    expect(new Set(world.events.map((event) => event.status))).toEqual(
      new Set(["scheduled", "live", "finished", "postponed", "cancelled"]),
    );
    expect(world.events.some((event) => !event.startsAt.includes("T"))).toBe(true);
  });

  it("has results in every sport in each of the last twelve months", () => {
    for (const sportId of sportIds) {
      const months = world.events
        .filter((event) => event.sportId === sportId && event.status === "finished")
        .map((event) => event.startsAt.slice(0, 7));
      expect(new Set(months.filter((month) => month >= "2026-04")).size).toBe(12);
    }
  });

  it.each(leagues)("gives $name at least four complete double round-robins", ({ name, teams }) => {
    const events = world.events.filter((event) => event.competition === name);
    const seasons = new Set(events.map((event) => event.season));
    const pairings = new Set(
      events.map((event) => `${event.season} ${event.homeName} ${event.awayName}`),
    );

    expect(seasons.size).toBeGreaterThanOrEqual(4);
    expect(events).toHaveLength(seasons.size * teams.length * (teams.length - 1));
    expect(pairings.size).toBe(events.length);
  });

  it("has nobody playing twice at once", () => {
    const freeAt = new Map<string, number>();
    const clashes = [];
    for (const event of world.events) {
      const start = Date.parse(event.startsAt);
      for (const name of [event.homeName, event.awayName]) {
        if (start < (freeAt.get(name) ?? 0)) clashes.push(event.providerRef);
        freeAt.set(name, start + LONGEST_MATCH_MS);
      }
    }
    expect(clashes).toEqual([]);
  });

  it("gives no two players the same name", () => {
    const names = leagues
      .flatMap(teamsOf)
      .flatMap((team) => team.squad.map((player) => player.name));
    expect(new Set(names).size).toBe(names.length);
  });

  it("clears each injury before the same player's next", () => {
    const injured = new Set<string>();
    for (const { playerName, status } of world.injuries) {
      if (status === "cleared") {
        injured.delete(playerName);
      } else {
        expect(injured.has(playerName)).toBe(false);
        injured.add(playerName);
      }
    }
    expect(injured.size).toBeGreaterThan(0);
  });

  it("does not give away a tennis result by naming the next round's players", () => {
    const playing = world.events
      .filter((event) => event.sportId === "tennis" && event.status !== "finished")
      .flatMap(({ competition, homeName, awayName }) => [
        competition + homeName,
        competition + awayName,
      ]);
    expect(new Set(playing).size).toBe(playing.length);
  });

  it("has football on every day of the date strip and of the last week, in any zone", () => {
    const property = fc.property(instants, zones, (instant, zone) => {
      const { events } = sampleFeed({ now: instant, sportIds: ["football"] });
      const starts = events.map((event) => new Date(event.startsAt));

      for (let offset = -limits.daysBehind; offset <= limits.daysAhead; offset++) {
        const day = shiftDay(dayInZone(instant, zone), offset);
        const opens = startOfDayInZone(day, zone);
        const closes = startOfDayInZone(shiftDay(day, 1), zone);
        expect(starts.some((start) => start >= opens && start < closes)).toBe(true);
      }
    });
    fc.assert(property, { numRuns: 10 });
  });

  it("always has something live", () => {
    const property = fc.property(instants, fc.nat(24 * 60), (day, minutes) => {
      const instant = after(day, minutes * MINUTE_MS);
      const { events } = sampleFeed({ now: instant, since: instant });
      expect(new Set(events.map((event) => event.status))).toEqual(new Set(["live"]));
    });
    fc.assert(property, { numRuns: 40 });
  });

  it.each([10_000, 3 * HOUR_MS, 45 * DAY_MS])(
    "is the same %i ms later, whether generated afresh or brought up to date",
    (ms) => {
      const later = after(now, ms);
      const news = sampleFeed({ now: later, since: now });
      const fresh = sampleFeed({ now: later });
      const updated = byRef([...world.events, ...news.events]);

      const differing = [...byRef(fresh.events)].filter(([ref, json]) => updated.get(ref) !== json);
      expect(differing).toEqual([]);
      expect([...world.injuries, ...news.injuries].slice(-fresh.injuries.length)).toEqual(
        fresh.injuries,
      );

      const settled = byRef(world.events.filter((event) => event.status === "finished"));
      expect(news.events.filter((event) => settled.has(event.providerRef))).toEqual([]);
    },
  );

  it("gives the same matches when only some sports are asked for", () => {
    const isChosen = ({ sportId }) => sportId === "rugby" || sportId === "tennis";
    expect(sampleFeed({ now, sportIds: ["rugby", "tennis"] })).toEqual({
      events: world.events.filter(isChosen),
      injuries: [],
    });
  });
});
