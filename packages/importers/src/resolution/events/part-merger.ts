/**
 * Decides part by part between what is stored and what an update states. The newest statement of
 * each part wins, by the feed's own time, so that updates may come in any order and leave out
 * whatever has not changed.
 */
export class PartMerger {
  stamps: Record<string, string> | null;

  constructor(
    stamps: Record<string, string> | null,
    private readonly reportedAt: string | undefined,
    /** The update may add what is missing, and change nothing. */
    private readonly fillsOnly: boolean,
  ) {
    this.stamps = reportedAt ? { ...stamps } : stamps;
  }

  isNewest(part: string): boolean {
    return !this.reportedAt || (this.stamps?.[part] ?? "") <= this.reportedAt;
  }

  stamp(part: string): void {
    if (this.stamps && this.reportedAt && this.isNewest(part)) this.stamps[part] = this.reportedAt;
  }

  /** A value that is null or undefined states nothing. */
  pick<Value>(part: string, stored: Value, given: Value | null | undefined): Value {
    if (given === undefined || given === null || !this.isNewest(part)) return stored;
    if (this.fillsOnly && stored !== undefined && stored !== null) return stored;
    this.stamp(part);
    return given;
  }

  /** Merges each field as a part of its own. `withdrawn` fields lapse unless stated again. */
  pickFields<Fields extends object>(
    prefix: string,
    stored: Partial<Fields> | undefined,
    given: Partial<Fields> | undefined,
    withdrawn: readonly (keyof Fields & string)[] = [],
  ): Partial<Fields> {
    const merged: Partial<Fields> = { ...stored };
    for (const key of withdrawn) {
      if (this.isNewest(prefix + key)) delete merged[key];
      this.stamp(prefix + key);
    }
    for (const key in given) {
      const value = this.pick(prefix + key, merged[key], given[key]);
      if (value !== undefined) merged[key] = value;
    }
    return merged;
  }
}
