/** The three ways in which sports data arrives. */
export type Channel = "file" | "feed" | "staff";

/** Every feed key writes as this source, so that a new key keeps the provider's ids. */
export const FEED_SOURCE = "feed";

/** The console's source. Its ids and refs are our own. */
export const STAFF_SOURCE = "staff";
