export type PushPermission = "granted" | "denied" | "undetermined";

export interface PushToken {
  token: string;
  platform: "ios" | "android";
}

export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, unknown>;
  /** True when the member tapped it; false when it arrived while the app was open. */
  opened: boolean;
}

export interface Push {
  /** The present state, without asking the member. */
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Null where the device cannot receive pushes. */
  getToken(): Promise<PushToken | null>;
  /** Gives up the token and clears what has been shown, so that the next member sees none of it. */
  release(): Promise<void>;
  /** Returns the way to stop listening. */
  onReceive(listener: (message: PushMessage) => void): () => void;
}
