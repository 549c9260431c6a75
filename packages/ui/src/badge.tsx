import type { ReactElement } from "react";

import { Icon, type IconShape } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { tones, type Tone } from "./theme";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconShape;
  solid?: boolean;
}

export function Badge({ label, tone = "neutral", icon, solid }: BadgeProps): ReactElement {
  const { color, tint, border } = tones[tone];
  const ink = solid ? "background" : color;
  const quietGround = tone === "neutral" ? border : tint;
  return (
    <Row
      gap="xs"
      minHeight={24}
      maxWidth="100%"
      paddingHorizontal="sm"
      borderRadius="pill"
      borderWidth={1}
      borderColor={solid ? color : border}
      backgroundColor={solid ? color : quietGround}
    >
      {icon && <Icon icon={icon} size={12} color={ink} />}
      <Text variant="small" color={ink}>
        {label}
      </Text>
    </Row>
  );
}
