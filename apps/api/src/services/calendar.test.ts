import { dayInZone, MINUTE_MS, startOfDayInZone } from "@brierly/shared/rules/days";
import { weekAt } from "@brierly/shared/rules/weeks";
import fc from "fast-check";
import { expect, it } from "vitest";

import { calendar } from "./calendar";

const zones = fc.constantFrom(
  "UTC",
  "Asia/Kathmandu",
  "Pacific/Chatham",
  "America/Santiago",
  "America/St_Johns",
);
const nearby = fc.integer({ min: -20 * MINUTE_MS, max: 20 * MINUTE_MS });

it("remembers no day or week past a zone's midnight", () => {
  fc.assert(
    fc.property(zones, nearby, (zone, offsetMs) => {
      const instant = new Date(startOfDayInZone("2027-01-04", zone).getTime() + offsetMs);

      expect(calendar.dayAt(instant, zone)).toBe(dayInZone(instant, zone));
      expect(calendar.weekAt(instant, zone)).toEqual(weekAt(instant, zone));
    }),
  );
});
