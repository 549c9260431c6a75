import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";

import { useProvided } from "../use-provided";

const STORAGE_KEY = "brierly.browsing";

interface Browsing {
  /** The guest has chosen to look around, so the app no longer opens on Welcome. */
  browsing: boolean;
  startBrowsing: () => void;
}

const BrowsingContext = createContext<Browsing | null>(null);

export function BrowsingProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [browsing, setBrowsing] = useState<boolean>();

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(
      (saved) => setBrowsing(saved !== null),
      () => setBrowsing(false),
    );
  }, []);

  const value = useMemo(
    (): Browsing => ({
      browsing: browsing === true,
      startBrowsing() {
        setBrowsing(true);
        AsyncStorage.setItem(STORAGE_KEY, "yes").catch(() => undefined);
      },
    }),
    [browsing],
  );

  if (browsing === undefined) return null;
  return <BrowsingContext value={value}>{children}</BrowsingContext>;
}

export function useBrowsing(): Browsing {
  return useProvided(BrowsingContext);
}
