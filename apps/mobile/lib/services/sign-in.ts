import type { AuthProvider, SignInRequest } from "@brierly/shared/schemas/user";

export type Identity = Pick<SignInRequest, "identityToken" | "nonce" | "authorizationCode">;

export interface SignIn {
  /** Asks the provider who the member is. Null when they cancel; a failure is thrown. */
  identify(provider: AuthProvider): Promise<Identity | null>;
}
