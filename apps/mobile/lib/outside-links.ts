import { routeUrl } from "@brierly/shared/route-url";
import { pageRoutes, type PageName } from "@brierly/shared/routes/pages";
import type { Store } from "@brierly/shared/schemas/user";
import { showToast } from "@brierly/ui/toast";
import { openSettings, openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useFormat } from "./i18n/locale-provider";
import { useServices } from "./services/services";
import { useSession } from "./session/session-provider";

const subscriptionPages: Record<Store, string> = {
  apple: "https://apps.apple.com/account/subscriptions",
  google: "https://play.google.com/store/account/subscriptions",
};

const deviceStore: Store = Platform.OS === "android" ? "google" : "apple";

interface OutsideLinks {
  openPage: (page: PageName) => void;
  openStoreSubscriptions: () => void;
  openSystemSettings: () => void;
}

/** The ways out of the app. Each says so when the device cannot follow it. */
export function useOutsideLinks(): OutsideLinks {
  const { t } = useTranslation("profile");
  const { api } = useServices();
  const { language } = useFormat();
  const store = useSession().user?.plan?.store ?? deviceStore;

  function watch(opening: Promise<unknown>): void {
    opening.catch(() => showToast(t("cannotOpen"), "error"));
  }

  return {
    openPage(page) {
      const path = routeUrl(pageRoutes[page], { query: { lang: language } });
      watch(openBrowserAsync(api.baseUrl + path));
    },
    openStoreSubscriptions: () => watch(openURL(subscriptionPages[store])),
    openSystemSettings: () => watch(openSettings()),
  };
}
