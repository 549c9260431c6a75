import { distance } from "fastest-levenshtein";

import { initialsOf, isClubWord, marksOffshoot } from "./words";

/** A strong likeness is reason enough to ask. A weak one needs the two to have more in common. */
export type Likeness = "strong" | "weak";

type Words = readonly string[];
type WordTest = (shorter: string, longer: string) => boolean;

const hasDigit = (word: string): boolean => /\d/.test(word);
const sortedLetters = (word: string): string => Array.from(word).sort().join("");

function sharesStart(shorter: string, longer: string, letters: number): boolean {
  return shorter.length >= letters && longer.startsWith(shorter.slice(0, letters));
}

/** "man" for "manchester". */
const isCutShort: WordTest = (shorter, longer) => shorter.length >= 3 && longer.startsWith(shorter);

/** "mgladbach" for "monchengladbach". */
const isContracted: WordTest = (shorter, longer) => {
  let found = 0;
  for (const letter of longer) if (letter === shorter[found]) found += 1;
  return (
    found === shorter.length && sharesStart(shorter, longer, 1) && shorter.at(-1) === longer.at(-1)
  );
};

const isMisspelt: WordTest = (shorter, longer) => {
  const edits = distance(shorter, longer);
  if (edits <= Math.floor(longer.length / 5)) return true;
  return edits === 2 && sortedLetters(shorter) === sortedLetters(longer);
};

/** "wolves" and "wolverhampton". */
const hasSameRoot: WordTest = (shorter, longer) => sharesStart(shorter, longer, 4);

/** An initial, "ath" for "atletico", or "munich" for "munchen". */
const startsAlike: WordTest = (shorter, longer) =>
  shorter.length <= 3
    ? longer.startsWith(shorter.slice(0, 2))
    : sharesStart(shorter, longer, 3) && distance(shorter, longer) < longer.length / 2;

const testsOnItsOwn = [isContracted, isMisspelt, hasSameRoot];
const testsBesideAnEqualWord = [...testsOnItsOwn, startsAlike];

function passes(test: WordTest, first: string, second: string): boolean {
  if (hasDigit(first) || hasDigit(second)) return false;
  return first.length <= second.length ? test(first, second) : test(second, first);
}

/** The words of each name that are left once those that agree are paired off. */
function pairOff(
  [first, second]: [Words, Words],
  agree: (word: string, other: string) => boolean,
): [Words, Words] {
  const others = [...second];
  const unpaired = first.filter((word) => {
    const partner = others.findIndex((other) => agree(word, other));
    if (partner >= 0) others.splice(partner, 1);
    return partner < 0;
  });
  return [unpaired, others];
}

export function likenessOf(first: Words, second: Words): Likeness | null {
  if (first.length === 0 || second.length === 0) return null;
  if (first.join(" ") === second.join(" ")) return "strong";
  const [fewer, more] = first.length <= second.length ? [first, second] : [second, first];
  if (more.length > 1 && fewer.join(" ") === initialsOf(more)) return "weak";

  const unequal = pairOff([fewer, more], (word, other) => word === other);
  const sharesWord = unequal[0].length < fewer.length && !fewer.every(isClubWord);
  const uncut = pairOff(unequal, (word, other) => passes(isCutShort, word, other));
  const addsOnlyClubWords = uncut[1].every((word) => isClubWord(word) && word !== more[0]);
  if (sharesWord && uncut[0].length === 0 && addsOnlyClubWords) {
    const sameNumbers = first.filter(hasDigit).join() === second.filter(hasDigit).join();
    return sameNumbers ? "strong" : null;
  }

  const looseTests = sharesWord ? testsBesideAnEqualWord : testsOnItsOwn;
  const [unlike, extra] = pairOff(uncut, (word, other) =>
    looseTests.some((test) => passes(test, word, other)),
  );
  return unlike.length === 0 && !extra.some(marksOffshoot) ? "weak" : null;
}

/** From 0 to 2, to choose among several lookalikes. The first word counts for most. */
export function closenessOf(first: Words, second: Words): number {
  const [text, otherText] = [first.join(" "), second.join(" ")];
  const sameLetters = 1 - distance(text, otherText) / Math.max(text.length, otherText.length, 1);
  return sameLetters + Number(sharesStart(text, otherText, 3));
}
