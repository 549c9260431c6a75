import type { ReactElement } from "react";

import { Icon, type IconShape } from "./icon";
import { Stack } from "./stack";
import { Tappable, type TappableProps } from "./tappable";
import type { ColorName } from "./theme";

type IconButtonProps = Omit<TappableProps, "children"> & {
  icon: IconShape;
  label: string;
  color?: ColorName;
  /** Without the disc behind it. */
  plain?: boolean;
  filled?: boolean;
  /** Marks something new; say so in the label too. */
  dot?: boolean;
};

export function IconButton({
  icon,
  label,
  color = "text",
  plain,
  filled,
  dot,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      width="touch"
      height="touch"
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      borderWidth={plain ? 0 : 1}
      borderColor="border"
      backgroundColor={plain ? "transparent" : "card"}
      {...props}
    >
      <Icon icon={icon} color={color} filled={filled} />
      {dot && (
        <Stack
          position="absolute"
          top={8}
          right={8}
          width={12}
          height={12}
          borderRadius="pill"
          borderWidth={2}
          borderColor="card"
          backgroundColor="accent"
        />
      )}
    </Tappable>
  );
}
