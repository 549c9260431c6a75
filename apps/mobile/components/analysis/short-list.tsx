import { Button } from "@brierly/ui/button";
import { Stack } from "@brierly/ui/stack";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RuledRow } from "./ruled-row";

export const FIRST_ROWS = 5;
const MORE_ROWS = 50;

interface ShortListProps<Item> {
  items: readonly Item[];
  /** The button's text when one tap shows all the rest. */
  allLabel?: string;
  children: (item: Item) => ReactElement;
}

/** The end of a card: a list's first rows, and a button for more. */
export function ShortList<Item>({ items, allLabel, children }: ShortListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  const label = items.length <= shown + MORE_ROWS ? allLabel : undefined;
  return (
    <Stack marginBottom={-12}>
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>{children(item)}</Fragment>
      ))}
      {items.length > shown && (
        <RuledRow>
          <Button
            compact
            variant="link"
            flex={1}
            label={label ?? t("actions.showMore")}
            iconAfter={ChevronDown}
            onPress={() => setShown(shown + MORE_ROWS)}
          />
        </RuledRow>
      )}
    </Stack>
  );
}
