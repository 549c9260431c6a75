import { dateOrders, type DateOrder } from "../reading";
import type { DateCell } from "./dates";

/** With fewer changes of date than this, running in order could be chance. */
const CONVINCING_STEPS = 6;

/** What a file's dates say of their order: a part above 12, or only one reading running in order. */
export function dateOrderOf(
  cells: Iterable<DateCell>,
  publishersOrder?: DateOrder,
): DateOrder | undefined {
  const inOrder = new Set(dateOrders);
  let previous = { "day-first": "", "month-first": "" };
  let steps = 0;
  for (const { days } of cells) {
    const { "day-first": dayFirst, "month-first": monthFirst } = days;
    if (dayFirst === monthFirst) continue;
    if (monthFirst === null) return "day-first";
    if (dayFirst === null) return "month-first";
    if (dayFirst < previous["day-first"]) inOrder.delete("day-first");
    if (monthFirst < previous["month-first"]) inOrder.delete("month-first");
    if (dayFirst !== previous["day-first"]) steps += 1;
    previous = { "day-first": dayFirst, "month-first": monthFirst };
  }
  if (publishersOrder) return publishersOrder;
  return inOrder.size === 1 && steps >= CONVINCING_STEPS ? [...inOrder][0] : undefined;
}
