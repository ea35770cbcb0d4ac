// A transaction is `{ changes, removesAllKeys }`. It is committed once the pending key holds it,
// and applying it again is harmless, so an interrupted one is finished by replay.
import * as v from "valibot";
import { removeValue } from "./chunkedValues";
import { readEnvelope, writeEnvelope } from "./envelope";
import { getCollectionKey, isAppKey, PENDING_TRANSACTION_KEY } from "./keys";
import { changesSchema } from "./schemas";
import { StorageReadError } from "./storageReadError";

const transactionSchema = v.object({ changes: changesSchema, removesAllKeys: v.boolean() });
const EMPTY_TRANSACTION = { changes: {}, removesAllKeys: false };

async function applyTransaction(storage, { changes, removesAllKeys }) {
  if (removesAllKeys) {
    for (const key of await storage.getAllKeys()) {
      if (isAppKey(key) && key !== PENDING_TRANSACTION_KEY) await storage.removeItem(key);
    }
  }
  for (const [collectionName, data] of Object.entries(changes)) {
    await writeEnvelope(storage, getCollectionKey(collectionName), data);
  }
}

/** Calls must not overlap; the data store's queue serializes them. */
export function createTransactionWriter(storage) {
  // Non-null while the pending key may exist. Any later write finishes this transaction first,
  // because a replay at the next launch would overwrite that write.
  let unfinishedTransaction = null;
  // True while the pending key holds a transaction that could not be read. The collections may be
  // half-applied, so only a successful read or a superseding commit clears it.
  let hasUnreadTransaction = false;

  async function finishTransaction() {
    if (unfinishedTransaction === null) return;
    await applyTransaction(storage, unfinishedTransaction);
    await removeValue(storage, PENDING_TRANSACTION_KEY);
    unfinishedTransaction = null;
  }

  async function commitTransaction(transaction) {
    // A rejected write can still reach the disk, so the key is removed in that case too.
    if (!hasUnreadTransaction) unfinishedTransaction ??= EMPTY_TRANSACTION;
    await writeEnvelope(storage, PENDING_TRANSACTION_KEY, transaction);
    hasUnreadTransaction = false;
    unfinishedTransaction = transaction;
    try {
      await finishTransaction();
    } catch {
      // The transaction is committed; the next write or launch finishes it.
    }
  }

  async function readPendingTransaction() {
    const hasPreviousReadFailed = hasUnreadTransaction;
    hasUnreadTransaction ||= (await storage.getAllKeys()).includes(PENDING_TRANSACTION_KEY);
    const transaction = await readEnvelope(storage, PENDING_TRANSACTION_KEY, transactionSchema);
    // On iOS, the read after a failed read returns null although the value exists.
    if (transaction === null && hasPreviousReadFailed) {
      throw new StorageReadError(PENDING_TRANSACTION_KEY, "unreadable");
    }
    hasUnreadTransaction = false;
    return transaction;
  }

  async function replayPendingTransaction() {
    unfinishedTransaction = await readPendingTransaction();
    await finishTransaction();
  }

  /** Writes every collection in `changes`, or none. */
  async function writeChanges(changes) {
    await finishTransaction();
    const transaction = { changes, removesAllKeys: false };
    const isSingleKey = Object.keys(changes).length === 1;
    await (isSingleKey ? applyTransaction(storage, transaction) : commitTransaction(transaction));
  }

  /** Supersedes an unfinished transaction, which may be stuck on a full disk. */
  function removeAllKeys() {
    return commitTransaction({ changes: {}, removesAllKeys: true });
  }

  return { replayPendingTransaction, writeChanges, removeAllKeys };
}
