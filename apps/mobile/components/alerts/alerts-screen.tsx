import { useAlertRules } from "@brierly/api-client/alerts";
import type { WatchedEvent } from "@brierly/shared/routes/alerts";
import type { AlertRule } from "@brierly/shared/schemas/alert-rule";
import { Footnote } from "@brierly/ui/banner";
import { SectionLabel } from "@brierly/ui/card";
import { ListGroup, ListRow } from "@brierly/ui/list";
import { Screen } from "@brierly/ui/screen";
import Bookmark from "lucide-react-native/icons/bookmark";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useShowError } from "../../lib/errors";
import { usePushPermission } from "../../lib/push-permission";
import { BackHeader } from "../shell/back-header";
import { Gate } from "../shell/gate";
import { OfflineNote } from "../shell/offline-notes";
import { QueryState } from "../shell/query-state";
import { EventRule } from "./event-rule";
import { KindSwitches } from "./kind-switches";
import { PermissionBanner } from "./permission-banner";
import { QuietHours } from "./quiet-hours";
import { findRule, ruleOrBlank, withChange, withoutRule } from "./rule-edits";

interface AlertsProps {
  /** The event whose "Alert me" was pressed. */
  eventId?: string;
}

interface RuleEditorProps extends AlertsProps {
  events: WatchedEvent[];
  rules: AlertRule[];
  save: (rules: AlertRule[]) => void;
}

function RuleEditor({ eventId, events, rules, save }: RuleEditorProps): ReactElement {
  const { t } = useTranslation("alerts");
  const { permission, requestPermission } = usePushPermission();
  const globalRule = ruleOrBlank(rules, null);
  const asked = events.find(({ event }) => event.id === eventId);
  const others = events.filter((watched) => watched !== asked);

  function change(ruleEventId: string | null, fields: Partial<AlertRule>): void {
    save(withChange(rules, ruleEventId, fields));
    if (permission === "undetermined" && fields.kinds?.length) void requestPermission();
  }

  function eventRule({ event, covered }: WatchedEvent): ReactElement {
    return (
      <EventRule
        key={event.id}
        event={event}
        covered={covered}
        ownKinds={findRule(rules, event.id)?.kinds}
        globalKinds={globalRule.kinds}
        initiallyOpen={event.id === eventId}
        onChange={(kinds) => change(event.id, { kinds })}
        onReset={() => save(withoutRule(rules, event.id))}
      />
    );
  }

  return (
    <>
      <PermissionBanner />
      {asked && <SectionLabel label={t("sections.thisEvent")} />}
      {asked && <ListGroup>{eventRule(asked)}</ListGroup>}

      <SectionLabel label={t("sections.global")} />
      <ListGroup>
        <KindSwitches
          explained
          label={t("sections.global")}
          kinds={globalRule.kinds}
          onChange={(kinds) => change(null, { kinds })}
        />
      </ListGroup>

      {(others.length > 0 || !asked) && (
        <>
          <SectionLabel label={t("sections.perEvent")} />
          <ListGroup>
            {others.map(eventRule)}
            {others.length === 0 && (
              <ListRow
                icon={Bookmark}
                title={t("noEvents.title")}
                subtitle={t("noEvents.message")}
              />
            )}
          </ListGroup>
        </>
      )}

      <QuietHours hours={globalRule} onChange={(hours) => change(null, hours)} />
      <OfflineNote />
      <Footnote>{t("footnote")}</Footnote>
    </>
  );
}

function AlertSettings({ eventId }: AlertsProps): ReactElement {
  const { query, rules, save } = useAlertRules(eventId, useShowError());
  return (
    <QueryState query={query}>
      {({ events }) => <RuleEditor eventId={eventId} events={events} rules={rules} save={save} />}
    </QueryState>
  );
}

export function AlertsScreen({ eventId }: AlertsProps): ReactElement {
  const { t } = useTranslation("alerts");
  return (
    <Screen header={<BackHeader title={t("title")} />}>
      <Gate feature="alerts">
        <AlertSettings eventId={eventId} />
      </Gate>
    </Screen>
  );
}
