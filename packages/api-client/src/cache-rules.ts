import { blockKeys } from "@brierly/shared/block-catalogue";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { eventRoutes } from "@brierly/shared/routes/events";
import { meRoutes } from "@brierly/shared/routes/me";
import { gateAnalysis } from "@brierly/shared/rules/gating";
import type { Analysis } from "@brierly/shared/schemas/analysis";
import type { Tier } from "@brierly/shared/tiers";
import type { Query, QueryClient } from "@tanstack/react-query";

import { isKeyOf } from "./keys";

const sameForEveryTier = [eventRoutes.list, eventRoutes.read, meRoutes.read];

/** A query that a screen is watching is emptied in place, so that the screen hears of it. */
function forget(queryClient: QueryClient, query: Query): void {
  query.reset();
  // A reset brings back any data that the query began with.
  query.setState({ data: undefined, dataUpdatedAt: 0, status: "pending" });
  if (query.getObserversCount() === 0) queryClient.getQueryCache().remove(query);
}

export function forgetEverything(queryClient: QueryClient): void {
  for (const query of queryClient.getQueryCache().getAll()) forget(queryClient, query);
  queryClient.getMutationCache().clear();
}

function strippedAnalysis(analysis: Analysis, tier: Tier): Analysis {
  const gated = gateAnalysis(analysis, tier);
  const lockedBlocks = [...gated.lockedBlocks, ...analysis.lockedBlocks];
  lockedBlocks.sort(
    (first, second) => blockKeys.indexOf(first.key) - blockKeys.indexOf(second.key),
  );
  return { ...analysis, ...gated, lockedBlocks, tierRequired: analysis.tierRequired };
}

/** After a downgrade: analyses lose their higher blocks, and whatever might hold any is dropped. */
export function stripToTier(queryClient: QueryClient, tier: Tier): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (isKeyOf(query.queryKey, [analysisRoutes.read])) {
      void query.cancel({ revert: true });
      queryClient.setQueryData<{ analysis: Analysis }>(
        query.queryKey,
        (saved) => saved && { analysis: strippedAnalysis(saved.analysis, tier) },
        { updatedAt: query.state.dataUpdatedAt },
      );
    } else if (!isKeyOf(query.queryKey, sameForEveryTier)) {
      forget(queryClient, query);
    }
  }
}
