import { limits } from "@brierly/shared/limits";
import { subjectKinds, type SubjectKind } from "@brierly/shared/schemas/subject";
import { Chip, ChipRow } from "@brierly/ui/chip";
import { IconButton } from "@brierly/ui/icon-button";
import { Row, Stack } from "@brierly/ui/stack";
import { TextField } from "@brierly/ui/text-field";
import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { BackButton } from "../shell/back-header";

interface SearchBarProps {
  text: string;
  kind: SubjectKind | undefined;
  onType: (text: string) => void;
  onChooseKind: (kind: SubjectKind | undefined) => void;
}

export function SearchBar({ text, kind, onType, onChooseKind }: SearchBarProps): ReactElement {
  const { t } = useTranslation(["search", "common"]);
  const field = useRef<TextInput>(null);

  function clear(): void {
    onType("");
    field.current?.focus();
  }

  return (
    <Stack gap="sm" paddingTop="sm">
      <Row paddingLeft="xs" paddingRight="lg" gap="xs">
        <BackButton />
        <Stack flex={1}>
          <TextField
            ref={field}
            hideLabel
            // oxlint-disable-next-line jsx-a11y/no-autofocus -- typing is what this screen is opened for
            autoFocus
            role="searchbox"
            icon={Search}
            label={t("label")}
            placeholder={t("placeholder")}
            value={text}
            maxLength={limits.searchCharacters}
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="search"
            onChangeText={onType}
            trailing={
              text !== "" && (
                <IconButton
                  plain
                  icon={CircleX}
                  color="textMuted"
                  label={t("clear")}
                  onPress={clear}
                />
              )
            }
          />
        </Stack>
      </Row>
      <ChipRow label={t("kinds.label")}>
        <Chip label={t("common:all")} selected={!kind} onPress={() => onChooseKind(undefined)} />
        {subjectKinds.map((choice) => (
          <Chip
            key={choice}
            label={t(`kinds.${choice}`)}
            selected={choice === kind}
            onPress={() => onChooseKind(choice)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
