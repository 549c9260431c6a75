import type { TableEntry } from "@brierly/shared/schemas/competition-page";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

/** Explains the asterisks in a table. */
export function Deductions({ table }: { table: readonly TableEntry[] }): ReactElement | null {
  const { t } = useTranslation("competitions");
  const notes = table
    .filter(({ deducted }) => deducted !== 0)
    .map(({ name, deducted }) => t("deducted", { name, count: deducted }));
  if (notes.length === 0) return null;
  return (
    <Text variant="caption" padding="xs" paddingBottom="sm">
      {notes.join("\n")}
    </Text>
  );
}
