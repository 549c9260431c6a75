import { getOrCreate, unique } from "@brierly/shared/collections";
import { languageOf, type Language } from "@brierly/shared/languages";
import type { Outcome } from "@brierly/shared/outcomes";
import { judgeFollow } from "@brierly/shared/rules/follows";
import type { QuotaWeek } from "@brierly/shared/rules/weeks";
import type { FollowOutcome } from "@brierly/shared/schemas/follow";
import type { Message } from "@brierly/shared/schemas/message";

import type { Storage } from "../../dependencies";
import { findAlerts, type Alert } from "../../repositories/alerts";
import type { StoredMessage } from "../../repositories/inbox";
import { resources, translatorFor, type Translate } from "../../translate";
import { isUnlockInForce, weekOf, type WeekKeeper } from "../analyses/quota";
import type { MessageContent } from "./content";
import { wordMessage } from "./wording";

export interface Reader extends WeekKeeper {
  locale: string;
  hasAlerts: boolean;
}

export interface Subject {
  content: MessageContent;
  path: string;
  alert?: Alert;
  followOutcome?: FollowOutcome | null;
}

export type ComposedMessage = Omit<Message, "id" | "createdAt" | "read">;

/** Puts messages into words, for the inbox and for pushes alike. */
export interface Composer {
  subjectOf(message: StoredMessage): Subject;
  compose(message: StoredMessage, reader: Reader): ComposedMessage;
}

const translators = new Map<Language, Translate>();

function messageTranslator(language: Language): Translate {
  const translate = getOrCreate(translators, language, () => translatorFor(language));
  return (key, values) => translate(`messages:${key}`, values);
}

function followOutcomeOf(content: MessageContent, predicted: Outcome | null): FollowOutcome | null {
  if (predicted === null) return null;
  return judgeFollow(predicted, content.kind === "result" ? content.result : null);
}

export async function composerFor(
  { db, clock }: Storage,
  messages: readonly StoredMessage[],
): Promise<Composer> {
  const now = clock.now();
  const found = await findAlerts(db, unique(messages.flatMap(({ alertId }) => alertId ?? [])));
  const alerts = new Map<number | null, Alert>(found.map((alert) => [alert.id, alert]));
  // An alert reads in a handful of ways, however many receive it.
  const composed = new Map<string, ComposedMessage>();
  const weeks = new Map<string, QuotaWeek>();

  function subjectOf({ messageId, alertId, content, predictedLabel }: StoredMessage): Subject {
    if (content?.kind === "summary") return { content, path: content.path };
    if (content) return { content, path: `/support/${content.ticketId}` };
    const alert = alerts.get(alertId);
    if (!alert) throw new Error(`Message ${messageId} has lost its alert.`);
    const followOutcome = followOutcomeOf(alert.content, predictedLabel);
    return { content: alert.content, path: `/event/${alert.eventId}`, alert, followOutcome };
  }

  function maySeeForecast({ unlockedWeek }: StoredMessage, reader: Reader, alert: Alert): boolean {
    if (!reader.hasAlerts || unlockedWeek === null) return false;
    const calendar = `${reader.timezone} ${reader.quotaWeek} ${reader.quotaWeekEndsAt?.getTime()}`;
    const week = getOrCreate(weeks, calendar, () => weekOf(reader, now));
    return isUnlockInForce(unlockedWeek, week, alert.eventStatus);
  }

  function compose(message: StoredMessage, reader: Reader): ComposedMessage {
    const { content, path, alert, followOutcome = null } = subjectOf(message);
    const language = languageOf(reader.locale);
    const forecast = alert && maySeeForecast(message, reader, alert) ? alert.forecast : null;

    const source = alert ? `alert ${alert.id}` : `message ${message.messageId}`;
    return getOrCreate(
      composed,
      `${source} ${language} ${forecast !== null} ${followOutcome}`,
      () => ({
        kind: content.kind,
        path,
        followOutcome,
        ...wordMessage(content, {
          t: messageTranslator(language),
          injuryTerms: resources[language].terms.injury,
          forecast,
          followOutcome,
        }),
      }),
    );
  }

  return { subjectOf, compose };
}
