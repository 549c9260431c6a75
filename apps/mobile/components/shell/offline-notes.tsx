import { Banner, Footnote } from "@brierly/ui/banner";
import { IconButton } from "@brierly/ui/icon-button";
import { Spinner } from "@brierly/ui/spinner";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { onServerClock } from "../../lib/clock";
import { useFormat } from "../../lib/i18n/locale-provider";
import { useOnline } from "../../lib/offline/connectivity";
import { useServices } from "../../lib/services/services";

/** What the shared states need of a query, paged or not. */
export interface WatchedQuery<Data = unknown> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** True when what is on show could not be brought up to date. */
export function useIsSavedCopy(query: WatchedQuery): boolean {
  const online = useOnline();
  return query.data !== undefined && query.dataUpdatedAt > 0 && (!online || query.error !== null);
}

interface OfflineStampProps {
  query: WatchedQuery;
  message?: string;
}

/** Says how old a saved copy is. Draws nothing while the query is current. */
export function OfflineStamp({ query, message }: OfflineStampProps): ReactElement | null {
  const { t } = useTranslation();
  const { api } = useServices();
  const format = useFormat();
  const online = useOnline();
  if (!useIsSavedCopy(query)) return null;

  const savedAt = onServerClock(api, query.dataUpdatedAt);
  const time = format.time(savedAt);
  const when =
    format.dayOf(savedAt) === format.today ? time : `${format.date(savedAt, "dayMonth")}, ${time}`;
  const retry = (
    <IconButton
      plain
      icon={RefreshCw}
      color="accent"
      label={t("actions.retry")}
      marginRight={-12}
      onPress={() => void query.refetch()}
    />
  );

  return (
    <Banner
      icon={online ? CloudAlert : WifiOff}
      title={t(online ? "offline.lastUpdated" : "offline.stamp", { when })}
      message={online ? t("offline.notRefreshed") : (message ?? t("offline.savedCopy"))}
      action={query.isFetching ? <Spinner /> : retry}
    />
  );
}

/** Goes under a control that is disabled while offline. Draws nothing when online. */
export function OfflineNote(): ReactElement | null {
  const { t } = useTranslation();
  return useOnline() ? null : <Footnote icon={WifiOff}>{t("offline.note")}</Footnote>;
}
