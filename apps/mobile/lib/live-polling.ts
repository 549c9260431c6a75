import type { SportEvent } from "@brierly/shared/schemas/event";
import { useNavigation } from "expo-router";
import { startTransition, useEffect, useState } from "react";

import { useNow } from "./clock";

const LIVE_POLL_MS = 30_000;

/** An event counts from its start time, or we would never learn that it had gone live. */
function isInPlay(event: SportEvent, now: Date): boolean {
  if (event.status === "live") return true;
  const isDue = event.status === "scheduled" && event.timeConfirmed && !event.awaitingResult;
  return isDue && new Date(event.startsAt) <= now;
}

/** Unlike `useIsFocused`, it redraws a covered screen only after the one that covers it. */
function useIsOnShow(): boolean {
  const navigation = useNavigation();
  const [isOnShow, setIsOnShow] = useState(navigation.isFocused);

  useEffect(() => {
    const check = (): void => startTransition(() => setIsOnShow(navigation.isFocused()));
    const stopOnFocus = navigation.addListener("focus", check);
    const stopOnBlur = navigation.addListener("blur", check);
    check();
    return () => {
      stopOnFocus();
      stopOnBlur();
    };
  }, [navigation]);

  return isOnShow;
}

interface LivePolling<Data> {
  subscribed: boolean;
  refetchInterval: (query: { state: { data: Data | undefined } }) => number | false;
}

/** Query options that poll while an event is in play and the screen is the one on show. */
export function useLivePolling<Data>(
  eventsIn: (data: Data) => readonly SportEvent[],
): LivePolling<Data> {
  const subscribed = useIsOnShow();
  const now = useNow();
  return {
    subscribed,
    refetchInterval: ({ state: { data } }) => {
      const isLive = data !== undefined && eventsIn(data).some((event) => isInPlay(event, now));
      return isLive ? LIVE_POLL_MS : false;
    },
  };
}
