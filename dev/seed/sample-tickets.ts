import type { NewTicket } from "@brierly/shared/schemas/ticket";
import type { AuthProvider } from "@brierly/shared/schemas/user";
import type { Tier } from "@brierly/shared/tiers";

export interface SampleTicket extends NewTicket {
  tier: Tier;
  provider: AuthProvider;
  hoursAgo: number;
  /** Given an hour after the ticket was opened. */
  answer?: string;
  closed?: boolean;
}

/** Oldest first. */
export const sampleTickets: SampleTicket[] = [
  {
    tier: "elite",
    provider: "apple",
    hoursAgo: 46,
    subject: "Restore on a new phone",
    message: "I have a new phone. Do I have to buy Elite again?",
    answer: "No. Sign in with the same account, open Profile and tap Restore purchases.",
    closed: true,
  },
  {
    tier: "free",
    provider: "apple",
    hoursAgo: 41,
    subject: "When do my analyses reset?",
    message: "I have used all three. When can I open another?",
    answer: "At midnight as Monday begins, in the time zone that your Profile shows.",
  },
  {
    tier: "pro",
    provider: "google",
    hoursAgo: 37,
    subject: "What does back-tested mean?",
    message: "Some months in Accuracy are marked as back-tested.",
    answer:
      "We made those forecasts afterwards, from earlier days only. They were never published, so we show them apart.",
  },
  {
    tier: "elite",
    provider: "apple",
    hoursAgo: 33,
    subject: "Kickoff times are an hour out",
    message: "Every match shows an hour later than it really starts.",
    answer:
      "Times follow the time zone in your Profile, which may still be the one you signed up in. Change it there and they will match.",
  },
  {
    tier: "pro",
    provider: "apple",
    hoursAgo: 29,
    subject: "Alerts arrive late on my tablet",
    message:
      "Goal alerts reach my phone at once, but my tablet gets them about five minutes later.",
  },
  {
    tier: "elite",
    provider: "apple",
    hoursAgo: 24.7,
    subject: "Charged twice after upgrading",
    message:
      "I moved from Pro to Elite and my statement shows both charges. Am I paying for two plans?",
  },
  {
    tier: "elite",
    provider: "google",
    hoursAgo: 20.6,
    subject: "A selection has disappeared",
    message: "One that I saw this morning is no longer in Expert picks.",
  },
  {
    tier: "starter",
    provider: "google",
    hoursAgo: 12,
    subject: "Do postponed matches count?",
    message: "Would one lower my hit rate?",
    answer: "No. The follow becomes void, and is left out of your hit rate.",
  },
  {
    tier: "starter",
    provider: "apple",
    hoursAgo: 6,
    subject: "Wrong score in head-to-head",
    message: "I think the last meeting of Alderwick and Marrow Vale has the wrong score.",
  },
  {
    tier: "free",
    provider: "google",
    hoursAgo: 4,
    subject: "Please add volleyball",
    message: "Is it planned?",
  },
  {
    tier: "elite",
    provider: "apple",
    hoursAgo: 2.4,
    subject: "How is reliability worked out?",
    message: "Two matches in one league have the same reliability. Is that expected?",
  },
];
