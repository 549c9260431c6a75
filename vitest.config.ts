import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps,packages,dev,locales,test}/**/*.test.ts"],
    exclude: ["**/node_modules/**", "apps/mobile/**", "packages/ui/**"],
    setupFiles: ["test/support/seed-properties.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
