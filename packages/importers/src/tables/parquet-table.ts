import { quote } from "../cells/text";
import type { ParquetLayout } from "../layouts/layout";
import { FileRefusedError } from "../reading";
import { recognise, type Header } from "./header";
import type { ParquetDecoder } from "./parquet-decoder";
import { toCell, type RawRow, type Table } from "./table";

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
  const columns = [...decoded.columns.values()];
  return {
    layout,
    rowCount: columns[0]?.length ?? 0,
    has: (column) => header.has(column),
    rows: () => rowsOf(columns, header),
  };
}

function* rowsOf(columns: unknown[][], header: Header): Generator<RawRow> {
  const rowCount = columns[0]?.length ?? 0;
  for (let index = 0; index < rowCount; index += 1) {
    yield { line: index + 1, cell: (column) => toCell(columns[header.indexOf(column)]?.[index]) };
  }
}
