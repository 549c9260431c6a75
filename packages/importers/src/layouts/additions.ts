import { sides, type Side } from "@brierly/shared/outcomes";
import type { SourceMatch } from "@brierly/shared/records/source";

import { quote } from "../cells/text";
import type { Row } from "../tables/row";
import type { SourceFile } from "../tables/source-file";

/** The same for the rows of one match, in a file with a row for each goal or player. */
export function matchKey(match: SourceMatch, { foldName }: SourceFile): string {
  const { sportId, ref, date, startsAt, home, away } = match;
  return [sportId, ref, date ?? startsAt, foldName(home.name), foldName(away.name)].join("\n");
}

/** Which side of the match a cell names. */
export function readSideNamed(row: Row, column: string, match: SourceMatch): Side | undefined {
  const { foldName } = row.file;
  const team = row.name(column);
  const side = sides.find((each) => foldName(match[each].name) === foldName(team));
  return side ?? row.reject(column, `${quote(team)} is neither of the two teams`);
}
