import { shiftDay } from "@brierly/shared/rules/days";

import { remember } from "../cells/remember";

/** The `YYYY-MM-DD` day that lies this many days after the start of 1970. */
export const dayOfNumber = remember((day: number) => shiftDay("1970-01-01", day));
