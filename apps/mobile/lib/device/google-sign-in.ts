import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { randomUUID } from "expo-crypto";

import type { Identity } from "../services/sign-in";
import { returnLinks } from "./return-links";

const endpoints = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

/** Google's flow for installed apps: a code, exchanged with PKCE and no secret. */
export async function askGoogle(clientId: string): Promise<Identity | null> {
  const nonce = randomUUID();
  const client = { clientId, redirectUri: returnLinks.google };
  const request = new AuthRequest({
    ...client,
    scopes: ["openid", "email"],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });

  const answer = await request.promptAsync(endpoints);
  if (answer.type === "error" && answer.params.error !== "access_denied") throw answer.error;
  if (answer.type !== "success") return null;

  const { code } = answer.params;
  if (!code || !request.codeVerifier) throw new Error("Google sent no code.");
  const extraParams = { code_verifier: request.codeVerifier };
  const { idToken } = await exchangeCodeAsync({ ...client, code, extraParams }, endpoints);
  if (!idToken) throw new Error("Google sent no identity token.");
  return { identityToken: idToken, nonce };
}
