const KIB = 1024;
const MIB = 1024 * KIB;

export const limits = {
  memberBodyBytes: 64 * KIB,
  feedBodyBytes: 5 * MIB,
  feedEvents: 5000,
  importedFileBytes: 256 * MIB,
  pageRows: 200,
  searchCharacters: 60,
  favourites: 100,
  /** The date strip shows today and this many days after it. */
  daysAhead: 7,
  /** Results reach this many days back. */
  daysBehind: 7,
} as const;
