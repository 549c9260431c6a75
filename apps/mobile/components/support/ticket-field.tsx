import { countCharacters } from "@brierly/shared/schemas/fields";
import { ticketLimits } from "@brierly/shared/schemas/ticket";
import { TextField } from "@brierly/ui/text-field";
import type { ComponentProps, ReactElement } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

interface TicketFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: Path<Values> & keyof typeof ticketLimits;
}

export function TicketField<Values extends FieldValues>({
  control,
  name,
  ...input
}: TicketFieldProps<Values>): ReactElement {
  const { t } = useTranslation("support");
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const part: keyof typeof ticketLimits = name;
  const limit = ticketLimits[part];
  const used = countCharacters(value.trim());

  function describeFault(): string | undefined {
    if (used > limit) return t("form.tooLong", { count: used - limit });
    if (!fieldState.error) return undefined;
    return used === 0 ? t(`form.missing.${part}`) : t("form.notPlain");
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      multiline={part === "message"}
      counter={{ used, limit }}
      error={describeFault()}
      {...input}
    />
  );
}
