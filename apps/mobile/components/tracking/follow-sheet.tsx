import type { Outcome } from "@brierly/shared/outcomes";
import { likeliestOutcome, probabilitiesByOutcome } from "@brierly/shared/rules/percentages";
import type { Analysis } from "@brierly/shared/schemas/analysis";
import { sports } from "@brierly/shared/sports";
import { Footnote } from "@brierly/ui/banner";
import { Button } from "@brierly/ui/button";
import { Choice } from "@brierly/ui/choice";
import { Crest } from "@brierly/ui/crest";
import { Icon } from "@brierly/ui/icon";
import { Sheet } from "@brierly/ui/sheet";
import { Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { TFunction } from "i18next";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Equal from "lucide-react-native/icons/equal";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../lib/offline/connectivity";
import { sharesOf, useMatchup, type Matchup } from "../analysis/matchup";
import { OfflineNote } from "../shell/offline-notes";

export function outcomeName(
  { names }: Matchup,
  outcome: Outcome,
  t: TFunction<"tracking">,
): string {
  return outcome === "draw" ? names.draw : t("win", { name: names[outcome] });
}

function DrawMark(): ReactElement {
  return (
    <Stack padding="sm" borderRadius="pill" backgroundColor="track">
      <Icon icon={Equal} size={16} color="text" />
    </Stack>
  );
}

interface FollowFormProps {
  analysis: Analysis;
  /** The outcome that the member follows now. */
  followed: Outcome | null;
  onSave: (outcome: Outcome) => void;
  onRemove?: () => void;
}

function FollowForm({ analysis, followed, onSave, onRemove }: FollowFormProps): ReactElement {
  const { t } = useTranslation("tracking");
  const online = useOnline();
  const matchup = useMatchup(analysis.event);
  const probabilities = probabilitiesByOutcome(analysis.probabilities);
  const favourite = likeliestOutcome(probabilities);
  const [chosen, setChosen] = useState(followed ?? favourite);
  const name = matchup.names[chosen];

  return (
    <>
      <Text color="textSoft">{t(`sheet.settlesOn.${sports[matchup.sportId].settlesOn}`)}</Text>
      <Stack role="radiogroup" aria-label={t("sheet.title")} gap="sm">
        {sharesOf(matchup, probabilities).map(({ outcome, label, percent }) => (
          <Choice
            key={outcome}
            title={outcomeName(matchup, outcome, t)}
            subtitle={outcome === favourite ? t("sheet.favourite") : undefined}
            leading={outcome === "draw" ? <DrawMark /> : <Crest name={label} size={32} />}
            trailing={
              <Text
                variant="cardTitle"
                color={outcome === "draw" ? "textSoft" : outcome}
                flexShrink={0}
              >
                {percent}%
              </Text>
            }
            selected={outcome === chosen}
            onPress={() => setChosen(outcome)}
          />
        ))}
      </Stack>
      <Footnote>{t("sheet.voidNote")}</Footnote>
      <Button
        icon={BookmarkPlus}
        label={chosen === "draw" ? t("sheet.followDraw") : t("sheet.followWin", { name })}
        disabled={!online}
        onPress={() => onSave(chosen)}
      />
      {onRemove && (
        <Button
          variant="link"
          tone="danger"
          label={t("sheet.remove")}
          disabled={!online}
          onPress={onRemove}
        />
      )}
      <OfflineNote />
    </>
  );
}

interface FollowSheetProps extends FollowFormProps {
  open: boolean;
  onClose: () => void;
}

export function FollowSheet({ open, onClose, ...form }: FollowSheetProps): ReactElement {
  const { t } = useTranslation("tracking");
  return (
    <Sheet open={open} title={t("sheet.title")} onClose={onClose}>
      <FollowForm {...form} />
    </Sheet>
  );
}
