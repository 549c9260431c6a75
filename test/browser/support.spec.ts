import { ensureStaff, signInStaff, testStaff } from "@brierly/dev/test-staff";
import { staffTicketRoutes } from "@brierly/shared/routes/staff-tickets";
import { ticketRoutes } from "@brierly/shared/routes/tickets";

import { expect, press, signInToConsole, test } from "./support/console";

const SUBJECT = "<b>Bold</b> & broken";
const MESSAGE = '<img src="x" alt="picture"> shows in my export';

test("an Elite member writes, an agent answers, and the member reads it", async ({
  page,
  openAs,
  openConsole,
}) => {
  await openAs({ tier: "elite", email: "sam@example.com" }, "/support");
  await expect(page.getByText("No tickets yet")).toBeVisible();
  await press(page, "Send message");
  await expect(page.getByText("Give your message a subject.")).toBeVisible();
  await page.getByRole("textbox", { name: "Subject" }).fill(SUBJECT);
  await page.getByRole("textbox", { name: "Message" }).fill(MESSAGE);
  await press(page, "Send message");
  await expect(page.getByRole("button", { name: SUBJECT })).toContainText("Reply due: Tomorrow");
  await expect(page.getByRole("textbox", { name: "Subject" })).toHaveValue("");

  const desk = await openConsole("agent", "/data");
  await expect(desk.getByRole("link", { name: "Data", exact: true })).toHaveCount(0);
  await desk.getByRole("searchbox").fill("sam@example.com");
  const row = desk.getByRole("region", { name: "Queue" }).getByRole("link");
  await expect(row).toHaveText([/Elite.*23 h 5\d min left/]);
  await row.click();
  await expect(desk.getByRole("heading", { name: SUBJECT })).toBeVisible();
  await expect(desk.getByText(MESSAGE)).toBeVisible();
  await desk.getByLabel("Reply").fill("We have mended it.");
  await press(desk, "Send reply");
  await expect(row).toContainText("Answered");
  await expect(desk.getByLabel("Reply")).toHaveValue("");

  await page.bringToFront();
  await page.goto("/inbox");
  await page.getByText("Support replied").click();
  await expect(page.getByText("We have mended it.")).toBeVisible();
  await page.getByRole("textbox", { name: "Your reply" }).fill("Thank you!");
  await press(page, "Send reply");
  await expect(page.getByText("Open", { exact: true })).toBeVisible();

  await desk.bringToFront();
  const response = await desk.reload();
  expect(response.headers()["content-security-policy"]).toMatch(
    /^default-src 'none'; script-src 'self'; style-src 'self';/,
  );
  await expect(desk.getByText("Thank you!")).toBeVisible();
  await press(desk, "Close ticket");
  await press(desk, "Reopen ticket");
  await expect(desk.getByLabel("Reply")).toBeVisible();

  await press(desk, "Password");
  await desk.getByLabel("Current password").fill(testStaff.agent.password);
  await desk.getByLabel("New password").fill("a brand new password");
  await press(desk, "Save password");
  await expect(desk.getByRole("alert")).toHaveText("Must match the new password");
  await desk.getByLabel("Repeat it").fill("a brand new password");
  await press(desk, "Save password");
  await expect(desk.getByText("Your password is changed")).toBeVisible();
  await press(desk, "Close");
  await press(desk, "Sign out");
  await expect(desk.getByLabel("Username")).toBeVisible();
});

test("an agent's draft outlasts an ended session and a colleague's reply", async ({
  server,
  openConsole,
}) => {
  const member = await server.signIn();
  const { ticket } = await member.call(ticketRoutes.create, {
    body: { subject: "Help", message: "Please" },
  });
  const desk = await openConsole("agent", `/tickets/${ticket.id}`);
  await desk.getByLabel("Reply").fill("My careful answer");
  async function endSessionAndSignIn(role) {
    await ensureStaff(server.dependencies, testStaff[role]);
    await server.db.deleteFrom("staffSessions").execute();
    await desk.evaluate(() => dispatchEvent(new Event("visibilitychange")));
    await signInToConsole(desk, role);
  }
  await endSessionAndSignIn("operator");
  await expect(desk.getByLabel("Reply")).toHaveValue("");
  await endSessionAndSignIn("agent");

  const colleague = await signInStaff(server, testStaff.operator);
  await colleague.call(staffTicketRoutes.reply, {
    params: { id: ticket.id },
    body: { message: "I was quicker", seenReplies: 0 },
  });
  await press(desk, "Send reply");
  await expect(desk.getByRole("alert")).toContainText(
    /Ivo Marsh replied.*Nothing was sent.*I was quicker/,
  );
  await expect(desk.getByLabel("Reply")).toHaveValue("My careful answer");

  await press(desk, "I have read it");
  await press(desk, "Send reply");
  await expect(desk.getByRole("listitem")).toContainText([
    "Please",
    "I was quicker",
    "My careful answer",
  ]);
});

test("a member's text outlasts leaving the screen, and cannot be sent offline", async ({
  page,
  context,
  openAs,
}) => {
  await openAs({}, "/profile");
  const openSupport = () => page.getByRole("button", { name: "Support" }).click();
  await openSupport();
  await page.getByRole("textbox", { name: "Message" }).fill("Half a thought");
  await press(page, "Back");
  await openSupport();
  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue("Half a thought");

  await context.setOffline(true);
  await expect(page.getByRole("button", { name: "Send message" })).toBeDisabled();
  await expect(page.getByText("Offline. Reconnect to continue.").last()).toBeVisible();
});
