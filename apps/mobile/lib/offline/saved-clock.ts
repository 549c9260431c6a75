import type { Api } from "@brierly/api-client/api";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect } from "react";

import { useNow } from "../clock";

const STORAGE_KEY = "brierly.clock-lead";

/** Without this, a device whose clock is wrong would start offline on a day it has not saved. */
export async function recallServerClock(api: Api): Promise<void> {
  const saved = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  api.assumeClockLead(Number(saved) || 0);
}

export function useSavedServerClock(api: Api): void {
  const minute = useNow();
  useEffect(() => {
    const leadMs = api.now().getTime() - Date.now();
    AsyncStorage.setItem(STORAGE_KEY, String(leadMs)).catch(() => undefined);
  }, [api, minute]);
}
