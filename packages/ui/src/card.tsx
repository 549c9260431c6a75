import type { ReactElement, ReactNode } from "react";

import { useLayout } from "./layout";
import { Row, Stack, type StackProps } from "./stack";
import { Heading, Text } from "./text";
import { tones, type ColorName, type Tone } from "./theme";

type CardProps = StackProps & {
  title?: string;
  /** Beside the title: a string is set as a caption. */
  aside?: ReactNode;
  tone?: Tone;
};

function Aside({ children }: { children: ReactNode }): ReactNode {
  return typeof children === "string" ? <Text variant="caption">{children}</Text> : children;
}

export function Card({ title, aside, tone, children, ...props }: CardProps): ReactElement {
  return (
    <Stack
      gap="md"
      padding="lg"
      borderRadius="panel"
      borderWidth={1}
      borderColor={tone ? tones[tone].border : "border"}
      backgroundColor={tone ? tones[tone].tint : "card"}
      {...props}
    >
      {title !== undefined && (
        <Row flexWrap="wrap" justifyContent="space-between" columnGap="sm" rowGap="xs">
          <Heading>{title}</Heading>
          <Aside>{aside}</Aside>
        </Row>
      )}
      {children}
    </Stack>
  );
}

export function SectionLabel({ label, aside }: { label: string; aside?: ReactNode }): ReactElement {
  return (
    <Row
      flexWrap="wrap"
      justifyContent="space-between"
      columnGap="sm"
      marginTop="xs"
      marginBottom={-4}
      paddingHorizontal="xs"
    >
      <Heading variant="overline">{label}</Heading>
      <Aside>{aside}</Aside>
    </Row>
  );
}

interface StatTileProps {
  value: string;
  label: string;
  color?: ColorName;
}

/** One figure and its name. Tiles share a row equally. */
export function StatTile({ value, label, color = "text" }: StatTileProps): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <Card flex={1} alignSelf="stretch" gap="xs" padding={isNarrow ? "sm" : "md"}>
      <Text variant="heading" color={color}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}
