import type { CompetitionPage } from "@brierly/shared/schemas/competition-page";
import { joinDetails } from "@brierly/shared/text";
import { IconTile } from "@brierly/ui/icon";
import { Row, Stack } from "@brierly/ui/stack";
import { Heading, Text } from "@brierly/ui/text";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsCramped } from "../../lib/use-is-cramped";
import { FavouriteStar } from "../favourites/favourite-star";
import { BackButton } from "../shell/back-header";

function useSubtitle({ subject, season, seasonOutlook, lockedParts }: CompetitionPage): string {
  const { t } = useTranslation(["competitions", "common"]);
  // Only a season with an outlook is known to have all its fixtures listed.
  const hasOutlook = seasonOutlook !== null || lockedParts.length > 0;
  if (season && hasOutlook) {
    return joinDetails(
      season.name,
      t("progress", { played: season.played, matches: season.matches }),
    );
  }
  return joinDetails(t(`common:sports.${subject.sportId}`), subject.affiliation);
}

export function CompetitionTitle({ page }: { page: CompetitionPage }): ReactElement {
  const subtitle = useSubtitle(page);
  const isCramped = useIsCramped();
  return (
    <Row gap="xs" minHeight={64} padding="xs">
      <BackButton />
      <Row flex={1} gap="md">
        {!isCramped && <IconTile icon={Trophy} tone="accent" />}
        <Stack flex={1}>
          <Heading level={1} variant="heading" maxFontSizeMultiplier={1.4}>
            {page.subject.name}
          </Heading>
          <Text variant="caption">{subtitle}</Text>
        </Stack>
      </Row>
      <FavouriteStar subject={page.subject} />
    </Row>
  );
}
