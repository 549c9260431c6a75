import type { Side } from "@brierly/shared/outcomes";
import type { SideForm } from "@brierly/shared/schemas/analysis";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { isIndividual } from "@brierly/shared/sports";
import { joinDetails } from "@brierly/shared/text";
import { Crest } from "@brierly/ui/crest";
import { useLayout } from "@brierly/ui/layout";
import { Stack } from "@brierly/ui/stack";
import { Text, type TextProps } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../lib/i18n/locale-provider";
import { PageLink, sidePage } from "../../sport/page-link";
import { RecentForm } from "../../sport/recent-form";
import { longestWordIn } from "../wording";

interface SideSummaryProps {
  event: SportEvent;
  side: Side;
  form: SideForm | undefined;
  /** Puts the crest beside the name, in place of above it. */
  wide: boolean;
}

const arrangements = {
  stacked: { direction: "column", items: "center", text: "center" },
  home: { direction: "row", items: "flex-start", text: "left" },
  away: { direction: "row-reverse", items: "flex-end", text: "right" },
} as const;

const nameSizes = ["heading", "cardTitle", "label", "captionStrong"] as const;
/** A word longer than each of these takes the names down a size, so that it does not break. */
const LONG_WORD_LENGTHS = [11, 13];

function nameSize({ homeName, awayName }: SportEvent, wide: boolean): TextProps["variant"] {
  const longest = longestWordIn(homeName, awayName);
  const stepsDown = LONG_WORD_LENGTHS.filter((length) => longest > length).length;
  return nameSizes[wide ? stepsDown : stepsDown + 1];
}

function useStanding({ event, side, form }: SideSummaryProps): string {
  const { t } = useTranslation(["analysis", "common"]);
  const format = useFormat();
  const { record, tablePosition, worldRank } = form ?? {};
  return joinDetails(
    !isIndividual(event.sportId) && !event.neutral && t(`common:outcomes.${side}`),
    record ?? (tablePosition !== undefined && format.ordinal(tablePosition)),
    worldRank !== undefined && t("ranked", { rank: worldRank }),
  );
}

export function SideSummary(props: SideSummaryProps): ReactElement {
  const { event, side, form, wide } = props;
  const standing = useStanding(props);
  const name = event[`${side}Name`];
  const hasOwnLine = useLayout().hasLargeText && !wide;
  const narrow = hasOwnLine ? "home" : "stacked";
  const { direction, items, text } = arrangements[wide ? side : narrow];
  return (
    <PageLink
      page={sidePage(event.sportId)}
      id={event[`${side}Id`]}
      flex={hasOwnLine ? undefined : 1}
      flexDirection={direction}
      alignItems="center"
      gap={wide || hasOwnLine ? "md" : 6}
    >
      <Crest name={name} size={56} ring={side} />
      <Stack flexGrow={1} flexShrink={1} maxWidth="100%" alignItems={items}>
        <Text variant={nameSize(event, wide)} textAlign={text} maxWidth="100%">
          {name}
        </Text>
        <Text variant="caption" textAlign={text} flexGrow={1} marginBottom={6}>
          {standing}
        </Text>
        {form && <RecentForm results={form.results} />}
      </Stack>
    </PageLink>
  );
}
