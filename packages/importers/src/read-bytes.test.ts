import { limits } from "@brierly/shared/limits";
import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import { readBytes, readBytesInChunks } from "./read-bytes";
import { describeProblem } from "./reading";
import { lines, matchesOf, parquet, read, refusalOf } from "./test/read";
import { samples } from "./test/samples";

const HEADER = "Date,HomeTeam,AwayTeam,FTHG,FTAG";
const onDays = (...days: string[]) => lines(HEADER, ...days.map((day) => `${day},A,B,1,0`));
const recordsOf = ({ batch }) =>
  Object.values(batch)
    .flat()
    .map(({ origin, ...record }) => record);

const saving = fc.record({
  delimiter: fc.constantFrom(",", ";", "\t", "|"),
  newline: fc.constantFrom("\n", "\r\n", "\r"),
  quotes: fc.boolean(),
  encode: fc.constantFrom(
    (text) => Buffer.from(text),
    (text) => Buffer.from(`\uFEFF${text}`),
    (text) => Buffer.from(`\uFEFF${text}`, "utf16le"),
    (text) => Buffer.from(text, "latin1"),
  ),
});

it.each(Object.entries(samples))("recognises %s", async (layout, text) => {
  expect(await read(text)).toMatchObject({ files: [{ layout }], problems: [] });
});

describe("files as people save them", () => {
  it("give the records of the clean file, in every CSV layout", async () => {
    const tables = fc.constantFrom(...Object.values(samples).filter((text) => !/^[[{]/.test(text)));
    await fc.assert(
      fc.asyncProperty(tables, saving, async (clean, { encode, ...dialect }) => {
        const [first, ...rest] = Papa.parse(clean, { delimiter: "," }).data;
        const top = /^\d/.test(clean) ? first : first.map((cell) => ` ${cell.toUpperCase()} `);
        const rows = [
          ["Season 2030, final"],
          [""],
          top,
          ...rest.flatMap((row) => [
            [...row, ""],
            ["", ""],
          ]),
        ];
        const saved = await read(encode(Papa.unparse(rows, dialect)));
        expect(saved.problems).toEqual([]);
        expect(recordsOf(saved)).toEqual(recordsOf(await read(clean)));
      }),
    );
  });

  it("keep every row and its true line, however long the file", async () => {
    await fc.assert(
      fc.asyncProperty(
        saving,
        fc.integer({ min: 1, max: 2000 }),
        async ({ encode, ...dialect }, every) => {
          const names = Array.from(
            { length: 3000 },
            (_, index) => `Añil${index % every ? " " : dialect.newline}${index}`,
          );
          const rows = names.map((name) => ["2030-08-17", name, "Kölnbach Wanderers", 1, 0]);
          let line = 2;
          const expected = names.map((_, index) => {
            const start = line;
            line += index % every ? 1 : 2;
            return `${start} Añil ${index}`;
          });
          const matches = await matchesOf(
            encode(Papa.unparse([HEADER.split(","), ...rows], dialect)),
          );
          expect(matches.map(({ origin, home }) => `${origin.row} ${home.name}`)).toEqual(expected);
        },
      ),
      { numRuns: 20 },
    );
  });

  it("may be joined end to end", async () => {
    expect(await matchesOf(`\uFEFF${onDays("2030-08-17")}`.repeat(2))).toHaveLength(2);
  });
});

describe("a date that can be read two ways", () => {
  it.each([
    [["02/01/30", "16/04/30"], {}, "2030-01-02"],
    [["02/01/30", "04/16/30"], {}, "2030-02-01"],
    [["02/01/30", "09/01/30", "03/02/30", "10/02/30", "01/03/30", "08/03/30"], {}, "2030-01-02"],
    [["02/01/30", "03/02/30"], { dateOrder: "month-first" }, "2030-02-01"],
    [["03/03/30"], {}, "2030-03-03"],
  ])("is settled in %j with %j", async (days, options, first) => {
    expect((await matchesOf(onDays(...days), options))[0].date).toBe(first);
  });

  it("is a bad row when it goes against the rest", async () => {
    expect((await read(onDays("16/04/30", "04/17/30"))).problems).toMatchObject([
      { row: 3, column: "Date" },
    ]);
  });
});

it("names every bad cell and keeps the good rows", async () => {
  const { batch, problems } = await read(
    lines(
      HEADER,
      "2030-08-17,A,B,1,-1",
      "",
      "2030-02-30,Añil,ANIL,1,0",
      "2030-08-17,A,B,1,0",
      "2030-08-17,,B,2,",
      "2030-08-17,A, FC,B,1,0",
      "2030-08-17,A\u001B[0m,B,1,0",
    ),
    { path: "l/a.csv" },
  );
  expect(batch.matches).toMatchObject([{ origin: { row: 5 } }]);
  expect(problems.map(describeProblem)).toEqual([
    'l/a.csv, row 2, column FTAG: "-1" is negative, which a score or count cannot be',
    'l/a.csv, row 4, column Date: "2030-02-30" is not a date such as 2027-03-14',
    "l/a.csv, row 4, column AwayTeam: Añil plays itself",
    "l/a.csv, row 6, column FTAG: only one side has a score",
    "l/a.csv, row 6, column HomeTeam: a value is needed",
    expect.stringContaining("row 7: the row has more cells than the header"),
    'l/a.csv, row 8, column HomeTeam: "A?[0m" holds a control character',
  ]);
});

it("takes the competition from the option, else the folder, else asks", async () => {
  const file = onDays("2030-08-17");
  expect((await matchesOf(file, { competition: "Fen Cup" }))[0].competition).toEqual({
    name: "Fen Cup",
    kind: "cup",
  });
  expect((await matchesOf(file))[0].competition).toEqual({ name: "fen-league", fromFolder: true });
  expect((await refusalOf(read(file, { path: "upload.csv" }))).reason).toBe("needs-competition");
});

it("gives a long file in chunks, with its progress", async () => {
  const bytes = Buffer.from(onDays(...Array(1200).fill("2030-08-17")));
  const chunks = [];
  for await (const chunk of readBytesInChunks(bytes, "l/a.csv")) chunks.push(chunk);
  expect(chunks.map(({ batch }) => batch.matches.length)).toEqual([500, 500, 200]);
  expect(chunks.map(({ progress }) => Math.round((progress.done / progress.total) * 12))).toEqual([
    5, 10, 12,
  ]);
});

describe("a file refused whole", () => {
  it.each([
    ["web-page", "HTML", "\n<!DOCTYPE html><p>Not found"],
    ["unknown-layout", "empty", ""],
    ["unknown-layout", "workbook", "PK\u0003\u0004"],
    ["unknown-layout", "lacks AwayTeam", "Date,HomeTeam,FTHG,FTAG"],
    [
      "unknown-layout",
      "no known layout",
      lines("Date,HomeTeam,AwayTeam,Score", "2030-08-17,A,B,2-1"),
    ],
    ["unknown-layout", "JSON", '{"teams": []}'],
    ["unknown-layout", "hoopR", parquet([{ colour: "red" }])],
    ["ambiguous-dates", "row 2, column Date", onDays("02/01/2030", "03/02/2030")],
    ["unreadable", "row 2: a quotation mark", onDays('"2030-08-17', "2030-08-18")],
    ["unreadable", "two columns", lines(`${HEADER},FTAG`, "2030-08-17,A,B,1,0,2")],
    ["unreadable", "longer than", lines(HEADER, ",".repeat(100_000))],
    ["unreadable", "rows are bad", lines(HEADER) + "1,1,1,1,1,1\n".repeat(20_001)],
    ["unreadable", "not valid JSON", '{"events": ['],
    ["unreadable", "damaged", "PAR1 and no more"],
    ["too-large", "nested", "[".repeat(100)],
    ["too-large", "lists and objects", `[${"[],".repeat(2_000_000)}0]`],
    ["aliases", "--aliases", "name,same_as"],
    ["forecasts", "forecasts", "season,date,team1,team2,prob1,prob1_outcome"],
  ])("%s: %s", async (reason, words, content) => {
    expect(await refusalOf(read(content))).toMatchObject({
      reason,
      message: expect.stringContaining(words),
    });
  });

  it("is over the size limit, or of another sport", async () => {
    const huge = new Uint8Array(limits.importedFileBytes + 1);
    expect((await refusalOf(readBytes(huge, "a.csv"))).reason).toBe("too-large");
    expect((await refusalOf(read(samples["nflverse games"], { sportId: "rugby" }))).reason).toBe(
      "other-sport",
    );
  });
});
