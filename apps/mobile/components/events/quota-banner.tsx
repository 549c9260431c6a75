import { Banner } from "@brierly/ui/banner";
import { Button } from "@brierly/ui/button";
import { Row, Stack } from "@brierly/ui/stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { openPaywall } from "../../lib/navigation";

interface Allowance {
  limit: number;
  remaining: number;
}

const MOST_WIDE_PIPS = 5;

function QuotaPips({ limit, remaining }: Allowance): ReactElement {
  return (
    <Row aria-hidden gap="xs" paddingVertical="xs">
      {Array.from({ length: limit }, (_, index) => (
        <Stack
          key={index}
          width={limit > MOST_WIDE_PIPS ? 8 : 20}
          height={8}
          borderRadius="pill"
          borderWidth={1}
          borderColor={index < remaining ? "accent" : "draw"}
          backgroundColor={index < remaining ? "accent" : "transparent"}
        />
      ))}
    </Row>
  );
}

export function QuotaBanner({
  limit,
  remaining,
  resetsAt,
}: Allowance & { resetsAt: string }): ReactElement {
  const { t } = useTranslation(["events", "common"]);
  const format = useFormat();
  const isUsedUp = remaining === 0;
  return (
    <Banner
      tone={isUsedUp ? "warning" : "accent"}
      title={t("quota.left", { count: remaining, limit })}
      besideTitle={<QuotaPips limit={limit} remaining={remaining} />}
      message={t("quota.resets", { day: format.date(resetsAt, "weekday") })}
      action={
        <Button
          compact
          variant="link"
          tone="warning"
          label={t("common:actions.upgrade")}
          onPress={() => openPaywall(isUsedUp ? "quota" : undefined)}
        />
      }
    />
  );
}
