import { expect, it } from "vitest";

import { playerBoxRows, scheduleRows, teamBoxRows } from "../../test/hoopr-samples";
import { matchesOf, parquet, read } from "../../test/read";
import { samples } from "../../test/samples";

const in2018 = (rows) => parquet(rows.map((row) => ({ ...row, season: 2018 })));

it("reads a schedule, without All-Star games or the scores of postponed ones", async () => {
  const { batch, skipped } = await read(parquet(scheduleRows));
  expect(batch.matches).toMatchObject([
    {
      ref: "401",
      season: "2030-31",
      date: "2030-11-02",
      startsAt: "2030-11-03T00:30:00.000Z",
      neutral: false,
      home: { sourceId: "1", score: 101, periodScores: [50, 51] },
    },
    { status: "postponed", home: { score: null } },
    { neutral: true, stage: "playoff", ending: "extra-time" },
  ]);
  expect(skipped).toMatchObject([{ row: 3 }]);
});

it("makes one record of a game's two team boxes", async () => {
  expect(await matchesOf(parquet(teamBoxRows))).toMatchObject([
    {
      ref: "401",
      home: { name: "Fenport Herons", score: 101, stats: { fieldGoalsMade: 40, turnovers: 15 } },
      away: { score: 99, stats: { fieldGoalsMade: 37, turnovers: 13 } },
    },
  ]);
});

it("lists only the players who played", async () => {
  const [{ home, away }] = await matchesOf(parquet(playerBoxRows));
  expect(home.players).toEqual([
    {
      player: { name: "Ike Marsh", sourceId: "7" },
      stats: { minutes: 34, plusMinus: 6, turnovers: 3 },
    },
    {
      player: { name: "Obi Sedge", sourceId: "8" },
      stats: { minutes: 12, plusMinus: -4, turnovers: 2 },
    },
  ]);
  expect([home.stats, away.players]).toEqual([undefined, undefined]);
});

it("takes a team's turnovers in 2018 from its players", async () => {
  expect((await matchesOf(in2018(teamBoxRows)))[0].home.stats).toEqual({ fieldGoalsMade: 40 });
  expect((await matchesOf(in2018(playerBoxRows)))[0].home.stats).toEqual({ turnovers: 5 });
});

it("reads RAPTOR", async () => {
  const { batch } = await read(samples["FiveThirtyEight RAPTOR by player"]);
  expect(batch.playerRatings).toMatchObject([
    { player: { name: "Ike Marsh" }, season: 2031, minutes: 2100, offence: 1.5, defence: -0.25 },
  ]);
});
