import type { Origin } from "@brierly/shared/records/source";
import {
  feedEventSchema,
  feedInjurySchema,
  feedPlayerRatingSchema,
} from "@brierly/shared/schemas/feed";
import type { z } from "zod";

import { printable, quote } from "../../cells/text";
import type { Finding, OpenFile } from "../../chunks";
import { toInjury, toMatch, toPlayerRating } from "../../feed-batch";
import { FileRefusedError } from "../../reading";
import { valueAt } from "../../tables/json-table";
import type { AnyRecord } from "../layout";
import { OWN_SOURCE } from "./common";

const LISTS = ["events", "injuries", "playerRatings"];
const PROBLEMS_IN_ITEM = 10;
const CAUSE_CHARACTERS = 200;

export function isOwnJson(document: unknown): document is object {
  return LISTS.some((list) => valueAt(document, list) !== undefined);
}

/** The feed's format, checked item by item so that the good ones can be kept. */
export function openOwnJson(document: object, file: string): OpenFile {
  let rowCount = 0;
  for (const [key, value] of Object.entries(document)) {
    if (!LISTS.includes(key) || !Array.isArray(value)) {
      const cause = `${quote(key)} is not a list of ${LISTS.join(" or ")}`;
      throw new FileRefusedError("unknown-layout", { file, cause });
    }
    rowCount += value.length;
  }

  function* readList<Item>(
    list: string,
    schema: z.ZodType<Item>,
    toRecord: (item: Item, source: string, origin: Origin) => AnyRecord,
  ): Generator<Finding> {
    const items = valueAt(document, list);
    if (!Array.isArray(items)) return;
    for (const [index, item] of items.entries()) {
      const origin = { file, row: index + 1 };
      const parsed = schema.safeParse(item);
      yield parsed.success
        ? toRecord(parsed.data, OWN_SOURCE, origin)
        : toProblems(parsed.error, list, origin);
    }
  }

  function* findings(): Generator<Finding> {
    yield* readList("events", feedEventSchema, toMatch);
    yield* readList("injuries", feedInjurySchema, toInjury);
    yield* readList("playerRatings", feedPlayerRatingSchema, toPlayerRating);
  }
  return { file, layout: "Brierly JSON", rowCount, findings: findings() };
}

function toProblems({ issues }: z.ZodError, list: string, origin: Origin): Finding {
  const problems = issues.slice(0, PROBLEMS_IN_ITEM).map(({ path, message }) => ({
    ...origin,
    column: [list, ...path].join("."),
    cause: printable(message.slice(0, CAUSE_CHARACTERS)),
  }));
  return { problems };
}
