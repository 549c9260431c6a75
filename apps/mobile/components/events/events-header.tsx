import { TitleHeader } from "@brierly/ui/header";
import { IconButton } from "@brierly/ui/icon-button";
import { useLayout } from "@brierly/ui/layout";
import { Logo } from "@brierly/ui/logo";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Search from "lucide-react-native/icons/search";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsCramped } from "../../lib/use-is-cramped";
import { InboxButton } from "../inbox/inbox-button";

export const EventsHeader = memo(function EventsHeader(): ReactElement {
  const { t } = useTranslation("events");
  const { isTablet } = useLayout();
  const isCramped = useIsCramped();
  return (
    <TitleHeader title={t("title")} leading={!isTablet && !isCramped && <Logo />}>
      <IconButton
        role="link"
        icon={History}
        label={t("results.title")}
        onPress={() => router.push("/results")}
      />
      <IconButton icon={Search} label={t("search")} onPress={() => router.push("/search")} />
      <InboxButton />
    </TitleHeader>
  );
});
