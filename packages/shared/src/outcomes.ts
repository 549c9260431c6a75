export const sides = ["home", "away"] as const;
export type Side = (typeof sides)[number];

export const outcomes = ["home", "draw", "away"] as const;
export type Outcome = (typeof outcomes)[number];

/** The three values sum to 1; `draw` is 0 in a sport without draws. */
export type Probabilities = Record<Outcome, number>;

export interface LabelledProbability {
  label: Outcome;
  p: number;
}

export function otherSide(side: Side): Side {
  return side === "home" ? "away" : "home";
}
