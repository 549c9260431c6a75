import { secureSessionStore } from "@brierly/mobile/lib/device/session-store";
import { deviceSharing } from "@brierly/mobile/lib/device/sharing";
import type { Services } from "@brierly/mobile/lib/services/services";
import { App } from "@brierly/mobile/root";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { api } from "./dev-api";
import { LoginChooser } from "./login-chooser";
import { browserSessionStore } from "./stand-ins/browser-session-store";
import { browserSharing } from "./stand-ins/browser-sharing";
import { createStandInPush } from "./stand-ins/push";
import { createStandInSignIn } from "./stand-ins/sign-in";

const inBrowser = Platform.OS === "web";
const signIn = createStandInSignIn(api);
const push = createStandInPush();

function Overlay(): ReactElement {
  return <LoginChooser signIn={signIn} />;
}

const standIns: Services = {
  api,
  signIn,
  push,
  sessionStore: inBrowser ? browserSessionStore : secureSessionStore,
  sharing: inBrowser ? browserSharing : deviceSharing,
  createBilling: null,
  Overlay,
};

export function DevApp(): ReactElement {
  return <App services={standIns} />;
}
