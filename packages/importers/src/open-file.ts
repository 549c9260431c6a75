import { Buffer } from "node:buffer";

import { limits } from "@brierly/shared/limits";
import type { Problem } from "@brierly/shared/records/source";
import type { SportId } from "@brierly/shared/sports";

import type { Finding, OpenFile } from "./chunks";
import { csvLayoutsFor, jsonLayouts, parquetLayouts } from "./layouts/all";
import { isOwnJson, openOwnJson } from "./layouts/own/json";
import { FileRefusedError, type ReadOptions } from "./reading";
import { openCsv } from "./tables/csv-table";
import { openJson, parseJson } from "./tables/json-table";
import type { ParquetDecoder } from "./tables/parquet-decoder";
import { openParquet } from "./tables/parquet-table";
import { Row } from "./tables/row";
import { SourceFile, type FilePlace } from "./tables/source-file";
import type { RawRow, Table } from "./tables/table";
import { textParts } from "./text-parts";

const PARQUET_SIGNATURE = "50415231";
/** Zip (which includes .xlsx), gzip and .xls. */
const PACKED_SIGNATURES = ["504b0304", "1f8b", "d0cf11e0"];

export function checkSize(byteCount: number, file: string): void {
  if (byteCount <= limits.importedFileBytes) return;
  const cause = `it is larger than ${limits.importedFileBytes / 2 ** 20} MiB; split it`;
  throw new FileRefusedError("too-large", { file, cause });
}

/** Tells the format and layout from the content. The rows are read only as they are asked for. */
export async function openFile(
  bytes: Uint8Array,
  place: FilePlace,
  options: ReadOptions,
  decoder: ParquetDecoder,
): Promise<OpenFile> {
  const file = place.path;
  checkSize(bytes.byteLength, file);
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const signature = buffer.toString("hex", 0, 4);
  if (signature === PARQUET_SIGNATURE) {
    return openTable(await openParquet(bytes, file, parquetLayouts, decoder), place, options);
  }
  if (PACKED_SIGNATURES.some((packed) => signature.startsWith(packed))) {
    const cause = "it is a workbook or an archive; save it as CSV, or unpack it";
    throw new FileRefusedError("unknown-layout", { file, cause });
  }

  const text = textParts(buffer);
  const [opening = ""] = text;
  if (/^\s*<[!?a-z]/i.test(opening)) {
    const cause = "it is a web page (HTML), not a CSV or JSON file; download the raw file";
    throw new FileRefusedError("web-page", { file, cause });
  }
  const isJson = /^\s*(\{|\[\s*[[\]{"])/.test(opening);
  if (!isJson) {
    return openTable(openCsv(text, file, csvLayoutsFor(options.sportId)), place, options);
  }
  const document = parseJson([...text].join(""), file);
  if (isOwnJson(document)) return openOwnJson(document, file);
  return openTable(openJson(document, file, jsonLayouts), place, options);
}

function openTable(table: Table, place: FilePlace, options: ReadOptions): OpenFile {
  const source = new SourceFile(place, table, options);
  checkSport(table.layout.sportId, options.sportId, place.path);
  return {
    file: place.path,
    layout: table.layout.name,
    rowCount: table.rowCount,
    findings: findingsOf(source),
  };
}

function checkSport(found: SportId | undefined, wanted: SportId | undefined, file: string): void {
  if (found === undefined || wanted === undefined || found === wanted) return;
  throw new FileRefusedError("other-sport", { file, cause: `it holds ${found}, not ${wanted}` });
}

function withCells(problems: Problem[], raw: RawRow, { table, options }: SourceFile): Problem[] {
  if (!options.quoteBadRows) return problems;
  const cells = table.layout.matchColumns?.map((column) => ({
    column,
    text: raw.cell(column) ?? "",
  }));
  return problems.map((problem) => ({ ...problem, cells }));
}

function* findingsOf(source: SourceFile): Generator<Finding> {
  const reader = source.table.layout.open(source);
  for (const raw of source.table.rows()) {
    const row = new Row(raw, source);
    if (raw.fault) {
      yield { problems: withCells([{ ...row.origin, cause: raw.fault }], raw, source) };
      continue;
    }
    const record = reader.read(row);
    if (row.skipped) yield { skipped: row.skipped };
    else if (row.problems) yield { problems: withCells(row.problems, raw, source) };
    else if (record) yield record;
  }
  yield* reader.finish?.() ?? [];
}
