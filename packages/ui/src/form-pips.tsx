import type { ReactElement } from "react";

import { Figure } from "./figure";
import { Row, Stack } from "./stack";
import { Text } from "./text";

const pipColors = { W: "accent", D: "draw", L: "danger" } as const;

export type FormResult = keyof typeof pipColors;

export interface Pip {
  result: FormResult;
  /** The result's letter in the member's language. */
  letter: string;
}

export function FormPips({ pips, label }: { pips: readonly Pip[]; label: string }): ReactElement {
  return (
    <Figure label={label}>
      <Row gap={3}>
        {pips.map(({ result, letter }, index) => (
          <Stack
            key={index}
            width={20}
            height={20}
            alignItems="center"
            justifyContent="center"
            borderRadius="small"
            backgroundColor={pipColors[result]}
          >
            <Text variant="small" fontFamily="bold" color="background" allowFontScaling={false}>
              {letter}
            </Text>
          </Stack>
        ))}
      </Row>
    </Figure>
  );
}
