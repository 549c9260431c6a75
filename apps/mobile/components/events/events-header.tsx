import { TitleHeader } from "@brierly/ui/header";
import { IconButton } from "@brierly/ui/icon-button";
import { useLayout } from "@brierly/ui/layout";
import { Logo } from "@brierly/ui/logo";
import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InboxBell } from "../inbox/inbox-bell";

export const EventsHeader = memo(function EventsHeader(): ReactElement {
  const { t } = useTranslation("events");
  const { isTablet } = useLayout();
  return (
    <TitleHeader title={t("title")} leading={!isTablet && <Logo />}>
      <IconButton icon={Search} label={t("search")} onPress={() => router.push("/search")} />
      <InboxBell />
    </TitleHeader>
  );
});
