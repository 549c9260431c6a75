import Papa from "papaparse";

// Follows docs/record.md and uses none of the product's code, as a member with a spreadsheet would.

export type CsvRow = Record<string, string>;

/** In the order in which a tie for the favourite is broken. */
const LABELS = ["home", "away", "draw"];

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
const said = (row: CsvRow, label: string) => Number(row[`p_${label}`]);
const happened = (row: CsvRow, label: string) => Number(row.result === label);

export function readCsv(text: string) {
  return Papa.parse<CsvRow>(text, { header: true, skipEmptyLines: true }).data;
}

function favourite(row: CsvRow) {
  return LABELS.reduce((best, label) => (said(row, label) > said(row, best) ? label : best));
}

function brier(rows: CsvRow[], chance: typeof said) {
  const errorOf = (row: CsvRow) =>
    LABELS.reduce((sum, label) => sum + (chance(row, label) - happened(row, label)) ** 2, 0);
  return mean(rows.map(errorOf));
}

function baseRates(rows: CsvRow[]): typeof said {
  const shares = new Map<string, number>();
  for (const sport of new Set(rows.map((row) => row.sport))) {
    const own = rows.filter((row) => row.sport === sport);
    for (const label of LABELS) {
      shares.set(sport + label, mean(own.map((row) => happened(row, label))));
    }
  }
  return (row, label) => shares.get(row.sport + label)!;
}

function bins(rows: CsvRow[], count: number) {
  const cases = rows
    .flatMap((row) => LABELS.map((label) => ({ p: said(row, label), hit: happened(row, label) })))
    .filter(({ p }) => p > 0);
  return Array.from({ length: count }, (_, bin) =>
    cases.filter(({ p }) => Math.floor(p * count) === bin),
  )
    .filter((inside) => inside.length > 0)
    .map((inside) => ({
      said: mean(inside.map(({ p }) => p)),
      happened: mean(inside.map(({ hit }) => hit)),
      count: inside.length,
    }));
}

function figuresFrom(rows: CsvRow[]) {
  const brierScore = brier(rows, said);
  const baseRateBrierScore = brier(rows, baseRates(rows));
  const gaps = bins(rows, 5).flatMap((bin) =>
    Array(bin.count).fill((bin.said - bin.happened) ** 2),
  );
  return {
    predictions: rows.length,
    hits: rows.filter((row) => favourite(row) === row.result).length,
    brierScore,
    baseRateBrierScore,
    skill: baseRateBrierScore > 0 ? 1 - brierScore / baseRateBrierScore : null,
    calibrationGap: Math.sqrt(mean(gaps)),
    calibration: bins(rows, 10),
  };
}

/** The figures of each kind that has rows, published first. */
export function figuresByKind(rows: CsvRow[], month = "") {
  return ["published", "back-tested"].flatMap((kind) => {
    const own = rows.filter((row) => row.kind === kind && row.date!.startsWith(month));
    return own.length > 0 ? [{ backTested: kind === "back-tested", ...figuresFrom(own) }] : [];
  });
}
