import { dayInZone, MINUTE_MS, shiftDay, startOfDayInZone } from "@brierly/shared/rules/days";
import { weekAt } from "@brierly/shared/rules/weeks";
import { LRUCache } from "lru-cache";

const ANSWERS_KEPT = 10_000;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

type InZone<Input, Answer> = (input: Input, timezone: string) => Answer;

/** Time-zone arithmetic costs more than the rest of a request, and has few different answers. */
function remembered<Input, Answer extends object | string>(
  work: InZone<Input, Answer>,
  keyOf: (input: Input) => string | number,
): InZone<Input, Answer> {
  const answers = new LRUCache<string, Answer, () => Answer>({
    max: ANSWERS_KEPT,
    memoMethod: (_key, _stale, { context: workOut }) => workOut(),
  });
  return (input, timezone) => {
    // The library keeps a formatter for each spelling of a zone, for good.
    const zone = timezone.toLowerCase();
    return answers.memo(`${keyOf(input)} ${zone}`, { context: () => work(input, zone) });
  };
}

/** Every zone's midnight falls on a quarter of an hour. */
function quarterHourOf(instant: Date): number {
  return Math.floor(instant.getTime() / QUARTER_HOUR_MS);
}

function spanOf(day: string, timezone: string): { from: Date; until: Date } {
  return {
    from: startOfDayInZone(day, timezone),
    until: startOfDayInZone(shiftDay(day, 1), timezone),
  };
}

export const calendar = {
  dayAt: remembered(dayInZone, quarterHourOf),
  weekAt: remembered(weekAt, quarterHourOf),
  spanOf: remembered(spanOf, String),
};
