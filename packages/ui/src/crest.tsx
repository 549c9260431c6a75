import { crestColorOf, initialsOf } from "@brierly/shared/design/crests";
import type { ReactElement } from "react";

import { Stack } from "./stack";
import { Text } from "./text";
import type { ColorName } from "./theme";

interface CrestProps {
  name: string;
  size?: number;
  /** A ring in the side's colour, outside the disc. */
  ring?: ColorName;
}

/** Initials on a disc. It is decoration: the name is always written beside it. */
export function Crest({ name, size = 24, ring }: CrestProps): ReactElement {
  const disc = (
    <Stack
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor={crestColorOf(name)}
    >
      <Text
        fontFamily="bold"
        fontSize={Math.round(size * 0.38)}
        lineHeight={1.25}
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </Stack>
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
