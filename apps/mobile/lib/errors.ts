import { UnreachableError } from "@brierly/api-client/api";
import { hasErrorCode } from "@brierly/shared/errors";
import { showToast } from "@brierly/ui/toast";
import type { TFunction } from "i18next";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

/** What went wrong and what to do, in the member's language. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof UnreachableError) return t("errors.unreachable");
  if (hasErrorCode(error, "rate_limited")) return t("errors.rateLimited");
  if (hasErrorCode(error, "upstream_unavailable")) return t("errors.unavailable");
  if (hasErrorCode(error, "event_started")) return t("errors.eventStarted");
  if (hasErrorCode(error, "not_found")) return t("errors.notFound");
  return t("errors.unknown");
}

/** Shows a failed action as a toast, unless the session has already answered it with a screen. */
export function useShowError(): (error: unknown) => void {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (hasErrorCode(error, "unauthenticated", "quota_exhausted", "tier_required")) return;
      showToast(describeError(error, t), "error");
    },
    [t],
  );
}
