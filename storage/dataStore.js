import pLimit from "p-limit";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createDraftStore } from "./checkInDrafts";
import { describeFailure, readCollections } from "./readCollections";
import { quarantineCollections } from "./recovery";
import { changesSchema } from "./schemas";
import { createTransactionWriter } from "./transactionWriter";

const EMPTY_STATE = { status: "empty", data: { entitlement: null }, failures: [] };

/**
 * Holds all stored data in memory. `storage` has AsyncStorage's interface. The state is
 * `{ status, data, failures }`, and `status` is "loading", "empty", "ready" or "failed".
 * Every operation runs in one queue, and publishes only after its write has succeeded.
 */
export function createDataStore(storage) {
  const state = createStore(() => ({ ...EMPTY_STATE, status: "loading" }));
  const writer = createTransactionWriter(storage);
  const draftStore = createDraftStore(storage);
  const enqueue = pLimit(1);

  async function loadData() {
    const previousFailures = state
      .getState()
      .failures.filter(({ collectionName }) => collectionName !== "pendingTransaction");
    try {
      await writer.replayPendingTransaction();
    } catch (error) {
      // No collection was read, so `previousFailures` still apply.
      const failures = [describeFailure("pendingTransaction", error), ...previousFailures];
      state.setState({ status: "failed", failures });
      return;
    }
    const [result] = await Promise.all([
      readCollections(storage, previousFailures),
      draftStore.loadDrafts(),
    ]);
    state.setState(result);
  }

  async function saveChanges(changes) {
    // A value that fails validation would make the next launch fail, so it is never written.
    v.assert(changesSchema, changes);
    await writer.writeChanges(changes);
    const data = { ...state.getState().data, ...changes };
    state.setState({ status: "ready", data, failures: [] });
  }

  async function updateData(getChanges) {
    const { status, data } = state.getState();
    if (status !== "ready") throw new Error(`Cannot update data while status is "${status}"`);
    const changedEntries = Object.entries(getChanges(data)).filter(
      ([collectionName, value]) => value !== data[collectionName],
    );
    if (changedEntries.length > 0) await saveChanges(Object.fromEntries(changedEntries));
  }

  async function deleteAll() {
    await writer.removeAllKeys();
    state.setState(EMPTY_STATE);
    draftStore.state.setState({ drafts: [] });
  }

  async function quarantineFailures() {
    await writer.writeChanges(await quarantineCollections(storage, state.getState().failures));
    await loadData();
  }

  return {
    state,
    draftState: draftStore.state,
    load: () => enqueue(loadData),
    /** `getChanges` is a pure function from the latest data to the collections that change. */
    update: (getChanges) => enqueue(updateData, getChanges),
    /** `collections` holds every collection except the entitlement. */
    replaceAll: (collections) => enqueue(saveChanges, collections),
    setDraft: (date, fields) => enqueue(draftStore.setDraft, date, fields),
    deleteAll: () => enqueue(deleteAll),
    quarantineFailures: () => enqueue(quarantineFailures),
  };
}
