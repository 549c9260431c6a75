const MONTHS_SHOWN = 12;

/** A point that rests on fewer forecasts is drawn hollow. */
export const SOLID_FROM = 20;

/** Months are written `YYYY-MM`. */
export function shiftMonth(month: string, months: number): string {
  const start = new Date(month);
  start.setUTCMonth(start.getUTCMonth() + months);
  return start.toISOString().slice(0, 7);
}

/** A day's month and the eleven before it, oldest first. */
export function accuracyPeriod(today: string): string[] {
  return Array.from({ length: MONTHS_SHOWN }, (_, index) =>
    shiftMonth(today.slice(0, 7), index + 1 - MONTHS_SHOWN),
  );
}
