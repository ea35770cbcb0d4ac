import { readEnvelope } from "./envelope";
import { getCollectionKey } from "./keys";
import { entitlementSchema, userCollectionSchemas } from "./schemas";
import { StorageReadError } from "./storageReadError";

/** `reason` is that of a StorageReadError, or "unreadable" when the storage itself threw. */
export function describeFailure(collectionName, error) {
  const reason = error instanceof StorageReadError ? error.reason : "unreadable";
  return { collectionName, reason };
}

async function readUserCollection(storage, collectionName, previousFailures) {
  const key = getCollectionKey(collectionName);
  try {
    const data = await readEnvelope(storage, key, userCollectionSchemas[collectionName]);
    if (data === null) throw new StorageReadError(key, "missing");
    return data;
  } catch (error) {
    // On iOS, the read after a failed read returns null although the value or chunk exists.
    const wasUnreadable = previousFailures.some(
      (failure) => failure.collectionName === collectionName && failure.reason === "unreadable",
    );
    throw wasUnreadable ? new StorageReadError(key, "unreadable") : error;
  }
}

// The entitlement is only a cache, so a damaged one means free.
export function readEntitlement(storage) {
  const key = getCollectionKey("entitlement");
  return readEnvelope(storage, key, entitlementSchema).catch(() => null);
}

/**
 * Returns `{ status, data, failures }`. `status` is "ready", "failed", or "empty" when no user
 * collection exists. Unless it is "ready", `data` holds only the entitlement.
 */
export async function readCollections(storage, previousFailures) {
  const names = Object.keys(userCollectionSchemas);
  const [entitlement, results] = await Promise.all([
    readEntitlement(storage),
    Promise.allSettled(names.map((name) => readUserCollection(storage, name, previousFailures))),
  ]);
  const failures = results.flatMap((result, index) =>
    result.status === "rejected" ? [describeFailure(names[index], result.reason)] : [],
  );

  if (failures.filter(({ reason }) => reason === "missing").length === names.length) {
    return { status: "empty", data: { entitlement }, failures: [] };
  }
  if (failures.length > 0) return { status: "failed", data: { entitlement }, failures };
  const collections = Object.fromEntries(names.map((name, index) => [name, results[index].value]));
  return { status: "ready", data: { ...collections, entitlement }, failures };
}
