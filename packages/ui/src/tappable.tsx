import { styled, View, type GetProps } from "@tamagui/core";
import type { ReactElement } from "react";

const Frame = styled(View, {
  displayName: "Tappable",
  render: "button",
  position: "relative",
  flexDirection: "column",
  flexShrink: 0,
  minHeight: "touch",
  minWidth: "touch",
  cursor: "pointer",
  userSelect: "none",
  opacity: "1 press:0.6",
  outlineColor: "text",
  outlineOffset: -2,
  outlineStyle: "solid",
  outlineWidth: "0px focus-visible:2px",
});

export type TappableProps = Omit<GetProps<typeof Frame>, "onPress"> & { onPress?: () => void };

/** The base of every control: a role, a 44-point target, and pressed and disabled looks. */
export function Tappable({ disabled, onPress, ...props }: TappableProps): ReactElement {
  if (disabled) {
    return (
      <Frame
        role="button"
        tabIndex={0}
        disabled
        aria-disabled
        opacity={0.45}
        cursor="default"
        {...props}
      />
    );
  }
  return <Frame role="button" tabIndex={0} onPress={() => onPress?.()} {...props} />;
}
