import { dayInZone, startOfDayInZone } from "@brierly/shared/rules/days";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";

import { remember } from "../cells/remember";

type Conversion = (text: string, timezone: string) => string;

/** A conversion between zones costs more than the rest of a row, and many rows share a start. */
function remembering(convert: Conversion): Conversion {
  const inZone = remember((timezone) => remember((text) => convert(text, timezone)));
  return (text, timezone) => inZone(timezone)(text);
}

export const localDayOf = remembering((instant, timezone) =>
  dayInZone(new Date(instant), timezone),
);

export const instantOfLocalTime = remembering((localTime, timezone) =>
  fromZonedTime(localTime, timezone).toISOString(),
);

export const startOfLocalDay = remembering((day, timezone) =>
  startOfDayInZone(day, timezone).toISOString(),
);
