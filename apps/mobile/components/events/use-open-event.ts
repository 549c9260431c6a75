import { useUnlock } from "@brierly/api-client/analyses";
import { hasErrorCode } from "@brierly/shared/errors";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { router } from "expo-router";
import { useCallback, useRef } from "react";

import { useShowError } from "../../lib/errors";
import { eventPath, openSignIn } from "../../lib/navigation";
import { useOnline } from "../../lib/offline/connectivity";
import { useSession } from "../../lib/session/session-provider";

interface EventOpener {
  openEvent: (event: SportEvent) => void;
  /** The event being unlocked, if any. */
  openingId: string | undefined;
}

function pushEvent(eventId: string): void {
  router.push(eventPath(eventId));
}

/** A pane beside the list can take the event now, and is still there after signing in. */
function showAfterSignIn(eventId: string, show: (eventId: string) => void): void {
  if (show === pushEvent) return openSignIn(eventPath(eventId));
  show(eventId);
  openSignIn();
}

/** A tap on an event that is over or off only shows its preview, where the member can choose. */
function tapUnlocks(event: SportEvent): boolean {
  const isOn = event.status === "scheduled" || event.status === "live";
  return isOn && event.analysisId !== null && !event.unlocked;
}

/** What a tap on an event's row does, wherever the row is. `show` puts the event on screen. */
export function useOpenEvent(show: (eventId: string) => void = pushEvent): EventOpener {
  const { signedIn } = useSession();
  const online = useOnline();
  const showError = useShowError();
  const { mutateAsync: unlock, isPending, variables } = useUnlock();
  // A second tap can land before the next render, and must not spend a second unlock.
  const isUnlocking = useRef(false);

  const unlockAndShow = useCallback(
    async (id: string): Promise<void> => {
      isUnlocking.current = true;
      try {
        await unlock({ params: { id } });
        show(id);
      } catch (error) {
        if (hasErrorCode(error, "not_generated")) show(id);
        else showError(error);
      } finally {
        isUnlocking.current = false;
      }
    },
    [unlock, show, showError],
  );

  const openEvent = useCallback(
    (event: SportEvent): void => {
      if (isUnlocking.current) return;
      if (!signedIn) showAfterSignIn(event.id, show);
      else if (online && tapUnlocks(event)) void unlockAndShow(event.id);
      else show(event.id);
    },
    [signedIn, online, show, unlockAndShow],
  );

  return { openEvent, openingId: isPending ? variables.params.id : undefined };
}
