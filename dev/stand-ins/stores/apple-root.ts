import { X509Certificate } from "node:crypto";

/** Public by design: the root's private key is the SHA-256 of this phrase. */
export const ROOT_KEY_PHRASE = "brierly stand-in app store root";

/** Self-signed and fixed, so that a server can start before any certificate has been issued. */
export const rootCertificate = new X509Certificate(`-----BEGIN CERTIFICATE-----
MIIBQzCB6aADAgECAhAC+/i0vlOIX0Uih9C6vAfkMAoGCCqGSM49BAMCMBgxFjAU
BgNVBAMTDVN0YW5kLWluIHJvb3QwIBcNMDAwMTAxMDAwMDAwWhgPMjIwMDAxMDEw
MDAwMDBaMBgxFjAUBgNVBAMTDVN0YW5kLWluIHJvb3QwWTATBgcqhkjOPQIBBggq
hkjOPQMBBwNCAAQ0NWcfV0N6YAHph3Fhp3az2TKfSmhyUhCADtbYiZXva9tGoC8u
R83fSH1sC/Q73Xze5WqZwyoHvB99N/VZIqu2oxMwETAPBgNVHRMBAf8EBTADAQH/
MAoGCCqGSM49BAMCA0kAMEYCIQCVmQr0sr2zuKjfuVn9tGxwVcYl9lRuQh/zlbEv
qmmNagIhAMsPP5EA2PUpUyhVCIgIEAKYzPJn0Db8SvdiUmpmkmqK
-----END CERTIFICATE-----`);
