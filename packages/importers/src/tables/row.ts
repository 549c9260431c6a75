import { isSameParticipant } from "@brierly/shared/records/names";
import type { Origin, Problem, SourceName } from "@brierly/shared/records/source";
import type { NumberRange } from "@brierly/shared/records/stats";

import { parseDigits, parseNumber } from "../cells/numbers";
import { isBlank, parseText, quote, type Fault } from "../cells/text";
import type { SourceFile } from "./source-file";
import type { RawRow } from "./table";

const YES = new Set(["true", "t", "yes", "y", "1", "verdadero", "sí", "si", "wahr", "vrai"]);
const NO = new Set(["false", "f", "no", "n", "0", "falso", "falsch", "faux"]);

export interface Moment {
  day: string;
  time?: string;
  /** Set when the cell also says its offset from UTC. */
  instant?: string;
}

/**
 * Reads typed values from one row. An empty cell gives undefined. A bad cell is noted and reads as
 * empty, so a layout carries on and every fault of the row is found; its record is then dropped.
 */
export class Row {
  problems: Problem[] | undefined;
  skipped: Problem | undefined;

  constructor(
    private readonly raw: RawRow,
    readonly file: SourceFile,
  ) {}

  get origin(): Origin {
    return { file: this.file.place.path, row: this.raw.line };
  }

  get isGood(): boolean {
    return this.problems === undefined && this.skipped === undefined;
  }

  reject(column: string, cause: string): undefined {
    this.problems ??= [];
    const isKnown = this.problems.some((problem) => problem.column === column);
    if (!isKnown) this.problems.push({ ...this.origin, column, cause });
  }

  /** For a row that the publisher is known to get wrong, or that is no real match. */
  skip(cause: string): undefined {
    this.skipped = { ...this.origin, cause };
  }

  /** Notes that a needed value is missing, and gives a placeholder for the doomed record. */
  missing<Value>(column: string, placeholder: Value): Value {
    this.reject(column, "a value is needed");
    return placeholder;
  }

  checkOpponents(home: SourceName, away: SourceName, column: string): void {
    if (home.name !== "" && isSameParticipant(home, away, this.file.foldName)) {
      this.reject(column, `${home.name} plays itself`);
    }
  }

  /** False for an empty cell, a list or an object. */
  holdsValue(column: string): boolean {
    return Boolean(this.raw.cell(column));
  }

  /** The cell as it is written, for a layout that parses it further. */
  cell(column: string): string | undefined {
    const text = this.plainCell(column).trim();
    return isBlank(text) ? undefined : text;
  }

  text(column: string, maxCharacters?: number): string | undefined {
    const cell = this.plainCell(column);
    if (cell === "") return undefined;
    const text = maxCharacters ? parseText(cell, maxCharacters) : this.file.parseName(cell);
    return this.unlessFaulty(column, text) || undefined;
  }

  name(column: string): string {
    return this.text(column) ?? this.missing(column, "");
  }

  /** Scripts turn the id 104053 into 104053.0 when its column has gaps. */
  id(column: string): string | undefined {
    const text = this.text(column);
    return text?.endsWith(".0") && /^\d+\.0$/.test(text) ? text.slice(0, -2) : text;
  }

  number(column: string, range: NumberRange): number | undefined {
    const digits = parseDigits(this.plainCell(column));
    if (digits >= range.min && digits <= range.max) return digits;
    const text = this.cell(column);
    return text === undefined ? undefined : this.unlessFaulty(column, parseNumber(text, range));
  }

  flag(column: string): boolean | undefined {
    const text = this.cell(column);
    if (text === undefined) return undefined;
    const word = text.toLowerCase().replace(/[.,]0+$/, "");
    if (YES.has(word) || NO.has(word)) return YES.has(word);
    return this.reject(column, `${quote(text)} is neither true nor false`);
  }

  choice<Choice extends string>(column: string, choices: readonly Choice[]): Choice | undefined {
    const text = this.cell(column);
    if (text === undefined) return undefined;
    const { keywordOf } = this.file;
    const keyword = keywordOf(text);
    const chosen = choices.find((choice) => keywordOf(choice) === keyword);
    return chosen ?? this.reject(column, `${quote(text)} is not one of ${choices.join(", ")}`);
  }

  time(column: string): string | undefined {
    const text = this.cell(column);
    if (text === undefined || /^tb[acd]$/i.test(text)) return undefined;
    const time = this.file.parseTime(text);
    return time ?? this.reject(column, `${quote(text)} is not a time such as 15:00`);
  }

  day(column: string): string {
    return this.moment(column)?.day ?? this.missing(column, "");
  }

  moment(column: string): Moment | undefined {
    const text = this.cell(column);
    if (text === undefined) return undefined;
    const { days, time, offset } = this.file.parseDate(text);
    const isPlain = days["day-first"] === days["month-first"];
    const day = days[isPlain ? "day-first" : this.file.dateOrder(column, this.raw.line, text)];
    const instant: string | null | undefined =
      offset && new Date(`${day}T${time}${offset}`).toJSON();
    if (day !== null && instant !== null) return { day, time, instant };
    return this.reject(column, `${quote(text)} is not a date such as 2027-03-14`);
  }

  private plainCell(column: string): string {
    return this.raw.cell(column) ?? this.reject(column, "a plain value is needed") ?? "";
  }

  private unlessFaulty<Value extends string | number>(
    column: string,
    parsed: Value | Fault,
  ): Value | undefined {
    return typeof parsed === "object" ? this.reject(column, parsed.cause) : parsed;
  }
}
