import { Chip } from "@brierly/ui/chip";
import { Sheet } from "@brierly/ui/sheet";
import { Row, Stack } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Text } from "@brierly/ui/text";
import { useState, type ReactElement } from "react";

const hoursOfDay = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, "0"));
const halfHours = hoursOfDay.flatMap((hour) => [`${hour}:00`, `${hour}:30`]);

interface TimeFieldProps {
  label: string;
  /** The title of the sheet in which the time is chosen. */
  question: string;
  time: string;
  /** A time that cannot be chosen. */
  except: string;
  disabled: boolean;
  onChange: (time: string) => void;
}

export function TimeField({
  label,
  question,
  time,
  except,
  disabled,
  onChange,
}: TimeFieldProps): ReactElement {
  const [open, setOpen] = useState(false);

  function choose(chosen: string): void {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <Tappable
        aria-label={`${label} ${time}`}
        disabled={disabled}
        flexGrow={1}
        flexBasis={120}
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        columnGap="sm"
        padding="md"
        borderRadius="control"
        backgroundColor="raised"
        onPress={() => setOpen(true)}
      >
        <Text variant="caption">{label}</Text>
        <Text variant="cardTitle">{time}</Text>
      </Tappable>
      <Sheet open={open} title={question} onClose={() => setOpen(false)}>
        <Row role="radiogroup" aria-label={question} flexWrap="wrap" marginHorizontal={-4}>
          {halfHours.map((option) => (
            <Stack key={option} minWidth="25%" paddingHorizontal="xs">
              {option !== except && (
                <Chip label={option} selected={option === time} onPress={() => choose(option)} />
              )}
            </Stack>
          ))}
        </Row>
      </Sheet>
    </>
  );
}
