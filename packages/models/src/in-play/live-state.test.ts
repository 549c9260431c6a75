import { describe, expect, it } from "vitest";

import { sharePlayed } from "./live-state";

describe("sharePlayed", () => {
  it.each([
    ["football", {}, 0],
    ["football", { minute: 72 }, 0.8],
    ["football", { period: 1, minute: 49 }, 0.5],
    ["football", { period: 1, inBreak: true }, 0.5],
    ["football", { period: 2 }, 0.5],
    ["basketball", { period: 5, minute: 50 }, 1],
    ["baseball", { period: 5, turn: "home" }, 0.5],
  ])("in %s at %j is %f", (sportId, clock, share) => {
    expect(sharePlayed(sportId, clock)).toBeCloseTo(share, 12);
  });

  it("counts the sets of a best of five", () => {
    expect(sharePlayed("tennis", { period: 3 }, 5)).toBe(0.4);
  });
});
