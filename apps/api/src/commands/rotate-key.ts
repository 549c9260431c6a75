import { setTimeout as pause } from "node:timers/promises";

import { Command } from "commander";

import { OperatorError } from "../operator-error";
import { createKeyring } from "../security/keyring";
import { countValuesToRotate, rotateValues, type Vault } from "../services/key-rotation";
import { loadEnvironment, parseEnvironment } from "../settings/environment";
import { keySettings } from "../settings/keys";
import { withProgress, type ReportProgress } from "./progress";
import { withStorage } from "./storage";

/** A pass leaves out the rows that the server is busy with; a later one finds them. */
const PASSES = 3;
const PAUSE_BETWEEN_PASSES_MS = 500;

const STEPS = `
Steps:
  1. Add the new key to the end of ENCRYPTION_KEYS, and restart every server and worker.
  2. Move it to the front, and restart them again.
  3. Run this command with the same settings. If it is stopped, run it again.
  4. Remove the old key, but keep a copy for as long as you keep older backups.`;

/** Returns how many values still use an older key. */
async function rotateInPasses(vault: Vault, report: ReportProgress): Promise<number> {
  const total = await countValuesToRotate(vault);
  let remaining = total;
  let done = 0;
  for (let pass = 0; pass < PASSES && remaining > 0; pass++) {
    await pause(pass * PAUSE_BETWEEN_PASSES_MS);
    for await (const rotated of rotateValues(vault)) {
      done += rotated;
      report(done, total);
    }
    remaining = await countValuesToRotate(vault);
  }
  return remaining;
}

export function rotateKeyCommand(): Command {
  return new Command("rotate-key")
    .description("Re-encrypt personal values with the first of ENCRYPTION_KEYS, while serving.")
    .addHelpText("after", STEPS)
    .action(async () => {
      const keyring = createKeyring(parseEnvironment(keySettings, loadEnvironment()));
      const remaining = await withStorage(({ db }) =>
        withProgress("Re-encrypting", (report) => rotateInPasses({ db, keyring }, report)),
      );
      if (remaining > 0) {
        throw new OperatorError(
          `Values still under an older key: ${remaining}. Check that every server and worker has "${keyring.currentKeyId}" first in ENCRYPTION_KEYS, then run this again.`,
        );
      }
      console.log(`Every value now uses the key "${keyring.currentKeyId}".`);
    });
}
