const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/**
 * An in-memory AsyncStorage. Like Android's, it writes an oversized value and then cannot read it.
 * Assign `shouldFailRead(key)` or `shouldFailWrite(key)` to inject failures.
 */
export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));

  function checkWrite(key) {
    if (storage.shouldFailWrite(key)) throw new Error(`Injected write failure for "${key}"`);
  }

  const storage = {
    values,
    shouldFailRead: () => false,
    shouldFailWrite: () => false,
    getAllKeys: async () => [...values.keys()],
    async getItem(key) {
      if (storage.shouldFailRead(key)) throw new Error(`Injected read failure for "${key}"`);
      const text = values.get(key) ?? null;
      if (text !== null && Buffer.byteLength(text) > ANDROID_MAX_VALUE_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow for "${key}"`);
      }
      return text;
    },
    async setItem(key, text) {
      checkWrite(key);
      // The native side stores UTF-8, which corrupts a lone surrogate.
      values.set(key, Buffer.from(text).toString());
    },
    async removeItem(key) {
      checkWrite(key);
      values.delete(key);
    },
  };
  return storage;
}
