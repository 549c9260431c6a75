import { ApiError } from "@brierly/shared/errors";
import { subjectKinds, type Subject, type SubjectKind } from "@brierly/shared/schemas/subject";
import type { Tier } from "@brierly/shared/tiers";

import type { Database } from "../../database/schema";
import { findSubjects } from "../../repositories/subjects";
import type { Member } from "../members/sessions";

export const participantKinds = ["team", "player"] as const;

export async function requireSubject(
  db: Database,
  id: string,
  kinds: readonly SubjectKind[] = subjectKinds,
): Promise<Subject> {
  const [subject] = await findSubjects(db, [id]);
  if (subject && kinds.includes(subject.kind)) return subject;
  throw new ApiError("not_found", `There is no such ${kinds.join(" or ")}.`);
}

/** A guest sees the pages as a Free member does. */
export function viewerTier(member: Member | null): Tier {
  return member?.tier ?? "free";
}
