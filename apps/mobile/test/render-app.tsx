import { readdirSync } from "node:fs";
import { join, sep } from "node:path";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { Dimensions } from "react-native";

import { ServicesContext } from "../lib/services/services";
import { createTestServices, type ViewerOptions } from "./test-services";

const ROUTES_FOLDER = join(__dirname, "../app");

export const displays = {
  phone: { width: 390, height: 844, scale: 3, fontScale: 1 },
  tablet: { width: 1194, height: 834, scale: 2, fontScale: 1 },
};

/** What Metro's `require.context` gives the router. */
const routes = Object.assign((file: string) => require(join(ROUTES_FOLDER, file)), {
  keys: () =>
    readdirSync(ROUTES_FOLDER, { recursive: true, encoding: "utf8" })
      .filter((file) => file.endsWith(".tsx"))
      .map((file) => `./${file.replaceAll(sep, "/")}`),
});

/** The whole app with its real router, on the fake API, opened at a path. */
export async function renderApp(
  path: string,
  options: ViewerOptions & { display?: typeof displays.phone } = {},
) {
  const { display = displays.phone } = options;
  Dimensions.set({ window: display, screen: display });
  onlineManager.setOnline(true);
  await AsyncStorage.clear();

  const services = await createTestServices(options);
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={routes} location={path} />
    </ServicesContext>,
  );
  return services;
}
