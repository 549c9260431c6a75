import type { Api } from "@brierly/api-client/api";
import { identityTokenRoute } from "@brierly/dev/test-logins";
import type { SignIn } from "@brierly/mobile/lib/services/sign-in";

type Answer = (subject: string | null) => void;

export interface StandInSignIn extends SignIn {
  /** True while a sign-in waits for a test login to be chosen. */
  isAsking: () => boolean;
  subscribe: (listener: () => void) => () => void;
  /** Null cancels. */
  answer: Answer;
}

export function createStandInSignIn(api: Api): StandInSignIn {
  const listeners = new Set<() => void>();
  let waiting: Answer | null = null;

  function setWaiting(answer: Answer | null): void {
    waiting = answer;
    for (const listener of listeners) listener();
  }

  return {
    isAsking: () => waiting !== null,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    answer(subject) {
      waiting?.(subject);
      setWaiting(null);
    },

    async identify(provider) {
      const subject = await new Promise<string | null>(setWaiting);
      if (subject === null) return null;
      return api.call(identityTokenRoute, {
        body: { provider, subject, email: `${subject}@example.com` },
      });
    },
  };
}
