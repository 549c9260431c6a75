import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { describe, expect, it } from "vitest";

import { contractTargets, signIn } from "./targets";

describe.each(await contractTargets())("$name", ({ api }) => {
  it("keeps a member's tickets, newest first, for that member alone", async () => {
    const [{ call, user }, other] = [await signIn(api), await signIn(api)];
    await call(ticketRoutes.create, { body: { subject: "First", message: "One" } });
    const { ticket } = await call(ticketRoutes.create, {
      body: { subject: " Second ", message: "Two" },
    });
    expect(ticket).toMatchObject({ userId: user.id, status: "open", priority: false, dueBy: null });

    const params = { id: ticket.id };
    await call(ticketRoutes.reply, { params, body: { message: "Three" } });
    expect((await call(ticketRoutes.read, { params })).ticket.replies).toMatchObject([
      { author: "member", message: "Three" },
    ]);
    expect((await call(ticketRoutes.list, { query: {} })).tickets).toMatchObject([
      { subject: "Second" },
      { subject: "First" },
    ]);

    expect((await other.call(ticketRoutes.list, { query: {} })).tickets).toEqual([]);
    await expect(other.call(ticketRoutes.read, { params })).rejects.toMatchObject({
      code: "not_found",
    });
    await expect(
      other.call(ticketRoutes.reply, { params, body: { message: "Hello" } }),
    ).rejects.toMatchObject({ code: "not_found" });
  });

  it("counts characters, not bytes", async () => {
    const { call } = await signIn(api);
    const longest = { subject: "⚽".repeat(120), message: "🏀".repeat(2000) };
    expect((await call(ticketRoutes.create, { body: longest })).ticket).toMatchObject(longest);

    for (const fault of [
      { subject: "a".repeat(121) },
      { message: "a".repeat(2001) },
      { subject: " \n" },
      { message: "a\0" },
    ]) {
      await expect(
        call(ticketRoutes.create, { body: { ...longest, ...fault } }),
      ).rejects.toMatchObject({ code: "invalid_request" });
    }
  });
});
