import type { Tables } from "../database/schema";

interface ReferenceIn<Table extends keyof Tables> {
  table: Table;
  column: keyof Tables[Table] & string;
  to: "events" | "participants";
  /** The other columns of a unique key that this one is part of. Where two rows clash, one goes. */
  uniqueWith?: readonly (keyof Tables[Table] & string)[];
  /** The rows are worked out again after a merge, so they are dropped rather than moved. */
  derived?: true;
}

export type MergeReference = { [Table in keyof Tables]: ReferenceIn<Table> }[keyof Tables];

/** Every column that refers to an event, a team or a player. A merge moves each to the one kept. */
export const mergeReferences: readonly MergeReference[] = [
  { table: "events", column: "homeId", to: "participants" },
  { table: "events", column: "awayId", to: "participants" },
  { table: "participants", column: "teamId", to: "participants" },
  {
    table: "aliases",
    column: "entityId",
    to: "participants",
    uniqueWith: ["key", "source", "scope"],
  },
  { table: "searchNames", column: "entityId", to: "participants", uniqueWith: ["words"] },
  { table: "teamStems", column: "teamId", to: "participants", uniqueWith: ["stem"] },
  {
    table: "competitionTeams",
    column: "teamId",
    to: "participants",
    uniqueWith: ["competitionId"],
  },
  {
    table: "pointDeductions",
    column: "teamId",
    to: "participants",
    uniqueWith: ["competitionId", "season"],
  },
  { table: "injuries", column: "teamId", to: "participants" },
  { table: "injuries", column: "playerId", to: "participants", uniqueWith: ["since"] },
  { table: "playerRatings", column: "playerId", to: "participants", uniqueWith: ["season"] },
  { table: "eventRefs", column: "eventId", to: "events" },
  { table: "analysisRevisions", column: "eventId", to: "events" },
  { table: "unlocks", column: "eventId", to: "events", uniqueWith: ["memberId", "isoWeek"] },
  { table: "backtests", column: "eventId", to: "events", derived: true },
  { table: "scoredForecasts", column: "eventId", to: "events", derived: true },
  { table: "timelinePoints", column: "eventId", to: "events", uniqueWith: ["position"] },
  { table: "follows", column: "eventId", to: "events", uniqueWith: ["memberId", "inForce"] },
  { table: "favourites", column: "participantId", to: "participants", uniqueWith: ["memberId"] },
  { table: "alertRules", column: "eventId", to: "events", uniqueWith: ["memberId"] },
  { table: "alerts", column: "eventId", to: "events" },
  { table: "selectionLegs", column: "eventId", to: "events" },
];
