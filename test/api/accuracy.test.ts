import { ingestFeed } from "@brierly/api/services/sports-data/ingest";
import { mergeTeams } from "@brierly/api/services/sports-data/merge-teams";
import { sampleFeed } from "@brierly/dev/samples/sample-feed";
import { accuracyRoutes, type ForecastsQuery } from "@brierly/shared/routes/accuracy";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import type { SportId } from "@brierly/shared/sports";
import { beforeAll, expect, it } from "vitest";

import { figuresByKind, readCsv } from "../support/csv-figures";
import { serverForFile } from "../support/server-for-file";
import { daysFromTestNow, smallLeague } from "../support/small-league";

const server = await serverForFile();
const member = await server.signIn({ tier: "pro" });
const teams = ["Alderwick", "Marrow Vale", "=SUM(1,2) Town", 'Peña "Norte", Sur'];
const league = smallLeague(server, "Crown League", teams);
const next = league.fixture("next", 1);
const result = { ...next, status: "finished", scoreHome: 2, scoreAway: 1 } as const;

const read = (sport?: SportId) => member.call(accuracyRoutes.read, { query: { sport } });
const exported = async (query: ForecastsQuery = {}) =>
  readCsv(await member.call(accuracyRoutes.csv, { query }));
const roughly = (value: object) =>
  JSON.parse(JSON.stringify(value), (_, part) =>
    typeof part === "number" ? expect.closeTo(part, 9) : part,
  );

async function expectToAgreeWithCsv(sport?: SportId) {
  const rows = await exported({ sport });
  const { period, months, totals } = await read(sport);
  const expected = period.flatMap((month) =>
    figuresByKind(rows, month).map(({ calibration, ...figures }) => ({
      ...figures,
      month,
      sportId: sport ?? null,
    })),
  );
  expect(rows).not.toEqual([]);
  expect(months).toEqual(roughly(expected));
  expect(totals).toEqual(roughly(figuresByKind(rows)));
}

beforeAll(async () => {
  const outsideJuly = league
    .history(130)
    .filter(({ startsAt }) => !startsAt?.startsWith("2026-07"));
  const now = server.clock.now();
  await ingestFeed(server.dependencies, sampleFeed({ now, sportIds: ["tennis", "rugby"] }));
  await league.report(...outsideJuly, next);
});

it("needs Pro", async () => {
  const starter = await server.signIn({ tier: "starter" });
  for (const route of Object.values(accuracyRoutes)) {
    await expect(starter.call(route, { query: {} })).rejects.toMatchObject({
      code: "tier_required",
    });
  }
});

it("covers twelve months, leaves a gap, and labels imported history as back-tested", async () => {
  const { period, months } = await read("football");
  expect([period.length, period[0], period[11]]).toEqual([12, "2026-04", "2027-03"]);
  expect(months.map(({ month }) => month)).toEqual(period.filter((month) => month !== "2026-07"));
  expect(months.every(({ backTested }) => backTested)).toBe(true);
  expect(await read("handball")).toEqual({ period, months: [], totals: [] });
});

it("scores the last forecast before the start, apart from the month's back-tested ones", async () => {
  const params = { id: await league.idOf(next) };
  const opening = await member.call(analysisRoutes.unlock, { params });
  await league.report(
    league.fixture("rout", -1, {
      awayName: teams[3],
      status: "finished",
      scoreHome: 6,
      scoreAway: 0,
    }),
  );
  const { analysis } = await member.call(analysisRoutes.read, { params });
  expect(analysis.probabilities).not.toEqual(opening.analysis.probabilities);

  server.clock.set(new Date(daysFromTestNow(1.1)));
  await league.report(result);
  const { forecasts } = await member.call(accuracyRoutes.forecasts, {
    query: { sport: "football", month: "2027-03" },
  });
  expect(forecasts[0]).toMatchObject({
    id: params.id,
    backTested: false,
    publishedAt: analysis.generatedAt,
    probabilities: analysis.probabilities,
    result: "home",
  });
  expect((await read("football")).months.slice(-2)).toMatchObject([
    { month: "2027-03", backTested: false, predictions: 1 },
    { month: "2027-03", backTested: true, predictions: 4 },
  ]);
});

it.each([undefined, "football", "tennis"] as const)(
  "gives the figures of its own CSV for sport %s",
  (sport) => expectToAgreeWithCsv(sport),
);

it("counts a month again after a correction, and after a result is taken back", async () => {
  const publishedBrier = async () =>
    (await read("football")).totals.find(({ backTested }) => !backTested)?.brierScore;
  const before = await publishedBrier();

  await league.report({ ...result, scoreAway: 2 });
  expect(await publishedBrier()).not.toBe(before);
  await expectToAgreeWithCsv("football");

  await league.report({ ...next, status: "cancelled" });
  expect(await publishedBrier()).toBeUndefined();
});

it("counts a match once after its two spellings are merged", async () => {
  const cup = smallLeague(server, "Harbour Cup", ["Kestrel Town", "Oakhollow"]);
  const score = { status: "finished", scoreHome: 1, scoreAway: 0 } as const;
  await cup.report(cup.fixture("final", -40, score));
  await cup.report(
    cup.fixture("again", -40, { ...score, homeName: "The Hawks", awayName: "Woodmen" }),
  );
  const inCup = async () =>
    (await exported({ sport: "football" })).filter((row) => row.competition === "Harbour Cup");
  expect(await inCup()).toHaveLength(2);

  const participants = await server.db.selectFrom("participants").select(["id", "name"]).execute();
  const idOf = (name: string) => participants.find((team) => team.name === name)!.id;
  await mergeTeams(server.dependencies, {
    keptId: idOf("Kestrel Town"),
    removedId: idOf("The Hawks"),
  });
  await mergeTeams(server.dependencies, { keptId: idOf("Oakhollow"), removedId: idOf("Woodmen") });
  await server.settle();
  expect(await inCup()).toHaveLength(1);
  await expectToAgreeWithCsv("football");
});

it("pages through the same forecasts that it exports, each once", async () => {
  const listed = [];
  let cursor: string | undefined;
  do {
    const page = await member.call(accuracyRoutes.forecasts, { query: { cursor } });
    listed.push(...accuracyRoutes.forecasts.response.parse(page).forecasts);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  expect(new Set(listed.map(({ id }) => id)).size).toBe(listed.length);
  // The export reads a thousand rows at a time.
  expect(listed.length).toBeGreaterThan(1000);
  expect((await exported()).map((row) => [row.date, Number(row.p_home)])).toEqual(
    listed.map(({ event, probabilities }) => [event.date, probabilities[0]!.p]),
  );
});

it("keeps names as text in the CSV", async () => {
  const names = new Set((await exported({ sport: "football" })).map((row) => row.home));
  expect(names).toContain("'=SUM(1,2) Town");
  expect(names).toContain('Peña "Norte", Sur');
});

it("compresses the CSV for a caller who accepts that, and only then", async () => {
  const download = (encoding: string) =>
    fetch(`${server.url}/accuracy/forecasts.csv?month=2027-02`, {
      headers: { Authorization: `Bearer ${member.token}`, "Accept-Encoding": encoding },
    });
  const [packed, plain] = [await download("br, gzip"), await download("gzip;q=0")];
  expect([packed, plain].map(({ headers }) => headers.get("Content-Encoding"))).toEqual([
    "gzip",
    null,
  ]);
  expect(await packed.text()).toBe(await plain.text());
});

it("exports an empty month as its header, and refuses a month that is none", async () => {
  const csv = await member.call(accuracyRoutes.csv, { query: { month: "1990-12" } });
  expect(csv).toMatch(/^date,sport,.*,result\n$/);
  for (const month of ["2027-13", "2027-3", "0000-01", "2027-03-01"]) {
    await expect(exported({ month })).rejects.toMatchObject({ code: "invalid_request" });
  }
});

it("starts a new month in the member's own time zone", async () => {
  server.clock.set(new Date("2027-03-31T12:00:00Z"));
  const ahead = await server.signIn({ tier: "pro", timezone: "Pacific/Auckland" });
  expect((await ahead.call(accuracyRoutes.read, { query: {} })).period.at(-1)).toBe("2027-04");
  expect((await read()).period.at(-1)).toBe("2027-03");
});
