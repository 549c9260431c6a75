import { useApiMutation } from "@brierly/api-client/hooks";
import { answerKey } from "@brierly/api-client/keys";
import {
  staffTicketRoutes,
  type SignedReply,
  type StaffThread,
} from "@brierly/shared/routes/staff-tickets";
import { countCharacters } from "@brierly/shared/schemas/fields";
import { newReplySchema, ticketLimits } from "@brierly/shared/schemas/ticket";
import { zodResolver } from "@hookform/resolvers/zod";
import { useQueryClient } from "@tanstack/react-query";
import { Check, Send } from "lucide-react";
import type { ChangeEvent, ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button } from "../parts/button";
import { Field } from "../parts/fields";
import { Failure, Notice } from "../parts/notice";
import { useDraft } from "./use-draft";

interface MeanwhileProps {
  reply: SignedReply;
  wasRefused: boolean;
  onRead(): void;
}

function Meanwhile({ reply, wasRefused, onRead }: MeanwhileProps): ReactElement {
  return (
    <Notice
      tone={wasRefused ? "danger" : "warning"}
      action={<Button onClick={onRead}>I have read it</Button>}
    >
      <strong>{reply.staffName ?? "The member"} replied while you were writing.</strong>
      {wasRefused && " Nothing was sent, and your draft is kept."}
      <blockquote>{reply.message}</blockquote>
    </Notice>
  );
}

export function ReplyForm({ ticket }: { ticket: StaffThread }): ReactElement {
  const params = { id: ticket.id };
  const queryClient = useQueryClient();
  const draft = useDraft(ticket);
  const { seenReplies } = draft;
  const form = useForm({
    resolver: zodResolver(newReplySchema),
    defaultValues: { message: draft.message },
  });

  const close = useApiMutation(staffTicketRoutes.close);
  const send = useApiMutation(staffTicketRoutes.reply, {
    onSuccess(thread) {
      queryClient.setQueryData(answerKey(staffTicketRoutes.read, { params }), thread);
      draft.write("");
      form.reset({ message: "" });
    },
  });

  function markRead(): void {
    draft.catchUp();
    send.reset();
    close.reset();
  }

  const error = send.error ?? close.error;
  const unread = send.isPending ? undefined : ticket.replies.slice(seenReplies).at(-1);
  const counter = (
    <span className="caption">
      {countCharacters(draft.message)} / {ticketLimits.message}
    </span>
  );
  const textarea = form.register("message", {
    onChange: (event: ChangeEvent<HTMLTextAreaElement>) => draft.write(event.target.value),
  });

  return (
    <form
      className="stack"
      onSubmit={form.handleSubmit(({ message }) =>
        send.mutate({ params, body: { message, seenReplies } }),
      )}
    >
      {unread ? (
        <Meanwhile reply={unread} wasRefused={error !== null} onRead={markRead} />
      ) : (
        <Failure error={error} />
      )}
      <Field label="Reply" aside={counter} error={form.formState.errors.message}>
        {(control) => <textarea rows={4} readOnly={send.isPending} {...control} {...textarea} />}
      </Field>
      <div className="actions">
        <p className="caption">Sending marks the ticket as answered</p>
        <Button
          icon={Check}
          busy={close.isPending}
          onClick={() => close.mutate({ params, body: { seenReplies } })}
        >
          Close ticket
        </Button>
        <Button type="submit" variant="solid" icon={Send} busy={send.isPending}>
          Send reply
        </Button>
      </div>
    </form>
  );
}
