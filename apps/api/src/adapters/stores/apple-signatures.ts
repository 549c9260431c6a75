import "reflect-metadata";
import { X509Certificate, type KeyObject } from "node:crypto";

import { X509Certificate as ParsedCertificate } from "@peculiar/x509";
import { jwtVerify } from "jose";
import { LRUCache } from "lru-cache";

/** Apple issues many certificates under one root. These extensions mark the App Store's own. */
export const RECEIPT_SIGNING_EXTENSION = "1.2.840.113635.100.6.11.1";
export const INTERMEDIATE_EXTENSION = "1.2.840.113635.100.6.2.1";

const CHAIN_LENGTH = 3;
const CHAINS_REMEMBERED = 8;

interface Chain {
  leaf: X509Certificate;
  intermediate: X509Certificate;
}

/** Returns the payload of a JWS that the App Store signed, and throws on any other. */
export type SignatureCheck = (signed: string, now: Date) => Promise<unknown>;

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, extensionId: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(extensionId) !== null;
}

function isInDate(certificate: X509Certificate, now: Date): boolean {
  return new Date(certificate.validFrom) <= now && now <= new Date(certificate.validTo);
}

/** The root that a message carries proves nothing, so only the configured one counts. */
function trustedChain(encoded: string[], root: X509Certificate): Chain {
  if (encoded.length !== CHAIN_LENGTH) throw new Error("The chain is not three certificates long.");
  const [leaf, intermediate] = encoded.map(
    (certificate) => new X509Certificate(Buffer.from(certificate, "base64")),
  );
  const isTrusted =
    leaf &&
    intermediate &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, INTERMEDIATE_EXTENSION) &&
    hasExtension(leaf, RECEIPT_SIGNING_EXTENSION);
  if (!isTrusted) throw new Error("The certificates are not the App Store's.");
  return { leaf, intermediate };
}

export function createSignatureCheck(root: X509Certificate): SignatureCheck {
  const chains = new LRUCache<string, Chain>({
    max: CHAINS_REMEMBERED,
    memoMethod: (joined) => trustedChain(joined.split(","), root),
  });

  function signingKey(encoded: string[], now: Date): KeyObject {
    const { leaf, intermediate } = chains.memo(encoded.join(","));
    const inDate = [leaf, intermediate, root].every((certificate) => isInDate(certificate, now));
    if (!inDate) throw new Error("A certificate is out of date.");
    return leaf.publicKey;
  }

  return async (signed, now) => {
    const { payload } = await jwtVerify(signed, ({ x5c = [] }) => signingKey(x5c, now), {
      algorithms: ["ES256"],
      currentDate: now,
    });
    return payload;
  };
}
