import { Command } from "commander";

import { listFeedKeys, type FeedKey } from "../repositories/feed-keys";
import { createFeedKey, revokeFeedKey } from "../services/sports-data/feed-keys";
import { withStorage } from "./storage";

function describeKey({ id, name, createdAt, lastUsedAt, revokedAt }: FeedKey): string {
  const use = lastUsedAt ? `last used ${lastUsedAt.toISOString()}` : "never used";
  const state = revokedAt ? `revoked ${revokedAt.toISOString()}` : "active";
  return `${id}  ${name}: ${state}, created ${createdAt.toISOString()}, ${use}`;
}

export function feedKeyCommand(): Command {
  const command = new Command("feed-key").description(
    "Manage the keys that may call POST /ingest.",
  );

  command
    .command("create")
    .description("Make a key and print it, once.")
    .argument("[name]", "whom the key is for", "feed")
    .action(async (name: string) => {
      const { key } = await withStorage((storage) => createFeedKey(storage, name));
      console.error(`The key for "${name}" is stored only as a hash, so copy it now:`);
      console.log(key);
    });

  command
    .command("list")
    .description("Show each key's id, name, state and last use.")
    .action(async () => {
      const keys = await withStorage(({ db }) => listFeedKeys(db));
      console.log(keys.map(describeKey).join("\n") || "There are no feed keys yet.");
    });

  command
    .command("revoke")
    .description("Refuse a key from now on.")
    .argument("<id-or-name>")
    .action(async (idOrName: string) => {
      const { name } = await withStorage((storage) => revokeFeedKey(storage, idOrName));
      console.log(`Revoked the key for "${name}".`);
    });

  return command;
}
