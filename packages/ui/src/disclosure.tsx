import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement, type ReactNode } from "react";

import { Icon } from "./icon";
import { RowContent, type RowContentProps } from "./list";
import { Divider } from "./stack";
import { Tappable } from "./tappable";

interface DisclosureProps extends Omit<RowContentProps, "trailing"> {
  initiallyOpen?: boolean;
  children: ReactNode;
}

/** A list row that opens to show more under it. */
export function Disclosure({
  initiallyOpen = false,
  children,
  ...row
}: DisclosureProps): ReactElement {
  const [open, setOpen] = useState(initiallyOpen);
  const chevron = <Icon icon={open ? ChevronUp : ChevronDown} size={16} color="textMuted" />;
  return (
    <>
      <Tappable
        aria-expanded={open}
        backgroundColor={open ? "raised" : "transparent"}
        onPress={() => setOpen(!open)}
      >
        <RowContent {...row} trailing={chevron} />
      </Tappable>
      {open && <Divider />}
      {open && children}
    </>
  );
}
