import { hash } from "node:crypto";

import { createIdentityProviders } from "@brierly/dev/stand-ins/identity-providers";
import { authRoutes } from "@brierly/shared/routes/auth";
import { meRoutes } from "@brierly/shared/routes/me";
import { authProviders, userSchema } from "@brierly/shared/schemas/user";
import { decodeJwt, SignJWT, UnsecuredJWT } from "jose";
import { describe, expect, it, onTestFinished } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { startTestServer } from "../support/test-server";

const server = await serverForFile();
const refused = { code: "unauthenticated" };

describe.each(authProviders)("signing in with %s", (provider) => {
  const login = { provider, subject: "001.someone", email: "robin@example.com" };
  const issue = (claims = {}) => server.standIns.identity.issueToken(login, claims);
  const signIn = (identityToken: string, nonce?: string) =>
    server.guest.call(authRoutes[provider], { body: { identityToken, nonce } });

  it("makes a Free member, and finds them again", async () => {
    const first = await signIn(await issue());
    const second = await signIn(await issue({ email: undefined }));

    expect(userSchema.parse(first.user)).toMatchObject({ tier: "free", authProvider: provider });
    expect(second.user).toMatchObject({ id: first.user.id, email: login.email });
    expect(second.token).not.toBe(first.token);
  });

  it.each([
    ["has expired", { exp: 1_000_000_000 }],
    ["never expires", { exp: undefined }],
    ["is for another app", { aud: "com.example.other" }],
    ["has another issuer", { iss: "https://example.com" }],
    ["names no subject", { sub: undefined }],
  ])("refuses a token that %s", async (_fault, claims) => {
    await expect(signIn(await issue(claims))).rejects.toMatchObject(refused);
  });

  it("refuses a token that the provider did not sign", async () => {
    const claims = decodeJwt(await issue());
    const impostor = await createIdentityProviders({
      clock: server.clock,
      apiUrl: () => server.url,
    });
    const sharedSecret = await new SignJWT(claims)
      .setProtectedHeader({ alg: "HS256" })
      .sign(new Uint8Array(32));
    const forgeries = [
      await impostor.issueToken(login),
      new UnsecuredJWT(claims).encode(),
      sharedSecret,
      "a.b.c",
    ];

    for (const token of forgeries) await expect(signIn(token)).rejects.toMatchObject(refused);
  });

  it("checks the nonce when the token has one", async () => {
    const token = await issue({ nonce: hash("sha256", "once") });

    await expect(signIn(token)).rejects.toMatchObject(refused);
    await expect(signIn(token, "twice")).rejects.toMatchObject(refused);
    await expect(signIn(token, "once")).resolves.toHaveProperty("token");
  });
});

it("tells members apart by provider and subject, never by email", async () => {
  const email = "shared@example.com";
  const apple = await server.signIn({ provider: "apple", subject: "same", email });
  const google = await server.signIn({ provider: "google", subject: "same", email });

  expect(apple.id).not.toBe(google.id);
});

it("ends only the session that signs out", async () => {
  const phone = await server.signIn({ subject: "two-devices" });
  const tablet = await server.signIn({ subject: "two-devices" });
  await phone.call(authRoutes.signOut);

  await expect(phone.call(meRoutes.read)).rejects.toMatchObject(refused);
  await expect(tablet.call(meRoutes.read)).resolves.toHaveProperty("user.id", phone.id);
});

it("keeps a session that is used, and ends one left for a year", async () => {
  const regular = await server.signIn();
  const absent = await server.signIn();
  server.clock.set(new Date("2027-12-01T00:00:00Z"));
  await regular.call(meRoutes.read);
  server.clock.set(new Date("2028-04-01T00:00:00Z"));

  await expect(regular.call(meRoutes.read)).resolves.toHaveProperty("user.id", regular.id);
  await expect(absent.call(meRoutes.read)).rejects.toMatchObject(refused);
});

it("passes Apple's web answer on to the app, and nothing else", async () => {
  const body = new URLSearchParams({ id_token: "a.b.c", code: "x&y", state: "s", user: "{}" });
  const response = await fetch(`${server.url}/auth/apple/callback`, {
    method: "POST",
    body,
    redirect: "manual",
  });

  expect(response.headers.get("Location")).toBe(
    "brierly://auth/apple?id_token=a.b.c&code=x%26y&state=s",
  );
});

it("answers 503, not 401, when the provider's keys cannot be fetched", async () => {
  const cutOff = await startTestServer({
    settings: { GOOGLE_KEYS_URL: `${server.url}/no-keys-here` },
  });
  onTestFinished(() => cutOff.stop());

  await expect(cutOff.signIn({ provider: "google" })).rejects.toMatchObject({
    code: "upstream_unavailable",
  });
});
