import type { FollowRecord, SportRecord } from "@brierly/shared/schemas/follow";
import { Disclosure } from "@brierly/ui/disclosure";
import { Figure } from "@brierly/ui/figure";
import { useLayout } from "@brierly/ui/layout";
import { ListGroup } from "@brierly/ui/list";
import { Meter } from "@brierly/ui/probability";
import { Row, Stack } from "@brierly/ui/stack";
import { Heading, Text } from "@brierly/ui/text";
import type { ColorName } from "@brierly/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";

const NO_RATE = "–";
const countedOutcomes = ["correct", "wrong", "void"] as const;

const judgedIn = ({ correct, wrong }: FollowRecord): number => correct + wrong;

function Headline({ record }: { record: FollowRecord }): ReactElement {
  const { t } = useTranslation("tracking");
  const format = useFormat();
  const { hitRate } = record;
  const reading = hitRate === null ? t("record.nothingSettled") : format.percent(hitRate);
  return (
    <Row flexWrap="wrap" alignItems="flex-end" justifyContent="space-between" gap="md" padding="lg">
      <Figure label={`${t("record.hitRate")}: ${reading}`}>
        {hitRate === null ? (
          <Text variant="display" color="textMuted">
            {NO_RATE}
          </Text>
        ) : (
          <Text variant="display" color="accent">
            {format.number(hitRate * 100)}
            <Text variant="heading" color="accent">
              %
            </Text>
          </Text>
        )}
        <Text variant="caption" color="textSoft">
          {t("record.hitRate")}
        </Text>
      </Figure>
      <Row gap="lg">
        {countedOutcomes.map((outcome) => (
          <Figure key={outcome} label={`${t(`record.${outcome}`)}: ${record[outcome]}`}>
            <Text variant="heading" textAlign="center" marginBottom="xs">
              {format.number(record[outcome])}
            </Text>
            <Text variant="caption" textAlign="center">
              {t(`record.${outcome}`)}
            </Text>
          </Figure>
        ))}
      </Row>
    </Row>
  );
}

interface RateRowProps {
  name: string;
  nameWidth: number;
  hits: number;
  judged: number;
  color?: ColorName;
}

function RateRow({ name, nameWidth, hits, judged, color }: RateRowProps): ReactElement {
  const { t } = useTranslation("tracking");
  const format = useFormat();
  const { hasLargeText } = useLayout();
  const rate = format.percent(hits / judged);
  const share = t("record.share", { hits, judged });
  return (
    <Figure label={`${name}: ${rate}, ${share}`}>
      <Row flexWrap="wrap" columnGap="sm">
        <Text variant="caption" color="textSoft" width={hasLargeText ? "100%" : nameWidth}>
          {name}
        </Text>
        <Stack flex={1}>{!hasLargeText && <Meter share={hits / judged} color={color} />}</Stack>
        <Text variant="captionStrong" minWidth={36} textAlign="right">
          {rate}
        </Text>
        <Text variant="caption" minWidth={60} textAlign="right">
          {share}
        </Text>
      </Row>
    </Figure>
  );
}

function AgainstTheModel({ record }: { record: FollowRecord }): ReactElement {
  const { t } = useTranslation("tracking");
  const alike = { nameWidth: 48, judged: judgedIn(record) };
  return (
    <Stack gap="sm" padding="lg" paddingTop="md">
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="sm">
        <Heading variant="label">{t("record.versusModel")}</Heading>
        <Text variant="caption">{t("record.sameEvents")}</Text>
      </Row>
      <RateRow {...alike} name={t("record.you")} hits={record.correct} />
      <RateRow {...alike} name={t("record.model")} hits={record.modelCorrect} color="draw" />
    </Stack>
  );
}

function BySport({ records }: { records: readonly SportRecord[] }): ReactElement {
  const { t } = useTranslation(["tracking", "common"]);
  const judgedSports = records.filter((record) => judgedIn(record) > 0);
  return (
    <Disclosure title={t("record.bySport")}>
      <Stack gap="sm" padding="lg">
        {judgedSports.map((record) => (
          <RateRow
            key={record.sportId}
            name={t(`common:sports.${record.sportId}`)}
            nameWidth={84}
            hits={record.correct}
            judged={judgedIn(record)}
          />
        ))}
      </Stack>
    </Disclosure>
  );
}

interface RecordCardProps {
  record: FollowRecord;
  bySport: readonly SportRecord[];
}

export function RecordCard({ record, bySport }: RecordCardProps): ReactElement {
  const hasRate = record.hitRate !== null;
  return (
    <ListGroup>
      <Headline record={record} />
      {hasRate && <AgainstTheModel record={record} />}
      {hasRate && <BySport records={bySport} />}
    </ListGroup>
  );
}
