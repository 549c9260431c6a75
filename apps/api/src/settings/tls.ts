import { readFileSync } from "node:fs";
import { createSecureContext } from "node:tls";

import type { ListenOptions } from "../http/listen";
import { OperatorError } from "../operator-error";
import type { Settings } from "../settings";

/** Production speaks plain HTTP only to a proxy that ends TLS for it. */
export function requireTls(settings: Settings): ListenOptions["tls"] {
  const { TLS_CERT_FILE, TLS_KEY_FILE, BEHIND_TLS_PROXY } = settings;
  if (BEHIND_TLS_PROXY && !TLS_CERT_FILE && !TLS_KEY_FILE) return undefined;
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    throw new OperatorError(
      "Set TLS_CERT_FILE and TLS_KEY_FILE, or BEHIND_TLS_PROXY=true if a proxy in front ends TLS.",
    );
  }

  try {
    const tls = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(tls);
    return tls;
  } catch (cause) {
    throw new OperatorError(
      `TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key (${String(cause)}).`,
    );
  }
}
