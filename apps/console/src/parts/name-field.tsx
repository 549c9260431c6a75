import type { NameSearch } from "@brierly/shared/routes/staff-data";
import type { ReactElement } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";

import { NamePicker } from "./name-picker";

interface NameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  search: NameSearch;
}

/** A form's field for a known or a new name. */
export function NameField<Values extends FieldValues>({
  control,
  name,
  ...picker
}: NameFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, shouldUnregister: true });
  return (
    <NamePicker
      allowNew
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error && { message: "must be chosen from the list" }}
      {...picker}
    />
  );
}
