import { findExcess } from "@brierly/shared/json-shape";

import { remember } from "../cells/remember";
import { printable } from "../cells/text";
import type { JsonLayout } from "../layouts/layout";
import { FileRefusedError } from "../reading";
import { toCell, type RawRow, type Table } from "./table";

const MOST_IN_A_FILE = { containers: 2_000_000, values: 8_000_000 };

export function parseJson(text: string, file: string): unknown {
  const excess = findExcess(text, MOST_IN_A_FILE);
  if (excess) throw new FileRefusedError("too-large", { file, cause: `its JSON ${excess}` });
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    const cause = `it is not valid JSON: ${printable(error.message)}`;
    throw new FileRefusedError("unreadable", { file, cause });
  }
}

export function valueAt(value: unknown, ...path: string[]): unknown {
  let current = value;
  for (const key of path) {
    if (typeof current !== "object" || current === null) return undefined;
    current = Reflect.get(current, key);
  }
  return current;
}

/** Each item is a row, whose columns are paths such as `score.ft.0`. */
function* rowsOf(items: readonly unknown[]): Generator<RawRow> {
  const pathOf = remember((column) => column.split("."));
  for (const [index, item] of items.entries()) {
    yield { line: index + 1, cell: (column) => toCell(valueAt(item, ...pathOf(column))) };
  }
}

export function openJson(document: unknown, file: string, layouts: readonly JsonLayout[]): Table {
  for (const findIn of layouts) {
    const found = findIn(document);
    if (!found) continue;
    const { layout, items } = found;
    return { layout, rowCount: items.length, has: () => true, rows: () => rowsOf(items) };
  }
  const cause = 'this JSON matches no known layout (see docs/data-formats.md); ours has "events"';
  throw new FileRefusedError("unknown-layout", { file, cause });
}
