import { isTimezone } from "@brierly/shared/schemas/fields";
import { describe, expect, it } from "vitest";

import { lines, matchesOf, read } from "../../test/read";
import { samples } from "../../test/samples";
import { findCompetition } from "./competitions";
import { knownCups, knownLeagues } from "./known-competitions";

describe("results from DataHub and football-data.co.uk", () => {
  it("reads scores, halves and statistics, and leaves out what a row lacks", async () => {
    const [full, bare, fixture] = await matchesOf(samples["DataHub football results"], {
      path: "results/premier-league/season-3031.csv",
    });
    expect(full).toMatchObject({
      competition: { name: "Premier League", kind: "league", timezone: "Europe/London" },
      season: "2030-31",
      date: "2030-08-17",
      status: "finished",
      home: {
        name: "Wrenfield",
        score: 2,
        periodScores: [0, 2],
        stats: { shots: 14, shotsOnTarget: 6 },
      },
      away: { score: 1, periodScores: [1, 0], stats: { shots: 9, shotsOnTarget: 3 } },
    });
    expect(bare.home).toEqual({ name: "Sporting Añil", score: 0 });
    expect(fixture).toMatchObject({
      status: "scheduled",
      season: "2030-31",
      home: { score: null },
    });
  });

  it("takes a Div to mean day-first dates and UK times, and reads no prices", async () => {
    const matches = await matchesOf(samples["football-data.co.uk"], { competition: "Other" });
    expect(matches).toMatchObject([
      {
        competition: { name: "La Liga", timezone: "Europe/Madrid" },
        date: "2030-09-02",
        time: "20:00",
        timezone: "Europe/London",
        home: { stats: { xg: 2.1 } },
      },
      { competition: { name: "Premier League" }, status: "scheduled", time: undefined },
    ]);
    expect(JSON.stringify(matches)).not.toContain("1.77");
  });

  it("reads the publisher's fixtures and its extra leagues", async () => {
    const fixtures = lines("Div,Date,Time,HomeTeam,AwayTeam,AvgH", "D1,01/02/2031,14:30,A,B,2");
    expect(await matchesOf(fixtures)).toMatchObject([{ date: "2031-02-01", status: "scheduled" }]);
    expect(await matchesOf(samples["football-data.co.uk extra leagues"])).toMatchObject([
      {
        competition: { name: "Danish Superliga" },
        season: "2030-31",
        date: "2030-08-02",
        away: { score: 2 },
      },
    ]);
  });
});

describe("well-known competitions", () => {
  it("finds each by every one of its names, in a real time zone", () => {
    for (const [name, timezone, , ...others] of [...knownLeagues, ...knownCups]) {
      expect(isTimezone(timezone), timezone).toBe(true);
      for (const each of [name, ...others]) {
        expect(findCompetition(each).competition.name).toBe(name);
      }
    }
  });

  it("keeps the summer of 2020 in the delayed season", () => {
    const days = ["2020-08-02", "2020-09-19", "2021-07-30"];
    expect(days.map(findCompetition("serie-a").seasonOf)).toEqual([
      "2019-20",
      "2020-21",
      "2021-22",
    ]);
  });
});

it("reads SPI's results and xG, none of its forecasts, and skips forfeits", async () => {
  const { batch, skipped } = await read(samples["FiveThirtyEight SPI matches"]);
  expect(batch.matches).toMatchObject([
    { competition: { kind: "cup" }, away: { score: 0, stats: { xg: 0.6, nonShotXg: 0.9 } } },
    { competition: { name: "Fen League" }, status: "scheduled" },
  ]);
  expect(JSON.stringify(batch)).not.toContain("77");
  expect(skipped).toMatchObject([{ row: 3 }]);
});

describe("openfootball", () => {
  it("reads every spelling of a score", async () => {
    expect(await matchesOf(samples.openfootball)).toMatchObject([
      {
        competition: { name: "Premier League" },
        season: "2030-31",
        time: "20:00",
        home: { score: 2, periodScores: [0, 2] },
      },
      { status: "finished", home: { score: 0 } },
      { status: "scheduled", home: { score: null } },
      { status: "postponed" },
      {
        stage: "playoff",
        ending: "shootout",
        winner: "away",
        home: { score: 2, regulationScore: 1 },
      },
    ]);
  });

  it("reads a continental cup: no league, its clubs without their countries, its open ties skipped", async () => {
    const matches = [
      {
        date: "2030-05-01",
        team1: "Ashgrove FC (ENG)",
        team2: "Peñalúz (ESP)",
        status: "cancelled",
        score: {},
      },
      { date: "2030-05-20", team1: "N.N.", team2: "N.N." },
      { date: "2030-05-21", team1: "Ashgrove FC (ENG)", team2: "N.N." },
    ];
    const { batch, skipped, problems } = await read(
      JSON.stringify({ name: "Copa del Mar 2030", matches }),
    );
    expect(batch.matches).toMatchObject([
      {
        competition: { name: "Copa del Mar", kind: "cup" },
        status: "cancelled",
        home: { name: "Ashgrove FC", written: "Ashgrove FC (ENG)" },
      },
    ]);
    expect(skipped).toMatchObject([{ row: 2 }, { row: 3 }]);
    expect(problems).toEqual([]);
  });

  it("does not take a score that it cannot read for a fixture", async () => {
    const { problems } = await read(samples.openfootball.replace("[0,0]", '"0-0"'));
    expect(problems).toMatchObject([{ row: 2, column: "score" }]);
  });
});

describe("international matches", () => {
  it("reads results, fixtures and shootouts", async () => {
    expect(await matchesOf(samples["International results"])).toMatchObject([
      { competition: { name: "Isles Cup", kind: "cup" }, neutral: true, home: { score: 2 } },
      { neutral: false, status: "scheduled" },
    ]);
    expect(await matchesOf(samples["International shootouts"])).toMatchObject([
      { ending: "shootout", winner: "away" },
    ]);
  });

  it("tells extra time from stoppage time by the score after 90 minutes", async () => {
    const [extraTime, stoppage] = await matchesOf(samples["International goalscorers"]);
    expect(extraTime).toMatchObject({
      ending: "extra-time",
      home: { regulationScore: 1 },
      away: { regulationScore: 1 },
      incidents: [
        { kind: "own-goal", side: "away" },
        { kind: "goal", minute: 90, addedMinute: 2 },
        { kind: "penalty-goal", player: { name: "Ada Venn" } },
      ],
    });
    expect(extraTime.competition).toBeUndefined();
    expect([stoppage.ending, stoppage.home.regulationScore]).toEqual([undefined, undefined]);
  });
});

it("reads a timeline's real goals, and a second booking as a red card", async () => {
  expect(await matchesOf(samples["Football timelines"])).toMatchObject([
    {
      competition: { name: "Premier League" },
      season: "2030-31",
      home: { name: "FC Oxlode", written: "fc-oxlode" },
      incidents: [
        { kind: "yellow-card", minute: 9 },
        { kind: "penalty-goal", side: "away", minute: 45, addedMinute: 5 },
        { kind: "red-card", side: "home", minute: 61 },
        { kind: "own-goal", side: "home" },
      ],
    },
  ]);
});
