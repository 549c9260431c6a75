import { REACH_MS } from "@brierly/analysis/publishing";
import type { ParsedInput, RouteAnswer } from "@brierly/shared/route";
import type { pickRoutes } from "@brierly/shared/routes/picks";
import { idField, probabilityField } from "@brierly/shared/schemas/fields";
import { z } from "zod";

import type { Storage } from "../../dependencies";
import { listPicks } from "../../repositories/picks";
import { decodeCursor, pageOf } from "../paging";
import type { Member } from "../sessions";
import { withEvents } from "../with-events";
import { favouriteOf } from "./favourite";
import { readOffers } from "./selections";

const positionSchema = z.tuple([probabilityField, idField]);

export async function readPicks(
  storage: Storage,
  member: Member,
  { sport, cursor, limit }: ParsedInput<typeof pickRoutes.list>["query"],
): Promise<RouteAnswer<typeof pickRoutes.list>> {
  const after = decodeCursor(positionSchema, cursor);
  const found = await listPicks(storage.db, {
    now: storage.clock.now(),
    withinMs: REACH_MS,
    sportId: sport === "all" ? undefined : sport,
    after,
    limit: limit + 1,
  });
  const { rows, nextCursor } = pageOf(found, limit, (row) => [favouriteOf(row).p, row.eventId]);

  const picks = (await withEvents(storage, member, rows)).map((row) => ({
    analysisId: row.eventId,
    ...favouriteOf(row),
    reliability: row.reliability,
    event: row.event,
  }));
  return { picks, selections: after ? [] : await readOffers(storage, member, sport), nextCursor };
}
