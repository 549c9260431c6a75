export type TemplateKind = "events" | "player-stats" | "injuries";

const TEMPLATE_LINES: Record<TemplateKind, string[]> = {
  events: [
    "sportId,competition,timezone,season,startsAt,time,homeName,awayName,status,scoreHome,scoreAway,homePeriodScores,awayPeriodScores,homeShots,awayShots,homeXg,awayXg",
    "football,Example League,Europe/London,2026-27,2026-09-19,15:00,Example Town,Sample Rovers,finished,2,1,1 1,0 1,14,9,1.84,0.92",
    "football,Example League,Europe/London,2026-27,2027-03-14,,Sample Rovers,Example Town,scheduled,,,,,,,,",
  ],
  "player-stats": [
    "sportId,startsAt,homeName,awayName,teamName,playerName,position,minutes,goals,assists,shots,xg",
    "football,2026-09-19,Example Town,Sample Rovers,Example Town,Alex Example,FW,90,2,0,5,1.21",
  ],
  injuries: [
    "sportId,teamName,playerName,status,reason,date",
    "football,Example Town,Alex Example,doubtful,Hamstring,2026-09-21",
  ],
};

/** A file in our own CSV for an operator to fill in, with rows that show how. */
export function csvTemplate(kind: TemplateKind): { fileName: string; text: string } {
  return { fileName: `brierly-${kind}.csv`, text: `${TEMPLATE_LINES[kind].join("\r\n")}\r\n` };
}
