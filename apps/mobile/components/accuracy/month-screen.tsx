import { useAccuracy, usePastForecasts } from "@brierly/api-client/accuracy";
import { monthField } from "@brierly/shared/schemas/accuracy";
import type { SportId } from "@brierly/shared/sports";
import { EmptyState } from "@brierly/ui/empty-state";
import { Screen } from "@brierly/ui/screen";
import { Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import ChartLine from "lucide-react-native/icons/chart-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { BackHeader } from "../shell/back-header";
import { Gate } from "../shell/gate";
import { NotFound } from "../shell/not-found";
import { OfflineStamp } from "../shell/offline-notes";
import { SectionedList } from "../shell/sectioned-list";
import { ExportButton } from "./export-button";
import { FigureTiles } from "./figure-tiles";
import { kindOf, monthTitle } from "./figures";
import { ForecastRow } from "./forecast-row";

interface MonthProps {
  month: string;
  sport: SportId | undefined;
}

function MonthSummary({ month, sport }: MonthProps): ReactElement {
  const { t } = useTranslation("accuracy");
  const { data } = useAccuracy(sport);
  const kinds = data?.months.filter((figures) => figures.month === month) ?? [];
  return (
    <>
      {kinds.map((figures) => (
        <Stack key={kindOf(figures)} gap="sm">
          <Text variant="caption" paddingHorizontal="xs">
            {t(`kindNotes.${kindOf(figures)}`)}
          </Text>
          <FigureTiles figures={figures} />
        </Stack>
      ))}
      <ExportButton month={month} sport={sport} />
    </>
  );
}

function MonthForecasts(props: MonthProps): ReactElement {
  const { t } = useTranslation("accuracy");
  const format = useFormat();
  const query = usePastForecasts(props);
  const forecasts = query.data?.pages.flatMap((page) => page.forecasts) ?? [];

  const header = (
    <Stack gap="md" paddingBottom="md">
      <OfflineStamp query={query} />
      {forecasts.length > 0 && <MonthSummary {...props} />}
    </Stack>
  );
  return (
    <SectionedList
      query={query}
      items={forecasts}
      sectionOf={({ event }) => ({ label: format.date(event.date, "fullDay") })}
      renderRow={(forecast) => <ForecastRow forecast={forecast} />}
      header={header}
      empty={<EmptyState icon={ChartLine} title={t("month.empty")} message={t("empty.message")} />}
    />
  );
}

export function MonthScreen({ month, sport }: MonthProps): ReactElement {
  const { t } = useTranslation(["accuracy", "common"]);
  const format = useFormat();
  if (!monthField.safeParse(month).success) {
    return (
      <Screen header={<BackHeader />}>
        <NotFound />
      </Screen>
    );
  }

  const scope = sport ? t(`common:sports.${sport}`) : t("month.allSports");
  const header = <BackHeader title={monthTitle(month, format)} subtitle={scope} />;
  return (
    <Screen header={header} scroll={false}>
      <Gate feature="accuracy">
        <MonthForecasts month={month} sport={sport} />
      </Gate>
    </Screen>
  );
}
