import { createPrivateKey, X509Certificate } from "node:crypto";

import { z } from "zod";

import { OperatorError } from "../operator-error";

function pemSetting<Value>(what: string, read: (pem: string) => Value): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      // Google's key file and many secret stores write a line break as \n.
      return read(text.replaceAll("\\n", "\n"));
    } catch {
      context.addIssue(`must be ${what} in PEM form`);
      return z.NEVER;
    }
  });
}

export const privateKeySetting = pemSetting("a private key", createPrivateKey);
export const certificateSetting = pemSetting("a certificate", (pem) => new X509Certificate(pem));

export type WithSettings<Settings, Name extends keyof Settings> = Settings &
  Required<Pick<Settings, Name>>;

/** Settings that are of use only together: all of them, or null when none is set. */
export function allOrNone<Settings, Name extends keyof Settings & string>(
  settings: Settings,
  names: readonly Name[],
): WithSettings<Settings, Name> | null {
  const missing = names.filter((name) => settings[name] === undefined);
  if (missing.length === 0) return settings as WithSettings<Settings, Name>;
  if (missing.length === names.length) return null;
  throw new OperatorError(`Set ${missing.join(" and ")} too (.env.example explains each).`);
}
