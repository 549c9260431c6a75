import { Command } from "commander";

import { migrateCommand } from "./commands/migrate";
import { rotateKeyCommand } from "./commands/rotate-key";
import { exitWithFailure } from "./operator-error";

const program = new Command("brierly").description("The operator's commands.");

program.addCommand(migrateCommand());
program.addCommand(rotateKeyCommand());

await program.parseAsync().catch(exitWithFailure);
