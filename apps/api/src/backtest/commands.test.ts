import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import Papa from "papaparse";
import { afterAll, describe, expect, it, vi } from "vitest";

import { backtestCommand } from "../commands/backtest";
import { predictCommand } from "../commands/predict";

const HEADER =
  "sportId,competition,startsAt,homeName,awayName,scoreHome,scoreAway,status,providerRef";
const folder = await mkdtemp(join(tmpdir(), "brierly-backtest-"));
afterAll(() => rm(folder, { recursive: true }));

/** Each match is "day,home,away,home score,away score"; blank scores make it a fixture. */
async function resultsFile(
  name,
  matches,
  { sport = "football", competition = "Crown League" } = {},
) {
  const rows = matches.map((match) => {
    const status = match.endsWith(",,") ? "scheduled" : "finished";
    const ref = match.split(",").slice(0, 2).join("/");
    return [sport, competition, match, status, ref].join(",");
  });
  const path = join(folder, name);
  await writeFile(path, [HEADER, ...rows].join("\n"));
  return path;
}

async function run(command, ...args: string[]): Promise<string> {
  const log = vi.spyOn(console, "log").mockImplementation(() => {});
  try {
    const quiet = command()
      .exitOverride()
      .configureOutput({ writeErr: () => {} });
    await quiet.parseAsync(args, { from: "user" });
    return log.mock.calls.join("\n");
  } finally {
    log.mockRestore();
  }
}

async function written(flag: string, ...args: string[]): Promise<string> {
  const path = join(folder, "new-folder", "output");
  await run(backtestCommand, flag, path, ...args);
  return readFile(path, "utf8");
}

async function forecastRows(...args: string[]) {
  return Papa.parse(await written("--out", ...args), { header: true, skipEmptyLines: true }).data;
}

const season = [
  "2022-01-01,Ashgrove,Saltmere,3,0",
  "2022-01-01,Dunmarle,Kestrel Town,1,1",
  "2022-01-08,Saltmere,Dunmarle,0,2",
  "2022-01-08,Kestrel Town,Ashgrove,0,2",
  "2022-03-05,Ashgrove,Dunmarle,2,1",
  "2022-03-12,Saltmere,Kestrel Town,0,1",
  "2022-04-02,Saltmere,Ashgrove,,",
];
const football = await resultsFile("football.csv", season);
const gridiron = await resultsFile("gridiron.csv", season, { sport: "american-football" });

describe("backtest", () => {
  it("scores the window beside its base rates", async () => {
    const printed = await run(backtestCommand, "--from", "2022-03-01", football);
    const [win, loss] = await forecastRows("--from", "2022-03-01", football);
    const logLoss = -(Math.log(win.p_home) + Math.log(loss.p_away)) / 2;

    expect(printed).toContain("Football, 2022-03-05 to 2022-03-12: 2 matches");
    expect(printed).toMatch(new RegExp(`Machine learning +2 +0\\.\\d{4} +${logLoss.toFixed(4)}`));
    expect(printed).toMatch(/Base rates +2 +0\.2500 +0\.6931 +0\.5000 +50\.0%/);
  });

  it("writes one row for each result, with the source's own names", async () => {
    const csv = await written("--out", "--from", "2022-03-01", "--to", "2022-03-05", football);
    expect(csv.split("\n")).toEqual([
      "date,competition,ref,home,away,p_home,p_draw,p_away",
      expect.stringMatching(
        /^2022-03-05,Crown League,2022-03-05\/Ashgrove,Ashgrove,Dunmarle(,0\.\d+){3}$/,
      ),
      "",
    ]);
  });

  it("writes the same forecasts from rows in another order, and others from another model", async () => {
    const reversed = await resultsFile("reversed.csv", season.toReversed());
    const forecasts = await written("--out", football);
    expect(await written("--out", reversed)).toBe(forecasts);
    expect(await written("--out", "--model", "elo", football)).not.toBe(forecasts);
  });

  it("scores each competition, and with --only the chosen ones after learning from all", async () => {
    const cup = await resultsFile("cup.csv", ["2022-03-20,Ashgrove,Saltmere,1,0"], {
      competition: "Anchor Cup",
    });
    const printed = await run(backtestCommand, football, cup);
    expect(printed).toMatch(/Crown League +6 .+\nAnchor Cup +1 /);
    const everyRow = await forecastRows(football, cup);
    expect(await forecastRows("--only", "anchor cup", football, cup)).toEqual(everyRow.slice(-1));
  });

  it("scores tennis by tour and level, and writes the source's own ids", async () => {
    const path = join(folder, "atp_matches.csv");
    const rows = [
      "tourney_id,tourney_name,tourney_level,tourney_date,match_num,round,score,winner_name,loser_name",
      "2030-7,Port Ash,A,20300506,1,Q1,6-1 6-1,Zed Orlo,Abe Quill",
      "2030-7,Port Ash,A,20300506,1,R32,6-1 6-1,Zed Orlo,Luc Perrin",
      "2030-9,Fenwick CH,C,20300513,4,R32,6-1 6-1,Abe Quill,Luc Perrin",
    ];
    await writeFile(path, rows.join("\n"));
    const printed = await run(backtestCommand, path);
    expect(printed.match(/^ATP \D+?(?= +1 )/gm)).toEqual([
      "ATP qualifying",
      "ATP main draws",
      "ATP Challengers and below",
    ]);
    expect(await forecastRows("--only", "ATP main draws", path)).toMatchObject([
      { date: "2030-05-06", ref: "2030-7:1", home: "Luc Perrin", away: "Zed Orlo", p_draw: "" },
    ]);
  });

  it("leaves the draw empty, and a tie unscored, in a sport without draws", async () => {
    const rows = await forecastRows(gridiron);
    expect(rows.map((row) => row.p_draw)).toEqual(["", "", "", "", "", ""]);
    expect(await run(backtestCommand, gridiron)).toContain("Not scored: 1 match");
  });

  it("keeps names as text in the spreadsheet and in the report", async () => {
    const odd = await resultsFile("odd.csv", ["2022-01-01,=SUM(A1),@Home,1,0"], {
      competition: "<b>League</b>",
    });
    expect(await forecastRows(odd)).toMatchObject([{ home: "'=SUM(A1)", away: "'@Home" }]);
    const report = await written("--report", odd);
    expect(report).toContain("&lt;b&gt;League");
    expect(report).not.toContain("<b>");
  });

  it("reports every model, calibration and months on a page that fetches nothing", async () => {
    const report = await written("--report", football);
    const body = report.slice(report.indexOf("<body"));
    for (const part of ["Poisson", "Dixon-Coles", "Elo", "Calibration", "Jan 2022", "Mar 2022"]) {
      expect(body).toContain(part);
    }
    expect(body).not.toMatch(/NaN|undefined|Infinity/);
    expect(report).not.toMatch(/https?:|<script|<link/);
  });

  it.each([
    [["--from", "1/8/2018", football], "YYYY-MM-DD"],
    [["--from", "2023-01-01", football], "The files cover 2022-01-01 to 2022-03-12."],
    [["--only", "Anchor Cup", football], 'Choose from "Crown League".'],
    [["--model", "poisson", gridiron], "Choose elo or ml."],
    [[football, gridiron], "Choose one with --sport."],
    [["--out", football, football], "would be overwritten"],
    [["--out", folder, football], "could not be written"],
  ])("refuses bad input with its cause (%#)", async (args, cause) => {
    await expect(run(backtestCommand, ...args)).rejects.toThrow(cause);
  });
});

describe("predict", () => {
  const predict = (home, away, ...args) =>
    run(predictCommand, "--home", home, "--away", away, ...args);

  it("prints every model's forecast and the reasons, whatever the names' case", async () => {
    const printed = await predict("ashgrove", "SALTMERE", football);
    expect(printed).toContain("Ashgrove v Saltmere\nFootball, 2022-03-15, learnt from 6 matches");
    expect(printed.match(/ +\d+% +\d+% +\d+%$/gm)).toHaveLength(4);
    expect(printed).toMatch(/Strength +\+\d+/);
  });

  it("forecasts the sides' next fixture where the files list one", async () => {
    expect(await predict("Saltmere", "Ashgrove", gridiron)).toContain(
      "American football, 2022-04-02",
    );
  });

  it("gives a past match the forecast that the back-test gave it", async () => {
    const [row] = await forecastRows("--from", "2022-03-05", football);
    const printed = await predict("Ashgrove", "Dunmarle", "--date", "2022-03-05", football);
    const [draw, away] = [row.p_draw, row.p_away].map((chance) => Math.round(chance * 100));
    expect(printed).toMatch(
      new RegExp(`Machine learning +${100 - draw - away}% +${draw}% +${away}%`),
    );
  });

  it("takes home advantage away at a neutral venue", async () => {
    expect(await predict("Ashgrove", "Saltmere", "--neutral", football)).toMatch(
      /Neutral venue +-\d+/,
    );
  });

  it("suggests names for one that it does not know, and refuses one side twice", async () => {
    await expect(predict("Kestral", "Saltmere", football)).rejects.toThrow(
      'Did you mean "Kestrel Town"',
    );
    await expect(predict("Saltmere", "saltmere", football)).rejects.toThrow("the same side");
  });
});
