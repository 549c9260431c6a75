import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";

import { IconButton } from "./icon-button";
import { useUiLabels } from "./labels";
import { useLayout } from "./layout";
import { ModalFrame } from "./modal-frame";
import { Row, Stack } from "./stack";
import { Heading } from "./text";

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and sits in the middle of a tablet. */
export function Sheet({ open, title, onClose, scroll = true, children }: SheetProps): ReactElement {
  const labels = useUiLabels();
  const { isTablet } = useLayout();
  const content = (
    <Stack flexShrink={1} gap="md" padding="lg" paddingTop={0}>
      {children}
    </Stack>
  );

  return (
    <ModalFrame
      open={open}
      label={title}
      placement={isTablet ? "centre" : "bottom"}
      onClose={onClose}
    >
      <Row gap="sm" paddingTop="md" paddingBottom="xs" paddingLeft="lg" paddingRight="xs">
        <Heading variant="heading" flex={1}>
          {title}
        </Heading>
        <IconButton plain icon={X} label={labels.close} onPress={onClose} />
      </Row>
      {scroll ? <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView> : content}
    </ModalFrame>
  );
}
