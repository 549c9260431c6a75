import { colors, radius, space } from "@brierly/shared/design/tokens";
import { createAnimations } from "@tamagui/animations-reanimated";
import { createFont, createTamagui, createTokens } from "@tamagui/core";

export { colors, radius, space };

export type ColorName = keyof typeof colors;

export const tones = {
  neutral: { color: "textSoft", tint: "raised", border: "border" },
  accent: { color: "accent", tint: "accentTint", border: "accentBorder" },
  away: { color: "away", tint: "awayTint", border: "awayBorder" },
  danger: { color: "danger", tint: "dangerTint", border: "dangerBorder" },
  warning: { color: "warning", tint: "warningTint", border: "warningBorder" },
} as const satisfies Record<string, Record<"color" | "tint" | "border", ColorName>>;

export type Tone = keyof typeof tones;

export const size = {
  chip: 36,
  touch: 44,
  button: 48,
  header: 60,
  eventRow: 72,
  rail: 80,
  list: 384,
  dialog: 480,
  readable: 680,
} as const;

/** Phones pick a weight by its family's name, so each weight is a family. */
export const fontFamilies = {
  medium: "Montserrat_500Medium",
  semibold: "Montserrat_600SemiBold",
  bold: "Montserrat_700Bold",
} as const;

const fontSizes = { body: 14 };

export const tamaguiConfig = createTamagui({
  tokens: createTokens({ color: colors, space, radius, size, zIndex: {} }),
  themes: { dark: { background: colors.background, color: colors.text } },
  fonts: {
    medium: createFont({ family: fontFamilies.medium, size: fontSizes }),
    semibold: createFont({ family: fontFamilies.semibold, size: fontSizes }),
    bold: createFont({ family: fontFamilies.bold, size: fontSizes }),
  },
  animations: createAnimations({ quick: { type: "timing", duration: 160 } }),
  settings: {
    defaultFont: "medium",
    defaultPosition: "relative",
    allowedStyleValues: "somewhat-strict",
    disableSSR: true,
    optimizeFor: "first-render",
  },
});

type BrierlyConfig = typeof tamaguiConfig;

declare module "@tamagui/core" {
  interface TamaguiCustomConfig extends BrierlyConfig {}
}
