import { useInbox, useReadMarks, useUnreadCount } from "@brierly/api-client/inbox";
import type { Message } from "@brierly/shared/schemas/message";
import { Button } from "@brierly/ui/button";
import { EmptyState } from "@brierly/ui/empty-state";
import { IconButton } from "@brierly/ui/icon-button";
import { Screen } from "@brierly/ui/screen";
import { router } from "expo-router";
import CheckCheck from "lucide-react-native/icons/check-check";
import Inbox from "lucide-react-native/icons/inbox";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useShowError } from "../../lib/errors";
import { useFormat } from "../../lib/i18n/locale-provider";
import { useOnline } from "../../lib/offline/connectivity";
import { BackHeader } from "../shell/back-header";
import { Gate } from "../shell/gate";
import { SectionedList, type Section } from "../shell/sectioned-list";
import { MessageRow } from "./message-row";

function NoMessages(): ReactElement {
  const { t } = useTranslation("inbox");
  return (
    <EmptyState icon={Inbox} title={t("empty.title")} message={t("empty.message")}>
      <Button
        variant="secondary"
        label={t("empty.action")}
        onPress={() => router.push("/alerts")}
      />
    </EmptyState>
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation(["inbox", "common"]);
  const format = useFormat();
  const online = useOnline();
  const query = useInbox();
  const unread = useUnreadCount();
  const { markRead, markAllRead } = useReadMarks(useShowError());
  const messages = query.data?.pages.flatMap((page) => page.messages) ?? [];
  const [newest] = messages;

  function labelOf({ createdAt }: Message): string {
    return format.dayOf(createdAt) === format.today ? t("common:days.today") : t("earlier");
  }

  function sectionOf(message: Message): Section {
    const label = labelOf(message);
    const showsCount = unread > 0 && newest && labelOf(newest) === label;
    return { label, aside: showsCount ? t("unread", { count: unread }) : undefined };
  }

  function open({ id, path, read }: Message): void {
    if (online && !read) markRead(id);
    if (path !== "/inbox") router.push(path);
  }

  const header = (
    <BackHeader title={t("title")}>
      {newest && (
        <IconButton
          plain
          icon={CheckCheck}
          color="accent"
          label={t("markAllRead")}
          disabled={!online || unread === 0}
          onPress={() => markAllRead(Math.max(...messages.map(({ id }) => id)))}
        />
      )}
    </BackHeader>
  );

  return (
    <Screen header={header} scroll={false}>
      <Gate>
        <SectionedList
          query={query}
          items={messages}
          sectionOf={sectionOf}
          renderRow={(message) => <MessageRow message={message} onPress={open} />}
          empty={<NoMessages />}
        />
      </Gate>
    </Screen>
  );
}
