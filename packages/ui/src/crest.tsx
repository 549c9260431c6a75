import { crestColorOf, initialsOf } from "@brierly/shared/design/crests";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Stack } from "./stack";
import { colors, fontFamilies, radius, type ColorName } from "./theme";

interface CrestProps {
  name: string;
  size?: number;
  /** A ring in the side's colour, outside the disc. */
  ring?: ColorName;
}

/** Initials on a disc. It is decoration: the name is always written beside it. */
export function Crest({ name, size = 24, ring }: CrestProps): ReactElement {
  const fontSize = Math.round(size * 0.38);
  const disc = (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: crestColorOf(name) }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize, lineHeight: fontSize * 1.25 }]}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
  if (!ring) return disc;
  return (
    <Stack padding={2} borderRadius="pill" borderWidth={2} borderColor={ring}>
      {disc}
    </Stack>
  );
}

/** Both sides of an event, one overlapping the other. */
export function CrestPair({ home, away }: { home: string; away: string }): ReactElement {
  return (
    <Stack width={40} height={40}>
      <Crest name={home} />
      <Stack position="absolute" right={0} bottom={0}>
        <Crest name={away} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  initials: { color: colors.text, fontFamily: fontFamilies.bold, fontVariant: ["tabular-nums"] },
});
