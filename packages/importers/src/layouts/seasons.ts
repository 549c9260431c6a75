/** "2022-23" for the season that opens in 2022. */
export function seasonFrom(openingYear: number): string {
  return `${openingYear}-${String(openingYear + 1).slice(2)}`;
}

/** The season of a day, where a new one can begin on `firstDay` (`MM-DD`) of that day's year. */
export function seasonOfDay(day: string, firstDay: string): string {
  const year = Number(day.slice(0, 4));
  return seasonFrom(day.slice(5) >= firstDay ? year : year - 1);
}

/** Writes "2022/23" and "2022-2023" as "2022-23". */
export function tidySeason(text: string): string {
  return /^\d{4}[-/]\d{2,4}$/.test(text) ? seasonFrom(Number(text.slice(0, 4))) : text;
}

/** Splits "English Premier League 2022/23" into its name and season. */
export function splitSeason(title: string): { name: string; season?: string } {
  const [, name, season] = /^(.+?)[ -](\d{4}(?:[-/]\d{2,4})?)$/.exec(title) ?? [];
  return name && season ? { name, season: tidySeason(season) } : { name: title };
}
