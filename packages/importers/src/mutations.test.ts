import { isSameParticipant } from "@brierly/shared/records/names";
import { nameField, scoreField } from "@brierly/shared/schemas/feed-fields";
import { dayField } from "@brierly/shared/schemas/fields";
import fc from "fast-check";
import { afterAll, expect, it } from "vitest";

import { openFile } from "./open-file";
import { describeProblem, FileRefusedError } from "./reading";
import { ParquetDecoder } from "./tables/parquet-decoder";
import { damagedParquet, damagedText, hoopr, texts } from "./test/damage";
import { parquet } from "./test/read";

const decoder = new ParquetDecoder();
afterAll(() => decoder.close());

const sampling = { numRuns: 100, unbiased: true };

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
  await fc.assert(fc.asyncProperty(damagedText(text), expectSoundOrRefused), sampling);
});

it.each(Object.entries(hoopr))("so does a damaged Parquet file of %s", async (_, rows) => {
  await fc.assert(fc.asyncProperty(damagedParquet(rows), expectSoundOrRefused), sampling);
});

it("stops unpacking a small Parquet file that swells past the limit, and reads the next", async () => {
  const longName = "x".repeat(20_000);
  const swelling = parquet(Array.from({ length: 50_000 }, () => ({ game_id: longName })));
  expect(swelling.length).toBeLessThan(100_000);
  expect(await decoder.decode(swelling, ["game_id"])).toEqual({
    failure: expect.stringContaining("a cell of over 2000 characters"),
  });
  expect(await decoder.decode(parquet([{ game_id: 1 }]), ["game_id"])).toEqual({
    columns: new Map([["game_id", { values: [1], places: Uint32Array.of(0) }]]),
  });
});
