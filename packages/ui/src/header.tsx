import type { ReactElement, ReactNode } from "react";

import { Row, Stack } from "./stack";
import { Heading, Text } from "./text";

interface HeaderProps {
  title?: string;
  leading?: ReactNode;
  /** Controls at the far end. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function TitleHeader({ title, leading, children }: HeaderProps): ReactElement {
  return (
    <Row gap="sm" minHeight="header" paddingHorizontal="lg" paddingVertical="sm">
      {leading}
      <Heading level={1} variant="title" flex={1} maxFontSizeMultiplier={1.4}>
        {title}
      </Heading>
      {children}
    </Row>
  );
}

/** The centred title of a screen that opens over another. */
export function BarHeader({
  title,
  subtitle,
  leading,
  children,
}: HeaderProps & { subtitle?: string }): ReactElement {
  return (
    <Row gap="xs" minHeight={56} padding="xs">
      <Row minWidth="touch">{leading}</Row>
      <Stack flex={1}>
        {title !== undefined && (
          <Heading level={1} textAlign="center" maxFontSizeMultiplier={1.4}>
            {title}
          </Heading>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" textAlign="center">
            {subtitle}
          </Text>
        )}
      </Stack>
      <Row minWidth="touch" justifyContent="flex-end">
        {children}
      </Row>
    </Row>
  );
}
