import { Command } from "commander";

import { backtestCommand } from "./commands/backtest";
import { feedKeyCommand } from "./commands/feed-key";
import { importCommand } from "./commands/import";
import { migrateCommand } from "./commands/migrate";
import { predictCommand } from "./commands/predict";
import { rotateKeyCommand } from "./commands/rotate-key";
import { staffCommand } from "./commands/staff";
import { exitWithFailure } from "./operator-error";

const program = new Command("brierly").description("The operator's commands.");

program.addCommand(migrateCommand());
program.addCommand(importCommand());
program.addCommand(feedKeyCommand());
program.addCommand(predictCommand());
program.addCommand(backtestCommand());
program.addCommand(staffCommand());
program.addCommand(rotateKeyCommand());

await program.parseAsync().catch(exitWithFailure);
