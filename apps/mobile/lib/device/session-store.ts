import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

import type { SessionStore } from "../services/services";
import { discardSharedFiles } from "./sharing";

const KEY = "session-token";
const ENDED_KEY = "ended-sessions";
/** A session belongs to one device, so it is kept out of backups. */
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureSessionStore: SessionStore = {
  read: () => getItemAsync(KEY, options),
  write: (token) => setItemAsync(KEY, token, options),
  readEnded: async () => JSON.parse((await getItemAsync(ENDED_KEY, options)) ?? "[]"),
  writeEnded: (tokens) => setItemAsync(ENDED_KEY, JSON.stringify(tokens), options),
  async clear() {
    await deleteItemAsync(KEY, options);
    // An export must not outlive its member's session.
    discardSharedFiles();
  },
};
