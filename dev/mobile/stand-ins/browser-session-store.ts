import type { SessionStore } from "@brierly/mobile/lib/services/services";

const KEY = "brierly.session";

export const browserSessionStore: SessionStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
