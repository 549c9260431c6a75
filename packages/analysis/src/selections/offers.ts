import { getOrCreate } from "@brierly/shared/collections";
import type { Outcome } from "@brierly/shared/outcomes";
import { scopeField, selectionSizes, type SelectionScope } from "@brierly/shared/schemas/pick";
import type { SportId } from "@brierly/shared/sports";

import { likeliestSelection, type Candidate } from "./search";

export interface Offer<Leg> {
  scopes: SelectionScope[];
  legs: Leg[];
}

/** The same outcomes of the same events are the same selection, however their figures move. */
export function selectionKey(legs: readonly { eventId: string; label: Outcome }[]): string {
  return legs
    .map(({ eventId, label }) => `${eventId} ${label}`)
    .sort()
    .join();
}

/** The likeliest selection of each size, over all sports and in each. None is listed twice. */
export function chooseOffers<Leg extends Candidate & { sportId: SportId; label: Outcome }>(
  picks: readonly Leg[],
): Offer<Leg>[] {
  const offers = new Map<string, Offer<Leg>>();
  for (const scope of scopeField.options) {
    const candidates = picks.filter(({ sportId }) => scope === "all" || sportId === scope);
    for (const size of selectionSizes) {
      const legs = likeliestSelection(candidates, size);
      if (!legs) break;
      getOrCreate(offers, selectionKey(legs), () => ({ scopes: [], legs })).scopes.push(scope);
    }
  }
  return [...offers.values()];
}
