import { expect, it } from "vitest";

import { elo } from "./elo";

it("counts a double-header's change of rating once", () => {
  const doubleHeader = { date: "2027-05-02", elo: 1512, eloChange: 8 };
  const block = elo({
    forecasts: {
      elo: { ratings: { home: 1512, away: 1500 }, homeAdvantage: 0, expectedScore: 0.52 },
    },
    eloHistory: {
      home: [doubleHeader, doubleHeader, { date: "2027-05-01", elo: 1504, eloChange: 4 }],
      away: [],
    },
  });
  expect(block.rows.find(({ key }) => key === "eloChange").home).toBe(12);
});
