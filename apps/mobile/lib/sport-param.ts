import { sportField } from "@brierly/shared/schemas/fields";
import type { SportId } from "@brierly/shared/sports";
import { router, useLocalSearchParams } from "expo-router";

/** The sport that this screen's link names; undefined is every sport. */
export function useSportParam(): SportId | undefined {
  return sportField.safeParse(useLocalSearchParams().sport).data;
}

export function openForSport(pathname: string, sport: SportId | undefined): void {
  router.push({ pathname, params: sport ? { sport } : {} });
}
