import { Command } from "commander";

import { exitWithFailure } from "./operator-error";

const loaders = new Map<string, () => Promise<Command>>([
  ["migrate", async () => (await import("./commands/migrate")).migrateCommand()],
  ["import", async () => (await import("./commands/import")).importCommand()],
  ["feed-key", async () => (await import("./commands/feed-key")).feedKeyCommand()],
  ["predict", async () => (await import("./commands/predict")).predictCommand()],
  ["backtest", async () => (await import("./commands/backtest")).backtestCommand()],
  ["staff", async () => (await import("./commands/staff")).staffCommand()],
  ["rotate-key", async () => (await import("./commands/rotate-key")).rotateKeyCommand()],
]);

const program = new Command("brierly").description("The operator's commands.");

// Loading every command's libraries would take longer than many a command's own work.
const named = loaders.get(process.argv[2] ?? "");
for (const load of named ? [named] : loaders.values()) program.addCommand(await load());

await program.parseAsync().catch(exitWithFailure);
