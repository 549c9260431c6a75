import { UnreachableError } from "@brierly/api-client/api";
import { hasErrorCode } from "@brierly/shared/errors";
import type { AuthProvider } from "@brierly/shared/schemas/user";
import { showToast } from "@brierly/ui/toast";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useShowError } from "../../lib/errors";
import { deviceLocale, deviceTimezone } from "../../lib/i18n/device-settings";
import { useServices } from "../../lib/services/services";
import { useSessionActions } from "../../lib/session/session-provider";

interface SignInFlow {
  signInWith: (provider: AuthProvider) => Promise<void>;
  pendingProvider: AuthProvider | null;
}

export function useSignIn(): SignInFlow {
  const { t } = useTranslation("welcome");
  const { signIn } = useServices();
  const session = useSessionActions();
  const showError = useShowError();
  const [pendingProvider, setPendingProvider] = useState<AuthProvider | null>(null);

  function report(error: unknown): void {
    const isPassing =
      error instanceof UnreachableError ||
      hasErrorCode(error, "rate_limited", "upstream_unavailable");
    if (isPassing) showError(error);
    else showToast(t("signInFailed"), "error");
  }

  async function signInWith(provider: AuthProvider): Promise<void> {
    setPendingProvider(provider);
    try {
      const identity = await signIn.identify(provider);
      if (!identity) return;
      await session.signIn(provider, {
        ...identity,
        timezone: deviceTimezone(),
        locale: deviceLocale(),
      });
    } catch (error) {
      report(error);
    } finally {
      setPendingProvider(null);
    }
  }

  return { signInWith, pendingProvider };
}
