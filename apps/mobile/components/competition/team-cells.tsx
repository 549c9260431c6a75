import type { TableEntry } from "@brierly/shared/schemas/competition-page";
import { Crest } from "@brierly/ui/crest";
import { useLayout } from "@brierly/ui/layout";
import { Row } from "@brierly/ui/stack";
import { Text, type TextProps } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { longestWordIn } from "../analysis/wording";

const POSITION_WIDTH = 18;
/** A narrower display drops the crests, so that names keep their words whole. */
const CRESTS_FROM = 385;
const LONGEST_WORD_BESIDE_CREST = 11;

/** A figure or a heading in a column, which widens with the text. */
export function Cell({ span, ...props }: TextProps & { span: number }): ReactElement {
  const { fontScale } = useLayout();
  return (
    <Text variant="caption" width={span * fontScale} flexShrink={0} textAlign="center" {...props} />
  );
}

export function TeamHeading(): ReactElement {
  const { t } = useTranslation("competitions");
  return (
    <Row flex={1} gap={6}>
      <Cell span={POSITION_WIDTH}>#</Cell>
      <Text variant="caption">{t("team")}</Text>
    </Row>
  );
}

export function useShowsCrests(table: readonly TableEntry[]): boolean {
  const { width, fontScale, isTablet } = useLayout();
  const longestWord = longestWordIn(...table.map(({ name }) => name));
  return width / fontScale >= CRESTS_FROM && (isTablet || longestWord <= LONGEST_WORD_BESIDE_CREST);
}

export function PlacedTeam({
  entry: { position, name, deducted },
  withCrest,
}: {
  entry: TableEntry;
  withCrest: boolean;
}): ReactElement {
  return (
    <Row flex={1} gap={6} paddingVertical="xs" paddingRight="xs">
      <Cell span={POSITION_WIDTH}>{position}</Cell>
      {withCrest && <Crest name={name} size={22} />}
      <Text variant="captionStrong" flex={1}>
        {deducted === 0 ? name : `${name}*`}
      </Text>
    </Row>
  );
}
