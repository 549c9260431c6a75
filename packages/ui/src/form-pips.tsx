import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Figure } from "./figure";
import { colors, fontFamilies, radius } from "./theme";

const pipColors = { W: colors.accent, D: colors.draw, L: colors.danger };

export type FormResult = keyof typeof pipColors;

export interface Pip {
  result: FormResult;
  /** The result's letter in the member's language. */
  letter: string;
}

export function FormPips({ pips, label }: { pips: readonly Pip[]; label: string }): ReactElement {
  return (
    <Figure label={label}>
      <View style={styles.pips}>
        {pips.map(({ result, letter }, index) => (
          <View key={index} style={[styles.pip, { backgroundColor: pipColors[result] }]}>
            <Text allowFontScaling={false} style={styles.letter}>
              {letter}
            </Text>
          </View>
        ))}
      </View>
    </Figure>
  );
}

const styles = StyleSheet.create({
  pips: { flexDirection: "row", gap: 3 },
  pip: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.small,
  },
  letter: { color: colors.background, fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 16 },
});
