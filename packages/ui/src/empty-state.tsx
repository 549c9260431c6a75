import type { ReactElement, ReactNode } from "react";

import { IconTile, type IconShape } from "./icon";
import { Stack } from "./stack";
import { Heading, Text } from "./text";
import { tones, type Tone } from "./theme";

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  message?: string;
  /** `danger` makes it an error state. */
  tone?: Tone;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "accent",
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack flexGrow={1} alignItems="center" justifyContent="center" gap="sm" paddingVertical="xxl">
      <Stack padding="md" marginBottom="md">
        <Stack
          position="absolute"
          inset={0}
          borderRadius="pill"
          backgroundColor={tones[tone].tint}
          opacity={0.45}
        />
        <IconTile icon={icon} tone={tone} size={84} round />
      </Stack>
      <Heading variant="heading" textAlign="center">
        {title}
      </Heading>
      {message !== undefined && (
        <Text color="textSoft" textAlign="center" maxWidth={288}>
          {message}
        </Text>
      )}
      <Stack minWidth={220} maxWidth="100%" gap="xs" marginTop="lg">
        {children}
      </Stack>
    </Stack>
  );
}
