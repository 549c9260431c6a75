import "reflect-metadata";
import { hash } from "node:crypto";

import {
  INTERMEDIATE_EXTENSION,
  RECEIPT_SIGNING_EXTENSION,
} from "@brierly/api/adapters/stores/apple-signatures";
import {
  BasicConstraintsExtension,
  Extension,
  X509Certificate,
  X509CertificateGenerator,
} from "@peculiar/x509";
import {
  exportJWK,
  generateKeyPair,
  importJWK,
  SignJWT,
  type CryptoKey,
  type JWTPayload,
} from "jose";

import { rootCertificate, ROOT_KEY_PHRASE } from "./apple-root";

const DER_NULL = new Uint8Array([5, 0]);

export type AppleSigner = (payload: JWTPayload) => Promise<string>;

/** Tests replace these one at a time, to make a chain that must be refused. */
export interface ChainRecipe {
  rootKey?: CryptoKey;
  intermediateExtension?: string;
  leafExtension?: string;
  validUntil?: Date;
}

interface Authority {
  certificate: X509Certificate;
  key: CryptoKey;
}

async function deriveRootKey(): Promise<CryptoKey> {
  const publicPart = await exportJWK(rootCertificate.publicKey);
  const secret = hash("sha256", ROOT_KEY_PHRASE, "base64url");
  return importJWK({ ...publicPart, kty: "EC" as const, d: secret }, "ES256");
}

async function issue(
  issuer: Authority,
  fields: { subject: string; notAfter: Date; extensions: Extension[] },
): Promise<Authority> {
  const { publicKey, privateKey } = await generateKeyPair("ES256");
  const certificate = await X509CertificateGenerator.create({
    ...fields,
    issuer: issuer.certificate.subjectName,
    notBefore: issuer.certificate.notBefore,
    publicKey,
    signingKey: issuer.key,
  });
  return { certificate, key: privateKey };
}

/** Signs as the App Store does: an ES256 JWS that carries its chain of three certificates. */
export async function createAppleSigner(recipe: ChainRecipe = {}): Promise<AppleSigner> {
  const root: Authority = {
    certificate: new X509Certificate(rootCertificate.toString()),
    key: recipe.rootKey ?? (await deriveRootKey()),
  };
  const {
    intermediateExtension = INTERMEDIATE_EXTENSION,
    leafExtension = RECEIPT_SIGNING_EXTENSION,
    validUntil: notAfter = root.certificate.notAfter,
  } = recipe;

  const intermediate = await issue(root, {
    subject: "CN=Stand-in intermediate",
    notAfter,
    extensions: [
      new BasicConstraintsExtension(true),
      new Extension(intermediateExtension, false, DER_NULL),
    ],
  });
  const leaf = await issue(intermediate, {
    subject: "CN=Stand-in receipt signing",
    notAfter,
    extensions: [new Extension(leafExtension, false, DER_NULL)],
  });

  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64"));
  return (payload) => new SignJWT(payload).setProtectedHeader({ alg: "ES256", x5c }).sign(leaf.key);
}
