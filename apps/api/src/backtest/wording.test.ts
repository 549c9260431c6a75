import { describe, expect, it } from "vitest";

import { formatChance } from "./wording";

describe("formatChance", () => {
  it("never reads as impossible or certain", () => {
    expect([0, 1, 99, 100].map(formatChance)).toEqual(["<1%", "1%", "99%", ">99%"]);
  });
});
