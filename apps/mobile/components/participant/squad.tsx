import { groupBy } from "@brierly/shared/collections";
import type { SquadPlayer } from "@brierly/shared/schemas/participant-page";
import { joinDetails } from "@brierly/shared/text";
import { Card } from "@brierly/ui/card";
import { Stack } from "@brierly/ui/stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { InjuryBadge } from "../analysis/injuries-card";
import { NamedLink } from "../analysis/named-link";
import { RuledRow } from "../analysis/ruled-row";
import { PageColumns } from "../pages/page-columns";

/** From the back to the front. Sources word positions as they like, so any other comes after. */
const LINE_UP = [/goal|keeper/i, /defen|guard/i, /midfield/i, /forward|attack|striker/i, /./, /^$/];

/** A code such as PG makes a poor heading, so it goes under the name instead. */
const LONGEST_CODE = 3;

function lineOf({ position }: SquadPlayer): number {
  return LINE_UP.findIndex((line) => line.test(position ?? ""));
}

function byPositionAndName(first: SquadPlayer, second: SquadPlayer): number {
  return (
    lineOf(first) - lineOf(second) ||
    first.position?.localeCompare(second.position ?? "") ||
    first.name.localeCompare(second.name)
  );
}

function PositionCard({
  title,
  players,
}: {
  title: string;
  players: readonly SquadPlayer[];
}): ReactElement {
  const { term } = useFormat();
  const heading = term("position", title);
  return (
    <Card role="group" aria-label={heading} title={heading} aside={String(players.length)}>
      <Stack marginBottom={-12}>
        {players.map(({ id, name, position, injury }) => (
          <RuledRow key={id}>
            <NamedLink
              page="player"
              id={id}
              title={name}
              detail={joinDetails(position !== title && position, term("injury", injury?.reason))}
              crest={name}
            />
            {injury && <InjuryBadge status={injury.status} />}
          </RuledRow>
        ))}
      </Stack>
    </Card>
  );
}

export function Squad({ players }: { players: readonly SquadPlayer[] }): ReactElement {
  const { t } = useTranslation("participants");
  const groups = groupBy([...players].sort(byPositionAndName), ({ position }) =>
    position && position.length > LONGEST_CODE ? position : t("tabs.players"),
  );
  const tiles = Array.from(groups, ([title, group]) => ({
    rows: group.length,
    card: <PositionCard key={title} title={title} players={group} />,
  }));
  return <PageColumns tiles={tiles} />;
}
