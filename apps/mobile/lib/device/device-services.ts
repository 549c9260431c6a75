import { createHttpApi } from "@brierly/api-client/http-api";
import { authRoutes } from "@brierly/shared/routes/auth";
import { Platform } from "react-native";

import type { Services } from "../services/services";
import type { SignIn } from "../services/sign-in";
import { askAppleInBrowser, askAppleNatively } from "./apple-sign-in";
import type { BuildSettings } from "./build-settings";
import { askGoogle } from "./google-sign-in";
import { devicePush } from "./push";
import { secureSessionStore } from "./session-store";
import { deviceSharing } from "./sharing";

export function createDeviceServices(settings: BuildSettings): Services {
  const api = createHttpApi({ baseUrl: settings.apiUrl });

  const signIn: SignIn = {
    identify(provider) {
      if (provider === "google") return askGoogle(settings.googleClientId);
      if (Platform.OS === "ios") return askAppleNatively();
      return askAppleInBrowser(
        settings.appleServicesId,
        api.baseUrl + authRoutes.appleCallback.path,
      );
    },
  };

  return {
    api,
    signIn,
    sessionStore: secureSessionStore,
    push: devicePush,
    sharing: deviceSharing,
    // The app has no billing library. Hand in a `Billing` here to sell subscriptions.
    createBilling: null,
  };
}
