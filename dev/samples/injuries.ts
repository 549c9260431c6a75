import type { InjuryStatus } from "@brierly/shared/records/match";
import { DAY_MS } from "@brierly/shared/rules/days";
import type { SportId } from "@brierly/shared/sports";

import { editionsIn, firstDayOf, instantOn, type Cycle, type Span } from "./calendar";
import { cycled, pick, randomFor } from "./chance";
import type { Player } from "./fixture";
import type { League } from "./leagues";
import { teamsOf, type Team } from "./teams";

const SPORTS_WITH_INJURY_NEWS: readonly SportId[] = ["football", "basketball"];
const REASONS = ["Hamstring", "Ankle", "Knee", "Calf", "Shoulder", "Back", "Illness"];

/** A team has one injury in each stretch. */
const STRETCHES: Cycle = { firstDay: 0, days: 20 };
const SHORTEST_DAYS = 4;
const LONGEST_DAYS = 2 * STRETCHES.days;
const DOUBTFUL_UNDER_DAYS = 12;

export interface InjurySpell {
  sportId: SportId;
  team: string;
  player: Player;
  status: InjuryStatus;
  reason: string;
  from: number;
  until: number;
}

/** Every spell in a league that overlaps a span. */
export function injurySpells(league: League, span: Span): InjurySpell[] {
  if (!SPORTS_WITH_INJURY_NEWS.includes(league.sportId)) return [];

  const stretches = editionsIn(STRETCHES, { ...span, from: span.from - LONGEST_DAYS * DAY_MS });
  return teamsOf(league)
    .flatMap((team) => stretches.map((stretch) => spellIn(stretch, team, league.sportId)))
    .filter((spell) => spell.from <= span.to && spell.until > span.from);
}

function spellIn(stretch: number, team: Team, sportId: SportId): InjurySpell {
  const random = randomFor(`injury ${stretch} of ${team.name}`);
  // Thirds of the squad take turns at risk, so nobody is hurt again before they have recovered.
  const third = cycled([0, 1, 2], stretch);
  const atRisk = team.squad.filter((_, index) => index % 3 === third);
  const from = instantOn(firstDayOf(STRETCHES, stretch) + random() * STRETCHES.days);
  const days = SHORTEST_DAYS + random() * (LONGEST_DAYS - SHORTEST_DAYS);

  return {
    sportId,
    team: team.name,
    player: pick(random, atRisk),
    status: days < DOUBTFUL_UNDER_DAYS ? "doubtful" : "out",
    reason: pick(random, REASONS),
    from,
    until: from + days * DAY_MS,
  };
}
