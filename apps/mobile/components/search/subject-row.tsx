import type { Subject } from "@brierly/shared/schemas/subject";
import { joinDetails } from "@brierly/shared/text";
import { Crest } from "@brierly/ui/crest";
import { IconTile } from "@brierly/ui/icon";
import { RowContent } from "@brierly/ui/list";
import { Row } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { FavouriteStar } from "../favourites/favourite-star";
import { PageLink } from "../sport/page-link";
import { sportIcon } from "../sport/sport-icons";
import { splitByMatch } from "./highlight";

function highlighted(name: string, typed: string): ReactNode[] {
  return splitByMatch(name, typed).map(({ text, matched }, index) =>
    matched ? (
      <Text key={index} variant="label" color="accent">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

export function SubjectRow({ subject, typed }: { subject: Subject; typed: string }): ReactElement {
  const { t } = useTranslation(["common", "analysis"]);
  const { term } = useFormat();
  const { id, kind, name, sportId, position, affiliation, rank } = subject;
  const detail = joinDetails(
    t(`sports.${sportId}`),
    [term("position", position), affiliation].filter(Boolean).join(", "),
    rank !== null && t("analysis:ranked", { rank }),
  );
  const emblem =
    kind === "competition" ? (
      <IconTile icon={sportIcon(sportId)} />
    ) : (
      <Crest name={name} size={36} />
    );

  return (
    <Row paddingRight="xs">
      <PageLink page={kind} id={id} aria-label={`${name}, ${detail}`} flex={1} minHeight={64}>
        <RowContent leading={emblem} title={highlighted(name, typed)} subtitle={detail} />
      </PageLink>
      <FavouriteStar subject={subject} />
    </Row>
  );
}
