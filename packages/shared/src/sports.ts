import { commonBlockKeys, type BlockKey } from "./block-catalogue";
import { americanFootball } from "./sports/american-football";
import { baseball } from "./sports/baseball";
import { basketball } from "./sports/basketball";
import { football } from "./sports/football";
import { handball } from "./sports/handball";
import { iceHockey } from "./sports/ice-hockey";
import { rugby } from "./sports/rugby";
import type { Sport } from "./sports/sport";
import { tennis } from "./sports/tennis";

export const sportIds = [
  "football",
  "basketball",
  "tennis",
  "ice-hockey",
  "american-football",
  "baseball",
  "rugby",
  "handball",
] as const;

export type SportId = (typeof sportIds)[number];

export const sports: Record<SportId, Sport> = {
  football,
  basketball,
  tennis,
  "ice-hockey": iceHockey,
  "american-football": americanFootball,
  baseball,
  rugby,
  handball,
};

export function hasDraws(sportId: SportId): boolean {
  return sports[sportId].outcomes.includes("draw");
}

export function enabledMetrics(sportId: SportId): BlockKey[] {
  return [...commonBlockKeys, ...sports[sportId].metricKeys];
}

export function isIndividual(sportId: SportId): boolean {
  return sports[sportId].playedBy === "players";
}
