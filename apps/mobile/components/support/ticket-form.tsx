import { useApiMutation } from "@brierly/api-client/hooks";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { newTicketSchema } from "@brierly/shared/schemas/ticket";
import { showToast } from "@brierly/ui/toast";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useShowError } from "../../lib/errors";
import { SendButton } from "./send-button";
import { TicketField } from "./ticket-field";
import { useKeptForm } from "./use-kept-form";

export function TicketForm(): ReactElement {
  const { t } = useTranslation("support");
  const { form, clear } = useKeptForm("new", zodResolver(newTicketSchema), {
    subject: "",
    message: "",
  });
  const create = useApiMutation(ticketRoutes.create, {
    onError: useShowError(),
    onSuccess({ ticket }) {
      clear();
      Keyboard.dismiss();
      showToast(t("form.sent", { number: ticket.number }), "success");
    },
  });
  const field = { control: form.control, readOnly: create.isPending };

  return (
    <>
      <TicketField
        {...field}
        name="subject"
        label={t("form.subject")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("message")}
      />
      <TicketField {...field} name="message" label={t("form.message")} />
      <SendButton
        label={t("form.send")}
        busy={create.isPending}
        onPress={form.handleSubmit((body) => create.mutate({ body }))}
      />
    </>
  );
}
