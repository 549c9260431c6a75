import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";

import { Card } from "./card";
import { Icon, type IconShape } from "./icon";
import { useLayout } from "./layout";
import { Divider, Row, Stack } from "./stack";
import { Tappable } from "./tappable";
import { Text } from "./text";
import type { ColorName } from "./theme";

/** A card of rows with a line between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding={0} gap={0} overflow="hidden">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export interface RowContentProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconShape;
  /** In place of an icon, such as a crest. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  color?: ColorName;
}

export function RowContent(props: RowContentProps): ReactElement {
  const { title, subtitle, icon, leading, value, trailing, color } = props;
  const { hasLargeText } = useLayout();

  return (
    <Row
      flexWrap={hasLargeText ? "wrap" : "nowrap"}
      justifyContent="flex-end"
      columnGap="md"
      minHeight={52}
      paddingHorizontal="lg"
      paddingVertical={10}
    >
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <Stack flex={1} minWidth={hasLargeText ? "65%" : 0}>
        <Text variant="label" color={color ?? "text"}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </Stack>
      {value !== undefined && (
        <Text color="textMuted" maxWidth="45%" textAlign="right">
          {value}
        </Text>
      )}
      {trailing}
    </Row>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  disabled?: boolean;
  /** Shown on a row that can be pressed, unless false. */
  chevron?: boolean;
  /** The row's name for a screen reader, when its text is not enough. */
  label?: string;
}

export function ListRow({
  onPress,
  disabled,
  chevron = true,
  label,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) return <RowContent {...content} />;

  const trailing = (
    <>
      {content.trailing}
      {chevron && <Icon icon={ChevronRight} size={16} color="textMuted" />}
    </>
  );
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={onPress}>
      <RowContent {...content} trailing={trailing} />
    </Tappable>
  );
}
