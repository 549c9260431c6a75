import type { Staff } from "@brierly/shared/schemas/staff";
import { TIER_HEADER } from "@brierly/shared/tiers";

import type { Dependencies } from "../dependencies";
import { memberOfSession, signedOut, type Member } from "../services/members/sessions";
import { requireFeedKey } from "../services/sports-data/feed-keys";
import { bearerToken, setHeader, type HttpContext } from "./context";
import { requireAgent, requireOperator } from "./staff-access";

/** What a handler learns of its caller, for each kind of access. */
export interface Callers {
  public: object;
  guest: { member: Member | null };
  member: { member: Member };
  feed: object;
  agent: { staff: Staff };
  operator: { staff: Staff };
}

/** `callerId` names whose rate limit the call counts toward. */
type Guard<Caller> = (
  dependencies: Dependencies,
  context: HttpContext,
) => Promise<Caller & { callerId?: string; member?: Member | null }>;

const requireSession: Guard<Callers["member"]> = async (dependencies, context) => {
  const token = bearerToken(context);
  if (!token) throw signedOut();
  const member = await memberOfSession(dependencies, token);
  setHeader(context, TIER_HEADER, member.tier);
  return { member, callerId: member.id };
};

export const guards: { [Access in keyof Callers]: Guard<Callers[Access]> } = {
  public: async () => ({}),
  guest: async (dependencies, context) =>
    bearerToken(context) ? requireSession(dependencies, context) : { member: null },
  member: requireSession,
  agent: requireAgent,
  operator: requireOperator,
  feed: async (dependencies, context) => {
    const key = await requireFeedKey(dependencies, bearerToken(context));
    return { callerId: key.id };
  },
};
