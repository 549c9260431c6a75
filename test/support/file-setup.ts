import fc from "fast-check";
import { afterAll, vi } from "vitest";

// A fixed seed makes every run try the same cases; set PROPERTY_SEED to explore others.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270108) });

// The next file runs in this same process.
afterAll(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});
