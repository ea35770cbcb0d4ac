/** Each function takes the index of a write and the index at which the fault begins. */
export const WRITE_FAULTS = {
  singleFailure: (index, faultIndex) => ({
    isPersisted: index !== faultIndex,
    isRejected: index === faultIndex,
  }),
  processKill: (index, faultIndex) => ({
    isPersisted: index < faultIndex,
    isRejected: index >= faultIndex,
  }),
  persistedRejection: (index, faultIndex) => ({
    isPersisted: true,
    isRejected: index === faultIndex,
  }),
};

/**
 * Applies `getOutcome`, one of WRITE_FAULTS, to each setItem and removeItem call of `storage`.
 * Returns a function that ends the injection and returns the number of calls.
 */
export function injectWriteFault(storage, getOutcome, faultIndex) {
  const originalMethods = { setItem: storage.setItem, removeItem: storage.removeItem };
  let writeCount = 0;
  for (const [methodName, originalMethod] of Object.entries(originalMethods)) {
    storage[methodName] = async (key, text) => {
      const { isPersisted, isRejected } = getOutcome(writeCount++, faultIndex);
      if (isPersisted) await originalMethod(key, text);
      if (isRejected) throw new Error(`Injected ${methodName} failure for "${key}"`);
    };
  }
  return function endInjection() {
    Object.assign(storage, originalMethods);
    return writeCount;
  };
}

/**
 * Fails the next read of `failingKey`. As on iOS, this `storage` then reports the key as absent,
 * although its value is still there for the next launch.
 */
export function injectIosReadFault(storage, failingKey) {
  const { getItem, getAllKeys } = storage;
  let hasFailed = false;
  storage.getAllKeys = async () =>
    (await getAllKeys()).filter((key) => !hasFailed || key !== failingKey);
  storage.getItem = async (key) => {
    if (key !== failingKey) return getItem(key);
    if (hasFailed) return null;
    hasFailed = true;
    throw new Error(`Injected read failure for "${key}"`);
  };
}
