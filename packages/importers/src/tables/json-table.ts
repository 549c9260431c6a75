import { remember } from "../cells/remember";
import { printable } from "../cells/text";
import type { JsonLayout } from "../layouts/layout";
import { FileRefusedError } from "../reading";
import { toCell, type RawRow, type Table } from "./table";

const MAX_DEPTH = 32;
const MAX_CONTAINERS = 2_000_000;
const MAX_VALUES = 8_000_000;

export function parseJson(text: string, file: string): unknown {
  const excess = findExcess(text);
  if (excess) throw new FileRefusedError("too-large", { file, cause: excess });
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    const cause = `it is not valid JSON: ${printable(error.message)}`;
    throw new FileRefusedError("unreadable", { file, cause });
  }
}

/** Parsed JSON can take twenty times the size of its text, so its shape is measured first. */
function findExcess(text: string): string | undefined {
  let depth = 0;
  let values = 0;
  let containers = 0;
  let inString = false;
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character === '"') inString = !inString;
    else if (character === "\\") index += 1;
    else if (inString) continue;
    else if (character === ",") values += 1;
    else if (character === "]" || character === "}") depth -= 1;
    else if (character === "[" || character === "{") {
      depth += 1;
      containers += 1;
    }
    if (depth > MAX_DEPTH) return `its JSON is nested more than ${MAX_DEPTH} levels deep`;
    if (containers > MAX_CONTAINERS) return tooMany(MAX_CONTAINERS, "lists and objects");
    if (values > MAX_VALUES) return tooMany(MAX_VALUES, "values");
  }
  return undefined;
}

function tooMany(limit: number, things: string): string {
  return `its JSON holds over ${limit.toLocaleString("en")} ${things}; split it or use CSV`;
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
