import Info from "lucide-react-native/icons/info";
import type { ReactElement, ReactNode } from "react";

import { Card } from "./card";
import { Icon, type IconShape } from "./icon";
import { useLayout } from "./layout";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import { tones, type Tone } from "./theme";

interface BannerProps {
  tone?: Tone;
  icon?: IconShape;
  title?: string;
  /** Drawn after the title, on its line. */
  besideTitle?: ReactNode;
  message?: ReactNode;
  /** A control at the far end. */
  action?: ReactNode;
  /** A control under the message. */
  children?: ReactNode;
}

export function Banner(props: BannerProps): ReactElement {
  const { tone = "neutral", icon, title, besideTitle, message, action, children } = props;
  const { hasLargeText } = useLayout();
  return (
    <Card
      tone={tone}
      flexDirection="row"
      alignItems={children ? "flex-start" : "center"}
      minHeight={56}
      paddingVertical={0}
    >
      {icon && (
        <Stack paddingVertical="md">
          <Icon icon={icon} color={tones[tone].color} />
        </Stack>
      )}
      <Stack flex={1} paddingTop={children ? "md" : "sm"} paddingBottom={children ? 0 : "sm"}>
        {title !== undefined && (
          <Row flexWrap="wrap" columnGap="sm">
            <Text variant="label">{title}</Text>
            {besideTitle}
          </Row>
        )}
        {message !== undefined && (
          <Text variant="caption" color="textSoft">
            {message}
          </Text>
        )}
        {children && <Stack alignItems="flex-start">{children}</Stack>}
        {action && hasLargeText && <Stack alignItems="flex-start">{action}</Stack>}
      </Stack>
      {action && !hasLargeText && <Stack maxWidth="45%">{action}</Stack>}
    </Card>
  );
}

/** A quiet line of small print. */
export function Footnote({
  icon = Info,
  children,
}: {
  icon?: IconShape;
  children: ReactNode;
}): ReactElement {
  return (
    <Row justifyContent="center" gap="sm" padding="xs">
      <Icon icon={icon} size={14} color="textMuted" />
      <Text variant="caption">{children}</Text>
    </Row>
  );
}
