import { describe, expect, it } from "vitest";

import { lines, matchesOf, read, refusalOf } from "../../test/read";
import { samples } from "../../test/samples";

describe("our own CSV", () => {
  it("reads each template", async () => {
    expect(await matchesOf(samples["Brierly events"])).toMatchObject([
      {
        competition: { timezone: "Europe/London" },
        date: "2026-09-19",
        time: "15:00",
        home: { score: 2, periodScores: [1, 1], stats: { shots: 14, xg: 1.84 } },
      },
      { status: "scheduled", date: "2027-03-14" },
    ]);
    expect(await matchesOf(samples["Brierly player stats"])).toMatchObject([
      { home: { players: [{ player: { name: "Alex Example" }, stats: { goals: 2, xg: 1.21 } }] } },
    ]);
    expect((await read(samples["Brierly injuries"])).batch.injuries).toMatchObject([
      {
        team: { name: "Example Town" },
        status: "doubtful",
        reason: "Hamstring",
        date: "2026-09-21",
      },
    ]);
  });

  it("reads everyday headings and decimal commas, once told the sport", async () => {
    const file = lines(
      "Date;Home team;Away team;Home score;Away score;Home xG",
      "17.08.2030;A;B;30;28;29,5",
    );
    expect((await refusalOf(read(file))).reason).toBe("needs-sport");
    expect(await matchesOf(file, { sportId: "handball" })).toMatchObject([
      {
        sportId: "handball",
        competition: { name: "fen-league", fromFolder: true },
        status: "finished",
        home: { score: 30, stats: { xg: 29.5 } },
      },
    ]);
  });

  it("reads a bare list of fixtures as the sport asked for", async () => {
    expect(await matchesOf(samples["Football fixtures"], { sportId: "rugby" })).toMatchObject([
      { sportId: "rugby", time: "15:00" },
    ]);
  });

  it("holds rows to the feed's rules", async () => {
    const { problems } = await read(samples["Brierly events"].replace("scheduled", "Finished"));
    expect(problems).toMatchObject([{ row: 3, column: "scoreHome" }]);
  });

  it("never counts a player twice in a match", async () => {
    const [header, row] = samples["Brierly player stats"].split("\r\n");
    const { batch, skipped, problems } = await read(
      lines(header, row, row, row.replace(",90,", ",45,")),
    );
    expect(batch.matches[0].home.players).toHaveLength(1);
    expect([skipped, problems]).toMatchObject([[{ row: 3 }], [{ row: 4 }]]);
  });
});

describe("our own JSON", () => {
  it("keeps the good items and names the bad ones", async () => {
    const { batch, problems } = await read(samples["Brierly JSON"].replace('"out"', '"hurt"'));
    expect(batch).toMatchObject({
      matches: [{ source: "brierly", startsAt: "2030-08-17T14:00:00.000Z" }],
      injuries: [],
      playerRatings: [{ season: 2031 }],
    });
    expect(problems).toMatchObject([{ row: 1, column: "injuries.status" }]);
  });

  it("refuses a list that it would otherwise lose", async () => {
    expect((await refusalOf(read('{"events": [], "injurys": []}'))).message).toContain("injurys");
  });
});
