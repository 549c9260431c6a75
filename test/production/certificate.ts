import "reflect-metadata";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { SubjectAlternativeNameExtension, X509CertificateGenerator } from "@peculiar/x509";
import { exportPKCS8, generateKeyPair } from "jose";

/** A self-signed certificate for loopback, and the settings that name its files. */
export async function writeCertificate(folder: string) {
  const keys = await generateKeyPair("ES256", { extractable: true });
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: "CN=127.0.0.1",
    keys,
    extensions: [new SubjectAlternativeNameExtension([{ type: "ip", value: "127.0.0.1" }])],
  });

  const pem = certificate.toString();
  const settings = {
    TLS_CERT_FILE: join(folder, "certificate.pem"),
    TLS_KEY_FILE: join(folder, "key.pem"),
    BEHIND_TLS_PROXY: undefined,
  };
  await writeFile(settings.TLS_CERT_FILE, pem);
  await writeFile(settings.TLS_KEY_FILE, await exportPKCS8(keys.privateKey));
  return { pem, settings };
}
