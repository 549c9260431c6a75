import { formatInTimeZone } from "date-fns-tz";
import fc from "fast-check";
import { expect, it } from "vitest";

import { dayInZone, HOUR_MS, startOfDayInZone } from "./days";
import { currentWeek, weekAt, type QuotaWeek } from "./weeks";

const zones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
const instants = fc.date({
  min: new Date("2020-01-01"),
  max: new Date("2035-01-01"),
  noInvalidDate: true,
});

it("labels a week by its ISO week-year", () => {
  expect(weekAt(new Date("2027-01-01T12:00:00Z"), "UTC").label).toBe("2026-W53");
  expect(weekAt(new Date("2027-01-03T12:00:00Z"), "Pacific/Auckland").label).toBe("2027-W01");
});

it("ends every week at the first instant of a local Monday", () => {
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const { endsAt, label } = weekAt(instant, zone);
      expect(formatInTimeZone(endsAt, zone, "EEE")).toBe("Mon");
      expect(weekAt(new Date(endsAt.getTime() - 1), zone).label).toBe(label);
    }),
  );
});

it("starts a day at 01:00 where the clocks skip midnight", () => {
  const start = startOfDayInZone("2027-09-05", "America/Santiago");
  expect(dayInZone(start, "America/Santiago")).toBe("2027-09-05");
  expect(dayInZone(new Date(start.getTime() - 1), "America/Santiago")).toBe("2027-09-04");
});

it("never goes back to an earlier label, however the zone changes", () => {
  const moves = fc.array(fc.record({ hours: fc.integer({ min: 0, max: 100 }), zone: zones }));
  fc.assert(
    fc.property(instants, moves, (start, journey) => {
      let now = start;
      let started: QuotaWeek = weekAt(now, "UTC");
      for (const { hours, zone } of journey) {
        now = new Date(now.getTime() + hours * HOUR_MS);
        const week = currentWeek(started, now, zone);
        expect(week.label >= started.label && week.endsAt > now).toBe(true);
        started = week;
      }
    }),
  );
});
