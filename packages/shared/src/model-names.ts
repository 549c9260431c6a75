export const modelNames = ["poisson", "dixon_coles", "elo", "ml"] as const;
export type ModelName = (typeof modelNames)[number];

/** What can move a forecast away from its competition's baseline. */
export const factorKeys = [
  "strength",
  "chanceQuality",
  "leagueStrength",
  "scoringLevel",
  "neutralVenue",
  "runIn",
  "retirements",
  "injuries",
  "lineUp",
  "starter",
  "rest",
  "surface",
  "ranking",
  "age",
  "matchPractice",
] as const;
export type FactorKey = (typeof factorKeys)[number];
