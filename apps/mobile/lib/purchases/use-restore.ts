import { UnreachableError } from "@brierly/api-client/api";
import { hasErrorCode } from "@brierly/shared/errors";
import type { Tier } from "@brierly/shared/tiers";
import { showToast } from "@brierly/ui/toast";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useShowError } from "../errors";
import { openSignIn } from "../navigation";
import type { Billing } from "../services/billing";
import type { Session } from "../session/session";
import { useSession, useSessionActions } from "../session/session-provider";
import { verify } from "./verify";

/** One refused receipt does not hide another that is good. Free means that nothing was in force. */
async function restoreTier(billing: Billing, session: Session): Promise<Tier> {
  let tier: Tier = "free";
  let failure: unknown;
  for (const receipt of await billing.restore()) {
    try {
      ({ tier } = await verify(session, receipt));
    } catch (error) {
      if (!hasErrorCode(error, "not_found")) failure = error;
    }
  }
  if (tier === "free" && failure) throw failure;
  return tier;
}

interface Restoring {
  restore: () => void;
  isRestoring: boolean;
}

export function useRestore(billing: Billing): Restoring {
  const { t } = useTranslation(["paywall", "common"]);
  const { signedIn } = useSession();
  const session = useSessionActions();
  const showError = useShowError();

  const { mutate, isPending } = useMutation({
    mutationFn: () => restoreTier(billing, session),
    onSuccess(tier) {
      if (tier === "free") showToast(t("restore.nothing"));
      else showToast(t("restore.done", { tier: t(`common:tiers.${tier}`) }), "success");
    },
    onError(error) {
      if (error instanceof UnreachableError) showError(error);
      else if (hasErrorCode(error, "purchase_owned")) showToast(t("outcome.owned"), "error");
      else showToast(t("restore.failed"), "error");
    },
  });

  return { restore: () => (signedIn ? mutate() : openSignIn()), isRestoring: isPending };
}
