import { blockCatalogue, blockKeys, type BlockKey } from "../block-catalogue";
import type { Analysis, AnalysisContent, LockedBlock } from "../schemas/analysis";
import type { Blocks } from "../schemas/blocks";
import { highestTier, tierReaches, type Tier } from "../tiers";

const FREE_MEETINGS = 3;

export type GatedContent = AnalysisContent & Pick<Analysis, "lockedBlocks" | "tierRequired">;

function canSeeBlock(tier: Tier, key: BlockKey): boolean {
  return tierReaches(tier, blockCatalogue[key].tier);
}

/** Keeps only catalogued keys, so a block that nobody has given a tier is never sent. */
function gateBlocks(blocks: Blocks, tier: Tier): Blocks {
  const visible: Blocks = {};
  for (const key of blockKeys) {
    if (blocks[key] && canSeeBlock(tier, key)) visible[key] = blocks[key];
  }
  return visible;
}

function presentKeys(content: AnalysisContent): BlockKey[] {
  return blockKeys.filter((key) =>
    key === "fullHeadToHead"
      ? content.h2h.length > FREE_MEETINGS
      : key in content.metrics || key in content.basicStats,
  );
}

/** Removes what is above the tier and names what was removed. */
export function gateAnalysis(content: AnalysisContent, tier: Tier): GatedContent {
  const keys = presentKeys(content);
  const lockedBlocks = keys
    .filter((key) => !canSeeBlock(tier, key))
    .map((key): LockedBlock => ({ key, tier: blockCatalogue[key].tier }));

  return {
    ...content,
    metrics: gateBlocks(content.metrics, tier),
    basicStats: gateBlocks(content.basicStats, tier),
    h2h: canSeeBlock(tier, "fullHeadToHead") ? content.h2h : content.h2h.slice(0, FREE_MEETINGS),
    lockedBlocks,
    tierRequired: highestTier(keys.map((key) => blockCatalogue[key].tier)),
  };
}
