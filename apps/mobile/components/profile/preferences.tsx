import { useApiMutation } from "@brierly/api-client/hooks";
import { languageOf } from "@brierly/shared/languages";
import { meRoutes } from "@brierly/shared/routes/me";
import type { Preferences as ChosenPreferences, User } from "@brierly/shared/schemas/user";
import { featureTiers, hasFeature } from "@brierly/shared/tiers";
import { Badge } from "@brierly/ui/badge";
import { SectionLabel } from "@brierly/ui/card";
import { ListGroup, ListRow } from "@brierly/ui/list";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import Languages from "lucide-react-native/icons/languages";
import Lock from "lucide-react-native/icons/lock";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useShowError } from "../../lib/errors";
import { useOnline } from "../../lib/offline/connectivity";
import { useSessionActions } from "../../lib/session/session-provider";
import { languageName, LanguageSheet } from "./language-sheet";
import { NotificationsRow } from "./notifications-row";
import { timezoneName, TimezoneSheet } from "./timezone-sheet";

interface EditablePreferences extends Required<ChosenPreferences> {
  save: (change: ChosenPreferences) => void;
}

/** A choice shows while it is being saved, and goes back if saving fails. */
function usePreferences({ locale, timezone }: User): EditablePreferences {
  const session = useSessionActions();
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useApiMutation(meRoutes.update, {
    refreshes: [],
    onError: useShowError(),
    onSuccess({ user }) {
      session.setUser(user);
      void queryClient.invalidateQueries();
    },
  });
  return { locale, timezone, ...(isPending && variables.body), save: (body) => mutate({ body }) };
}

function AlertsRow({ tier }: Pick<User, "tier">): ReactElement {
  const { t } = useTranslation(["profile", "common"]);
  const lock = (
    <Badge tone="warning" icon={Lock} label={t(`common:tiers.${featureTiers.alerts}`)} />
  );
  return (
    <ListRow
      icon={SlidersHorizontal}
      title={t("alerts")}
      trailing={!hasFeature(tier, "alerts") && lock}
      onPress={() => router.push("/alerts")}
    />
  );
}

export function Preferences({ user }: { user: User }): ReactElement {
  const { t } = useTranslation("profile");
  const online = useOnline();
  const { locale, timezone, save } = usePreferences(user);
  const [picker, setPicker] = useState<"language" | "timezone" | null>(null);
  const language = languageOf(locale);
  const closePicker = (): void => setPicker(null);

  function choose(change: ChosenPreferences): void {
    closePicker();
    save(change);
  }

  return (
    <>
      <SectionLabel label={t("sections.preferences")} />
      <ListGroup>
        <NotificationsRow />
        <AlertsRow tier={user.tier} />
        <ListRow
          icon={Languages}
          title={t("language")}
          value={languageName(language)}
          disabled={!online}
          onPress={() => setPicker("language")}
        />
        <ListRow
          icon={Globe}
          title={t("timezone.title")}
          value={timezoneName(timezone)}
          disabled={!online}
          onPress={() => setPicker("timezone")}
        />
      </ListGroup>
      <LanguageSheet
        open={picker === "language"}
        current={language}
        onChoose={(chosen) => choose({ locale: chosen })}
        onClose={closePicker}
      />
      <TimezoneSheet
        open={picker === "timezone"}
        current={timezone}
        onChoose={(chosen) => choose({ timezone: chosen })}
        onClose={closePicker}
      />
    </>
  );
}
