import type { ReactElement, ReactNode } from "react";

import { useLayout } from "./layout";
import { Row } from "./stack";
import { Tappable } from "./tappable";
import { Text } from "./text";

export interface Segment<Value> {
  value: Value;
  label: string;
  trailing?: ReactNode;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <Row
      role="radiogroup"
      flexWrap="wrap"
      aria-label={label}
      alignItems="stretch"
      borderRadius="control"
      borderWidth={1}
      borderColor="border"
      backgroundColor="card"
    >
      {segments.map((segment) => {
        const selected = segment.value === value;
        return (
          <Tappable
            key={segment.value}
            role="radio"
            aria-checked={selected}
            flexGrow={1}
            flexShrink={1}
            flexBasis={hasLargeText ? "auto" : 0}
            padding="xs"
            onPress={() => onChange(segment.value)}
          >
            <Row
              flexGrow={1}
              flexWrap="wrap"
              alignContent="center"
              justifyContent="center"
              columnGap={6}
              padding="xs"
              borderRadius={8}
              backgroundColor={selected ? "border" : "transparent"}
            >
              <Text
                variant="captionStrong"
                color={selected ? "text" : "textMuted"}
                textAlign="center"
              >
                {segment.label}
              </Text>
              {segment.trailing}
            </Row>
          </Tappable>
        );
      })}
    </Row>
  );
}
