import type { SessionStore } from "@brierly/mobile/lib/services/services";

const KEY = "brierly.session";
const ENDED_KEY = "brierly.ended-sessions";

export const browserSessionStore: SessionStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
  readEnded: async () => JSON.parse(localStorage.getItem(ENDED_KEY) ?? "[]"),
  writeEnded: async (tokens) => localStorage.setItem(ENDED_KEY, JSON.stringify(tokens)),
};
