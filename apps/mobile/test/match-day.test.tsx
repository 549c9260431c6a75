import { createFakeApi } from "@brierly/dev/fake-api/fake-api";
import { fixedId } from "@brierly/dev/fake-api/sample-events";
import { createStandInPush } from "@brierly/dev/mobile/stand-ins/push";
import { alertRoutes } from "@brierly/shared/routes/alerts";
import { dayInZone, dayNumber } from "@brierly/shared/rules/days";
import { screen, waitFor } from "@testing-library/react-native";

import { press } from "./press";
import { renderApp } from "./render-app";

const tomorrowsEvent = `/event/${fixedId(dayNumber(dayInZone(new Date(), "UTC")) + 1, 2)}`;

it("opens the locked preview from a push that launched the app, and follows from there", async () => {
  const push = createStandInPush();
  jest.spyOn(push, "onReceive").mockImplementationOnce((listener) => {
    listener({ title: "Kickoff", body: "", data: { path: tomorrowsEvent }, opened: true });
    return () => {};
  });
  await renderApp("/", { tier: "starter", services: { push } });

  await press("button", "Unlock analysis");
  await press("button", "Follow");
  await press("radio", /Draw/);
  await press("button", "Follow the draw");
  expect(await screen.findByRole("button", { name: "Following" })).toBeOnTheScreen();

  await press("button", "Back");
  await press("tab", "Tracking");
  expect(await screen.findByRole("button", { name: /You: Draw, Pending$/ })).toBeOnTheScreen();
});

it("asks for permission with the first alert turned on, and registers the device", async () => {
  const api = createFakeApi();
  const call = jest.spyOn(api, "call");
  await renderApp("/alerts", { tier: "pro", services: { api } });

  await press("switch", "Kickoff");
  await waitFor(() =>
    expect(call).toHaveBeenCalledWith(
      alertRoutes.registerDevice,
      { body: expect.objectContaining({ token: expect.stringMatching(/^stand-in-device/) }) },
      expect.anything(),
    ),
  );
  expect(screen.getByRole("switch", { name: "Kickoff" })).toBeChecked();
});
