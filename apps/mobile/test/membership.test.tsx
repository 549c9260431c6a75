import { createFakeApi } from "@brierly/dev/fake-api/fake-api";
import { StandInBilling } from "@brierly/dev/mobile/stand-ins/billing";
import { onlineManager } from "@tanstack/react-query";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { yearlySaving } from "../components/paywall/offer";
import { press } from "./press";
import { displays, renderApp } from "./render-app";

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function renderWithBilling(path: string, options: Parameters<typeof renderApp>[1] = {}) {
  const api = createFakeApi();
  const createBilling = jest.fn((getAccountToken) => new StandInBilling(api, getAccountToken));
  await renderApp(path, { ...options, services: { api, createBilling } });
  await screen.findByRole("button", { name: "Restore purchases" });
  return createBilling.mock.results[0].value as StandInBilling;
}

describe("Paywall", () => {
  it("gives cancelling, failing and paying unverified each an outcome of its own", async () => {
    const billing = await renderWithBilling("/paywall?reason=alerts&next=/profile", {
      tier: "free",
    });
    await expectText(/It comes with Pro\.$/);

    await billing.chooseOutcome("cancel");
    await press("button", "Buy Pro");
    await expectText(/^Purchase cancelled/);

    await billing.chooseOutcome("failure");
    await press("button", "Buy Pro");
    await expectText(/^The purchase did not go through/);

    await billing.chooseOutcome("unverified");
    await press("button", "Buy Pro");
    await expectText("Paid, and waiting for the store");

    onlineManager.setOnline(false);
    await expectText("Offline. Reconnect to continue.");
    await billing.chooseOutcome("success");
    onlineManager.setOnline(true);
    await expectText("Yearly plan renews");
  });

  it("sells nothing offline, and asks a guest to sign in first", async () => {
    await renderWithBilling("/paywall", { display: displays.tablet });
    onlineManager.setOnline(false);
    await expectText("Offline. Reconnect to continue.");
    expect(screen.getByRole("button", { name: "Buy Elite" })).toBeDisabled();

    onlineManager.setOnline(true);
    await press("button", "Buy Elite");
    await press("button", "Continue with Apple");
    await press("button", "Restore purchases");
    await expectText(/no active subscription to restore/);
  });

  it("says that purchases are unavailable in an app without Billing", async () => {
    await renderApp("/paywall?reason=constructor", { tier: "free" });

    await expectText("Purchases are unavailable");
    expect(screen.getByLabelText("Personal tracking: included from Starter")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Buy|Restore/ })).toBeNull();
  });

  it("claims only the yearly saving that every plan gives", () => {
    const priced = (prices: Record<string, number>) =>
      Object.entries(prices).map(([plan, price]) => ({ productId: `brierly.${plan}`, price }));
    const pro = { "pro.month": 10, "pro.year": 60 };

    expect(yearlySaving(priced({ ...pro, "elite.month": 20, "elite.year": 200 }))).toBe(16);
    expect(yearlySaving(priced({ ...pro, "elite.month": 20, "elite.year": 240 }))).toBeNull();
    expect(yearlySaving(priced({ "pro.month": 10 }))).toBeNull();
  });
});

describe("Profile", () => {
  it("asks for notifications, and changes the time zone and the language", async () => {
    await renderApp("/profile", { tier: "elite" });
    await expectText("Priority");
    await press("button", /Notifications/);
    await expectText("Allowed");

    await press("button", /Time zone/);
    fireEvent.changeText(await screen.findByLabelText("Search for a city"), "são paulo");
    await press("radio", /Sao Paulo/);
    await press("button", /Language/);
    await press("radio", "Español");

    expect(await screen.findByRole("button", { name: /Zona horaria/ })).toHaveTextContent(
      /America\/Sao Paulo/,
    );
  });

  it("shares the export, and deletes the account only after DELETE is typed", async () => {
    const { sharing, sessionStore } = await renderApp("/profile", { tier: "starter" });
    await press("button", /Export my data/);
    await waitFor(() => expect(sharing.share).toHaveBeenCalled());
    const [[file]] = jest.mocked(sharing.share).mock.calls;
    expect(JSON.parse(file.content).user.email).toBe("test-starter@example.com");

    await press("button", "Delete account");
    expect(await screen.findByRole("button", { name: "Delete my account" })).toBeDisabled();
    fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), "DELETE");
    await press("button", "Delete my account");

    await expectText("Continue with Apple");
    expect(await sessionStore.read()).toBeNull();
  });
});

it("refuses a long subject, sends the ticket once it fits, and opens its thread", async () => {
  await renderApp("/support", { tier: "elite" });
  fireEvent.changeText(await screen.findByLabelText("Subject"), "🏀".repeat(122));
  expect(await screen.findByText("That is 2 characters too long.")).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText("Subject"), "Late alerts");
  fireEvent.changeText(screen.getByLabelText("Message"), "They come after the goal.");
  await press("button", "Send message");
  await press("button", /Late alerts/);

  expect(await screen.findByText("They come after the goal.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send reply" })).toBeEnabled();
});
