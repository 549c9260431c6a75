import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Icon, type IconShape } from "./icon";
import { Row } from "./stack";
import { Tappable } from "./tappable";
import { Text } from "./text";

interface ChipProps {
  label: string;
  icon?: IconShape;
  selected: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, selected, onPress }: ChipProps): ReactElement {
  const ink = selected ? "background" : "textSoft";
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={label}
      justifyContent="center"
      onPress={onPress}
    >
      <Row
        gap={6}
        minHeight="chip"
        justifyContent="center"
        paddingHorizontal="md"
        borderRadius="pill"
        borderWidth={1}
        borderColor={selected ? "accent" : "border"}
        backgroundColor={selected ? "accent" : "card"}
      >
        {icon && <Icon icon={icon} size={16} color={ink} />}
        <Text variant="captionStrong" color={ink}>
          {label}
        </Text>
      </Row>
    </Tappable>
  );
}

/** One choice among chips. It scrolls sideways and brings its own gutter. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <Row role="radiogroup" aria-label={label} gap="sm" paddingHorizontal="lg">
        {children}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 0 } });
