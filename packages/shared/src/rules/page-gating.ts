import { blockCatalogue } from "../block-catalogue";
import type { MatchListPage } from "../routes/subject-pages";
import type { CompetitionPage } from "../schemas/competition-page";
import type { LockedPart, PagePartKey } from "../schemas/page-parts";
import type { ParticipantPage } from "../schemas/participant-page";
import { featureTiers, tierReaches, type Tier } from "../tiers";

/** Form is free. Results beyond these are match history. */
const FREE_RESULTS = 5;

export type Ungated<Page> = Omit<Page, "lockedParts">;

/** A part has the tier that the same figures have in an analysis. */
function tierOf(key: PagePartKey): Tier {
  const isFeature = key === "ratingHistory" || key === "seasonOutlook";
  return isFeature ? featureTiers[key] : blockCatalogue[key].tier;
}

export function canSeePart(tier: Tier, key: PagePartKey): boolean {
  return tierReaches(tier, tierOf(key));
}

/** Only what exists is named, so nobody upgrades for an empty card. */
function lockedAmong(present: readonly (PagePartKey | false | null)[], tier: Tier): LockedPart[] {
  return present.flatMap((key) =>
    key && !canSeePart(tier, key) ? { key, tier: tierOf(key) } : [],
  );
}

export function gateParticipantPage(page: Ungated<ParticipantPage>, tier: Tier): ParticipantPage {
  const { stats, recentMatches, ratingHistory, seasonOutlook } = page;
  const matchesShown = canSeePart(tier, "matchHistory") ? recentMatches.length : FREE_RESULTS;
  return {
    ...page,
    stats: stats.filter(({ key }) => canSeePart(tier, key)),
    recentMatches: recentMatches.slice(0, matchesShown),
    ratingHistory: canSeePart(tier, "ratingHistory") ? ratingHistory : null,
    seasonOutlook: canSeePart(tier, "seasonOutlook") ? seasonOutlook : null,
    lockedParts: lockedAmong(
      [
        ratingHistory && "ratingHistory",
        seasonOutlook && "seasonOutlook",
        ...stats.map(({ key }) => key),
        recentMatches.length > FREE_RESULTS && "matchHistory",
      ],
      tier,
    ),
  };
}

export function gateCompetitionPage(page: Ungated<CompetitionPage>, tier: Tier): CompetitionPage {
  return {
    ...page,
    seasonOutlook: canSeePart(tier, "seasonOutlook") ? page.seasonOutlook : null,
    lockedParts: lockedAmong([page.seasonOutlook && "seasonOutlook"], tier),
  };
}

/** `page` is the first page of a team's or player's results. */
export function gateResults(page: Ungated<MatchListPage>, tier: Tier): MatchListPage {
  if (canSeePart(tier, "matchHistory")) return { ...page, lockedParts: [] };
  const hasMore = page.events.length > FREE_RESULTS || page.nextCursor !== null;
  return {
    events: page.events.slice(0, FREE_RESULTS),
    nextCursor: null,
    lockedParts: lockedAmong([hasMore && "matchHistory"], tier),
  };
}
