import { styled, View, type GetProps } from "@tamagui/core";

export const Stack = styled(View, { displayName: "Stack" });

export const Row = styled(View, {
  displayName: "Row",
  flexDirection: "row",
  alignItems: "center",
});

export const Divider = styled(View, {
  displayName: "Divider",
  height: 1,
  backgroundColor: "border",
});

export type StackProps = GetProps<typeof Stack>;
