import { FormPips, type FormResult } from "@brierly/ui/form-pips";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

function isResult(letter: string): letter is FormResult {
  return letter === "W" || letter === "D" || letter === "L";
}

/** `results` is W, D and L, oldest first. */
export function RecentForm({ results }: { results: string }): ReactElement | null {
  const { t } = useTranslation();
  const known = Array.from(results).filter(isResult);
  if (known.length === 0) return null;

  const pips = known.map((result) => ({ result, letter: t(`form.letters.${result}`) }));
  const spoken = known.map((result) => t(`form.words.${result}`)).join(", ");
  return (
    <FormPips
      pips={pips}
      label={known.length === 1 ? spoken : t("form.reading", { results: spoken })}
    />
  );
}
