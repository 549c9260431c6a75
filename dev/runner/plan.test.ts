import { expect, it } from "vitest";

import { expoLaunch } from "./expo";
import { planDev } from "./plan";

it("keeps the server and the app on loopback by default", () => {
  const { api, app } = planDev("all", {});

  expect(api).toEqual({ host: "127.0.0.1", port: 3000 });
  expect(expoLaunch(app!).args).toEqual(["start", "--port", "8081", "--localhost"]);
});

it("opens both to the local network for Expo Go, and tells the app the API's port", () => {
  const { api, app } = planDev("phone", { PORT: "3100" });
  const { args, environment } = expoLaunch(app!);

  expect(api).toEqual({ host: "0.0.0.0", port: 3100 });
  expect(args).toEqual(expect.arrayContaining(["--lan", "--go"]));
  expect(environment).toEqual({ EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_API_PORT: "3100" });
});

it("runs the app alone on the fake API", () => {
  const { api, app } = planDev("app", {});

  expect(api).toBeUndefined();
  expect(expoLaunch(app!).environment).toHaveProperty("EXPO_PUBLIC_FAKE_API", "1");
});
