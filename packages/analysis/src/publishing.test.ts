import { dayInZone, shiftDay, startOfDayInZone } from "@brierly/shared/rules/days";
import fc from "fast-check";
import { expect, it } from "vitest";

import { lacksRevision } from "./publishing";

const zone = fc.constantFrom(
  "Pacific/Kiritimati",
  "Europe/London",
  "America/Santiago",
  "Etc/GMT+12",
);
const instant = fc.date({
  min: new Date("2027-01-01"),
  max: new Date("2028-01-01"),
  noInvalidDate: true,
});

it("owes an analysis to every event on the date strip's last day, in any zone", () => {
  const unanalysed = {
    sportId: "football",
    status: "scheduled",
    reportedAt: null,
    generatedAt: null,
    beforeStart: null,
  };
  fc.assert(
    fc.property(instant, zone, zone, (now, memberZone, venueZone) => {
      const lastDay = shiftDay(dayInZone(now, memberZone), 7);
      const lastInstant = new Date(
        startOfDayInZone(shiftDay(lastDay, 1), memberZone).getTime() - 1,
      );
      const untimed = startOfDayInZone(lastDay, venueZone);
      expect(
        lacksRevision({ ...unanalysed, startsAt: lastInstant, timeConfirmed: true }, now),
      ).toBe(true);
      expect(lacksRevision({ ...unanalysed, startsAt: untimed, timeConfirmed: false }, now)).toBe(
        true,
      );
    }),
  );
});
