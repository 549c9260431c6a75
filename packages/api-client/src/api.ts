import type { Route, RouteAnswer, RouteInput } from "@brierly/shared/route";

export interface CallOptions {
  /** The session token, sent as a bearer header. */
  token?: string | null;
  signal?: AbortSignal;
  /** Hears which tier the server took the member to have. */
  onTier?: (tier: string) => void;
}

/** The backend, as the app sees it. A refusal is thrown as an `ApiError`. */
export interface Api {
  readonly baseUrl: string;
  call<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: CallOptions,
  ): Promise<RouteAnswer<R>>;
  /** The server's time, going by its latest answer; the device's until there is one. */
  now(): Date;
  /** Sets how far the server's clock is ahead of the device's, until its next answer. */
  assumeClockLead(leadMs: number): void;
}

/** No answer came from our server: the network is down, or the call took too long. */
export class UnreachableError extends Error {
  override readonly name = "UnreachableError";
}
