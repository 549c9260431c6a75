import { z } from "zod";

import { isIndividual } from "../sports";
import { idField, sportField } from "./fields";

export const subjectKinds = ["team", "player", "competition"] as const;
export type SubjectKind = (typeof subjectKinds)[number];

export const subjectSchema = z
  .object({
    id: idField,
    kind: z.enum(subjectKinds),
    name: z.string(),
    sportId: sportField,
    affiliation: z
      .string()
      .nullable()
      .describe("A team's league, a player's team or a tournament's tour."),
    position: z.string().nullable(),
    rank: z.int().nullable().describe("A tennis player's ranking at their latest match."),
  })
  .meta({ id: "Subject", description: "A team, player or competition: whatever has a page." });

export type Subject = z.infer<typeof subjectSchema>;

/** A team, or a player who is a side by themselves. */
export function isSide({ kind, sportId }: Subject): boolean {
  return kind === "team" || (kind === "player" && isIndividual(sportId));
}
