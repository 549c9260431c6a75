import { cycled } from "./chance";

export interface Pairing<Team> {
  /** From 1. */
  round: number;
  home: Team;
  away: Team;
}

/** An even number of teams each meet the others at home and away, by the circle method. */
export function doubleRoundRobin<Team>(teams: readonly Team[]): Pairing<Team>[] {
  const hub = cycled(teams, 0);
  const circle = teams.slice(1);
  const pairings: Pairing<Team>[] = [];

  for (let turn = 0; turn < circle.length; turn++) {
    for (let step = 0; step < teams.length / 2; step++) {
      const first = cycled(circle, turn + step);
      const second = step === 0 ? hub : cycled(circle, turn - step);
      const firstHosts = (step === 0 ? turn : step) % 2 === 0;
      const [home, away] = firstHosts ? [first, second] : [second, first];
      pairings.push({ round: turn + 1, home, away });
    }
  }

  const returnMatches = pairings.map(({ round, home, away }) => ({
    round: round + circle.length,
    home: away,
    away: home,
  }));
  return [...pairings, ...returnMatches];
}
