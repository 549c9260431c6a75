import { bounds } from "@brierly/shared/records/bounds";
import type { Origin, Problem } from "@brierly/shared/records/source";
import { sportField, textField } from "@brierly/shared/schemas/fields";
import { isIndividual, sportIds } from "@brierly/shared/sports";
import Papa from "papaparse";
import { z } from "zod";

import { decodeText } from "../decode-text";
import { csvLines } from "../tables/csv-lines";
import { Header } from "../tables/header";
import type { Decision } from "./names/decisions";
import { entityKinds, everydayKind } from "./names/entity";
import { ImportRefusedError, type Suggestion } from "./refusal";

const keyword = z.string().toLowerCase();
/** A name that a spreadsheet would take for a formula was written with an apostrophe before it. */
const nameCell = textField(bounds.nameCharacters + 1).transform((name) =>
  name.replace(/^'(?=[=+\-@])/, ""),
);

const rowSchema = z.object({
  sport: keyword.pipe(sportField).optional(),
  kind: keyword.pipe(z.enum(entityKinds)).optional(),
  name: nameCell,
  same_as: nameCell.optional(),
  source: z.string().optional(),
  decision: keyword.pipe(z.enum(["same", "different"])).optional(),
});

const decisionSchema = rowSchema
  .transform(({ same_as, decision, ...row }) => ({
    ...row,
    sameAs: decision === "different" ? null : (same_as ?? null),
  }))
  .refine((row) => row.sameAs !== null || (row.sport && row.kind), {
    path: ["kind"],
    message: "a name that is different needs its sport and its kind",
  });

/** A row without a sport or a kind applies to each. */
function toDecisions(row: z.output<typeof decisionSchema>, origin: Origin): Decision[] {
  const { name, sameAs, source } = row;
  return (row.sport ? [row.sport] : sportIds).flatMap((sportId) =>
    (row.kind ? [row.kind] : entityKinds).map((given) => {
      const kind = given === "player" && isIndividual(sportId) ? "team" : given;
      return { origin, sportId, kind, name, sameAs, source };
    }),
  );
}

export function readAliasFile(bytes: Buffer, file: string): Decision[] {
  const text = decodeText(bytes);
  const headings = text.split(/[\r\n]/).find((line) => /same.?as/i.test(line)) ?? "";
  const {
    data,
    meta: { delimiter },
  } = Papa.parse<string[]>(headings);
  const header = new Header(data[0] ?? []);
  if (!header.has("name") || !header.has("same_as")) {
    const cause = "a file of aliases needs the columns name and same_as";
    throw new ImportRefusedError({ problems: [{ file, cause }] });
  }

  const rows = [...csvLines([text], delimiter, file)].filter(({ cells }) => cells.join("").trim());
  const headerPlace = rows.findIndex(({ cells }) => new Header(cells).has("same_as"));
  const problems: Problem[] = [];
  const decisions = rows.slice(headerPlace + 1).flatMap(({ line, cells }) => {
    const values = Object.keys(rowSchema.shape).map((column) => [
      column,
      cells[header.indexOf(column)]?.trim() || undefined,
    ]);
    const row = decisionSchema.safeParse(Object.fromEntries(values));
    for (const { path, message } of row.error?.issues ?? []) {
      problems.push({ file, row: line, column: String(path[0]), cause: message });
    }
    return row.success ? toDecisions(row.data, { file, row: line }) : [];
  });
  if (problems.length > 0) throw new ImportRefusedError({ problems });
  return decisions;
}

/** The text of a file that accepts every suggestion unless it is edited. */
export function formatAliasFile(suggestions: readonly Suggestion[]): string {
  const rows = suggestions.map((suggestion) => ({
    sport: suggestion.sportId,
    kind: everydayKind(suggestion),
    name: suggestion.name,
    same_as: suggestion.sameAs ?? suggestion.name,
    decision: suggestion.sameAs === null ? "different" : "same",
    evidence: suggestion.evidence,
    source: suggestion.source,
  }));
  return `${Papa.unparse(rows, { escapeFormulae: true, newline: "\n" })}\n`;
}
