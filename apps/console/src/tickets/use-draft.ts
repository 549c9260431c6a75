import { useApiQuery } from "@brierly/api-client/hooks";
import { staffRoutes } from "@brierly/shared/routes/staff";
import type { StaffThread } from "@brierly/shared/routes/staff-tickets";
import { useState } from "react";

interface Draft {
  message: string;
  /** How long the thread was when the agent began to write. */
  seenReplies: number;
}

interface DraftHandle extends Draft {
  write(message: string): void;
  /** The agent has now read the whole thread. */
  catchUp(): void;
}

function storedDraft(key: string): Draft | null {
  return JSON.parse(sessionStorage.getItem(key) ?? "null");
}

/** A reply in the making. It outlasts a look at another ticket, a reload and an expired session. */
export function useDraft({ id, replies }: StaffThread): DraftHandle {
  const session = useApiQuery(staffRoutes.session, {}, { staleTime: Infinity });
  const key = `draft:${session.data?.staff.id}:${id}`;
  const [draft, setDraft] = useState(() => storedDraft(key));
  const { message, seenReplies } = draft ?? { message: "", seenReplies: replies.length };

  function save(next: Draft | null): void {
    sessionStorage.setItem(key, JSON.stringify(next));
    setDraft(next);
  }

  return {
    message,
    seenReplies,
    write: (text) => save(text === "" ? null : { message: text, seenReplies }),
    catchUp: () => save({ message, seenReplies: replies.length }),
  };
}
