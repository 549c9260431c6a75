import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "./render-app";

it("refuses a long subject, sends the ticket once it fits, and opens its thread", async () => {
  await renderApp("/support", { tier: "elite" });
  fireEvent.changeText(await screen.findByLabelText("Subject"), "🏀".repeat(122));
  expect(await screen.findByText("That is 2 characters too long.")).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText("Subject"), "Late alerts");
  fireEvent.changeText(screen.getByLabelText("Message"), "They come after the goal.");
  await userEvent.press(screen.getByRole("button", { name: "Send message" }));
  await userEvent.press(await screen.findByRole("button", { name: /Late alerts/ }));

  expect(await screen.findByText("They come after the goal.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send reply" })).toBeEnabled();
});
