import { isSameParticipant } from "@brierly/shared/records/names";
import { nameField, scoreField } from "@brierly/shared/schemas/feed-fields";
import { dayField } from "@brierly/shared/schemas/fields";
import fc from "fast-check";
import Papa from "papaparse";
import { afterAll, expect, it } from "vitest";

import { openFile } from "./open-file";
import { describeProblem, FileRefusedError } from "./reading";
import { ParquetDecoder } from "./tables/parquet-decoder";
import { playerBoxRows, scheduleRows, teamBoxRows } from "./test/hoopr-samples";
import { parquet } from "./test/read";
import { samples } from "./test/samples";

const decoder = new ParquetDecoder();
afterAll(() => decoder.close());

const hoopr = {
  "hoopR schedule": scheduleRows,
  "hoopR team box": teamBoxRows,
  "hoopR player box": playerBoxRows,
};
const texts = [
  ...Object.entries(samples),
  ...Object.entries(hoopr).map(([name, rows]) => [name, Papa.unparse(rows)]),
];

const ODD_VALUES = [
  "",
  "0",
  "-1",
  "1.5",
  "1e999",
  "99999999999",
  "null",
  "true",
  "[]",
  "{}",
  "NA",
  "__proto__",
  "constructor",
  "2030-02-30",
  "01/02/03",
  "\0",
  "\\u0000",
  "\\ud800",
  '"',
  ",",
  "\n",
  ".",
  "😀",
  "x".repeat(300),
];
const swaps = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...ODD_VALUES)), {
  minLength: 1,
  maxLength: 3,
});
const flips = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
const unbiased = (numRuns: number) => ({ numRuns, unbiased: true });

function withValuesSwapped(text: string, changes) {
  const pieces = text.split(/([,"\n:{}[\]]+)/);
  for (const [place, value] of changes) pieces[2 * (place % Math.ceil(pieces.length / 2))] = value;
  return Buffer.from(pieces.join(""));
}

function withBytesChanged(content, changes) {
  const bytes = Buffer.from(content);
  for (const [place, byte] of changes) bytes[place % bytes.length] = byte;
  return bytes;
}

function isStorable(value) {
  if (typeof value === "number") return Math.abs(value) < 1e6;
  if (typeof value === "string") return /^[^\0\p{Cs}]{1,200}$/u.test(value);
  return Object.values(value ?? {}).every(isStorable);
}

function isSoundMatch({ date, startsAt, home, away }) {
  const isSoundSide = ({ name, score }) =>
    nameField.safeParse(name).success && (score === null || scoreField.safeParse(score).success);
  return (
    dayField.safeParse(date ?? startsAt.slice(0, 10)).success &&
    [home, away].every(isSoundSide) &&
    (home.score === null) === (away.score === null) &&
    !isSameParticipant(home, away)
  );
}

function expectClear(problem) {
  expect(describeProblem(problem)).toMatch(/^atp\.csv.*: \P{Cc}{5,300}$/u);
}

async function expectSoundOrRefused(bytes: Uint8Array) {
  try {
    const { findings } = await openFile(bytes, { path: "atp.csv", folder: "fen" }, {}, decoder);
    for (const finding of findings) {
      if (finding.problems) finding.problems.forEach(expectClear);
      else expect(finding).toSatisfy(isStorable);
      if (finding.home) expect(finding).toSatisfy(isSoundMatch);
    }
  } catch (error) {
    if (!(error instanceof FileRefusedError)) throw error;
    expectClear(error.problem);
  }
}

it.each(texts)("a damaged file of %s gives sound records or clear problems", async (_, text) => {
  const damaged = fc.oneof(
    { weight: 4, arbitrary: swaps.map((changes) => withValuesSwapped(text, changes)) },
    flips.map((changes) => withBytesChanged(text, changes)),
    fc.nat(text.length).map((length) => Buffer.from(text).subarray(0, length)),
  );
  await fc.assert(fc.asyncProperty(damaged, expectSoundOrRefused), unbiased(100));
});

it.each(Object.entries(hoopr))("so does a damaged Parquet file of %s", async (_, rows) => {
  const files = fc.constantFrom(parquet(rows), parquet(rows, "UNCOMPRESSED"));
  await fc.assert(
    fc.asyncProperty(files, flips, (file, changes) =>
      expectSoundOrRefused(withBytesChanged(file, changes)),
    ),
    unbiased(100),
  );
});

it("stops unpacking a small Parquet file that swells past the limit, and reads the next", async () => {
  const longName = "x".repeat(20_000);
  const swelling = parquet(Array.from({ length: 50_000 }, () => ({ game_id: longName })));
  expect(swelling.length).toBeLessThan(100_000);
  expect(await decoder.decode(swelling, ["game_id"])).toEqual({
    failure: expect.stringContaining("MiB"),
  });
  expect(await decoder.decode(parquet([{ game_id: 1 }]), ["game_id"])).toEqual({
    columns: new Map([["game_id", [1]]]),
  });
});
