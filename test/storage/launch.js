import { createDataStore } from "../../storage/dataStore";
import { buildStoredValues } from "../builders";
import { createFakeStorage } from "../fakeStorage";

/** Creates a data store on `storage` and loads it, as a launch of the app does. */
export async function launchStore(storage) {
  const store = createDataStore(storage);
  await store.load();
  return store;
}

/** Returns `{ storage, store }` after a launch on a storage fake that holds `data`. */
export async function launchWithData(data) {
  const storage = createFakeStorage(buildStoredValues(data));
  return { storage, store: await launchStore(storage) };
}

export function getStoredValues(storage) {
  return Object.fromEntries(storage.values);
}

/** The state that the next launch would open on. Reads a fault-free copy of `storage`. */
export async function readStateAfterRelaunch(storage) {
  const store = await launchStore(createFakeStorage(getStoredValues(storage)));
  return store.state.getState();
}

export function buildReadyState(data) {
  return { status: "ready", data: { entitlement: null, ...data }, failures: [] };
}

export const EMPTY_STORE_STATE = { status: "empty", data: { entitlement: null }, failures: [] };
