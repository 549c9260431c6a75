export { CrashScreen as ErrorBoundary } from "../components/shell/crash-screen";
export { RootLayout as default } from "../components/shell/root-layout";

/** A screen opened by a link has the tabs under it, to go back to. */
export const unstable_settings = { anchor: "(tabs)" };
