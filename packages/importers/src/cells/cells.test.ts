import { format } from "date-fns";
import fc from "fast-check";
import { expect, it } from "vitest";

import { parseDateCell, parseTime } from "./dates";
import { parseNumber, ranges } from "./numbers";

const SPELLINGS = {
  "day-first": [
    "yyyy-MM-dd",
    "yyyy/M/d",
    "yyyyMMdd",
    "dd/MM/yy",
    "d.M.yyyy",
    "dd-MMM-yy",
    "EEE do MMMM yyyy",
  ],
  "month-first": [
    "M/d/yyyy",
    "MM-dd-yy h:mm a",
    "EEEE, MMMM d, yyyy",
    "d MMM yyyy",
    "yyyy-MM-dd HH:mm:ss",
  ],
};

it("reads any day back from each of its spellings", () => {
  const days = fc.date({
    min: new Date("1950-01-02"),
    max: new Date("2049-12-30"),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(days, (day) => {
      for (const [order, patterns] of Object.entries(SPELLINGS)) {
        for (const pattern of patterns) {
          expect(parseDateCell(format(day, pattern)).days[order], pattern).toBe(
            format(day, "yyyy-MM-dd"),
          );
        }
      }
    }),
  );
});

it.each([
  "2031-02-29",
  "2030-13-01",
  "2030-00-10",
  "31/31/2030",
  "0030-01-01",
  "soon",
  "2030-01-01 25:00",
])("finds no day in %s", (text) => {
  expect(parseDateCell(text).days).toEqual({ "day-first": null, "month-first": null });
});

it.each([
  ["44563", "2022-01-02"],
  ["20,300,506", "2030-05-06"],
])("reads a spreadsheet's %s as a day", (text, day) => {
  expect(parseDateCell(text).days["day-first"]).toBe(day);
});

it.each([
  ["7:30 PM", "19:30"],
  ["12:05 am", "00:05"],
  ["12pm", "12:00"],
  ["9.45", "09:45"],
  ["15:00:00", "15:00"],
  ["24:10", null],
  ["15", null],
])("reads the time %s", (text, time) => {
  expect(parseTime(text)).toBe(time);
});

it.each([
  ["21,5", "age", 21.5],
  ["2.0", "score", 2],
  ["2.000", "score", 2],
  ["4,410", "rankPoints", 4410],
  ["4.410", "rankPoints", 4410],
  ["−1.234", "rating", -1.234],
  ["1.000", "rankPoints", { cause: expect.stringContaining("could be 1 or 1000") }],
  ["1.5", "score", { cause: expect.stringContaining("whole") }],
  ["0x10", "score", { cause: expect.stringContaining("not a number") }],
  ["1e9", "score", { cause: expect.stringContaining("between") }],
])("reads %s as %s", (text, range, expected) => {
  expect(parseNumber(text, ranges[range])).toEqual(expected);
});
