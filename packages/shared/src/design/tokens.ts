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

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 6, control: 12, panel: 16, sheet: 24, pill: 999 } as const;

type CssVariable = [name: string, value: string];

function colorVariable([name, color]: [string, string]): CssVariable {
  return [`--${name.replace(/[A-Z]/g, "-$&").toLowerCase()}`, color];
}

function lengthVariables(prefix: string, lengths: Record<string, number>): CssVariable[] {
  return Object.entries(lengths).map(([name, pixels]) => [`--${prefix}-${name}`, `${pixels}px`]);
}

/** The tokens as web pages name them: `--text-muted`, `--space-lg`, `--radius-panel`. */
export const cssVariables: CssVariable[] = [
  ...Object.entries(colors).map(colorVariable),
  ...lengthVariables("space", space),
  ...lengthVariables("radius", radius),
];

export function tokenStyles(): string {
  const declarations = cssVariables.map(([name, value]) => `${name}: ${value};`);
  return `:root { ${declarations.join(" ")} }`;
}
