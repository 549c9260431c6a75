import { staffRoutes } from "@brierly/shared/routes/staff";

import type { Dependencies } from "../../dependencies";
import { callerAddress } from "../../http/context";
import { endpoint, type Endpoint } from "../../http/endpoint";
import { createPasswordThrottle } from "../../http/password-throttle";
import {
  clearStaffCookie,
  requireOwnPage,
  setStaffCookie,
  staffToken,
} from "../../http/staff-access";
import { closeStaffSession, openStaffSession } from "../../services/staff/sessions";

export function staffSessionEndpoints(dependencies: Dependencies): Endpoint[] {
  const throttle = createPasswordThrottle(dependencies);
  return [
    endpoint(staffRoutes.signIn, async ({ body, context }) => {
      requireOwnPage(context);
      const address = callerAddress(context, dependencies.settings.BEHIND_TLS_PROXY);
      const { staff, token } = await throttle({ username: body.username, address }, () =>
        openStaffSession(dependencies, body),
      );
      setStaffCookie(context, token);
      return { staff };
    }),
    endpoint(staffRoutes.session, async ({ staff }) => ({ staff })),
    endpoint(staffRoutes.signOut, async ({ staff, context }) => {
      await closeStaffSession(dependencies, staff, staffToken(context));
      clearStaffCookie(context);
    }),
  ];
}
