import { sportIds, sports } from "@brierly/shared/sports";
import { capitalise } from "@brierly/shared/text";
import { ChevronDown } from "lucide-react";
import { useId, type ComponentProps, type ReactElement, type ReactNode } from "react";

export interface Labelled {
  label: string;
  /** Our schemas word a fault to follow its field's name: "must not be empty". */
  error?: { message?: string };
  aside?: ReactNode;
}

type ControlProps = Pick<ComponentProps<"input">, "id" | "aria-invalid" | "aria-describedby">;

/** For `register`: a field that is left empty has no value. */
export const optionalText = {
  setValueAs: (text?: string): string | undefined => text?.trim() || undefined,
};
export const optionalNumber = {
  setValueAs: (typed?: string | number): number | undefined =>
    typed === "" || typed === undefined ? undefined : Number(typed),
};

export function Field({
  label,
  error,
  aside,
  children,
}: Labelled & { children(control: ControlProps): ReactNode }): ReactElement {
  const id = useId();
  const errorId = error && `${id}-error`;
  return (
    <div className="field">
      <div className="row spread">
        <label htmlFor={id}>{label}</label>
        {aside}
      </div>
      {children({ id, "aria-invalid": Boolean(error), "aria-describedby": errorId })}
      {error && (
        <p id={errorId} role="alert" className="caption danger">
          {capitalise(error.message ?? "is not valid")}
        </p>
      )}
    </div>
  );
}

export function Input({
  label,
  error,
  ...input
}: Labelled & ComponentProps<"input">): ReactElement {
  return (
    <Field label={label} error={error}>
      {(control) => <input {...control} {...input} />}
    </Field>
  );
}

export type Options = readonly (readonly [value: string, label: string])[];

export function Select({
  label,
  error,
  options,
  ...select
}: Labelled & ComponentProps<"select"> & { options: Options }): ReactElement {
  return (
    <Field label={label} error={error}>
      {(control) => (
        <div className="select">
          <select {...control} {...select}>
            {options.map(([value, text]) => (
              <option key={value} value={value}>
                {text}
              </option>
            ))}
          </select>
          <ChevronDown size={16} />
        </div>
      )}
    </Field>
  );
}

/** For values that read well enough as they are: "extra-time" shows as "Extra time". */
export function optionsOf(values: readonly string[]): Options {
  return values.map((value) => [value, capitalise(value.replaceAll("-", " "))]);
}

export const sportOptions: Options = sportIds.map((id) => [id, sports[id].name]);

/** A browser lists one name for each zone, and `current` may be another. */
export function timezoneOptions(current?: string | null): Options {
  const zones = new Set([current ?? "UTC", "UTC", ...Intl.supportedValuesOf("timeZone")]);
  return [["", "Not set"], ...[...zones].map((zone) => [zone, zone] as const)];
}
