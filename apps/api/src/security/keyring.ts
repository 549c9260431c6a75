import { createCipheriv, createDecipheriv, createHmac, randomBytes } from "node:crypto";

import type { AuthProvider } from "@brierly/shared/schemas/user";

import { OperatorError } from "../operator-error";
import type { KeySettings } from "../settings/keys";

const CIPHER = "aes-256-gcm";
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Protects personal values at rest. A sealed value is stored in a column named `…_sealed`. */
export interface Keyring {
  readonly currentKeyId: string;
  /** Encrypts with the current key, as `<key id>:<base64 of IV, ciphertext and tag>`. */
  seal(text: string): string;
  open(sealed: string): string;
  /** A keyed hash by which a sealed value can be found. */
  lookupHash(purpose: string, text: string): Buffer;
}

export function createKeyring({ ENCRYPTION_KEYS: keys, LOOKUP_KEY }: KeySettings): Keyring {
  const [currentKey] = keys;
  if (!currentKey) throw new OperatorError("ENCRYPTION_KEYS holds no key.");

  function secretOf(keyId: string | undefined): Buffer {
    const key = keys.find(({ id }) => id === keyId);
    if (key) return key.secret;
    throw new OperatorError(`Put the key "${keyId}" back in ENCRYPTION_KEYS: values still use it.`);
  }

  return {
    currentKeyId: currentKey.id,

    seal(text) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, currentKey.secret, iv);
      const parts = [iv, cipher.update(text, "utf8"), cipher.final(), cipher.getAuthTag()];
      return `${currentKey.id}:${Buffer.concat(parts).toString("base64")}`;
    },

    open(sealed) {
      const [keyId, encoded = ""] = sealed.split(":");
      const bytes = Buffer.from(encoded, "base64");
      const iv = bytes.subarray(0, IV_BYTES);
      const decipher = createDecipheriv(CIPHER, secretOf(keyId), iv, { authTagLength: TAG_BYTES });
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const text = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
      return Buffer.concat([text, decipher.final()]).toString("utf8");
    },

    lookupHash: (purpose, text) =>
      createHmac("sha256", LOOKUP_KEY).update(`${purpose}:${text}`).digest(),
  };
}

export function emailHash(keyring: Keyring, email: string): Buffer {
  return keyring.lookupHash("email", email.trim().toLowerCase());
}

export function subjectHash(keyring: Keyring, provider: AuthProvider, subject: string): Buffer {
  return keyring.lookupHash(`${provider} subject`, subject);
}
