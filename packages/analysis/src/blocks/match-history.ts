import type { HistoryBlock } from "@brierly/shared/schemas/blocks";

import { bySide, newestFirst } from "../appearances";
import { RECENT_MATCHES, type Study } from "../evidence";
import { listPastMatches } from "../past-matches";

export function matchHistory({ latestMatches, names }: Study): HistoryBlock | undefined {
  const { home, away } = bySide((side) =>
    listPastMatches(newestFirst(latestMatches[side]).slice(0, RECENT_MATCHES), names),
  );
  return home.length + away.length > 0 ? { kind: "history", home, away } : undefined;
}
