import { ApiError } from "@brierly/shared/errors";
import { CONSOLE_HEADER, type Staff } from "@brierly/shared/schemas/staff";
import { deleteCookie, getCookie, setCookie } from "hono/cookie";

import type { Storage } from "../dependencies";
import { STAFF_SESSION_MS, staffOfSession } from "../services/staff/sessions";
import type { HttpContext } from "./context";

export const STAFF_COOKIE = "__Host-brierly-staff";

const cookieOptions = { path: "/", secure: true, httpOnly: true, sameSite: "Strict" } as const;

interface StaffCaller {
  staff: Staff;
  callerId: string;
}

export function staffToken(context: HttpContext): string {
  return getCookie(context, STAFF_COOKIE) ?? "";
}

export function setStaffCookie(context: HttpContext, token: string): void {
  setCookie(context, STAFF_COOKIE, token, { ...cookieOptions, maxAge: STAFF_SESSION_MS / 1000 });
}

export function clearStaffCookie(context: HttpContext): void {
  deleteCookie(context, STAFF_COOKIE, cookieOptions);
}

/**
 * Stops cross-site request forgery, also from a sibling domain, which SameSite lets through.
 * Another origin can set our header only after a preflight, which the server never grants.
 */
export function requireOwnPage({ req: request }: HttpContext): void {
  const site = request.header("Sec-Fetch-Site") ?? "same-origin";
  if (site !== "same-origin" || !request.header(CONSOLE_HEADER)) {
    throw new ApiError(
      "forbidden",
      `Changes must come from the console, with the ${CONSOLE_HEADER} header.`,
    );
  }
}

/** Operators may do all that agents may. */
export async function requireAgent(storage: Storage, context: HttpContext): Promise<StaffCaller> {
  const staff = await staffOfSession(storage, staffToken(context));
  if (context.req.method !== "GET") requireOwnPage(context);
  return { staff, callerId: staff.id };
}

export async function requireOperator(
  storage: Storage,
  context: HttpContext,
): Promise<StaffCaller> {
  const caller = await requireAgent(storage, context);
  if (caller.staff.role !== "operator") {
    throw new ApiError("forbidden", "Only an operator may do this.");
  }
  return caller;
}
