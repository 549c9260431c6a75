import { Command } from "commander";

import { migrateCommand } from "./commands/migrate";
import { exitWithFailure } from "./operator-error";

const program = new Command("brierly").description("The operator's commands.");

program.addCommand(migrateCommand());

await program.parseAsync().catch(exitWithFailure);
