import { rememberByColumn } from "../cells/remember";
import { keywordOf } from "../cells/text";
import type { TableLayout } from "../layouts/layout";

const SOUNDS_LIKE_A_SCORE =
  /score|goals|result|winner|^(home|away)?(pts|points|runs)|^(ft)?[ha]g$|^(ftr?|res)$/;

/** Finds columns by heading, whatever its case, spacing or punctuation. */
export class Header {
  readonly keywords: readonly string[];
  /** -1 for a column that the file lacks. */
  readonly indexOf: (column: string) => number;

  constructor(headings: readonly string[]) {
    this.keywords = headings.map(keywordOf);
    this.indexOf = rememberByColumn((column) => this.keywords.indexOf(keywordOf(column)));
  }

  has(column: string): boolean {
    return this.indexOf(column) >= 0;
  }

  /** Results under headings that a layout does not know must never pass for fixtures. */
  hasScoresOnlyAs(column: string): boolean {
    return this.has(column) || !this.keywords.some((keyword) => SOUNDS_LIKE_A_SCORE.test(keyword));
  }

  isRepeated(column: string): boolean {
    return this.keywords.lastIndexOf(keywordOf(column)) !== this.indexOf(column);
  }
}

export interface Recognised {
  layout: TableLayout;
  header: Header;
}

/** The first layout whose columns are all among these cells. */
export function recognise(
  cells: readonly string[],
  layouts: readonly TableLayout[],
): Recognised | undefined {
  const asWritten = new Header(cells);
  for (const layout of layouts) {
    const header = layout.headings ? new Header(layout.headings(asWritten.keywords)) : asWritten;
    const isComplete = layout.columns.every((column) => header.has(column));
    if (isComplete && (layout.accepts?.(header) ?? true)) return { layout, header };
  }
  return undefined;
}

/** Says which columns are missing, when the cells come close to a layout's header. */
export function describeNearMiss(
  rows: readonly (readonly string[])[],
  layouts: readonly TableLayout[],
): string | undefined {
  const misses = rows.flatMap((cells) => {
    const header = new Header(cells);
    return layouts.map(({ name, columns }) => {
      const missing = columns.filter((column) => !header.has(column));
      return { name, missing, share: missing.length / columns.length };
    });
  });
  const [nearest] = misses
    .filter(({ share }) => share > 0 && share < 0.5)
    .sort((first, second) => first.share - second.share);
  return nearest && `for the layout "${nearest.name}" it lacks ${nearest.missing.join(", ")}`;
}
