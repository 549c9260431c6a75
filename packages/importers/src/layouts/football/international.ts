import { sides } from "@brierly/shared/outcomes";
import { bounds } from "@brierly/shared/records/bounds";
import type { Incident, IncidentKind } from "@brierly/shared/records/match";
import type { SourceCompetition, SourceMatch, SourceName } from "@brierly/shared/records/source";

import { remember } from "../../cells/remember";
import type { Row } from "../../tables/row";
import { matchKey, readSideNamed } from "../additions";
import { readSourceName, readSides, type Score } from "../columns";
import type { TableLayout } from "../layout";
import { byMinute, readMinute } from "./play";

type Goal = Incident<SourceName>;
type MatchWithGoals = SourceMatch & { incidents: Goal[] };

const SOURCE = "international-results";
const TEAM_COLUMNS = ["home_team", "away_team"] as const;
const SCORE_COLUMNS = ["home_score", "away_score"] as const;
const FULL_TIME = 90;
/** Stoppage time is nearly always written as 90, but a few such goals stand at 91 to 99. */
const SURELY_EXTRA_TIME = 100;

/** A record that adds to a result, and so has neither competition nor score. */
function readAddition(row: Row): SourceMatch {
  return {
    origin: row.origin,
    source: SOURCE,
    sportId: "football",
    date: row.day("date"),
    ...readSides(row, TEAM_COLUMNS),
    status: "finished",
  };
}

function readGoalKind(row: Row): IncidentKind {
  if (row.flag("own_goal")) return "own-goal";
  return row.flag("penalty") ? "penalty-goal" : "goal";
}

function scoreFrom(goals: Goal[]): Score {
  const home = goals.filter((goal) => goal.side === "home").length;
  return { home, away: goals.length - home };
}

function markExtraTime(match: MatchWithGoals): SourceMatch {
  const goals = match.incidents.sort(byMinute);
  const lastMinute = goals.at(-1)?.minute ?? 0;
  if (lastMinute <= FULL_TIME || goals.some((goal) => goal.minute === undefined)) return match;
  const regulation = scoreFrom(goals.filter(({ minute = 0 }) => minute <= FULL_TIME));
  if (regulation.home !== regulation.away && lastMinute < SURELY_EXTRA_TIME) return match;
  for (const side of sides) match[side].regulationScore = regulation[side];
  // A match that stayed level gets its ending from the file of shootouts.
  const final = scoreFrom(goals);
  if (final.home !== final.away) match.ending = "extra-time";
  return match;
}

export const internationalResults: TableLayout = {
  name: "International results",
  sportId: "football",
  matchColumns: ["date", ...TEAM_COLUMNS, ...SCORE_COLUMNS],
  columns: ["date", ...TEAM_COLUMNS, ...SCORE_COLUMNS, "tournament"],
  open() {
    const competitionNamed = remember((name): SourceCompetition => ({ name, kind: "cup" }));
    return {
      read: (row) => ({
        origin: row.origin,
        source: SOURCE,
        sportId: "football",
        competition: competitionNamed(row.name("tournament")),
        date: row.day("date"),
        neutral: row.flag("neutral"),
        ...readSides(row, TEAM_COLUMNS, SCORE_COLUMNS),
      }),
    };
  },
};

export const internationalGoals: TableLayout = {
  name: "International goalscorers",
  sportId: "football",
  columns: ["date", ...TEAM_COLUMNS, "team", "scorer", "minute"],
  open(file) {
    const matches = new Map<string, MatchWithGoals>();

    function read(row: Row): undefined {
      const addition = readAddition(row);
      const side = readSideNamed(row, "team", addition);
      const goal = {
        kind: readGoalKind(row),
        player: readSourceName(row, "scorer"),
        assist: readSourceName(row, "assist"),
        ...readMinute(row, "minute"),
      };
      if (!side || !row.isGood) return;
      const key = matchKey(addition, file);
      const match = matches.get(key) ?? { ...addition, incidents: [] };
      matches.set(key, match);
      if (match.incidents.length < bounds.incidents) match.incidents.push({ side, ...goal });
      else row.reject("scorer", `the match has over ${bounds.incidents} goals`);
    }
    return { read, finish: () => Array.from(matches.values(), markExtraTime) };
  },
};

export const internationalShootouts: TableLayout = {
  name: "International shootouts",
  sportId: "football",
  columns: ["date", ...TEAM_COLUMNS, "winner"],
  // A table of results can have a winner column too.
  accepts: (header) => header.has("first_shooter") || header.keywords.filter(Boolean).length === 4,
  open: () => ({
    read(row) {
      const addition = readAddition(row);
      return { ...addition, ending: "shootout", winner: readSideNamed(row, "winner", addition) };
    },
  }),
};
