import { availableParallelism } from "node:os";

import { defineConfig } from "vitest/config";

/** More would need more than the 100 connections that PostgreSQL allows by default. */
const MOST_WORKERS = 4;

export default defineConfig({
  test: {
    exclude: ["**/node_modules/**", "apps/mobile/**"],
    setupFiles: ["test/support/file-setup.ts"],
    // Each worker loads the server once, where every file would take seconds to.
    isolate: false,
    // One to spare, since tests often wait for PostgreSQL.
    maxWorkers: Math.min(availableParallelism() + 1, MOST_WORKERS),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // They start in the order of their names, which is slowest first.
    projects: [
      { extends: true, test: { name: "bundles", include: ["test/release/*.test.ts"] } },
      {
        extends: true,
        test: {
          name: "server",
          include: ["test/**/*.test.ts"],
          exclude: ["test/release/**"],
          globalSetup: ["test/support/global-setup.ts"],
        },
      },
      {
        extends: true,
        test: { name: "unit", include: ["{apps,packages,dev,locales}/**/*.test.ts"] },
      },
    ],
  },
});
