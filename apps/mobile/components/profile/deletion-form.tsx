import { useApiMutation, type ApiMutation } from "@brierly/api-client/hooks";
import { accountRoutes } from "@brierly/shared/routes/account";
import { Button } from "@brierly/ui/button";
import { Icon } from "@brierly/ui/icon";
import { useLayout } from "@brierly/ui/layout";
import { Stack } from "@brierly/ui/stack";
import { TextField } from "@brierly/ui/text-field";
import { showToast } from "@brierly/ui/toast";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useShowError } from "../../lib/errors";
import { goBack } from "../../lib/navigation";
import { useOnline } from "../../lib/offline/connectivity";
import { dropPaidReceipt } from "../../lib/purchases/paid-receipt";
import { useSessionActions } from "../../lib/session/session-provider";
import { OfflineNote } from "../shell/offline-notes";

const CONFIRMATION_WORD = "DELETE";

function useDeleteAccount(memberId: string): ApiMutation<typeof accountRoutes.delete> {
  const { t } = useTranslation("profile");
  const session = useSessionActions();
  return useApiMutation(accountRoutes.delete, {
    onError: useShowError(),
    async onSuccess() {
      showToast(t("deletion.done"), "success");
      await Promise.all([session.forget(), dropPaidReceipt(memberId)]);
    },
  });
}

export function DeletionForm({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation("profile");
  const { isTablet } = useLayout();
  const online = useOnline();
  const deletion = useDeleteAccount(memberId);
  const [typed, setTyped] = useState("");
  const isConfirmed = typed.trim() === CONFIRMATION_WORD;
  const isMistyped = !CONFIRMATION_WORD.startsWith(typed.trim());

  return (
    <>
      <TextField
        label={t("deletion.typeToConfirm", { word: CONFIRMATION_WORD })}
        error={isMistyped ? t("deletion.mistyped", { word: CONFIRMATION_WORD }) : undefined}
        focusColor="danger"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={typed}
        onChangeText={setTyped}
        trailing={<Stack paddingRight="md">{isConfirmed && <Icon icon={Check} />}</Stack>}
      />
      <Stack flexGrow={isTablet ? 0 : 1} justifyContent="flex-end" gap="sm" paddingTop="sm">
        <OfflineNote />
        <Button
          tone="danger"
          label={t("deletion.confirm")}
          busy={deletion.isPending}
          disabled={!isConfirmed || !online}
          onPress={() => deletion.mutate({})}
        />
        <Button
          variant="secondary"
          label={t("deletion.keep")}
          disabled={deletion.isPending}
          onPress={goBack}
        />
      </Stack>
    </>
  );
}
