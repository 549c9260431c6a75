import { z } from "zod";

const noteKinds = ["conflict", "skipped", "duplicate", "notice"] as const;

const countsSchema = z.object({ added: z.int(), changed: z.int(), unchanged: z.int() });

const noteSchema = z.object({
  kind: z.enum(noteKinds),
  file: z.string().describe("The file, or in a feed batch the list."),
  row: z.int().optional().describe("Counted from 1."),
  column: z.string().optional(),
  cause: z.string(),
});

export const importReportSchema = z
  .object({
    ...countsSchema.shape,
    skipped: z.int().describe("Records that were left out, such as outdated updates."),
    duplicates: z.int().describe("Records that only repeat an earlier one."),
    conflicts: z.int().describe("Records that contradict something stored, which stands."),
    injuries: countsSchema,
    playerRatings: countsSchema,
    newCompetitions: z.array(z.string()),
    newTeams: z.array(z.string()).describe("In tennis, players."),
    notes: z.array(noteSchema).describe("The first hundred of each kind."),
  })
  .describe("`added`, `changed` and `unchanged` count events.")
  .meta({ id: "ImportReport" });

export type ImportCounts = z.infer<typeof countsSchema>;
export type ImportNote = z.infer<typeof noteSchema>;
export type ImportReport = z.infer<typeof importReportSchema>;
