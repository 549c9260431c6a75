import { useApiQuery } from "@brierly/api-client/hooks";
import {
  staffDataRoutes,
  type KnownName,
  type NameSearch,
} from "@brierly/shared/routes/staff-data";
import { keepPreviousData } from "@tanstack/react-query";
import { useCombobox } from "downshift";
import { useState, type ReactElement } from "react";

import { Titled } from "./card";
import { Field, type Labelled } from "./fields";

/** Without an id, it is a name that is not known yet. */
export type PickedName = Pick<KnownName, "name"> & Partial<KnownName>;

interface NamePickerProps extends Labelled {
  search: NameSearch;
  value: PickedName | null;
  onChange(picked: PickedName | null): void;
  allowNew?: boolean;
}

/** Finds a competition, a team or a player as its name is typed. */
export function NamePicker({
  search,
  value,
  onChange,
  allowNew,
  ...labelled
}: NamePickerProps): ReactElement {
  const [typed, setTyped] = useState("");
  const text = typed.trim() || undefined;
  const found = useApiQuery(
    staffDataRoutes.names,
    { query: { ...search, text } },
    { placeholderData: keepPreviousData },
  );

  const known = found.data?.names ?? [];
  const isNew = allowNew && text && known.every(({ name }) => name !== text);
  const items: PickedName[] = isNew ? [...known, { name: text, detail: "Add as new" }] : known;

  const combobox = useCombobox({
    items,
    selectedItem: null,
    inputValue: value?.name ?? typed,
    itemToString: (item) => item?.name ?? "",
    onSelectedItemChange({ selectedItem }) {
      setTyped("");
      onChange(selectedItem);
    },
  });

  function type(newText: string): void {
    setTyped(newText);
    onChange(null);
  }

  const input = combobox.getInputProps({
    onChange: (event) => type(event.currentTarget.value),
    "aria-label": labelled.label,
  });
  const menu = combobox.getMenuProps({ "aria-label": "Suggestions" });

  return (
    <Field {...labelled}>
      {(control) => (
        <div className="picker">
          <input placeholder="Type a name" {...input} {...control} />
          <ul {...menu} hidden={!combobox.isOpen}>
            {combobox.isOpen &&
              items.map((item, index) => (
                <li key={item.id ?? "new"} {...combobox.getItemProps({ item, index })}>
                  <Titled title={item.name} detail={item.detail} />
                </li>
              ))}
            {items.length === 0 && (
              <li className="caption">{found.error?.message ?? "Nothing has that name."}</li>
            )}
          </ul>
        </div>
      )}
    </Field>
  );
}
