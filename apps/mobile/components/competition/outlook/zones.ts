import { sum } from "@brierly/shared/numbers";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../lib/i18n/locale-provider";

/** A run of finishing places, counted from 0. No source says what a place leads to, so nor do we. */
export interface Zone {
  key: "first" | "top" | "bottom";
  from: number;
  count: number;
}

const MOST_AT_TOP = 4;
const MOST_AT_BOTTOM = 3;
const TEAMS_FOR_EACH_AT_BOTTOM = 5;

export function zonesOf(teams: number): Zone[] {
  const top = Math.min(MOST_AT_TOP, Math.floor(teams / 2));
  const bottom = Math.min(MOST_AT_BOTTOM, Math.floor(teams / TEAMS_FOR_EACH_AT_BOTTOM) || 1);
  const zones: Zone[] = [
    { key: "first", from: 0, count: 1 },
    { key: "top", from: 0, count: top },
    { key: "bottom", from: teams - bottom, count: bottom },
  ];
  return zones.filter(({ key, count }) => key !== "top" || count > 1);
}

export function chanceOf({ from, count }: Zone, places: readonly number[]): number {
  return sum(places.slice(from, from + count));
}

/** Below this a chance would round to 0%. */
export const SLIGHT_CHANCE = 0.005;

interface OutlookWording {
  zoneName: (zone: Zone) => string;
  /** Simulations never prove that something is certain or impossible. */
  chance: (share: number) => string;
}

export function useOutlookWording(): OutlookWording {
  const { t } = useTranslation("competitions");
  const { percent } = useFormat();
  return {
    zoneName: ({ key, count }) => t(`outlook.zones.${key}`, { count }),
    chance: (share) => {
      if (share < SLIGHT_CHANCE) return `<${percent(0.01)}`;
      return share >= 1 - SLIGHT_CHANCE ? `>${percent(0.99)}` : percent(share);
    },
  };
}
