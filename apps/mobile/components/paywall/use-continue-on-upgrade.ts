import { useUnlock } from "@brierly/api-client/analyses";
import { idField } from "@brierly/shared/schemas/fields";
import { tierReaches } from "@brierly/shared/tiers";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import { continueTo, eventPath } from "../../lib/navigation";
import { useSession } from "../../lib/session/session-provider";

/** The analysis whose unlock the used-up quota turned away, if that is why the Paywall opened. */
function refusedUnlock(reason?: string, next?: string): string | undefined {
  const id = idField.safeParse(String(next).split("/").at(-1)).data;
  return reason === "quota" && id && next === eventPath(id) ? id : undefined;
}

/** Leaves for what the member wanted as soon as their tier rises, however the news arrives. */
export function useContinueOnUpgrade(reason?: string, next?: string): void {
  const { user } = useSession();
  const { mutate: unlock } = useUnlock();
  const lastSeen = useRef(user);

  useFocusEffect(
    useCallback(() => {
      const before = lastSeen.current;
      lastSeen.current = user;
      if (!user || tierReaches(before?.tier ?? "free", user.tier)) return;

      const id = refusedUnlock(reason, next);
      const leave = (): void => continueTo(next);
      if (id && before) unlock({ params: { id } }, { onSettled: leave });
      else leave();
    }, [user, reason, next, unlock]),
  );
}
