import { sides, type Side } from "@brierly/shared/outcomes";
import type { MatchDetails, SideDetails } from "@brierly/shared/records/match";
import { teamStatKeys, type TeamStats } from "@brierly/shared/records/stats";

import type { EventDetails } from "./event-record";
import type { PartMerger } from "./part-merger";

/** How much of the stored details an update makes void. */
export type Lapse = "nothing" | "ending" | "result" | "play";

const lapsing: Record<Lapse, { match: (keyof MatchDetails)[]; side: (keyof SideDetails)[] }> = {
  nothing: { match: [], side: [] },
  ending: { match: ["ending", "winner"], side: ["regulationScore"] },
  result: { match: ["ending", "winner"], side: ["regulationScore", "periodScores"] },
  play: {
    match: ["ending", "winner", "incidents"],
    side: ["regulationScore", "periodScores", "players"],
  },
};

const isEmpty = (fields: object): boolean => Object.keys(fields).length === 0;

function mergeStats(
  merger: PartMerger,
  part: string,
  stored: TeamStats = {},
  given: TeamStats | undefined,
  lapse: Lapse,
): TeamStats {
  if (!merger.isNewest(part)) return stored;
  if (lapse !== "play") return merger.pickFields(`${part}.`, stored, given);
  merger.stamp(part);
  const known = teamStatKeys.filter((key) => key in stored);
  return merger.pickFields<TeamStats>(`${part}.`, stored, given, known);
}

function mergeSide(
  merger: PartMerger,
  side: Side,
  { stats: storedStats, ...stored }: SideDetails,
  { stats: givenStats, ...given }: SideDetails,
  lapse: Lapse,
): SideDetails {
  const merged = merger.pickFields<SideDetails>(`${side}.`, stored, given, lapsing[lapse].side);
  const stats = mergeStats(merger, `${side}.stats`, storedStats, givenStats, lapse);
  return isEmpty(stats) ? merged : { ...merged, stats };
}

/** Joins details field by field, and statistics one by one, so that sources add to each other. */
export function mergeDetails(
  merger: PartMerger,
  stored: EventDetails,
  given: EventDetails,
  lapse: Lapse,
): EventDetails {
  const { home: _storedHome, away: _storedAway, ...storedMatch } = stored;
  const { home: _givenHome, away: _givenAway, ...givenMatch } = given;
  const merged: EventDetails = merger.pickFields<MatchDetails>(
    "",
    storedMatch,
    givenMatch,
    lapsing[lapse].match,
  );
  for (const side of sides) {
    const details = mergeSide(merger, side, stored[side] ?? {}, given[side] ?? {}, lapse);
    if (!isEmpty(details)) merged[side] = details;
  }
  return merged;
}
