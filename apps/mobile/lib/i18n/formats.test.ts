import { resources } from "@brierly/locales";
import { translateTerm } from "@brierly/shared/rules/source-terms";

import { scoreLabel, statusLabel } from "../../components/events/event-status";
import { createDateFormats } from "./format-dates";
import { createNumberFormats } from "./format-numbers";
import { createI18n } from "./i18n";

function datesIn(timezone: string, locale = "en-GB") {
  const { t } = createI18n(locale.startsWith("es") ? "es" : "en");
  return createDateFormats({ locale, timezone, today: "2027-01-09", t });
}

describe("dates", () => {
  it("move an instant to the member's zone, but never a calendar day", () => {
    const dates = datesIn("America/Los_Angeles");
    expect(dates.time("2027-01-14T08:05:00Z")).toBe("00:05");
    expect(dates.dayOf("2027-01-14T07:59:00Z")).toBe("2027-01-13");
    expect(dates.date("2027-01-14", "long")).toBe("14 January 2027");
    expect(dates.date("2027-01", "monthYear")).toBe("January 2027");
  });

  it.each([
    ["2027-01-08", "Yesterday", "Ayer"],
    ["2027-01-09", "Today", "Hoy"],
    ["2027-01-10", "Tomorrow", "Mañana"],
    ["2027-01-15", "Fri", "vie"],
    ["2027-01-16", "16 Jan", "16 ene"],
    ["2026-11-12", "12 Nov 2026", "12 nov 2026"],
  ])("name %s by its distance from today", (day, english, spanish) => {
    expect(datesIn("UTC").relativeDay(day)).toBe(english);
    expect(datesIn("UTC", "es-ES").relativeDay(day)).toBe(spanish);
  });
});

describe("numbers", () => {
  const english = createNumberFormats("en-GB");
  const spanish = createNumberFormats("es-ES");

  it("follow the language", () => {
    expect([english.number(12_569.25, 1), english.percent(0.58), english.ordinal(22)]).toEqual([
      "12,569.3",
      "58%",
      "22nd",
    ]);
    expect([spanish.number(12_569.25, 1), spanish.percent(0.585, 1), spanish.ordinal(22)]).toEqual([
      "12.569,3",
      "58,5%",
      "22º",
    ]);
  });

  it("carry no sign once rounded to zero", () => {
    expect([6.24, -1.1, -0.04, 0].map((value) => english.signed(value, 1))).toEqual([
      "+6.2",
      "−1.1",
      "0.0",
      "0.0",
    ]);
  });
});

describe("an event's status", () => {
  const scheduled = {
    sportId: "football",
    status: "scheduled",
    timeConfirmed: true,
    startsAt: "2027-01-09T17:30:00Z",
  };
  const live = (sportId, clock) => ({ sportId, status: "live", clock });

  it.each([
    ["18:30", {}],
    ["Time to be confirmed", { timeConfirmed: false }],
    ["Awaiting result", { awaitingResult: true }],
    ["Live", live("football", null)],
    ["Live 67'", live("football", { period: 2, minute: 67.8 })],
    ["Delayed 36'", { ...live("football", { minute: 36 }), delayed: true }],
    ["Live HT", live("football", { period: 1, minute: 45, inBreak: true })],
    ["Live Q3", live("basketball", { period: 3, minute: 30 })],
    ["Live OT", live("basketball", { period: 5, minute: 50 })],
    ["Live Set 5", live("tennis", { period: 5 })],
    ["Retired", { status: "finished", ending: "retired" }],
    ["Postponed", { status: "postponed" }],
  ])("reads %s", (label, changes) => {
    const t = createI18n("en").getFixedT("en", "events");
    expect(statusLabel({ ...scheduled, ...changes }, t, datesIn("Europe/Madrid"))).toBe(label);
  });
});

it.each([
  ["en", "−0.08"],
  ["es", "−0,08"],
] as const)("writes a negative figure inside a sentence in %s as %s", (language, written) => {
  expect(createI18n(language).t("metrics:phrases.lowScoreCorrection", { rho: -0.08 })).toContain(
    written,
  );
});

it.each([
  ["es", "round", "Matchday 3", "Jornada 3"],
  ["es", "round", "ROUND 10", "Jornada 10"],
  ["es", "round", "Semi-final", "Semifinal"],
  ["es", "round", "Round of 16", "Octavos de final"],
  ["es", "round", "R64", "Ronda de 64"],
  ["en", "round", "QF", "Quarter-final"],
  ["es", "round", "Apertura 2027", "Apertura 2027"],
  ["es", "round", "constructor", "constructor"],
  ["es", "position", "midfielder", "Centrocampista"],
  ["es", "position", "SF", "SF"],
  ["es", "injury", "Knee injury", "Rodilla"],
] as const)("in %s, the %s %s reads %s", (language, kind, written, expected) => {
  expect(translateTerm(resources[language].terms[kind], written)).toBe(expected);
});

it("gives a walkover no score", () => {
  expect(scoreLabel({ scoreHome: 0, scoreAway: 0, ending: "walkover" })).toBeNull();
});
