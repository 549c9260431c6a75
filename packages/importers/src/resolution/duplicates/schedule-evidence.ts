import { getOrCreate, groupBy } from "@brierly/shared/collections";
import { isIndividual } from "@brierly/shared/sports";
import { counted } from "@brierly/shared/text";

import type { Entity, Meeting } from "../names/entity";
import type { Inquiry, Lead } from "./inquiry";
import { matchDaysOf } from "./match-days";

/** Two different teams share day, venue and score this often in a row about once in 10⁹ tries. */
const TELLING_RUN = 6;
/** More meetings than this with one day and score, or one day and team, single nobody out. */
const CROWD = 200;

const sideKeys = [
  ["homeId", "awayId"],
  ["awayId", "homeId"],
] as const;

/** For each new entity's id, a count for each other id. */
type Tally = Map<string, Map<string, number>>;

function tallyFor(entities: readonly Entity[]): Tally {
  return new Map(entities.map((entity) => [entity.id, new Map()]));
}

function count(tally: Tally, id: string, otherId: string): void {
  const counts = tally.get(id);
  if (id !== otherId) counts?.set(otherId, (counts.get(otherId) ?? 0) + 1);
}

async function leadsFrom(inquiry: Inquiry, tally: Tally, what: string): Promise<Lead[]> {
  const { directory } = inquiry.identities;
  await directory.loadWithNamesakes([...tally.values()].flatMap((counts) => [...counts.keys()]));
  return [...tally].flatMap(([id, counts]) =>
    [...counts].map(([otherId, weight]) => ({
      newcomer: directory.get(id),
      other: directory.get(otherId),
      weight,
      evidence: `${counted(weight, "match", "matches")} ${what}`,
    })),
  );
}

/** Players in a tournament meet several opponents under one date, so their days prove nothing. */
function newTeams(inquiry: Inquiry): Entity[] {
  return inquiry.newcomers("team").filter((team) => !isIndividual(team.sportId));
}

/** Each result of a day, with the equal results that other sources give for that day. */
function* withEqualResults(meetings: Meeting[]): Generator<[Meeting, Meeting[]]> {
  for (const [score, alike] of groupBy(meetings, (meeting) => meeting.score)) {
    if (score === null || alike.length > CROWD) continue;
    for (const meeting of alike) {
      yield [meeting, alike.filter((other) => other.source !== meeting.source)];
    }
  }
}

/** Teams of two sources whose results agree match after match, whatever they are called. */
export async function sameResultLeads(inquiry: Inquiry): Promise<Lead[]> {
  const teams = newTeams(inquiry);
  const runs = tallyFor(teams);
  const longest: Tally = new Map();

  function extendRuns(teamId: string, twinIds: string[]): void {
    const before = runs.get(teamId);
    if (!before || before.size + twinIds.length === 0) return;
    const after = new Map(twinIds.map((id) => [id, (before.get(id) ?? 0) + 1]));
    runs.set(teamId, after);
    for (const [twinId, run] of after) {
      if (run < TELLING_RUN) continue;
      const best = getOrCreate(longest, teamId, () => new Map());
      best.set(twinId, Math.max(run, best.get(twinId) ?? 0));
    }
  }

  for await (const meetings of matchDaysOf(inquiry.identities, teams)) {
    for (const [meeting, twins] of withEqualResults(meetings)) {
      for (const [side] of sideKeys) {
        const twinIds = twins.map((twin) => twin[side]);
        extendRuns(meeting[side], twinIds);
      }
    }
  }
  return leadsFrom(inquiry, longest, "in a row with the same day and score");
}

/** Pairs of records that look like one match: a day, a team and its venue, and no two scores. */
function* likelyTwins(
  inquiry: Inquiry,
  meetings: Meeting[],
  side: "homeId" | "awayId",
): Generator<[Meeting, Meeting]> {
  for (const ofTeam of groupBy(meetings, (meeting) => inquiry.likelyId(meeting[side])).values()) {
    if (ofTeam.length === 1 || ofTeam.length > CROWD) continue;
    for (const meeting of ofTeam) {
      for (const twin of ofTeam) {
        const scoresAgree = !meeting.score || !twin.score || meeting.score === twin.score;
        if (meeting.file !== twin.file && scoresAgree) yield [meeting, twin];
      }
    }
  }
}

/** A team has one opponent a day, so two names for that opponent are likely one team. */
export async function sameOpponentLeads(inquiry: Inquiry): Promise<Lead[]> {
  const teams = newTeams(inquiry);
  const tally = tallyFor(teams);
  for await (const meetings of matchDaysOf(inquiry.identities, teams)) {
    for (const [side, opponent] of sideKeys) {
      for (const [meeting, twin] of likelyTwins(inquiry, meetings, side)) {
        const sameResult = meeting.score !== null && meeting.score === twin.score;
        const sameCompetition =
          inquiry.likelyId(meeting.competitionId) === inquiry.likelyId(twin.competitionId);
        if (sameResult || sameCompetition) count(tally, meeting[opponent], twin[opponent]);
      }
    }
  }
  return leadsFrom(inquiry, tally, "with the same day and opponent");
}

/** Competitions that list the same matches. */
export async function sameMatchLeads(inquiry: Inquiry): Promise<Lead[]> {
  const competitions = inquiry.newcomers("competition");
  const tally = tallyFor(competitions);
  for await (const meetings of matchDaysOf(inquiry.identities, competitions)) {
    for (const [meeting, twin] of likelyTwins(inquiry, meetings, "homeId")) {
      if (inquiry.likelyId(meeting.awayId) !== inquiry.likelyId(twin.awayId)) continue;
      count(tally, meeting.competitionId, twin.competitionId);
    }
  }
  return leadsFrom(inquiry, tally, "in both");
}
