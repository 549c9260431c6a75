import { estimateRaptor } from "@brierly/models/basketball/estimated-raptor";
import { compareText } from "@brierly/shared/collections";
import { sides, type Side } from "@brierly/shared/outcomes";
import type { PlayerRating } from "@brierly/shared/records/match";
import type { Phrase, PlayersBlock } from "@brierly/shared/schemas/blocks";

import type { Appearance } from "../appearances";
import { RECENT_MATCHES, type Study } from "../evidence";
import { lookUp } from "../names";
import { phrase, type LabelKey } from "../wording";
import { rounded } from "./duel";

type Rating = Pick<PlayerRating, "offence" | "defence">;
type RatingSource = (playerId: string, side: Side) => Rating | null | undefined;
type PlayerRow = PlayersBlock["players"][number];

const PLAYERS_EACH_SIDE = 5;
/** The month and day by which a season is over. */
const SEASON_OVER = "07-01";
const columnKeys: LabelKey[] = ["raptorOffence", "raptorDefence", "raptorTotal"];

function mostUsedPlayers(appearances: readonly Appearance[]): string[] {
  const minutes = new Map<string, number>();
  const lines = appearances.slice(0, RECENT_MATCHES).flatMap(({ own }) => own.players ?? []);
  for (const { player, stats } of lines) {
    minutes.set(player, (minutes.get(player) ?? 0) + (stats.minutes ?? 0));
  }
  return [...minutes]
    .sort(
      ([firstId, first], [secondId, second]) => second - first || compareText(firstId, secondId),
    )
    .slice(0, PLAYERS_EACH_SIDE)
    .map(([playerId]) => playerId);
}

function totalOf({ values }: PlayerRow): number {
  return values.at(-1) ?? 0;
}

function ratePlayers(
  study: Study,
  source: RatingSource,
  footnote: Phrase,
): PlayersBlock | undefined {
  function rowOf(id: string, side: Side): PlayerRow[] {
    const rating = source(id, side);
    if (!rating) return [];
    const offence = rounded(rating.offence, "signed");
    const defence = rounded(rating.defence, "signed");
    const values = [offence, defence, rounded(offence + defence, "signed")];
    return [{ id, ...lookUp(study.names, id), side, values }];
  }

  const players = sides
    .flatMap((side) => mostUsedPlayers(study.recent[side]).flatMap((id) => rowOf(id, side)))
    .sort((first, second) => totalOf(second) - totalOf(first));
  if (players.length === 0) return undefined;

  const columns = columnKeys.map((key) => ({ key, format: "signed" as const }));
  return { kind: "players", caption: phrase("perHundredPossessions"), columns, players, footnote };
}

function lastSeasonOverBy(day: string): number {
  const year = Number(day.slice(0, 4));
  return day.slice(5) >= SEASON_OVER ? year : year - 1;
}

/** The latest imported season that is over, unless the teams have finished another since. */
export function raptor(study: Study): PlayersBlock | undefined {
  const { fixture, recent, playerRatings } = study;
  const latestGameDay = (recent.home[0] ?? recent.away[0])?.match.date ?? fixture.date;
  const usable = playerRatings.filter(
    ({ season }) =>
      season <= lastSeasonOverBy(fixture.date) && season >= lastSeasonOverBy(latestGameDay),
  );
  if (usable.length === 0) return undefined;

  const year = Math.max(...usable.map(({ season }) => season));
  const source: RatingSource = (id) =>
    usable.find(({ playerId, season }) => playerId === id && season === year);
  return ratePlayers(study, source, phrase("raptorSource", { year }));
}

export function estimatedRaptor(study: Study): PlayersBlock | undefined {
  if (raptor(study)) return undefined;
  const source: RatingSource = (id, side) => estimateRaptor(id, study.latestMatches[side]);
  return ratePlayers(study, source, phrase("raptorEstimate"));
}
