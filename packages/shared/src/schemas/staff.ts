import { z } from "zod";

import { idField, instantField, textField } from "./fields";

export const staffRoles = ["agent", "operator"] as const;
export type StaffRole = (typeof staffRoles)[number];

/** Sent with every change. No page of another site can make a browser send it. */
export const CONSOLE_HEADER = "X-Brierly-Console";

export const passwordLength = { min: 12, max: 200 } as const;

export const credentialsSchema = z.object({
  username: textField(64).toLowerCase(),
  password: z.string().min(1, "must not be empty").max(passwordLength.max, "is too long"),
});

export const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  newPassword: z
    .string()
    .min(passwordLength.min, `must have at least ${passwordLength.min} characters`)
    .max(passwordLength.max, "is too long"),
});

export const staffSchema = z.object({
  id: idField,
  username: z.string(),
  name: z.string(),
  role: z.enum(staffRoles),
});

export const auditActions = [
  "staff.add",
  "staff.disable",
  "staff.enable",
  "staff.role",
  "staff.password",
  "session.open",
  "session.close",
  "ticket.read",
  "ticket.search",
  "ticket.reply",
  "ticket.close",
  "ticket.reopen",
  "file.upload",
  "file.check",
  "file.start",
  "file.import",
  "file.discard",
  "team.merge",
  "event.add",
  "event.edit",
  "injury.report",
  "competition.edit",
  "competition.deduct",
  "job.retry",
] as const;

export const auditEntrySchema = z.object({
  id: z.int(),
  staffName: z.string().nullable().describe("Null for the command line."),
  action: z.enum(auditActions),
  detail: z.string(),
  createdAt: instantField,
});

export type Credentials = z.infer<typeof credentialsSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type Staff = z.infer<typeof staffSchema>;
export type AuditAction = (typeof auditActions)[number];
export type AuditEntry = z.infer<typeof auditEntrySchema>;
