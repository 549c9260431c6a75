import type { MatchSide, Surface } from "@brierly/shared/records/match";

import { careerSettings } from "./settings";

/** What is known of a player on a day, apart from the ratings. */
export interface Career {
  day: number;
  matches: number;
  matchesOn: Record<Surface, number>;
  age: number | null;
  /** The world ranking on a scale where higher is better and 0 is about 150th. */
  level: number;
  bestLevel: number;
  oppositionLevel: number;
  /** Recent matches, older ones counting for less. */
  practice: number;
  lastSurface: Surface | null;
  /** The part of that practice since the player moved to it. */
  surfacePractice: number;
  rust: number;
  /** Matches that the player gave up, older ones counting for less. */
  retirements: number;
  /** The skill that the ranking and growing older account for. The filter rates the rest. */
  expectedSkill: number;
}

const UNRANKED = 1500;
const DAYS_IN_A_YEAR = 365.25;
/** After this long unseen, a move in the ranking is all news: it was earned in matches not on file. */
const UNSEEN_DAYS = 60;

function levelOf(rank: number): number {
  return 5 - Math.log(Math.max(1, rank));
}

function newCareer({ rank = UNRANKED, age }: MatchSide, day: number): Career {
  const level = levelOf(rank);
  return {
    day,
    matches: 0,
    matchesOn: { hard: 0, clay: 0, grass: 0, carpet: 0 },
    age: age ?? null,
    level,
    bestLevel: level,
    oppositionLevel: 0,
    practice: 0,
    lastSurface: null,
    surfacePractice: 0,
    rust: 0,
    retirements: 0,
    expectedSkill: careerSettings.skillPerLevel.newcomer * level,
  };
}

function skillFromAgeing(age: number | null, days: number): number {
  if (age === null) return 0;
  const { peak, gain, steepestDecline } = careerSettings.ageing;
  return Math.max(-steepestDecline, gain * (peak - age)) * Math.min(1, days / DAYS_IN_A_YEAR);
}

/** Brings a career up to a day. A fixture without a ranking or an age uses the last one known. */
export function careerOn(last: Career | undefined, side: MatchSide, day: number): Career {
  if (!last) return newCareer(side, day);
  const days = Math.max(0, day - last.day);
  const age = side.age ?? (last.age === null ? null : last.age + days / DAYS_IN_A_YEAR);
  const level = side.rank === undefined ? last.level : levelOf(side.rank);
  const news = (level - last.level) * Math.min(1, days / UNSEEN_DAYS);
  const gained = careerSettings.skillPerLevel.change * news + skillFromAgeing(age, days);
  const practiceKept = Math.exp(-days / careerSettings.practiceDays);
  return {
    day,
    matches: last.matches,
    matchesOn: last.matchesOn,
    age,
    level,
    bestLevel: Math.max(last.bestLevel, level),
    oppositionLevel: last.oppositionLevel,
    practice: last.practice * practiceKept,
    lastSurface: last.lastSurface,
    surfacePractice: last.surfacePractice * practiceKept,
    rust: Math.max(last.rust, Math.log(days / careerSettings.rust.days)),
    retirements: last.retirements,
    expectedSkill: last.expectedSkill + gained,
  };
}

export function practiceOn(career: Career, surface: Surface | undefined): number {
  return surface === career.lastSurface ? career.surfacePractice : 0;
}

/** Changes `career` in place. */
export function addMatch(career: Career, opponent: Career, surface?: Surface): void {
  career.matches += 1;
  if (surface) career.matchesOn[surface] += 1;
  const averagedOver = Math.min(career.matches, careerSettings.oppositionMatches);
  career.oppositionLevel += (opponent.level - career.oppositionLevel) / averagedOver;
  career.practice += 1;
  career.surfacePractice = practiceOn(career, surface) + 1;
  career.lastSurface = surface ?? null;
  career.rust *= careerSettings.rust.kept;
  career.retirements *= careerSettings.retirementKept;
}
