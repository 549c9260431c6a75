/**
 * Start times, in UTC, that are filled on every day of the year. Each match lasts at least until
 * the next of them starts, round the clock, so something is always live.
 */
export const dailyStarts = {
  baseball: ["01:30"],
  coralPremiership: ["04:30", "06:15"],
  tennisFirstRound: ["08:00", "10:00"],
  tennisLaterRounds: ["12:00"],
  iceHockey: ["14:00"],
  crownLeague: ["16:30", "18:15"],
  ligaMeridia: ["20:00", "21:45"],
  basketball: ["23:30"],
} as const;
