import { isSignInReturn } from "../lib/device/return-links";

/** Android also hands a sign-in's return link to the router, which must leave it alone. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return isSignInReturn(path) ? null : path;
}
