import { useApiQuery } from "@brierly/api-client/hooks";
import { hasErrorCode } from "@brierly/shared/errors";
import { pickRoutes } from "@brierly/shared/routes/picks";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { MultiSelection } from "@brierly/shared/schemas/pick";
import { Banner, Footnote } from "@brierly/ui/banner";
import { Button } from "@brierly/ui/button";
import { EmptyState } from "@brierly/ui/empty-state";
import { Screen } from "@brierly/ui/screen";
import Layers from "lucide-react-native/icons/layers";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { useLivePolling } from "../../lib/live-polling";
import { continueTo } from "../../lib/navigation";
import { BackHeader } from "../shell/back-header";
import { Gate } from "../shell/gate";
import { QueryState } from "../shell/query-state";
import { outcomeLooks } from "../tracking/follow-status";
import { InformationNotice } from "./information-notice";
import { SelectionCard } from "./selection-card";

function eventsIn({ selection }: { selection: MultiSelection }): SportEvent[] {
  return selection.legs.map(({ event }) => event);
}

function Standing({ withdrawnAt, outcome, counted }: MultiSelection): ReactElement {
  const { t } = useTranslation("picks");
  const format = useFormat();
  if (!withdrawnAt) {
    return (
      <Banner
        icon={Sparkles}
        title={t("standings.onOffer.title")}
        message={t("standings.onOffer.message")}
      />
    );
  }

  const when = `${format.date(withdrawnAt, "dayMonth")}, ${format.time(withdrawnAt)}`;
  return (
    <>
      <Banner
        {...outcomeLooks[outcome]}
        title={t(`standings.${outcome}.title`)}
        message={t(`standings.${outcome}.message`, { when })}
      />
      {!counted && <Footnote>{t("past.repeatNote")}</Footnote>}
    </>
  );
}

function Replaced(): ReactElement {
  const { t } = useTranslation("picks");
  return (
    <EmptyState
      tone="neutral"
      icon={Layers}
      title={t("selection.goneTitle")}
      message={t("selection.goneMessage")}
    >
      <Button label={t("selection.seePicks")} onPress={() => continueTo("/picks")} />
    </EmptyState>
  );
}

function SelectionDetails({ selectionId }: { selectionId: string }): ReactElement {
  const input = { params: { id: selectionId } };
  const query = useApiQuery(pickRoutes.selection, input, {
    keepOffline: true,
    ...useLivePolling(eventsIn),
  });
  if (hasErrorCode(query.error, "not_found")) return <Replaced />;
  return (
    <QueryState query={query}>
      {({ selection }) => (
        <>
          <Standing {...selection} />
          <SelectionCard selection={selection} />
          <InformationNotice />
        </>
      )}
    </QueryState>
  );
}

export function SelectionScreen({ selectionId }: { selectionId: string }): ReactElement {
  const { t } = useTranslation("picks");
  return (
    <Screen header={<BackHeader title={t("selection.title")} />}>
      <Gate feature="picks">
        <SelectionDetails selectionId={selectionId} />
      </Gate>
    </Screen>
  );
}
