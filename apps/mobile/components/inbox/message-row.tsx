import type { Message, MessageKind } from "@brierly/shared/schemas/message";
import { IconTile, type IconShape } from "@brierly/ui/icon";
import { Row, Stack } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Text } from "@brierly/ui/text";
import type { Tone } from "@brierly/ui/theme";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Flag from "lucide-react-native/icons/flag";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Moon from "lucide-react-native/icons/moon";
import Pause from "lucide-react-native/icons/pause";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { alertIcons } from "../alerts/kind-switches";
import { outcomeLooks } from "../tracking/follow-status";

const kindLooks: Record<MessageKind, { icon: IconShape; tone?: Tone }> = {
  kickoff: { icon: alertIcons.kickoff },
  score: { icon: alertIcons.score, tone: "accent" },
  "score-removed": { icon: Undo2, tone: "warning" },
  "period-end": { icon: Pause },
  result: { icon: Flag },
  "result-withdrawn": { icon: Undo2, tone: "warning" },
  "called-off": { icon: CalendarX },
  injury: { icon: alertIcons.injury, tone: "danger" },
  shift: { icon: alertIcons.shift, tone: "away" },
  summary: { icon: Moon },
  "support-reply": { icon: LifeBuoy },
};

interface MessageRowProps {
  message: Message;
  onPress: (message: Message) => void;
}

export function MessageRow({ message, onPress }: MessageRowProps): ReactElement {
  const { t } = useTranslation("inbox");
  const format = useFormat();
  const { kind, title, body, followOutcome, createdAt, read } = message;
  const isToday = format.dayOf(createdAt) === format.today;
  const when = isToday ? format.time(createdAt) : format.relativeDay(createdAt);
  // A newer server may know kinds that this app does not.
  const look = followOutcome ? outcomeLooks[followOutcome] : (kindLooks[kind] ?? kindLooks.result);

  return (
    <Tappable
      aria-label={[!read && t("new"), title, body, when].filter(Boolean).join(", ")}
      flexDirection="row"
      alignItems="flex-start"
      gap="md"
      paddingHorizontal="lg"
      paddingVertical="md"
      backgroundColor={read ? "transparent" : "raised"}
      onPress={() => onPress(message)}
    >
      <IconTile {...look} />
      <Stack flex={1} gap="xs">
        <Row gap="sm">
          <Text
            variant="label"
            flex={1}
            fontFamily={read ? "semibold" : "bold"}
            color={read ? "textSoft" : "text"}
          >
            {title}
          </Text>
          <Text variant="caption" flexShrink={0}>
            {when}
          </Text>
          {!read && <Stack width={8} height={8} borderRadius="pill" backgroundColor="accent" />}
        </Row>
        <Text variant="caption" color={read ? "textMuted" : "textSoft"}>
          {body}
        </Text>
      </Stack>
    </Tappable>
  );
}
