import type { WatchedEvent } from "@brierly/shared/routes/alerts";
import { alertKinds, type AlertKind } from "@brierly/shared/schemas/alert-rule";
import { CrestPair } from "@brierly/ui/crest";
import { Disclosure } from "@brierly/ui/disclosure";
import { ListRow } from "@brierly/ui/list";
import { Divider } from "@brierly/ui/stack";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { useOnline } from "../../lib/offline/connectivity";
import { eventDay, statusLabel } from "../events/event-status";
import { KindSwitches } from "./kind-switches";

interface EventRuleProps extends WatchedEvent {
  /** Undefined while the event has no rule of its own. */
  ownKinds: readonly AlertKind[] | undefined;
  globalKinds: readonly AlertKind[];
  initiallyOpen: boolean;
  onChange: (kinds: AlertKind[]) => void;
  onReset: () => void;
}

export function EventRule(props: EventRuleProps): ReactElement {
  const { event, covered, ownKinds, globalKinds, initiallyOpen, onChange, onReset } = props;
  const { t } = useTranslation("alerts");
  const { t: tEvents } = useTranslation("events");
  const format = useFormat();
  const online = useOnline();

  const title = tEvents("versus", { home: event.homeName, away: event.awayName });
  const status = statusLabel(event, tEvents, format);
  const day = format.relativeDay(eventDay(event, format));
  const when = event.status === "scheduled" ? `${day}, ${status}` : status;
  const state = ownKinds
    ? t("event.own", { on: ownKinds.length, all: alertKinds.length })
    : t(covered ? "event.inherited" : "event.none");

  return (
    <Disclosure
      title={title}
      subtitle={`${when} · ${state}`}
      leading={<CrestPair home={event.homeName} away={event.awayName} />}
      initiallyOpen={initiallyOpen}
    >
      <KindSwitches
        label={title}
        kinds={ownKinds ?? (covered ? globalKinds : [])}
        onChange={onChange}
      />
      {ownKinds && (
        <>
          <Divider />
          <ListRow
            icon={RotateCcw}
            color="accent"
            chevron={false}
            title={t(covered ? "event.useGlobal" : "event.remove")}
            disabled={!online}
            onPress={onReset}
          />
        </>
      )}
    </Disclosure>
  );
}
