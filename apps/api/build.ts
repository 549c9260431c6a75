import { rm } from "node:fs/promises";

import { build, type Plugin } from "esbuild";

const outdir = process.argv[2] ?? "dist";

/** Our workspaces are TypeScript and go into the bundle; npm packages stay where npm put them. */
const leaveNpmPackages: Plugin = {
  name: "leave-npm-packages",
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, ({ path }) =>
      path.startsWith("@brierly/") ? undefined : { external: true },
    );
  },
};

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: ["./src/server-main.ts", "./src/worker-main.ts", "./src/cli.ts"],
  outdir,
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  plugins: [leaveNpmPackages],
});
