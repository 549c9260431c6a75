import { secureSessionStore } from "@brierly/mobile/lib/device/session-store";
import { deviceSharing } from "@brierly/mobile/lib/device/sharing";
import { useBilling } from "@brierly/mobile/lib/services/billing-provider";
import type { Services } from "@brierly/mobile/lib/services/services";
import { App } from "@brierly/mobile/root";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { api } from "./dev-api";
import { LoginChooser } from "./login-chooser";
import { DeveloperPanel } from "./panel/developer-panel";
import { StandInBilling } from "./stand-ins/billing";
import { browserSessionStore } from "./stand-ins/browser-session-store";
import { browserSharing } from "./stand-ins/browser-sharing";
import { createStandInPush } from "./stand-ins/push";
import { createStandInSignIn } from "./stand-ins/sign-in";

const inBrowser = Platform.OS === "web";
const signIn = createStandInSignIn(api);
const push = createStandInPush();

function Overlay(): ReactElement {
  const billing = useBilling();
  return (
    <>
      <LoginChooser signIn={signIn} />
      {billing instanceof StandInBilling && <DeveloperPanel billing={billing} push={push} />}
    </>
  );
}

const standIns: Services = {
  api,
  signIn,
  push,
  sessionStore: inBrowser ? browserSessionStore : secureSessionStore,
  sharing: inBrowser ? browserSharing : deviceSharing,
  createBilling: (getAccountToken) => new StandInBilling(api, getAccountToken),
  Overlay,
};

export function DevApp(): ReactElement {
  return <App services={standIns} />;
}
