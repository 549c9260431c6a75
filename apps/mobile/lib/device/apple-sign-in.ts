import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { AuthRequest } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";

import type { Identity } from "../services/sign-in";
import { returnLinks } from "./return-links";

const authorizationEndpoint = "https://appleid.apple.com/auth/authorize";

/** Apple sees only the hash, so a token caught on its way back is no use without the nonce. */
async function createNonce(): Promise<{ nonce: string; hash: string }> {
  const nonce = randomUUID();
  return { nonce, hash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}

function identityOf(nonce: string, token?: string | null, code?: string | null): Identity {
  if (!token) throw new Error("Apple sent no identity token.");
  return { nonce, identityToken: token, authorizationCode: code ?? undefined };
}

function wasCancelled(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

export async function askAppleNatively(): Promise<Identity | null> {
  const { nonce, hash } = await createNonce();
  try {
    const credential = await signInAsync({
      nonce: hash,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    return identityOf(nonce, credential.identityToken, credential.authorizationCode);
  } catch (error) {
    if (wasCancelled(error)) return null;
    throw error;
  }
}

/** Apple posts its answer to our server's `callbackUrl`, which sends the browser on to the app. */
export async function askAppleInBrowser(
  servicesId: string,
  callbackUrl: string,
): Promise<Identity | null> {
  const { nonce, hash } = await createNonce();
  const request = new AuthRequest({
    clientId: servicesId,
    redirectUri: callbackUrl,
    responseType: "code id_token",
    scopes: ["email"],
    usePKCE: false,
    extraParams: { response_mode: "form_post", nonce: hash },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });

  // Apple asks for spaces as %20.
  const visit = await openAuthSessionAsync(url.replaceAll("+", "%20"), returnLinks.apple);
  if (visit.type !== "success") return null;

  const answer = request.parseReturnUrl(visit.url);
  if (answer.type === "success") {
    return identityOf(nonce, answer.params.id_token, answer.params.code);
  }
  if (answer.type === "error" && answer.params.error !== "user_cancelled_authorize") {
    throw answer.error;
  }
  return null;
}
