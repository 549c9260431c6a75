import { quote } from "../cells/text";
import type { ParquetLayout } from "../layouts/layout";
import { FileRefusedError } from "../reading";
import { recognise, type Header } from "./header";
import type { ParquetDecoder } from "./parquet-decoder";
import { toCell, type RawRow, type Table } from "./table";

interface TextColumn {
  cells: (string | null)[];
  places: Uint32Array;
}

class ParquetRow implements RawRow {
  constructor(
    readonly line: number,
    private readonly columns: TextColumn[],
    private readonly header: Header,
  ) {}

  cell(name: string): string | null {
    const index = this.header.indexOf(name);
    if (index < 0) return "";
    const { cells, places } = this.columns[index]!;
    return cells[places[this.line - 1]!] ?? null;
  }
}

export async function openParquet(
  bytes: Uint8Array,
  file: string,
  layouts: readonly ParquetLayout[],
  decoder: ParquetDecoder,
): Promise<Table> {
  const wanted = new Set(layouts.flatMap((layout) => [...layout.columns, ...layout.otherColumns]));
  const decoded = await decoder.decode(bytes, [...wanted]);
  if ("failure" in decoded) {
    const cause = `this Parquet file is damaged or too large: ${quote(decoded.failure, 100)}`;
    throw new FileRefusedError("unreadable", { file, cause });
  }
  const recognised = recognise([...decoded.columns.keys()], layouts);
  if (!recognised) {
    const cause = "this Parquet file is not a hoopR schedule, team box or player box";
    throw new FileRefusedError("unknown-layout", { file, cause });
  }
  const { layout, header } = recognised;
  const columns = [...decoded.columns.values()].map(({ values, places }) => ({
    cells: values.map(toCell),
    places,
  }));
  const rowCount = columns[0]?.places.length ?? 0;
  return {
    layout,
    rowCount,
    has: (column) => header.has(column),
    *rows() {
      for (let line = 1; line <= rowCount; line += 1) yield new ParquetRow(line, columns, header);
    },
  };
}
