import type { Api } from "@brierly/api-client/api";
import { hasErrorCode } from "@brierly/shared/errors";
import { authRoutes } from "@brierly/shared/routes/auth";
import { useQuery } from "@tanstack/react-query";

import { noteReachability } from "../offline/connectivity";
import { useServices, type Services } from "../services/services";
import { useSession } from "./session-provider";

const RETRY_EVERY_MS = 10_000;

async function endOnServer(api: Api, token: string): Promise<void> {
  try {
    await noteReachability(api.call(authRoutes.signOut, {}, { token }));
  } catch (error) {
    if (!hasErrorCode(error, "unauthenticated")) throw error;
  }
}

/** Answers with how many there were. Each stays on the device until the server has ended it. */
export async function deliverSignOuts({ api, sessionStore }: Services): Promise<number> {
  const tokens = await sessionStore.readEnded();
  for (const token of tokens) {
    await endOnServer(api, token);
    const waiting = await sessionStore.readEnded();
    await sessionStore.writeEnded(waiting.filter((other) => other !== token));
  }
  return tokens.length;
}

/** Until the server hears of a sign-out, it sends that member's alerts to this device. */
export function useSignOutDelivery(): void {
  const services = useServices();
  const { signedIn } = useSession();
  useQuery({
    queryKey: ["sign-outs", signedIn],
    queryFn: () => deliverSignOuts(services),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.error ? RETRY_EVERY_MS : false),
  });
}
