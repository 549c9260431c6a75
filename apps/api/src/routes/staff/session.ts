import { staffRoutes } from "@brierly/shared/routes/staff";

import type { Dependencies } from "../../dependencies";
import { callerAddress, type HttpContext } from "../../http/context";
import { endpoint, type Endpoint } from "../../http/endpoint";
import { createPasswordThrottle } from "../../http/password-throttle";
import {
  clearStaffCookie,
  requireOwnPage,
  setStaffCookie,
  staffToken,
} from "../../http/staff-access";
import {
  changeOwnPassword,
  closeStaffSession,
  openStaffSession,
} from "../../services/staff/sessions";

export function staffSessionEndpoints(dependencies: Dependencies): Endpoint[] {
  const throttle = createPasswordThrottle(dependencies);
  const addressOf = (context: HttpContext): string =>
    callerAddress(context, dependencies.settings.BEHIND_TLS_PROXY);

  return [
    endpoint(staffRoutes.signIn, async ({ body, context }) => {
      requireOwnPage(context);
      const who = { username: body.username, address: addressOf(context) };
      const { staff, token } = await throttle(who, () => openStaffSession(dependencies, body));
      setStaffCookie(context, token);
      return { staff };
    }),
    endpoint(staffRoutes.session, async ({ staff }) => ({ staff })),
    endpoint(staffRoutes.changePassword, ({ staff, body, context }) =>
      throttle({ username: staff.username, address: addressOf(context) }, () =>
        changeOwnPassword(dependencies, staff, staffToken(context), body),
      ),
    ),
    endpoint(staffRoutes.signOut, async ({ staff, context }) => {
      await closeStaffSession(dependencies, staff, staffToken(context));
      clearStaffCookie(context);
    }),
  ];
}
