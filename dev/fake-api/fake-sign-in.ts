import { ApiError } from "@brierly/shared/errors";
import { paidTiers, productIdOf } from "@brierly/shared/products";
import { authRoutes } from "@brierly/shared/routes/auth";
import { meRoutes } from "@brierly/shared/routes/me";
import type { AuthProvider, SignInRequest, User } from "@brierly/shared/schemas/user";

import { identityTokenRoute, testLoginSubject, type Login } from "../test-logins";
import { entitlementOf } from "./fake-membership";
import { fake, type FakeEndpoint } from "./fake-router";
import type { FakeMember, FakeState } from "./fake-state";
import { fixedId } from "./sample-events";

function newMember(state: FakeState, login: Login, request: SignInRequest): FakeMember {
  const number = state.nextNumber();
  const accountToken = fixedId(5, number);
  const tier = paidTiers.find((paid) => testLoginSubject(paid) === login.subject);
  const order = tier && {
    productId: productIdOf(tier, "year"),
    accountToken,
    store: login.provider,
  };
  return {
    unlockedIds: new Set(),
    follows: new Map(),
    alertRules: [],
    tickets: [],
    user: {
      id: fixedId(4, number),
      accountToken,
      authProvider: login.provider,
      email: login.email ?? null,
      createdAt: new Date().toISOString(),
      ...entitlementOf(order && state.ledger.buy(order)),
      timezone: request.timezone ?? "UTC",
      locale: request.locale ?? "en",
    },
  };
}

export function fakeSignIn(state: FakeState): FakeEndpoint[] {
  const loginsByToken = new Map<string, Login>();

  function signIn(provider: AuthProvider, request: SignInRequest): { token: string; user: User } {
    const login = loginsByToken.get(request.identityToken);
    if (login?.provider !== provider) {
      throw new ApiError("unauthenticated", "The identity token was refused.");
    }

    const key = `${provider}:${login.subject}`;
    const member = state.members.get(key) ?? newMember(state, login, request);
    const token = `session-${state.nextNumber()}`;
    state.members.set(key, member);
    state.sessions.set(token, member);
    return { token, user: member.user };
  }

  return [
    fake(identityTokenRoute, ({ body }) => {
      const identityToken = `identity-${state.nextNumber()}`;
      loginsByToken.set(identityToken, body);
      return { identityToken };
    }),
    fake(authRoutes.apple, ({ body }) => signIn("apple", body)),
    fake(authRoutes.google, ({ body }) => signIn("google", body)),
    fake(authRoutes.signOut, ({ token }) => void state.sessions.delete(token)),
    fake(meRoutes.read, ({ member }) => ({ user: member.user })),
    fake(meRoutes.update, ({ member, body }) => ({ user: Object.assign(member.user, body) })),
  ];
}
