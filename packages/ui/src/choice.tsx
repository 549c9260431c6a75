import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";

import { Icon } from "./icon";
import { RowContent, type RowContentProps } from "./list";
import { Stack } from "./stack";
import { Tappable } from "./tappable";

function RadioMark({ selected }: { selected: boolean }): ReactElement {
  return (
    <Stack
      width={24}
      height={24}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      borderWidth={2}
      borderColor={selected ? "accent" : "draw"}
      backgroundColor={selected ? "accent" : "transparent"}
    >
      {selected && <Icon icon={Check} size={14} color="background" />}
    </Stack>
  );
}

interface ChoiceProps extends Omit<RowContentProps, "icon"> {
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One of a few options, as a card with a radio mark. */
export function Choice({ selected, disabled, onPress, ...content }: ChoiceProps): ReactElement {
  const leading = (
    <>
      <RadioMark selected={selected} />
      {content.leading}
    </>
  );
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      minHeight={60}
      justifyContent="center"
      borderRadius="panel"
      borderWidth={2}
      borderColor={selected ? "accent" : "border"}
      backgroundColor={selected ? "accentTint" : "raised"}
      onPress={onPress}
    >
      <RowContent {...content} leading={leading} />
    </Tappable>
  );
}
