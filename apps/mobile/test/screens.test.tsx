import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "./render-app";

async function press(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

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
