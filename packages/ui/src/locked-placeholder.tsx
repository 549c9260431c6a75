import { LinearGradient } from "expo-linear-gradient";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "./button";
import { Row, Stack } from "./stack";
import { colors, radius, type ColorName } from "./theme";

function Smear({ color, grow }: { color: ColorName; grow: number }): ReactElement {
  const clear = `${colors[color]}00`;
  const faint = `${colors[color]}38`;
  return (
    <LinearGradient
      colors={[clear, faint, faint, clear]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.smear, { flexGrow: grow }]}
    />
  );
}

const smearWidths = [3, 2, 4];

interface LockedPlaceholderProps {
  /** The chip's text, such as "Upgrade to Pro". */
  label: string;
  onPress: () => void;
}

/** Blurred shapes under an upgrade chip. They are the same everywhere and hold no data. */
export function LockedPlaceholder({ label, onPress }: LockedPlaceholderProps): ReactElement {
  return (
    <Stack minHeight={84} alignItems="center" justifyContent="center">
      <Stack aria-hidden position="absolute" inset={0} justifyContent="space-around">
        {smearWidths.map((width) => (
          <Row key={width} gap="sm">
            <Smear color="home" grow={width} />
            <Smear color="draw" grow={3} />
            <Smear color="away" grow={6 - width} />
          </Row>
        ))}
        <LinearGradient
          colors={[`${colors.card}00`, `${colors.card}B0`]}
          style={StyleSheet.absoluteFill}
        />
      </Stack>
      <Button compact tone="warning" icon={Lock} label={label} onPress={onPress} />
    </Stack>
  );
}

const styles = StyleSheet.create({ smear: { height: 14, borderRadius: radius.pill } });
