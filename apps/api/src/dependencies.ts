import type { AuthProvider } from "@brierly/shared/schemas/user";
import type { Logger } from "pino";

import { createAppleGrants, type AppleGrants } from "./adapters/apple-grants";
import { createIdentityVerifiers, type IdentityVerifier } from "./adapters/identity-verifier";
import { createPushGateway, type PushGateway } from "./adapters/push-gateway";
import { createAppStore, type AppStore } from "./adapters/stores/app-store";
import { createGooglePlay, type GooglePlay } from "./adapters/stores/google-play";
import type { Clock } from "./clock";
import { listenForChanges, type ChangeNotices } from "./database/change-notices";
import { connect, type Connection } from "./database/connection";
import { createLogger } from "./logger";
import { createKeyring, type Keyring } from "./security/keyring";
import type { Settings } from "./settings";

/** What an entry point builds and hands down. */
export interface Dependencies extends Connection {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  notices: ChangeNotices;
  keyring: Keyring;
  identity: Record<AuthProvider, IdentityVerifier>;
  /** Null, like each store, until its credentials are set. */
  appleGrants: AppleGrants | null;
  stores: { apple: AppStore | null; google: GooglePlay | null };
  /** Without one, messages reach the inbox only. */
  pushGateway: PushGateway | null;
}

/** All that work on sports data needs, so that commands can do it without keys. */
export type Storage = Pick<Dependencies, "db" | "clock">;

export type CachingStorage = Storage & Pick<Dependencies, "notices">;

export function createDependencies(
  settings: Settings,
  clock: Clock,
  logger: Logger = createLogger(settings.LOG_LEVEL),
): Dependencies {
  const connection = connect(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const notices = listenForChanges(settings.DATABASE_URL, logger);
  return {
    ...connection,
    async close() {
      await Promise.all([notices.close(), connection.close()]);
    },
    notices,
    settings,
    clock,
    logger,
    keyring: createKeyring(settings),
    identity: createIdentityVerifiers(settings, clock),
    appleGrants: createAppleGrants(settings, clock),
    stores: { apple: createAppStore(settings, clock), google: createGooglePlay(settings, clock) },
    pushGateway: createPushGateway(settings, clock),
  };
}
