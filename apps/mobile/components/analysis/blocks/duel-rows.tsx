import { sides, type Side } from "@brierly/shared/outcomes";
import type { DuelRow, NumberFormat } from "@brierly/shared/schemas/blocks";
import { Figure } from "@brierly/ui/figure";
import { useLayout } from "@brierly/ui/layout";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";

import { useIsCramped } from "../../../lib/use-is-cramped";
import type { Matchup } from "../matchup";
import { useWording } from "../wording";

export type RowLook = "headline" | "plain" | "bars";

/** A length cannot stand for a place in a table, nor for a figure that may be negative. */
const formatsWithoutBars: readonly NumberFormat[] = ["ordinal", "signed", "signedInteger"];
const nameLook = { variant: "caption", color: "textSoft", textAlign: "center" } as const;
const edges = { home: "flex-start", away: "flex-end" } as const;

function leaderOf({ home, away, better }: DuelRow): Side | null {
  if (home === null || away === null || home === away || better === "neither") return null;
  const homeLeads = better === "higher" ? home > away : home < away;
  return homeLeads ? "home" : "away";
}

function Bars({ row, leader }: { row: DuelRow; leader: Side | null }): ReactElement {
  const total = (row.home ?? 0) + (row.away ?? 0);
  const isComparable = row.home !== null && row.away !== null && total > 0;
  return (
    <Row gap="xs" marginTop={6}>
      {sides.map((side) => (
        <Row
          key={side}
          flex={1}
          justifyContent={side === "home" ? "flex-end" : "flex-start"}
          borderRadius="pill"
          backgroundColor="border"
        >
          <Stack
            width={`${isComparable ? Math.round((100 * (row[side] ?? 0)) / total) : 0}%`}
            height={6}
            borderRadius="pill"
            backgroundColor={side}
            opacity={side === leader ? 1 : 0.55}
          />
        </Row>
      ))}
    </Row>
  );
}

interface ValueProps {
  side: Side;
  look: RowLook | "leading" | "missing";
  children: string;
}

function Value({ side, look, children }: ValueProps): ReactElement {
  switch (look) {
    case "missing":
      return <Text variant="caption">{children}</Text>;
    case "headline":
      return (
        <Text variant="title" color={side} maxFontSizeMultiplier={1.2}>
          {children}
        </Text>
      );
    case "plain":
      return <Text variant="label">{children}</Text>;
    case "bars":
      return <Text color="textSoft">{children}</Text>;
    case "leading":
      return (
        <Stack paddingHorizontal="sm" borderRadius="pill" backgroundColor={side}>
          <Text fontFamily="bold" color="background">
            {children}
          </Text>
        </Stack>
      );
  }
}

interface DuelLineProps {
  row: DuelRow;
  look: RowLook;
  matchup: Matchup;
}

/** One metric, with each side's figure at its own edge. */
export function DuelLine({ row, look, matchup }: DuelLineProps): ReactElement {
  const { metric, figure } = useWording();
  const name = metric(row.key)?.name;
  const written = { home: figure(row.home, row.format), away: figure(row.away, row.format) };
  const leader = look === "bars" && written.home !== written.away ? leaderOf(row) : null;
  const hasDetails = row.homeDetail !== undefined || row.awayDetail !== undefined;
  const { hasLargeText } = useLayout();
  const isNameAbove = useIsCramped() && (hasDetails || hasLargeText);

  function readingOf(side: Side): string {
    const detail = row[`${side}Detail`];
    return `${matchup.names[side]} ${written[side]}${detail ? ` (${detail})` : ""}`;
  }

  function valueOf(side: Side): ReactElement {
    const known = side === leader ? "leading" : look;
    return (
      <Stack minWidth={hasDetails ? 52 : 60} alignItems={edges[side]}>
        <Value side={side} look={row[side] === null ? "missing" : known}>
          {written[side]}
        </Value>
      </Stack>
    );
  }

  return (
    <Figure label={`${name}: ${sides.map(readingOf).join(", ")}`}>
      {isNameAbove && <Text {...nameLook}>{name}</Text>}
      <Row gap="xs">
        {valueOf("home")}
        {hasDetails && (
          <Text variant="caption" minWidth={52}>
            {row.homeDetail}
          </Text>
        )}
        <Text {...nameLook} flex={1}>
          {!isNameAbove && name}
        </Text>
        {hasDetails && (
          <Text variant="caption" minWidth={52} textAlign="right">
            {row.awayDetail}
          </Text>
        )}
        {valueOf("away")}
      </Row>
      {look === "bars" && !formatsWithoutBars.includes(row.format) && (
        <Bars row={row} leader={leader} />
      )}
    </Figure>
  );
}
