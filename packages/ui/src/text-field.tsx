import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { Icon, type IconShape } from "./icon";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import { colors, fontFamilies, size, space, type ColorName } from "./theme";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  counter?: { used: number; limit: number };
  error?: string;
  icon?: IconShape;
  trailing?: ReactNode;
  focusColor?: ColorName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  counter,
  error,
  icon,
  trailing,
  focusColor = "accent",
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const edge = focused ? focusColor : "track";

  return (
    <Stack gap="sm">
      {!hideLabel && (
        <Row justifyContent="space-between" gap="sm">
          <Text variant="captionStrong" color="textSoft">
            {label}
          </Text>
          {counter && (
            <Text variant="caption" color={counter.used > counter.limit ? "danger" : "textMuted"}>
              {`${counter.used} / ${counter.limit}`}
            </Text>
          )}
        </Row>
      )}
      <Row
        paddingLeft={icon ? "md" : 0}
        borderRadius="control"
        borderWidth={1}
        borderColor={error ? "danger" : edge}
        backgroundColor="card"
      >
        {icon && <Icon icon={icon} size={18} color="textMuted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors[focusColor]}
          {...input}
          style={[styles.input, input.multiline && styles.multiline]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {trailing}
      </Row>
      {Boolean(error) && (
        <Text variant="caption" role="alert" aria-live="polite" color="danger">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - 2,
    padding: space.md,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 15,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 128, maxHeight: 240, textAlignVertical: "top" },
});
