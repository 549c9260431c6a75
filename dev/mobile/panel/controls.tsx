import { Button } from "@brierly/ui/button";
import { SectionLabel } from "@brierly/ui/card";
import { Chip } from "@brierly/ui/chip";
import { Row } from "@brierly/ui/stack";
import type { ReactElement } from "react";

export interface Option<Value> {
  label: string;
  value: Value;
}

interface ControlsProps<Value> {
  title: string;
  aside?: string;
  options: Option<Value>[];
  onChoose: (value: Value) => void;
}

export function Setting<Value>(props: ControlsProps<Value> & { chosen?: Value }): ReactElement {
  const { title, aside, options, chosen, onChoose } = props;
  return (
    <>
      <SectionLabel label={title} aside={aside} />
      <Row role="radiogroup" aria-label={title} flexWrap="wrap" columnGap="sm">
        {options.map(({ label, value }) => (
          <Chip
            key={label}
            label={label}
            selected={value === chosen}
            onPress={() => onChoose(value)}
          />
        ))}
      </Row>
    </>
  );
}

export function Actions<Value>(props: ControlsProps<Value> & { disabled?: boolean }): ReactElement {
  const { title, aside, options, disabled, onChoose } = props;
  return (
    <>
      <SectionLabel label={title} aside={aside} />
      <Row flexWrap="wrap" columnGap="sm">
        {options.map(({ label, value }) => (
          <Button
            key={label}
            compact
            variant="secondary"
            label={label}
            disabled={disabled}
            onPress={() => onChoose(value)}
          />
        ))}
      </Row>
    </>
  );
}
