import type { FollowOutcome } from "@brierly/shared/schemas/follow";
import { Icon, type IconShape } from "@brierly/ui/icon";
import { Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import { tones, type Tone } from "@brierly/ui/theme";
import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export const outcomeLooks: Record<FollowOutcome, { icon: IconShape; tone: Tone }> = {
  pending: { icon: Clock, tone: "neutral" },
  correct: { icon: Check, tone: "accent" },
  wrong: { icon: X, tone: "danger" },
  void: { icon: Ban, tone: "neutral" },
};

export function FollowStatus({ outcome }: { outcome: FollowOutcome }): ReactElement {
  const { t } = useTranslation("tracking");
  const { icon, tone } = outcomeLooks[outcome];
  const { color } = tones[tone];
  const isJudged = tone !== "neutral";
  return (
    <Stack minWidth={56} alignItems="center" gap={2}>
      <Stack padding={5} borderRadius="pill" backgroundColor={isJudged ? color : "border"}>
        <Icon icon={icon} size={14} color={isJudged ? "background" : color} />
      </Stack>
      <Text variant="small" color={color}>
        {t(`outcomes.${outcome}`)}
      </Text>
    </Stack>
  );
}
