import { eventRoutes } from "@brierly/shared/routes/events";
import { meRoutes } from "@brierly/shared/routes/me";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import * as eventAccess from "../components/events/event-access";
import { listItems } from "../components/events/list-items";
import { press } from "./press";
import { displays, renderApp } from "./render-app";

describe("Welcome", () => {
  it("leads a new member to Events", async () => {
    await renderApp("/");
    await press("button", "Continue with Apple");

    expect(await screen.findByText("3 of 3 left")).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Events" })).toBeSelected();
  });

  it("says so when signing in fails, and still lets a guest browse", async () => {
    const signIn = { identify: () => Promise.reject(new Error("No account on this device.")) };
    await renderApp("/", { services: { signIn } });

    await press("button", "Continue with Google");
    expect(
      await screen.findByText("We could not sign you in. Please try again."),
    ).toBeOnTheScreen();

    await press("button", "Browse");
    expect(await screen.findByText("Sign in to open your first")).toBeOnTheScreen();
  });
});

describe("Events", () => {
  it("lists the day's events in the theme's type, and explains an empty sport", async () => {
    await renderApp("/", { tier: "free" });

    expect(
      await screen.findByRole("button", { name: /^Alderwick v Marrow Vale.*Locked$/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Events" })).toHaveStyle({
      fontFamily: "Montserrat_700Bold",
      fontSize: 28,
      lineHeight: 32,
    });

    await press("radio", "Rugby");
    expect(await screen.findByText("No rugby today")).toBeOnTheScreen();
  });

  it("shows Elite every tab, in the member's language", async () => {
    await renderApp("/", { tier: "elite", locale: "es" });

    expect(await screen.findByRole("tab", { name: "Eventos" })).toBeOnTheScreen();
    expect(screen.getAllByRole("tab")).toHaveLength(5);
  });

  it("redraws only the row that a refresh changed", async () => {
    const { api } = await renderApp("/", { tier: "free" });
    await screen.findByText("3 of 3 left");
    await screen.findByRole("button", { name: /Soon$/ });

    const call = api.call;
    jest.spyOn(api, "call").mockImplementation(async (route, ...rest) => {
      const answer = await call(route, ...rest);
      if (route === eventRoutes.list) {
        const event = answer.events.find(({ homeName }) => homeName === "Alderwick");
        Object.assign(event, { status: "live", scoreHome: 4, scoreAway: 0 });
      }
      return answer;
    });
    const rowDraws = jest.spyOn(eventAccess, "useEventAccess");
    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

    await screen.findByRole("button", { name: /4–0/ });
    expect(rowDraws.mock.calls.map(([event]) => event.homeName)).toEqual(["Alderwick"]);
    rowDraws.mockRestore();
  });

  it("spends one unlock on two quick taps, and opens it beside a tablet's list", async () => {
    const display = { ...displays.tablet, fontScale: 2 };
    const { api, sessionStore } = await renderApp("/", { tier: "free", display });
    const first = await screen.findByRole("button", { name: /^Alderwick.*Locked$/ });
    const second = await screen.findByRole("button", { name: /^Thornmere.*Locked$/ });

    fireEvent.press(first);
    fireEvent.press(second);

    expect(await screen.findByText("How likely")).toBeOnTheScreen();
    // At this size of text each outcome has a line of its own, with its name before its figure.
    expect(screen.getByRole("img", { name: /^Alderwick \d+%, Draw/ })).toHaveTextContent(
      /^Alderwick\d+%Draw\d+%/,
    );
    expect(screen.getByText("2 of 3 left")).toBeOnTheScreen();
    const token = await sessionStore.read();
    expect(await api.call(meRoutes.quota, {}, { token })).toMatchObject({ used: 1 });
  });

  it("leads with favourites, then groups by competition, listing no event twice", () => {
    const event = (id, competition, round) => ({
      id,
      competitionId: competition,
      competition,
      round,
    });
    const starred = event("starred", "League", "Round 2");
    const final = event("final", "Cup", "Final");
    const events = [
      event("early", "League", "Round 1"),
      final,
      starred,
      final,
      event("late", "League", "Round 2"),
    ];

    const lines = listItems(events, [starred]).map((item) =>
      item.kind === "group" ? `${item.key}: ${item.detail}` : item.key,
    );

    expect(lines).toEqual([
      "favourites: League",
      "starred",
      "League: null",
      "early",
      "late",
      "Cup: Final",
      "final",
    ]);
  });

  it("links to the last seven days' results", async () => {
    await renderApp("/", { tier: "free" });
    await press("link", "Results");

    expect(await screen.findByText("Last 7 days")).toBeOnTheScreen();
  });
});

describe("the shell", () => {
  it("offers a way back from an unknown link", async () => {
    await renderApp("/no/such/page", { tier: "free" });
    await press("button", "See events");

    expect(await screen.findByText("3 of 3 left")).toBeOnTheScreen();
  });

  it("recovers from a crash", async () => {
    const logged = jest.spyOn(console, "error").mockImplementation(() => {});
    let isBroken = true;
    function Overlay() {
      if (isBroken) throw new Error("Broken");
      return null;
    }
    await renderApp("/", { tier: "free", services: { Overlay } });
    expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();

    isBroken = false;
    await press("button", "Try again");
    expect(await screen.findByText("3 of 3 left")).toBeOnTheScreen();
    logged.mockRestore();
  });
});

describe("Accuracy", () => {
  it("opens a month and shares its forecasts", async () => {
    const { sharing } = await renderApp("/accuracy", { tier: "pro" });
    expect(await screen.findByText(/^Hit rate is how often.*847 of 1,569/)).toBeOnTheScreen();

    await press("button", /101 of 178/);
    expect(await screen.findByText("Alderwick 2–1 Marrow Vale")).toBeOnTheScreen();
    await press("button", "Export this month as CSV");
    const file = { mimeType: "text/csv", content: expect.stringMatching(/^\uFEFFdate,/) };
    await waitFor(() => expect(sharing.share).toHaveBeenCalledWith(expect.objectContaining(file)));
  });

  it("explains a sport without results", async () => {
    await renderApp("/accuracy", { tier: "pro" });
    await press("radio", "Rugby");
    expect(await screen.findByText("No results to score yet")).toBeOnTheScreen();
  });

  it("offers the upgrade below Pro", async () => {
    await renderApp("/accuracy", { tier: "starter" });
    expect(await screen.findByRole("button", { name: "Upgrade to Pro" })).toBeOnTheScreen();
  });
});

describe("Expert picks", () => {
  it("opens a selection whose figure is the product of its legs", async () => {
    await renderApp("/picks", { tier: "elite" });
    expect(await screen.findByText("Chosen by the model, never by hand.")).toBeOnTheScreen();

    await press("button", /2 legs/);
    expect(await screen.findByText("Chosen by the model")).toBeOnTheScreen();
    expect(screen.getByText("60% × 60%")).toBeOnTheScreen();
    expect(screen.getByText("36%")).toBeOnTheScreen();
  });
});

describe("Search and pages", () => {
  it("finds a team, and puts its match first once it is starred", async () => {
    await renderApp("/", { tier: "free" });
    await press("button", "Search");
    await userEvent.paste(await screen.findByRole("searchbox"), "márrow");
    await press("button", "Add Marrow Vale to favourites");
    await screen.findByRole("button", { name: "Remove Marrow Vale from favourites" });
    await press("button", "Back");

    expect(await screen.findByRole("heading", { name: "Favourites" })).toBeOnTheScreen();
  });

  it("leads Pro from a team's rating to its chance of every place", async () => {
    await renderApp("/search", { tier: "pro" });
    await userEvent.paste(await screen.findByRole("searchbox"), "port");
    await press("link", /^Port Selwyn/);
    expect(await screen.findByText("+9 since Oct 2025")).toBeOnTheScreen();

    await press("link", "Crown League · 1st · 36 points");
    await press("button", /^Kestrel Town: First 6%/);
    expect(await screen.findByRole("img", { name: "2nd: 50%" })).toBeOnTheScreen();
  });

  it("shows Free the table, and what the outlook needs", async () => {
    await renderApp("/search", { tier: "free" });
    await userEvent.paste(await screen.findByRole("searchbox"), "crown");
    await press("link", /^Crown League/);
    expect(await screen.findByRole("link", { name: /^1st, Port Selwyn/ })).toBeOnTheScreen();

    await press("radio", "Outlook");
    expect(await screen.findByRole("button", { name: "Upgrade to Pro" })).toBeOnTheScreen();
  });
});
