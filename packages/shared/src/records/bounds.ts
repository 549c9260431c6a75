/** What any source may give. Every whole number but a rank's points fits a `smallint`. */
export const bounds = {
  nameCharacters: 120,
  reasonCharacters: 200,
  score: 999,
  periods: 50,
  minute: 400,
  statistic: 9999,
  rank: 9999,
  rankPoints: 999_999,
  age: 100,
  bestOf: 7,
  gameNumber: 9,
  rating: 999,
  firstYear: 1850,
  lastYear: 2199,
  playersInSide: 100,
  incidents: 300,
} as const;
