import { useLayout } from "@brierly/ui/layout";
import { Row, type StackProps } from "@brierly/ui/stack";
import type { ReactElement } from "react";

/** A line of a list inside a card, under a thin rule. */
export function RuledRow(props: StackProps): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <Row
      flexWrap={hasLargeText ? "wrap" : "nowrap"}
      paddingBottom={hasLargeText ? "sm" : 0}
      gap="sm"
      minHeight="touch"
      borderTopWidth={1}
      borderColor="border"
      {...props}
    />
  );
}
