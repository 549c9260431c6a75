import { createAnimations } from "@tamagui/animations-reanimated";
import { createFont, createTamagui, createTokens } from "@tamagui/core";

/** Twelve greys, from the darkest ground to the brightest text. */
const greys = {
  backdrop: "#050706",
  background: "#0D100F",
  card: "#171B19",
  raised: "#1F2422",
  border: "#2A302D",
  track: "#39413D",
  borderStrong: "#4A534E",
  outline: "#6B756F",
  draw: "#8C9590",
  textMuted: "#9AA39E",
  textSoft: "#C5CCC8",
  text: "#F3F6F4",
} as const;

export const colors = {
  ...greys,
  accent: "#4ADE9B",
  accentTint: "#11261D",
  accentBorder: "#1E4634",
  home: "#4ADE9B",
  away: "#A99BFF",
  awayTint: "#201D33",
  awayBorder: "#38325C",
  danger: "#FF7A70",
  dangerTint: "#2E1A18",
  dangerBorder: "#5A2E2A",
  warning: "#F5C85B",
  warningTint: "#2A2413",
  warningBorder: "#54461F",
} as const;

export type ColorName = keyof typeof colors;

/** Each keeps a contrast of 4.5 or more under the initials. */
export const crestColors = [
  "#17754F",
  "#5B47C2",
  "#1C64B4",
  "#A84B17",
  "#AD3566",
  "#8A5F0A",
  "#13707D",
  "#8A3A93",
  "#AB2F3E",
  "#566E1A",
  "#3A4CA6",
  "#4A5F6E",
] as const;

export const tones = {
  neutral: { color: "textSoft", tint: "raised", border: "border" },
  accent: { color: "accent", tint: "accentTint", border: "accentBorder" },
  away: { color: "away", tint: "awayTint", border: "awayBorder" },
  danger: { color: "danger", tint: "dangerTint", border: "dangerBorder" },
  warning: { color: "warning", tint: "warningTint", border: "warningBorder" },
} as const satisfies Record<string, Record<"color" | "tint" | "border", ColorName>>;

export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 6, control: 12, panel: 16, sheet: 24, pill: 999 } as const;
export const size = {
  chip: 36,
  touch: 44,
  button: 48,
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
  },
});

type BrierlyConfig = typeof tamaguiConfig;

declare module "@tamagui/core" {
  interface TamaguiCustomConfig extends BrierlyConfig {}
}
