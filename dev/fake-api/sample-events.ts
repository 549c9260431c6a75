import { limits } from "@brierly/shared/limits";
import { dayNumber, shiftDay } from "@brierly/shared/rules/days";
import type { SportEvent } from "@brierly/shared/schemas/event";

const dailyFixtures = [
  { time: "12:30", homeName: "Port Selwyn", awayName: "Kestrel Town", analysed: true },
  { time: "15:00", homeName: "Fennick Rovers", awayName: "Calder Bay", analysed: true },
  { time: "17:30", homeName: "Alderwick", awayName: "Marrow Vale", analysed: true },
  { time: "19:00", homeName: "Thornmere", awayName: "Oakhollow", analysed: true },
  { time: "20:45", homeName: "Wexcombe City", awayName: "Dunmarle", analysed: false },
];

/** A UUID made from two small numbers, the same on every run. */
export function fixedId(group: number, item: number): string {
  return `${String(group).padStart(8, "0")}-0000-4000-8000-${String(item).padStart(12, "0")}`;
}

function eventsOn(date: string): SportEvent[] {
  return dailyFixtures.map(({ time, homeName, awayName, analysed }, index) => {
    const id = fixedId(dayNumber(date), index);
    return {
      id,
      sportId: "football",
      competition: "Crown League",
      competitionId: fixedId(1, 0),
      round: null,
      surface: null,
      neutral: false,
      homeId: fixedId(2, index),
      homeName,
      awayId: fixedId(3, index),
      awayName,
      startsAt: `${date}T${time}:00.000Z`,
      date,
      timeConfirmed: true,
      status: "scheduled",
      scoreHome: null,
      scoreAway: null,
      ending: null,
      clock: null,
      reportedAt: null,
      delayed: false,
      awaitingResult: false,
      providerRef: id,
      updatedAt: `${date}T00:00:00.000Z`,
      analysisId: analysed ? id : null,
      unlocked: false,
    };
  });
}

/** The same fixtures on every day of the date strip, with a day to spare for any time zone. */
export function sampleEvents(today: string): SportEvent[] {
  const days = Array.from({ length: limits.daysAhead + 3 }, (_, index) =>
    shiftDay(today, index - 1),
  );
  return days.flatMap(eventsOn);
}
