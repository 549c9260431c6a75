import { blockKeys, type BlockKey } from "@brierly/shared/block-catalogue";
import type { Analysis, LockedBlock } from "@brierly/shared/schemas/analysis";
import type { Block } from "@brierly/shared/schemas/blocks";
import { tiers } from "@brierly/shared/tiers";

import { isKnownMetric } from "../wording";

export interface KeyedBlock {
  key: BlockKey;
  block: Block;
}

/** The metrics that a block shows, of those that this version has words for. */
export function metricsIn(block: Block): { key: string }[] {
  if (block.kind === "players") return block.columns.filter(isKnownMetric);
  if (block.kind !== "duel") return [];
  return (block.headline ? [block.headline, ...block.rows] : block.rows).filter(isKnownMetric);
}

/** Roughly how many rows tall a block is: 0 when it is empty, or of a kind that we do not know. */
export function rowsIn(block: Block): number {
  switch (block.kind) {
    case "duel": {
      const metrics = metricsIn(block).length;
      return metrics > 0 && block.trend ? metrics + 2 : metrics;
    }
    case "grid":
      return block.layout === "scores" || block.layout === "shares" ? block.rows.length : 0;
    case "players":
      return metricsIn(block).length > 0 ? block.players.length : 0;
    case "history":
      return block.home.length + block.away.length > 0 ? 8 : 0;
    case "timeline":
      return block.points.length > 0 ? 10 : 0;
    default:
      return 0;
  }
}

/** In the catalogue's order, without what a newer server sends that this version cannot draw. */
export function readableBlocks({ basicStats, metrics }: Analysis): KeyedBlock[] {
  return blockKeys.flatMap((key) => {
    const block = basicStats[key] ?? metrics[key];
    return block && rowsIn(block) > 0 ? { key, block } : [];
  });
}

/** The nearest tier first. The head-to-head card offers its own upgrade. */
export function lockedCards({ lockedBlocks }: Analysis): LockedBlock[] {
  const known = lockedBlocks.filter(
    ({ key }) => key !== "fullHeadToHead" && blockKeys.includes(key),
  );
  return tiers.flatMap((tier) => known.filter((locked) => locked.tier === tier));
}
