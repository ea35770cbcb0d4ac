const KEY_PREFIX = "morrow:";
const QUARANTINE_PREFIX = `${KEY_PREFIX}damaged:`;

export const PENDING_TRANSACTION_KEY = `${KEY_PREFIX}pendingTransaction`;

export function isAppKey(key) {
  return key.startsWith(KEY_PREFIX);
}

export function getCollectionKey(collectionName) {
  return `${KEY_PREFIX}${collectionName}`;
}

export function getChunkKeyPrefix(key) {
  return `${key}:chunk:`;
}

/** The key that holds a copy of the damaged value of `key`. */
export function getQuarantineKey(key, quarantineId) {
  return key.replace(KEY_PREFIX, `${QUARANTINE_PREFIX}${quarantineId}:`);
}

export function isQuarantineKey(key) {
  return key.startsWith(QUARANTINE_PREFIX);
}
