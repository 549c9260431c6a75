import { HIGH_RELIABILITY } from "../schemas/analysis";

const GOOD_RELIABILITY = 60;

export type ReliabilityBand = "high" | "good" | "low";

export function reliabilityBand(index: number): ReliabilityBand {
  if (index >= HIGH_RELIABILITY) return "high";
  return index >= GOOD_RELIABILITY ? "good" : "low";
}
