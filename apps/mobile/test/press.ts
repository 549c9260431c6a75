import { screen, userEvent } from "@testing-library/react-native";

/** Waits until the control is there and enabled. */
export async function press(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
