import { sides } from "@brierly/shared/outcomes";
import { bounds } from "@brierly/shared/records/bounds";
import type { Incident, IncidentKind } from "@brierly/shared/records/match";
import type { SourceMatch, SourceName, SourceSide } from "@brierly/shared/records/source";
import { capitalise } from "@brierly/shared/text";

import { wholeNumbers } from "../../cells/numbers";
import { remember } from "../../cells/remember";
import { valueAt } from "../../tables/json-table";
import type { Row } from "../../tables/row";
import { readSourceName, readScore, readSides } from "../columns";
import type { JsonLayout, Layout } from "../layout";
import { splitSeason } from "../seasons";
import { findCompetition } from "./competitions";
import { byMinute, readMinute } from "./play";

const INCIDENTS = "incident.incidents";
const INCIDENT_COUNT = wholeNumbers(0, bounds.incidents);
const INITIALS = /^(a?fc|ac|as|cf|sc|sv)$/;

/** "fc-arsenal" becomes "FC Arsenal". */
function fromSlug(slug: string): string {
  const words = slug.split(/[-_]/).filter(Boolean);
  const spelt = words.map((word) => (INITIALS.test(word) ? word.toUpperCase() : capitalise(word)));
  return spelt.join(" ") || slug;
}

function spellOut({ name, score }: SourceSide): SourceSide {
  return { name: fromSlug(name), written: name, score };
}

/** The publisher has kept a goal that was struck off. */
function exceedsResult(row: Row, path: string): boolean {
  const running = readScore(row, `${path}.home_score`, `${path}.away_score`);
  const result = readScore(row, "GH", "GA");
  if (!running || !result) return false;
  return running.home > result.home || running.away > result.away;
}

function readKind(row: Row, path: string): IncidentKind | undefined {
  const type = row.file.keywordOf(row.text(`${path}.incident_type`) ?? "");
  // Only an incident that changed the score states it: a missed penalty has none.
  if (row.holdsValue(`${path}.home_score`)) {
    if (exceedsResult(row, path)) return undefined;
    if (type === "owngoal") return "own-goal";
    return type.startsWith("penalty") ? "penalty-goal" : "goal";
  }
  if (type.endsWith("redcard")) return "red-card";
  return type === "yellowcard" ? "yellow-card" : undefined;
}

function readIncidents(row: Row): Incident<SourceName>[] | undefined {
  const count = row.number(`${INCIDENTS}.length`, INCIDENT_COUNT);
  if (count === undefined) return undefined;
  const incidents: Incident<SourceName>[] = [];
  for (let index = 0; index < count; index += 1) {
    const path = `${INCIDENTS}.${index}`;
    const kind = readKind(row, path);
    if (!kind) continue;
    incidents.push({
      kind,
      side: row.choice(`${path}.team`, sides) ?? row.missing(`${path}.team`, "home"),
      player: readSourceName(row, `${path}.player_name`),
      assist: readSourceName(row, `${path}.assist_player_name`),
      ...readMinute(row, `${path}.minute`),
    });
  }
  return withSecondBookingsAsRed(incidents.sort(byMinute));
}

function withSecondBookingsAsRed(incidents: Incident<SourceName>[]): Incident<SourceName>[] {
  const booked = new Set<string>();
  return incidents.map((incident) => {
    if (incident.kind !== "yellow-card" || !incident.player) return incident;
    const player = `${incident.side} ${incident.player.name}`;
    if (booked.has(player)) return { ...incident, kind: "red-card" };
    booked.add(player);
    return incident;
  });
}

function leagueOf(slug: string): Pick<SourceMatch, "competition" | "season"> {
  const { name, season } = splitSeason(slug);
  return { competition: findCompetition(fromSlug(name)).competition, season };
}

const layout: Layout = {
  name: "Football timelines",
  sportId: "football",
  open() {
    const leagueNamed = remember(leagueOf);

    function read(row: Row): SourceMatch {
      const result = readSides(row, ["home", "away"], ["GH", "GA"]);
      const home = spellOut(result.home);
      const away = spellOut(result.away);
      row.checkOpponents(home, away, "away");
      return {
        origin: row.origin,
        source: "football-timelines",
        sportId: "football",
        ...leagueNamed(row.name("league")),
        date: row.day("date"),
        status: result.status,
        incidents: readIncidents(row),
        home,
        away,
      };
    }
    return { read };
  },
};

export const timelines: JsonLayout = (document) => {
  const isTimeline = (item: unknown): boolean => valueAt(item, "GH") !== undefined;
  return Array.isArray(document) && document.some(isTimeline)
    ? { layout, items: document }
    : undefined;
};
