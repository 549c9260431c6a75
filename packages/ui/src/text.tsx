import { styled, Text as BaseText, type GetProps } from "@tamagui/core";
import type { ReactElement } from "react";

export const Text = styled(BaseText, {
  displayName: "Text",
  color: "text",
  fontFamily: "medium",
  fontSize: 14,
  lineHeight: "20px",
  fontVariant: ["tabular-nums"],
  flexShrink: 1,
  minWidth: 0,
  variants: {
    variant: {
      display: { fontFamily: "bold", fontSize: 36, lineHeight: "40px", letterSpacing: -0.8 },
      title: { fontFamily: "bold", fontSize: 28, lineHeight: "32px", letterSpacing: -0.5 },
      heading: { fontFamily: "bold", fontSize: 20, lineHeight: "24px", letterSpacing: -0.2 },
      cardTitle: { fontFamily: "semibold", fontSize: 16, lineHeight: "20px" },
      label: { fontFamily: "semibold" },
      body: { fontFamily: "medium" },
      caption: { fontSize: 12, lineHeight: "16px", color: "textMuted" },
      captionStrong: { fontFamily: "semibold", fontSize: 12, lineHeight: "16px" },
      small: { fontFamily: "semibold", fontSize: 11, lineHeight: "16px" },
      overline: {
        fontFamily: "semibold",
        fontSize: 11,
        lineHeight: "16px",
        letterSpacing: 0.9,
        textTransform: "uppercase",
        color: "textMuted",
      },
    },
  } as const,
});

export type TextProps = GetProps<typeof Text>;

/** Text that a screen reader lists among the screen's headings. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text variant="cardTitle" role="heading" aria-level={level} {...props} />;
}
