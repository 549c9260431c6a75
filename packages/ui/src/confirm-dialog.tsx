import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { Button } from "./button";
import { useUiLabels } from "./labels";
import { ModalFrame } from "./modal-frame";
import { Stack } from "./stack";
import { Heading, Text } from "./text";

interface ConfirmDialogProps {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const {
    open,
    title,
    message,
    confirmLabel,
    cancelLabel,
    destructive,
    busy,
    onConfirm,
    onCancel,
  } = props;
  const labels = useUiLabels();
  return (
    <ModalFrame open={open} label={title} placement="centre" onClose={onCancel}>
      <ScrollView>
        <Stack gap="sm" padding="xl">
          <Heading variant="heading">{title}</Heading>
          <Text color="textSoft" marginBottom="md">
            {message}
          </Text>
          <Button
            label={confirmLabel}
            tone={destructive ? "danger" : "accent"}
            busy={busy}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel ?? labels.cancel} onPress={onCancel} />
        </Stack>
      </ScrollView>
    </ModalFrame>
  );
}
