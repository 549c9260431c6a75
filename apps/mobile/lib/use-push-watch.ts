import { useReadMarks } from "@brierly/api-client/inbox";
import { featureKey } from "@brierly/api-client/keys";
import { useCaller } from "@brierly/api-client/provider";
import { alertRoutes } from "@brierly/shared/routes/alerts";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { followRoutes } from "@brierly/shared/routes/follows";
import { inboxRoutes } from "@brierly/shared/routes/inbox";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { z } from "zod";

import { useOnline } from "./offline/connectivity";
import { usePushPermission } from "./push-permission";
import type { PushMessage, PushToken } from "./services/push";
import { useServices } from "./services/services";
import { useSession } from "./session/session-provider";

const pushDataSchema = z.object({
  path: z.string().regex(/^(\/[\w-]+)+$/),
  messageId: z.int().optional(),
});

const changedByNews = [inboxRoutes.list, followRoutes.list, analysisRoutes.read, ticketRoutes.list];

/** The token is read again whenever the app comes to the front, since the system may replace it. */
function useDeviceRegistration(): void {
  const { push } = useServices();
  const { call } = useCaller();
  const { signedIn } = useSession();
  const online = useOnline();
  const isWanted = usePushPermission().permission === "granted" && signedIn;

  const { data: device } = useQuery({
    queryKey: ["device-token"],
    queryFn: () => push.getToken(),
    enabled: isWanted,
    staleTime: 0,
  });
  const { mutate: register } = useMutation({
    mutationFn: (body: PushToken) => call(alertRoutes.registerDevice, { body }),
    retry: 3,
  });

  useEffect(() => {
    if (device && isWanted && online) register(device);
  }, [device, isWanted, online, register]);
}

function useIncomingPushes(): void {
  const { push } = useServices();
  const { signedIn } = useSession();
  const { markRead } = useReadMarks();
  const queryClient = useQueryClient();
  const pathOnShow = usePathname();

  const onPush = useEffectEvent(({ data, opened }: PushMessage): void => {
    for (const route of changedByNews) {
      void queryClient.invalidateQueries({ queryKey: featureKey(route) });
    }
    const target = pushDataSchema.safeParse(data).data;
    if (!opened || !target) return;
    if (signedIn && target.messageId !== undefined) markRead(target.messageId);
    if (target.path !== pathOnShow) router.push(target.path);
  });

  useEffect(() => push.onReceive((message) => onPush(message)), [push]);
}

/** Registers this device for the member's pushes, and opens what a tapped one is about. */
export function usePushWatch(): void {
  useDeviceRegistration();
  useIncomingPushes();
}
