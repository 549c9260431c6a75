import type { Entrant } from "./leagues";

/** In logarithms of goals, against an average team of the same league. Higher is better in both. */
export interface TeamRating {
  attack: number;
  defence: number;
  attackVariance: number;
  defenceVariance: number;
  covariance: number;
  day: number;
}

export interface TeamSettings {
  /** How closely a change in attack goes with one in defence. */
  correlation: number;
  startVariance: number;
  dailyVariance: number;
  /** Sides without a league differ far more than those within one, and have no off-season. */
  withoutLeague: { startVariance: number; dailyVariance: number };
  offSeason: { variance: number; keep: number };
  promoted: { attack: number; defence: number; variance: number };
  /** How far apart two divisions are, in attack and in defence. */
  divisionGap: number;
}

const OFF_SEASON_DAYS = 50;

function widen(rating: TeamRating, variance: number, settings: TeamSettings): TeamRating {
  rating.attackVariance += variance;
  rating.defenceVariance += variance;
  rating.covariance += settings.correlation * variance;
  return rating;
}

function firstRating(entrant: Entrant, day: number, settings: TeamSettings): TeamRating {
  const { startVariance } = entrant.leagueId ? settings : settings.withoutLeague;
  const { attack, defence, variance } =
    entrant.arrival === "promoted"
      ? settings.promoted
      : { attack: 0, defence: 0, variance: startVariance };
  const certain = { attack, defence, attackVariance: 0, defenceVariance: 0, covariance: 0, day };
  return widen(certain, variance, settings);
}

/** A copy of the team's last rating, brought forward to the day of a match. */
export function ratingOn(
  last: TeamRating | undefined,
  entrant: Entrant,
  day: number,
  settings: TeamSettings,
): TeamRating {
  if (!last || entrant.arrival === "promoted") return firstRating(entrant, day, settings);

  const idleDays = Math.max(0, day - last.day);
  const { dailyVariance } = entrant.leagueId ? settings : settings.withoutLeague;
  const rating = widen({ ...last, day }, idleDays * dailyVariance, settings);
  if (entrant.leagueId && idleDays > OFF_SEASON_DAYS) {
    rating.attack *= settings.offSeason.keep;
    rating.defence *= settings.offSeason.keep;
    widen(rating, settings.offSeason.variance, settings);
  }
  if (entrant.arrival === "moved") {
    // No file says which division is higher, but strong teams go up and weak ones go down.
    const shift = -Math.sign(rating.attack + rating.defence) * settings.divisionGap;
    rating.attack += shift;
    rating.defence += shift;
  }
  return rating;
}

/** What one observation says: each term moves by its covariance with the log rate × `pull`. */
export interface Evidence {
  pull: number;
  /** The variance of the observation, the terms' own included. */
  variance: number;
}

/** `withAttack` and `withDefence` are the two ratings' covariances with the observed log rate. */
function update(
  rating: TeamRating,
  withAttack: number,
  withDefence: number,
  { pull, variance }: Evidence,
): void {
  rating.attack += withAttack * pull;
  rating.defence += withDefence * pull;
  rating.attackVariance -= (withAttack * withAttack) / variance;
  rating.defenceVariance -= (withDefence * withDefence) / variance;
  rating.covariance -= (withAttack * withDefence) / variance;
}

export function updateAttacker(rating: TeamRating, evidence: Evidence): void {
  update(rating, rating.attackVariance, rating.covariance, evidence);
}

export function updateDefender(rating: TeamRating, evidence: Evidence): void {
  update(rating, -rating.covariance, -rating.defenceVariance, evidence);
}
