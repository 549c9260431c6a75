import { useQuery } from "@tanstack/react-query";

import type { PushPermission } from "./services/push";
import { useServices } from "./services/services";

interface PermissionState {
  /** Undefined until the device has answered. */
  permission: PushPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Read again whenever the app comes back to the front, as it does from system settings. */
export function usePushPermission(): PermissionState {
  const { push } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ["push-permission"],
    queryFn: () => push.getPermission(),
    networkMode: "always",
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    await push.requestPermission();
    await refetch();
  }

  return { permission: data, requestPermission };
}
