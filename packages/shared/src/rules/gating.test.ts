import { expect, it } from "vitest";

import { gateAnalysis } from "./gating";

const block = { kind: "duel", rows: [] };
const content = {
  basicStats: { seasonStats: block },
  metrics: { advancedStats: block, xg: block, uncatalogued: block },
  h2h: ["fourth", "third", "second", "first"],
};

it.each([
  {
    tier: "free",
    shown: [],
    meetings: 3,
    locked: ["advancedStats starter", "xg pro", "fullHeadToHead starter"],
  },
  { tier: "starter", shown: ["advancedStats"], meetings: 4, locked: ["xg pro"] },
  { tier: "pro", shown: ["advancedStats", "xg"], meetings: 4, locked: [] },
  { tier: "elite", shown: ["advancedStats", "xg"], meetings: 4, locked: [] },
])("shows $tier its own blocks and names the rest", ({ tier, shown, meetings, locked }) => {
  const gated = gateAnalysis(content, tier);
  expect(Object.keys(gated.metrics)).toEqual(shown);
  expect(gated.lockedBlocks.map((one) => `${one.key} ${one.tier}`)).toEqual(locked);
  expect(gated).toMatchObject({
    basicStats: content.basicStats,
    h2h: content.h2h.slice(0, meetings),
    tierRequired: "pro",
  });
});

it("offers no upgrade for what an analysis does not have", () => {
  const bare = { ...content, metrics: {}, h2h: content.h2h.slice(1) };
  expect(gateAnalysis(bare, "free")).toMatchObject({ lockedBlocks: [], tierRequired: "free" });
});
