import type { Dependencies } from "../dependencies";
import {
  countUnderOtherKeys,
  findSealedColumns,
  lockUnderOtherKeys,
  replaceSealedValues,
  type SealedColumn,
  type SealedValue,
} from "../repositories/sealed-values";

const BATCH_SIZE = 1000;

export type Vault = Pick<Dependencies, "db" | "keyring">;

export async function countValuesToRotate({ db, keyring }: Vault): Promise<number> {
  let total = 0;
  for (const place of await findSealedColumns(db)) {
    total += await countUnderOtherKeys(db, place, keyring.currentKeyId);
  }
  return total;
}

function rotateBatch(
  { db, keyring }: Vault,
  place: SealedColumn,
  afterId: string | undefined,
): Promise<SealedValue[]> {
  return db.transaction().execute(async (transaction) => {
    const page = { keyId: keyring.currentKeyId, afterId, limit: BATCH_SIZE };
    const stale = await lockUnderOtherKeys(transaction, place, page);
    const fresh = stale.map(({ rowId, sealed }) => ({
      rowId,
      sealed: keyring.seal(keyring.open(sealed)),
    }));
    await replaceSealedValues(transaction, place, fresh);
    return fresh;
  });
}

/**
 * One pass that moves values to the current key, yielding the size of each committed batch.
 * A value names its key, so a pass that is cut short needs no bookmark.
 */
export async function* rotateValues(vault: Vault): AsyncGenerator<number> {
  for (const place of await findSealedColumns(vault.db)) {
    let batch = await rotateBatch(vault, place, undefined);
    while (batch.length > 0) {
      yield batch.length;
      batch = await rotateBatch(vault, place, batch.at(-1)?.rowId);
    }
  }
}
