import type { AuditAction, StaffRole } from "@brierly/shared/schemas/staff";
import type { TicketStatus } from "@brierly/shared/schemas/ticket";
import type { ImportChoices, UploadedFile } from "@brierly/shared/schemas/upload";
import type { Generated, GeneratedAlways } from "kysely";

export interface SupportTables {
  staff: {
    id: Generated<string>;
    username: string;
    name: string;
    role: StaffRole;
    passwordHash: string;
    createdAt: Date;
    disabledAt: Date | null;
  };
  staffSessions: { tokenHash: Buffer; staffId: string; expiresAt: Date };
  auditEntries: {
    id: GeneratedAlways<number>;
    /** Null for the command line. */
    staffId: string | null;
    action: AuditAction;
    subjectId: string;
    /** Outlives a member's deletion, so it never holds anything personal. */
    detail: string;
    createdAt: Date;
  };
  tickets: {
    id: Generated<string>;
    number: GeneratedAlways<number>;
    memberId: string;
    subjectSealed: string;
    messageSealed: string;
    status: TicketStatus;
    statusSince: Date;
    createdAt: Date;
    /** Set on priority tickets alone. */
    dueBy: Date | null;
    answeredAt: Date | null;
    /** With `laneTime`, the order of the queue. */
    lane: GeneratedAlways<number>;
    laneTime: GeneratedAlways<Date>;
  };
  ticketReplies: {
    id: Generated<string>;
    ticketId: string;
    position: GeneratedAlways<number>;
    /** Null when the member wrote it. */
    staffId: string | null;
    messageSealed: string;
    createdAt: Date;
  };
  /** One row, kept by triggers. */
  ticketCounts: Record<TicketStatus, number>;
  uploads: Pick<UploadedFile, "name" | "status" | "preview" | "report"> & {
    id: Generated<string>;
    staffId: string;
    size: Generated<number>;
    progress: Generated<number>;
    choices: Generated<ImportChoices>;
    createdAt: Date;
  };
  /** `start` is the part's offset in its file. */
  uploadParts: { uploadId: string; start: number; bytes: Buffer };
}
