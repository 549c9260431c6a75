import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

interface FigureProps {
  /** What a screen reader says in place of the drawing. */
  label: string;
  children: ReactNode;
}

export function Figure({ label, children }: FigureProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      {children}
    </View>
  );
}
