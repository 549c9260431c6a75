import { answerTicket, closeTicket } from "@brierly/api/services/tickets/answering";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { HOUR_MS } from "@brierly/shared/rules/days";

import type { Backend } from "../backend/start-backend";
import { ensureStaff, testStaff } from "../test-staff";
import { sampleTickets } from "./sample-tickets";
import type { SeededLogin } from "./seed-logins";

/** Makes the test staff, and has the test logins write to them over the two days before `now`. */
export async function seedSupport(
  backend: Backend,
  logins: SeededLogin[],
  now: Date,
): Promise<void> {
  const { dependencies, clock } = backend;
  const setClockBack = (hours: number): void =>
    clock.set(new Date(now.getTime() - hours * HOUR_MS));
  setClockBack(48);
  await ensureStaff(dependencies, testStaff.operator);
  const agent = await ensureStaff(dependencies, testStaff.agent);

  for (const { tier, provider, hoursAgo, answer, closed, ...body } of sampleTickets) {
    const login = logins.find((each) => each.tier === tier && each.provider === provider);
    if (!login) continue;
    setClockBack(hoursAgo);
    const {
      ticket: { id },
    } = await login.call(ticketRoutes.create, { body });

    setClockBack(hoursAgo - 1);
    if (answer) await answerTicket(dependencies, agent, { id, seenReplies: 0, message: answer });
    if (closed) await closeTicket(dependencies, agent, { id, seenReplies: 1 });
  }
  clock.set(now);
}
