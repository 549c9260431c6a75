import fc from "fast-check";
import { expect, it } from "vitest";

import { MINUTE_MS } from "./days";
import { quietUntil } from "./quiet-hours";

it.each([
  ["before the start", "23:00", "07:00", "2027-01-10T22:59:59Z", null],
  ["at the start", "23:00", "07:00", "2027-01-10T23:00:00Z", "2027-01-11T07:00:00Z"],
  ["after midnight", "23:00", "07:00", "2027-01-11T06:59:59Z", "2027-01-11T07:00:00Z"],
  ["at the end", "23:00", "07:00", "2027-01-11T07:00:00Z", null],
  ["within one day", "13:00", "15:00", "2027-07-01T12:30:00Z", "2027-07-01T14:00:00Z"],
  ["as the clocks go forward", "23:00", "07:00", "2027-03-28T00:30:00Z", "2027-03-28T06:00:00Z"],
  ["as the clocks go back", "23:00", "07:00", "2027-10-30T23:30:00Z", "2027-10-31T07:00:00Z"],
  ["with an end that is skipped", "23:00", "01:30", "2027-03-28T00:10:00Z", "2027-03-28T01:00:00Z"],
  [
    "with an end that comes twice",
    "23:00",
    "01:30",
    "2027-10-30T23:10:00Z",
    "2027-10-31T00:30:00Z",
  ],
])("finds the end of London's quiet hours %s", (_, quietStart, quietEnd, now, end) => {
  const hours = { quietStart, quietEnd, timezone: "Europe/London" };
  expect(quietUntil(hours, new Date(now))).toEqual(end && new Date(end));
});

it("ends at the first minute at which the wall clock is outside the hours", () => {
  const clockChanges = fc.constantFrom(
    ["America/New_York", "2027-03-14T07:00:00Z"],
    ["America/New_York", "2027-11-07T06:00:00Z"],
    ["Australia/Lord_Howe", "2027-04-03T15:00:00Z"],
    ["America/Santiago", "2027-09-05T04:00:00Z"],
  );
  const ends = fc.constantFrom("00:30", "01:45", "02:00", "02:30", "07:00");

  fc.assert(
    fc.property(
      clockChanges,
      ends,
      fc.integer({ min: -400, max: 400 }),
      ([timezone, change], quietEnd, lead) => {
        const wallClock = new Intl.DateTimeFormat("en-GB", {
          timeStyle: "short",
          timeZone: timezone,
        });
        const isQuiet = (time: string) => time >= "22:00" || time < quietEnd;
        const now = Date.parse(change) + lead * MINUTE_MS;
        let end = now;
        while (isQuiet(wallClock.format(end))) end += MINUTE_MS;

        const found = quietUntil({ quietStart: "22:00", quietEnd, timezone }, new Date(now));
        expect(found).toEqual(end === now ? null : new Date(end));
      },
    ),
  );
});
