import { Command } from "commander";

import { prepareDatabase } from "../database/prepare";
import { databaseUrlOf, loadEnvironment } from "../settings/environment";

export function migrateCommand(): Command {
  return new Command("migrate")
    .description("Create the database if it is missing, and bring its schema up to date.")
    .action(async () => {
      const applied = await prepareDatabase(databaseUrlOf(loadEnvironment()));
      for (const name of applied) console.log(`Applied ${name}`);
      console.log("The database is up to date.");
    });
}
