import { Banner } from "@brierly/ui/banner";
import { IconTile } from "@brierly/ui/icon";
import { Screen } from "@brierly/ui/screen";
import { Stack } from "@brierly/ui/stack";
import { Heading, Text } from "@brierly/ui/text";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "../shell/back-header";
import { Gate } from "../shell/gate";
import { DeletionForm } from "./deletion-form";
import { DeletionSummary } from "./deletion-summary";
import { ManageSubscriptionButton } from "./manage-subscription-button";

function Deletion({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation("profile");
  return (
    <>
      <Stack alignItems="center" gap="sm">
        <IconTile round icon={Trash} tone="danger" size={64} />
        <Heading variant="heading" textAlign="center" marginTop="xs">
          {t("deletion.heading")}
        </Heading>
        <Text color="textSoft" textAlign="center" maxWidth={400}>
          {t("deletion.message")}
        </Text>
      </Stack>
      <DeletionSummary />
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t("deletion.subscription.title")}
        message={t("deletion.subscription.message")}
      >
        <ManageSubscriptionButton variant="link" tone="warning" />
      </Banner>
      <DeletionForm memberId={memberId} />
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation("profile");
  return (
    <Screen header={<BackHeader title={t("deletion.title")} />}>
      <Gate>{(user) => <Deletion memberId={user.id} />}</Gate>
    </Screen>
  );
}
