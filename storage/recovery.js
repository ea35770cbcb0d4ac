import { createDefaultCollections } from "../utils/initialData";
import { createId } from "../utils/records";
import { listChunkKeys } from "./chunkedValues";
import { getCollectionKey, getQuarantineKey, isAppKey } from "./keys";
import { StorageReadError } from "./storageReadError";

/** Returns JSON that maps each of the app's keys to its raw text, or to null if unreadable. */
export async function dumpStoredText(storage) {
  const keys = (await storage.getAllKeys()).filter(isAppKey).sort();
  const entries = await Promise.all(
    keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)]),
  );
  return JSON.stringify(Object.fromEntries(entries), null, 2);
}

/**
 * True when the app can run without the failed collections and can preserve their text. An
 * unreadable value cannot be copied, and a value of a newer version is not damaged.
 */
export function canQuarantine(failures) {
  const defaultCollections = createDefaultCollections();
  return failures.every(
    ({ collectionName, reason }) =>
      collectionName in defaultCollections && ["corrupt", "missing"].includes(reason),
  );
}

/** Copies the failed collections' text to new keys. Returns the values that replace them. */
export async function quarantineCollections(storage, failures) {
  if (!canQuarantine(failures)) {
    throw new Error(`Cannot quarantine failures ${JSON.stringify(failures)}`);
  }
  const quarantineId = createId();
  for (const { collectionName, reason } of failures) {
    const collectionKey = getCollectionKey(collectionName);
    for (const key of [collectionKey, ...(await listChunkKeys(storage, collectionKey))]) {
      const text = await storage.getItem(key);
      // A corrupt value exists, so null is what iOS returns after a failed read.
      if (text === null && reason === "corrupt") throw new StorageReadError(key, "unreadable");
      if (text !== null) await storage.setItem(getQuarantineKey(key, quarantineId), text);
    }
  }
  const defaultCollections = createDefaultCollections();
  const names = failures.map(({ collectionName }) => collectionName);
  return Object.fromEntries(names.map((name) => [name, defaultCollections[name]]));
}
