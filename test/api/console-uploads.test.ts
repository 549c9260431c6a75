import { signInStaff, testStaff } from "@brierly/dev/test-staff";
import { staffRoutes } from "@brierly/shared/routes/staff";
import { uploadRoutes } from "@brierly/shared/routes/staff-uploads";
import { beforeEach, expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { sportsDataOf } from "../support/sports-data";

const server = await serverForFile();
const { call, headers } = await signInStaff(server, testStaff.operator);
const data = sportsDataOf(server);
const HEADER = "sportId,competition,startsAt,homeName,awayName,scoreHome,scoreAway";

beforeEach(async () => {
  await data.clear();
  await server.db.deleteFrom("uploads").execute();
});

async function settled() {
  await server.settle();
  const { uploads } = uploadRoutes.list.response.parse(await call(uploadRoutes.list, {}));
  return uploads.at(-1);
}

function send(...lines: string[]) {
  return fetch(`${server.url}/staff/uploads?name=season.csv`, {
    method: "POST",
    headers,
    body: lines.join("\n"),
  });
}

const upload = (...lines: string[]) => send(...lines).then(settled);
const choose = ({ id }, body) => call(uploadRoutes.check, { params: { id }, body }).then(settled);
const start = ({ id }) => call(uploadRoutes.start, { params: { id } });
const stop = ({ id }) =>
  call(uploadRoutes.discard, { params: { id }, query: { seenAs: "importing" } });

it("previews problems first, writes nothing until asked, and then leaves the bad rows out", async () => {
  const file = await upload(
    HEADER,
    "football,Vale League,2026-09-05,Oakhollow,Brackwater,2,1",
    "football,Vale League,2026-09-31,Brackwater,Oakhollow,x,0",
  );
  expect(file.preview).toMatchObject({
    goodRows: 1,
    badRows: 1,
    rows: [
      {
        row: 3,
        check: "error",
        note: expect.stringContaining("2026-09-31"),
        match: { date: "2026-09-31", home: "Brackwater", away: "Oakhollow", score: "x–0" },
        faulty: ["date", "score"],
      },
      { row: 2, check: "ready", match: { date: "2026-09-05", home: "Oakhollow", score: "2–1" } },
    ],
    report: { added: 1 },
  });
  await start(file);
  await expect(start(file)).rejects.toMatchObject({ code: "conflict" });
  expect(await data.events()).toEqual([]);

  expect(await settled()).toMatchObject({ status: "imported", progress: 1, report: { added: 1 } });
  expect(await data.events()).toMatchObject([{ homeName: "Oakhollow", scoreHome: 2 }]);
  expect(await server.db.selectFrom("uploadParts").selectAll().execute()).toEqual([]);
  const { entries } = await call(staffRoutes.audit, { query: { limit: 3 } });
  expect(entries.map(({ action }) => action)).toEqual(["file.import", "file.start", "file.upload"]);
});

it("asks for the competition, the order of dates and the time zone", async () => {
  const answers = { competition: "Vale League", dateOrder: "month-first" };
  let file = await upload(
    "sportId,startsAt,time,homeName,awayName",
    "football,04/05/2027,15:00,Oakhollow,Brackwater",
  );
  const choices = {};
  while (file.preview.asks && !(file.preview.asks in choices)) {
    choices[file.preview.asks] = answers[file.preview.asks];
    file = await choose(file, choices);
  }
  expect(choices).toEqual(answers);
  expect(file.preview.needTimezone).toEqual(["Vale League"]);
  await expect(start(file)).rejects.toMatchObject({ code: "conflict" });

  await start(
    await choose(file, {
      ...choices,
      timezones: [{ competition: "Vale League", timezone: "Europe/Madrid" }],
    }),
  );
  await settled();
  expect(await data.events()).toMatchObject([{ startsAt: new Date("2027-04-05T13:00:00Z") }]);
});

it.each([
  ["merged", "Oakhollow", ["Brackwater", "Oakhollow"]],
  ["a new team", null, ["Brackwater", "Oakhollow", "Oakhollow FC"]],
])("stops at an unmatched name until it is %s", async (_choice, sameAs, teams) => {
  await start(await upload(HEADER, "football,Vale League,2026-09-05,Oakhollow,Brackwater,2,1"));
  const file = await upload(HEADER, "football,Vale League,2026-10-05,Brackwater,Oakhollow FC,0,0");
  expect(file.preview).toMatchObject({
    rows: [{ check: "unmatched" }],
    names: [{ name: "Oakhollow FC", sameAs: "Oakhollow", row: 2 }],
  });

  await start(await choose(file, { decisions: [{ ...file.preview.names[0], sameAs }] }));
  await settled();
  expect((await data.participants()).map(({ name }) => name)).toEqual(teams);
});

it("asks about a name that came to look like a known one after the preview", async () => {
  const first = await upload(HEADER, "football,Vale League,2026-09-05,Oakhollow,Brackwater,2,1");
  const second = await upload(
    HEADER,
    "football,Vale League,2026-10-05,Brackwater,Oakhollow FC,0,0",
  );
  await start(first).then(settled);
  await start(second);

  const { status, preview } = await settled();
  expect([status, preview.refusal]).toEqual(["previewed", undefined]);
  expect(preview.names).toMatchObject([{ name: "Oakhollow FC", sameAs: "Oakhollow" }]);
});

it("joins a file that is stored in several parts", async () => {
  const padding = `${" ".repeat(999)}\n`.repeat(2200);
  const file = await upload(
    HEADER,
    "football,Vale League,2026-09-05,Oakhollow,Brackwater,2,1",
    padding,
    "football,Vale League,2026-10-05,Brackwater,Thornmere,0,3",
  );
  expect(file.preview.rows.map(({ match }) => match.score)).toEqual(["2–1", "0–3"]);
});

it("previews injuries of unknown players as they are then imported", async () => {
  const file = await upload(await call(uploadRoutes.template, { params: { kind: "injuries" } }));
  const { report } = await start(file).then(settled);
  expect(report.injuries.added).toBeGreaterThan(0);
  expect(file.preview.report).toEqual(report);
});

it("imports nothing of a discarded file", async () => {
  const file = await upload(await call(uploadRoutes.template, { params: { kind: "events" } }));
  await start(file);
  await stop(file);
  expect(await settled()).toBeUndefined();
  expect(await data.events()).toEqual([]);
});

it("says so when an import is stopped too late", async () => {
  const file = await upload(HEADER, "football,Vale League,2026-09-05,Oakhollow,Brackwater,2,1");
  await start(file).then(settled);
  await expect(stop(file)).rejects.toThrow("too late");
  expect(await settled()).toMatchObject({ status: "imported" });
});

it("says why a file is of no use", async () => {
  expect(await (await send()).json()).toHaveProperty("error.message", "The file is empty.");
  expect((await upload("<!doctype html><title>Not found</title>")).preview.refusal).toMatch(
    /web page/,
  );
  expect(
    (await upload(HEADER, "football,Vale League,2026-09-05,Oak\0hollow,Brackwater,\0,1")).preview
      .refusal ?? "",
  ).not.toMatch(/on our side/);
});
