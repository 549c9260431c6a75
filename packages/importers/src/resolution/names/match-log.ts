/** A match in outline. Its teams, competition and file are places in the survey's lists. */
export interface LoggedMatch {
  day: number;
  /** Minutes since 1970, where the source gives an instant. */
  minute: number;
  home: number;
  away: number;
  competition: number;
  file: number;
  scoreHome: number;
  scoreAway: number;
}

/** Stands for a score or a minute that the source does not give. */
export const UNKNOWN = -1;

const WIDTH = 8;
const FIRST_CAPACITY = 256;

/** Holds a million matches in 32 MiB, where their records would take twenty times as much. */
export class MatchLog {
  length = 0;
  private cells = new Int32Array(FIRST_CAPACITY * WIDTH);

  add({ day, minute, home, away, competition, file, scoreHome, scoreAway }: LoggedMatch): void {
    const offset = this.length * WIDTH;
    if (offset === this.cells.length) {
      const grown = new Int32Array(offset * 2);
      grown.set(this.cells);
      this.cells = grown;
    }
    this.cells.set([day, minute, home, away, competition, file, scoreHome, scoreAway], offset);
    this.length += 1;
  }

  at(place: number): LoggedMatch {
    const offset = place * WIDTH;
    return {
      day: this.cell(offset),
      minute: this.cell(offset + 1),
      home: this.cell(offset + 2),
      away: this.cell(offset + 3),
      competition: this.cell(offset + 4),
      file: this.cell(offset + 5),
      scoreHome: this.cell(offset + 6),
      scoreAway: this.cell(offset + 7),
    };
  }

  *places(): Generator<number> {
    for (let place = 0; place < this.length; place += 1) yield place;
  }

  *[Symbol.iterator](): Generator<LoggedMatch> {
    for (const place of this.places()) yield this.at(place);
  }

  private cell(index: number): number {
    return this.cells[index] ?? UNKNOWN;
  }
}
