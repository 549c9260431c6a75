import { useQuota } from "@brierly/api-client/analyses";
import { useApiQuery } from "@brierly/api-client/hooks";
import { meRoutes } from "@brierly/shared/routes/me";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useRef } from "react";

import { useNow } from "../clock";
import { useServices } from "../services/services";
import { useSession } from "./session-provider";

function useResetAfterSignOut(): void {
  const { signedIn } = useSession();
  const { push } = useServices();
  const wasSignedIn = useRef(signedIn);

  useEffect(() => {
    if (wasSignedIn.current && !signedIn) {
      void push.release();
      if (router.canDismiss()) router.dismissAll();
      router.replace("/welcome");
    }
    wasSignedIn.current = signedIn;
  }, [signedIn, push]);
}

function useRefreshWhen(outOfDate: boolean): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (outOfDate) void queryClient.invalidateQueries({}, { cancelRefetch: false });
  }, [queryClient, outOfDate]);
}

/** Keeps the open app in step with the member's tier, week and session on the server. */
export function useSessionWatch(): void {
  const user = useApiQuery(meRoutes.read, {}, { keepOffline: true }).data?.user;
  const quota = useQuota().data;
  const now = useNow();
  const hasPassed = (instant?: string | null): boolean =>
    instant ? new Date(instant) <= now : false;

  useRefreshWhen(hasPassed(quota?.resetsAt));
  useRefreshWhen(hasPassed(user?.tierExpiresAt));
  useResetAfterSignOut();
}
