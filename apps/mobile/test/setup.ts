import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

import { sqlite } from "./sqlite";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-sqlite", () => require("./sqlite").sqlite);
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

jest.mock("expo-crypto", () => {
  const { hash, randomFillSync, randomUUID } = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm, text, options) => hash("sha256", text, options?.encoding),
  };
});

// Nothing is laid out under jest, so the list is told how large it and its rows are.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

// On a busy machine a toast's few seconds could pass before a test has looked for it.
jest.mock("@tamagui/toast", () => {
  const library = jest.requireActual("@tamagui/toast");
  for (const kind of ["success", "error", "info"]) {
    const show = library.toast[kind];
    library.toast[kind] = (message, options) => show(message, { ...options, duration: Infinity });
  }
  return library;
});

// Node parses a response outside jest's sandbox, where the cache would not know it for plain data.
Response.prototype.json = async function json() {
  return JSON.parse(await this.text());
};

configure({ asyncUtilTimeout: 60_000 });

// The cache's clean-up timers run for minutes, and must not keep jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => {
  sqlite.reset();
  // The whole app runs on real timers here, so updates outside `act` are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
