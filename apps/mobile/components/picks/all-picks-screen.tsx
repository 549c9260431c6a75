import { HIGH_RELIABILITY } from "@brierly/shared/schemas/analysis";
import type { SportId } from "@brierly/shared/sports";
import { Screen } from "@brierly/ui/screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "../shell/back-header";
import { Gate } from "../shell/gate";
import { SectionedList } from "../shell/sectioned-list";
import { PickRow } from "./favourite-row";
import { NoPicks } from "./no-picks";
import { usePicks } from "./use-picks";

const PAGE_ROWS = 50;

function PickList({ sport }: { sport: SportId | undefined }): ReactElement {
  const { t } = useTranslation("picks");
  const query = usePicks(sport, PAGE_ROWS);
  const picks = query.data?.pages.flatMap((page) => page.picks) ?? [];
  // A pick that was revised between two pages can be on both.
  const byId = new Map(picks.map((pick) => [pick.analysisId, pick]));
  const section = {
    label: t("picks.label", { index: HIGH_RELIABILITY }),
    aside: t("picks.chance"),
  };
  return (
    <SectionedList
      query={query}
      items={[...byId].map(([id, pick]) => ({ id, pick }))}
      sectionOf={() => section}
      renderRow={({ pick }) => <PickRow pick={pick} />}
      empty={<NoPicks />}
    />
  );
}

export function AllPicksScreen({ sport }: { sport: SportId | undefined }): ReactElement {
  const { t } = useTranslation(["picks", "common"]);
  const scope = sport ? t(`common:sports.${sport}`) : t("selection.allSports");
  return (
    <Screen header={<BackHeader title={t("title")} subtitle={scope} />} scroll={false}>
      <Gate feature="picks">
        <PickList sport={sport} />
      </Gate>
    </Screen>
  );
}
