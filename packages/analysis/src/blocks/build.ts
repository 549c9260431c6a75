import { blockKeys, type BlockKey } from "@brierly/shared/block-catalogue";
import type { Block, Blocks } from "@brierly/shared/schemas/blocks";
import { enabledMetrics, type SportId } from "@brierly/shared/sports";

export type Builders<Source> = Partial<Record<BlockKey, (source: Source) => Block | undefined>>;

/** The blocks that the sport has and that there is data for, in the catalogue's order. */
export function buildBlocks<Source>(
  sportId: SportId,
  builders: Builders<Source>,
  source: Source,
): Blocks {
  const enabled = enabledMetrics(sportId);
  const blocks: Blocks = {};
  for (const key of blockKeys) {
    const block = enabled.includes(key) ? builders[key]?.(source) : undefined;
    if (block) blocks[key] = block;
  }
  return blocks;
}
