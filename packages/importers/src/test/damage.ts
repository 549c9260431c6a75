import fc from "fast-check";
import Papa from "papaparse";

import { playerBoxRows, scheduleRows, teamBoxRows } from "./hoopr-samples";
import { parquet } from "./read";
import { samples } from "./samples";

export const hoopr = {
  "hoopR schedule": scheduleRows,
  "hoopR team box": teamBoxRows,
  "hoopR player box": playerBoxRows,
};
export const texts = [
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

export function damagedText(text: string) {
  return fc.oneof(
    { weight: 4, arbitrary: swaps.map((changes) => withValuesSwapped(text, changes)) },
    flips.map((changes) => withBytesChanged(text, changes)),
    fc.nat(text.length).map((length) => Buffer.from(text).subarray(0, length)),
  );
}

export function damagedParquet(rows: Record<string, unknown>[]) {
  const files = fc.constantFrom(parquet(rows), parquet(rows, "UNCOMPRESSED"));
  return fc.tuple(files, flips).map(([file, changes]) => withBytesChanged(file, changes));
}
