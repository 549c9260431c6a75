import type { Outcome } from "@brierly/shared/outcomes";
import { likeliestOutcome, wholePercentages } from "@brierly/shared/rules/percentages";
import { mostMovedOutcome } from "@brierly/shared/rules/shifts";
import { translateTerm, type Glossary } from "@brierly/shared/rules/source-terms";
import type { FollowOutcome } from "@brierly/shared/schemas/follow";
import { sports } from "@brierly/shared/sports";

import type { Translate } from "../../translate";
import type {
  AlertContent,
  AlertForecast,
  MessageContent,
  Pairing,
  Score,
  Summary,
} from "./content";

export interface Wording {
  title: string;
  body: string;
}

/** What differs between the recipients of one message. */
export interface Telling {
  /** Takes keys of the `messages` namespace. */
  t: Translate;
  injuryTerms: Glossary;
  /** Null for someone who may not see it. */
  forecast: AlertForecast | null;
  followOutcome: FollowOutcome | null;
}

type Content<Kind> = Extract<AlertContent, { kind: Kind }>;

function worded(title: string, ...sentences: (string | null | undefined | false)[]): Wording {
  return { title, body: sentences.filter(Boolean).join(" ") };
}

function matchOf({ names }: Pairing, t: Translate): string {
  return t("match", names);
}

function scoreline(content: Pairing & { score?: Score }, t: Translate): string {
  const { names, score } = content;
  if (!score) return `${matchOf(content, t)}.`;
  return `${names.home} ${score.home}–${score.away} ${names.away}.`;
}

function outcomeName({ names }: Pairing, outcome: Outcome, t: Translate): string {
  return outcome === "draw" ? t("outcome.draw") : t("outcome.win", { name: names[outcome] });
}

function chanceNow(pairing: Pairing, { t, forecast }: Telling): string | null {
  if (!forecast) return null;
  const outcome = likeliestOutcome(forecast.present);
  const percent = wholePercentages(forecast.present)[outcome];
  return t("chance", { outcome: outcomeName(pairing, outcome, t), percent });
}

function wordScore(content: Content<"score">, telling: Telling): Wording {
  const { t } = telling;
  const { sportId, names, side, scorer, minute } = content;
  const score = `${content.score.home}–${content.score.away}`;
  const title = side
    ? t("score.title", { context: sportId, name: names[side], score })
    : t("score.bothSides", { score });
  const credit = [scorer, minute].filter(Boolean).join(", ");
  return worded(title, credit && `${credit}.`, scoreline(content, t), chanceNow(content, telling));
}

function periodTitle({ sportId, period }: Content<"period-end">, t: Translate): string {
  const { kind, count } = sports[sportId].periods;
  if (kind !== "set" && period > count) return t("periodEnd.overtime");
  return period === count / 2 ? t("periodEnd.halfTime") : t(`periodEnd.${kind}`, { period });
}

function wordResult(content: Content<"result">, { t, followOutcome }: Telling): Wording {
  const facts = [scoreline(content, t), content.ending && t(`ending.${content.ending}`)];
  if (content.corrected) {
    const resettled = followOutcome && t(`follow.now.${followOutcome}`);
    return worded(t("result.corrected"), ...facts, resettled);
  }
  return worded(t(followOutcome ? `follow.was.${followOutcome}` : "result.title"), ...facts);
}

function wordShift(content: Content<"shift">, { t, forecast }: Telling): Wording {
  const match = matchOf(content, t);
  const cause = content.sentOff && t("shift.redCard", { name: content.names[content.sentOff] });
  if (!forecast?.shiftedFrom) return worded(t("shift.title"), cause, t("shift.locked", { match }));

  const outcome = mostMovedOutcome(forecast.shiftedFrom, forecast.present);
  const from = wholePercentages(forecast.shiftedFrom)[outcome];
  const to = wholePercentages(forecast.present)[outcome];
  const move = t(to > from ? "shift.rose" : "shift.fell", {
    outcome: outcomeName(content, outcome, t),
    from,
    to,
  });
  return worded(t("shift.points", { points: Math.abs(to - from) }), `${match}.`, cause, move);
}

function wordSummary({ count, latest, latestOutcome }: Summary, telling: Telling): Wording {
  const { title, body } = wordMessage(latest, { ...telling, followOutcome: latestOutcome });
  return worded(telling.t("summary.title"), telling.t("summary.body", { count, title }), body);
}

function wordAlert(content: AlertContent, telling: Telling): Wording {
  const { t, followOutcome } = telling;
  const about = { context: content.sportId, match: matchOf(content, t) };
  switch (content.kind) {
    case "kickoff":
      return worded(t("kickoff.title", about), t("kickoff.body", about));
    case "score":
      return wordScore(content, telling);
    case "score-removed":
      return worded(
        t("scoreRemoved.title", about),
        scoreline(content, t),
        chanceNow(content, telling),
      );
    case "period-end":
      return worded(periodTitle(content, t), scoreline(content, t), chanceNow(content, telling));
    case "result":
      return wordResult(content, telling);
    case "result-withdrawn":
      return worded(t("withdrawn.title"), t("withdrawn.body", about));
    case "called-off":
      return worded(
        t(`${content.status}.title`),
        t(`${content.status}.body`, about),
        followOutcome && t(`follow.now.${followOutcome}`),
      );
    case "injury":
      return worded(
        t(`injury.${content.status}`, { name: content.player }),
        content.reason &&
          t("injury.reason", { reason: translateTerm(telling.injuryTerms, content.reason) }),
        t("injury.ahead", about),
      );
    case "shift":
      return wordShift(content, telling);
  }
}

export function wordMessage(content: MessageContent, telling: Telling): Wording {
  if (content.kind === "summary") return wordSummary(content, telling);
  if (content.kind !== "support-reply") return wordAlert(content, telling);
  return worded(telling.t("supportReply.title"), telling.t("supportReply.body"));
}
