import { expect, it } from "vitest";

import { played } from "../test/matches";
import { seasonUpTo } from "./seasons";

const on = (date: string, season?: string) => played(`${date} ash 1-0 elm`, { season });
const days = (matches) => matches.map(({ date }) => date);

it("follows the season's name across a long break, and stops at another name", () => {
  const matches = [on("2026-08-01", "old"), on("2026-08-08", "new"), on("2027-01-20", "new")];
  expect(days(seasonUpTo({ date: "2027-02-01", season: "new" }, matches))).toEqual([
    "2027-01-20",
    "2026-08-08",
  ]);
  expect(days(seasonUpTo({ date: "2027-02-01" }, matches))).toEqual(["2027-01-20", "2026-08-08"]);
  expect(seasonUpTo({ date: "2027-02-01", season: "next" }, matches)).toEqual([]);
});

it("divides unnamed seasons at a summer break but not at a winter one", () => {
  const matches = [on("2026-05-20"), on("2026-11-15"), on("2027-01-20"), on("2027-03-01")];
  expect(days(seasonUpTo({ date: "2027-02-01" }, matches))).toEqual(["2027-01-20", "2026-11-15"]);
  expect(seasonUpTo({ date: "2027-08-10" }, matches)).toEqual([]);
});
