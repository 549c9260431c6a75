import { randomUUID } from "node:crypto";

import { sendMessage } from "@brierly/api/services/messages/send";
import { alertRoutes } from "@brierly/shared/routes/alerts";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { authRoutes } from "@brierly/shared/routes/auth";
import { followRoutes } from "@brierly/shared/routes/follows";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { stores } from "@brierly/shared/schemas/user";
import { expect } from "vitest";

import { addEvent } from "./events";
import { addFavourite } from "./match-day";
import { interfere, verify } from "./stores";
import type { TestServer } from "./test-server";

export async function signInWithAppleCode(
  server: TestServer,
  login: { subject: string; email?: string },
  code?: string,
) {
  const { identity } = server.standIns;
  const identityToken = await identity.issueToken({ provider: "apple", ...login });
  const authorizationCode = code ?? identity.appleGrants.issueCode(login.subject);
  return server.guest.call(authRoutes.apple, { body: { identityToken, authorizationCode } });
}

/** An Elite member with a row in every personal table. `secrets` must never show in the clear. */
export async function busyMember(server: TestServer) {
  const subject = randomUUID();
  const email = `${randomUUID()}@example.com`;
  const member = await server.signIn({ subject, email });
  const { token: secondToken } = await signInWithAppleCode(server, { subject });
  const refreshTokens = server.standIns.identity.appleGrants.inForce.keys();
  const secrets = [subject, email, member.token, secondToken, ...refreshTokens];

  const order = { productId: "brierly.elite.year", accountToken: member.user.accountToken };
  for (const store of stores) {
    const receipt = server.standIns.stores.buy({ ...order, store });
    await verify(member, receipt);
    secrets.push(receipt.originalTransactionId);

    const endOutage = interfere(server);
    await expect(verify(member, receipt)).rejects.toThrow();
    endOutage();
  }

  const eventId = await addEvent(server);
  await member.call(analysisRoutes.unlock, { params: { id: eventId } });

  const { follow } = await member.call(followRoutes.save, { body: { analysisId: eventId } });
  await addFavourite(server, member, { participantId: follow.event.homeId });
  await member.call(alertRoutes.save, { body: { rules: [{ eventId, kinds: ["kickoff"] }] } });
  const pushToken = randomUUID();
  await member.call(alertRoutes.registerDevice, { body: { token: pushToken, platform: "ios" } });
  await sendMessage(server, member.id, { kind: "support-reply", ticketId: randomUUID() });
  secrets.push(pushToken);

  const question = { subject: randomUUID(), message: randomUUID() };
  const addition = { message: randomUUID() };
  const { ticket } = await member.call(ticketRoutes.create, { body: question });
  await member.call(ticketRoutes.reply, { params: { id: ticket.id }, body: addition });
  secrets.push(question.subject, question.message, addition.message);

  return { member, subject, email, eventId, secondToken, secrets };
}
