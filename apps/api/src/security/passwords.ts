import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from "node:crypto";
import { promisify } from "node:util";

const SALT_BYTES = 16;
const KEY_BYTES = 32;

type Work = Required<Pick<ScryptOptions, "cost" | "blockSize" | "parallelization">>;

/** One of the equal settings that OWASP advises, at 16 MiB a hash. */
const WORK: Work = { cost: 2 ** 14, blockSize: 8, parallelization: 5 };

const runScrypt = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

function deriveKey(password: string, salt: string, work: Work): Promise<Buffer> {
  return runScrypt(password.normalize("NFKC"), salt, KEY_BYTES, work);
}

/** A hash names its own settings, so that they can be raised without locking anyone out. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES).toString("base64");
  const key = await deriveKey(password, salt, WORK);
  return [
    "scrypt",
    WORK.cost,
    WORK.blockSize,
    WORK.parallelization,
    salt,
    key.toString("base64"),
  ].join(":");
}

/** Takes as long without a hash as with one, so that timing does not tell which accounts exist. */
export async function passwordMatches(
  password: string,
  hash: string | undefined,
): Promise<boolean> {
  if (hash === undefined) {
    await hashPassword(password);
    return false;
  }
  const [, cost, blockSize, parallelization, salt = "", key = ""] = hash.split(":");
  const work = {
    cost: Number(cost),
    blockSize: Number(blockSize),
    parallelization: Number(parallelization),
  };
  return timingSafeEqual(await deriveKey(password, salt, work), Buffer.from(key, "base64"));
}

export function newPassword(): string {
  return randomBytes(15).toString("base64url");
}
