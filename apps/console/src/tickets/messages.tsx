import type { SignedReply, StaffThread } from "@brierly/shared/routes/staff-tickets";
import { PRIORITY_REPLY_HOURS, runningDeadline } from "@brierly/shared/rules/tickets";
import { TriangleAlert, UserRound } from "lucide-react";
import type { ReactElement } from "react";

import { formatNear } from "../lib/time";
import { Crest } from "../parts/crest";

function revealLatest(message: HTMLElement | null): void {
  const list = message?.parentElement;
  list?.scrollTo({ top: list.scrollHeight });
}

function Message({ reply, now }: { reply: SignedReply; now: Date }): ReactElement {
  const { author, staffName, message, createdAt } = reply;
  return (
    <li ref={revealLatest} className="message" data-author={author}>
      {staffName ? (
        <Crest name={staffName} />
      ) : (
        <span className="crest">
          <UserRound size={16} />
        </span>
      )}
      <div>
        <p className="caption">
          <strong>{staffName ?? "Member"}</strong> · {formatNear(createdAt, now)}
        </p>
        <p className="bubble" dir="auto">
          {message}
        </p>
      </div>
    </li>
  );
}

export function Messages({ ticket, now }: { ticket: StaffThread; now: Date }): ReactElement {
  const opening: SignedReply = { ...ticket, author: "member", staffName: null };
  const deadline = runningDeadline(ticket);
  return (
    <ol className="messages" aria-label="Messages">
      {[opening, ...ticket.replies].map((reply) => (
        <Message key={reply.id} reply={reply} now={now} />
      ))}
      {deadline && new Date(deadline) < now && (
        <li className="deadline caption danger">
          <TriangleAlert size={14} /> {PRIORITY_REPLY_HOURS}-hour deadline passed:{" "}
          {formatNear(deadline, now)}
        </li>
      )}
    </ol>
  );
}
