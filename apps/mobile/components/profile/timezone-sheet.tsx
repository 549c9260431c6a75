import { foldName } from "@brierly/shared/records/names";
import { formatInZone } from "@brierly/shared/rules/days";
import { isTimezone } from "@brierly/shared/schemas/fields";
import { Icon } from "@brierly/ui/icon";
import { RowContent } from "@brierly/ui/list";
import { Sheet } from "@brierly/ui/sheet";
import { Divider, Stack } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import { Text } from "@brierly/ui/text";
import { TextField } from "@brierly/ui/text-field";
import { FlashList } from "@shopify/flash-list";
import timezones from "@vvo/tzdb/time-zones-names.json";
import Check from "lucide-react-native/icons/check";
import Search from "lucide-react-native/icons/search";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useNow } from "../../lib/clock";
import { deviceTimezone } from "../../lib/i18n/device-settings";

const LIST_HEIGHT = 400;

export function timezoneName(timezone: string): string {
  return timezone.replaceAll("_", " ");
}

function matchingZones(search: string, current: string): string[] {
  const wanted = foldName(search.trim());
  const zones = new Set([current, deviceTimezone(), ...timezones, "UTC"]);
  return [...zones].filter((zone) => foldName(zone).includes(wanted));
}

interface ZoneRowProps {
  zone: string;
  now: Date;
  selected: boolean;
  onPress: () => void;
}

function ZoneRow({ zone, now, selected, onPress }: ZoneRowProps): ReactElement {
  const { t } = useTranslation("profile");
  return (
    <Tappable role="radio" aria-checked={selected} onPress={onPress}>
      <RowContent
        title={timezoneName(zone)}
        subtitle={zone === deviceTimezone() ? t("timezone.device") : undefined}
        color={selected ? "accent" : "text"}
        value={isTimezone(zone) ? formatInZone(now, zone, "HH:mm") : undefined}
        trailing={<Stack width={20}>{selected && <Icon icon={Check} color="accent" />}</Stack>}
      />
      <Divider />
    </Tappable>
  );
}

interface ZoneListProps {
  current: string;
  onChoose: (timezone: string) => void;
}

function ZoneList({ current, onChoose }: ZoneListProps): ReactElement {
  const { t } = useTranslation("profile");
  const [search, setSearch] = useState("");
  const now = useNow();
  return (
    <>
      <Text variant="caption">{t("timezone.effect")}</Text>
      <TextField
        hideLabel
        icon={Search}
        label={t("timezone.search")}
        placeholder={t("timezone.search")}
        autoCorrect={false}
        maxLength={64}
        value={search}
        onChangeText={setSearch}
      />
      <Stack role="radiogroup" aria-label={t("timezone.title")} height={LIST_HEIGHT} flexShrink={1}>
        <FlashList
          key={search}
          data={matchingZones(search, current)}
          keyExtractor={(zone) => zone}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={<Text color="textSoft">{t("timezone.noMatch")}</Text>}
          renderItem={({ item: zone }) => (
            <ZoneRow
              zone={zone}
              now={now}
              selected={zone === current}
              onPress={() => onChoose(zone)}
            />
          )}
        />
      </Stack>
    </>
  );
}

interface TimezoneSheetProps extends ZoneListProps {
  open: boolean;
  onClose: () => void;
}

export function TimezoneSheet({ open, onClose, ...list }: TimezoneSheetProps): ReactElement {
  const { t } = useTranslation("profile");
  return (
    <Sheet open={open} title={t("timezone.title")} scroll={false} onClose={onClose}>
      <ZoneList {...list} />
    </Sheet>
  );
}
