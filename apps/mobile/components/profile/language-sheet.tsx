import { resources } from "@brierly/locales";
import { languages, type Language } from "@brierly/shared/languages";
import { Choice } from "@brierly/ui/choice";
import { Sheet } from "@brierly/ui/sheet";
import { Stack } from "@brierly/ui/stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

/** Each language is named in itself, so that someone lost in another can find theirs. */
export function languageName(language: Language): string {
  return resources[language].pages.languageName;
}

interface LanguageSheetProps {
  open: boolean;
  current: Language;
  onChoose: (language: Language) => void;
  onClose: () => void;
}

export function LanguageSheet({ current, onChoose, ...sheet }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation("profile");
  return (
    <Sheet {...sheet} title={t("language")}>
      <Stack role="radiogroup" aria-label={t("language")} gap="sm">
        {languages.map((language) => (
          <Choice
            key={language}
            title={languageName(language)}
            selected={language === current}
            onPress={() => onChoose(language)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
