import type { Api } from "@brierly/api-client/api";
import { createContext, type ComponentType } from "react";

import { useProvided } from "../use-provided";
import type { BillingFactory } from "./billing";
import type { Push } from "./push";
import type { SignIn } from "./sign-in";

/** Keeps the session token between launches. */
export interface SessionStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
  /** The tokens of sessions that have ended here, until the server has been told. */
  readEnded(): Promise<string[]>;
  writeEnded(tokens: readonly string[]): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: "application/json" | "text/csv";
  content: string;
}

export interface FileSharing {
  share(file: SharedFile): Promise<void>;
}

/** Everything outside the app, handed in by an entry point. */
export interface Services {
  api: Api;
  signIn: SignIn;
  sessionStore: SessionStore;
  push: Push;
  sharing: FileSharing;
  /** Null where purchases are unavailable. */
  createBilling: BillingFactory | null;
  /** Drawn over every screen, inside the app's providers. */
  Overlay?: ComponentType;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}
