import { buildCheckIn, buildData, buildEntitlement, buildStoredValues } from "../../test/builders";
import { createFakeStorage } from "../../test/fakeStorage";
import { injectIosReadFault } from "../../test/storage/faults";
import {
  buildFullLengthCheckIns,
  listStoredChunkKeys,
  TWO_CHUNK_CHECK_IN_COUNT,
} from "../../test/storage/largeData";
import {
  buildReadyState,
  getStoredValues,
  launchStore,
  launchWithData,
} from "../../test/storage/launch";

const DATA = buildData({ checkIns: [buildCheckIn("2026-05-19")] });
const UNREADABLE_CHECK_INS = { collectionName: "checkIns", reason: "unreadable" };

function createPopulatedStorage() {
  return createFakeStorage(buildStoredValues(DATA));
}

function createOverwrite(text) {
  return (storage, key) => storage.values.set(key, text);
}

function failReads(storage, failingKey) {
  storage.shouldFailRead = (key) => key === failingKey;
}

describe.each([
  ["a failed read", "unreadable", failReads],
  ["corrupt JSON", "corrupt", createOverwrite('{"schemaVersion":1,"data":[{"id"')],
  ["a wrong shape", "corrupt", createOverwrite('{"schemaVersion":1,"data":[{"id":7}]}')],
  ["an absent key", "missing", (storage, key) => storage.values.delete(key)],
  ["a newer schemaVersion", "newerVersion", createOverwrite('{"schemaVersion":2,"rows":[]}')],
])("%s", (_, reason, injectFault) => {
  test.each(Object.keys(DATA))(
    'in %s gives status "failed" and no write',
    async (collectionName) => {
      const storage = createPopulatedStorage();
      injectFault(storage, `morrow:${collectionName}`);
      const valuesBeforeLaunch = getStoredValues(storage);

      const store = await launchStore(storage);

      expect(store.state.getState()).toMatchObject({
        status: "failed",
        failures: [{ collectionName, reason }],
      });
      await expect(store.update(() => ({ checkIns: [] }))).rejects.toThrow('status is "failed"');
      expect(getStoredValues(storage)).toEqual(valuesBeforeLaunch);
    },
  );
});

test.each([
  "",
  "null",
  "[]",
  '{"data":[]}',
  '{"schemaVersion":1}',
  '{"schemaVersion":1,"data":null}',
  '{"schemaVersion":1,"data":{}}',
  '{"schemaVersion":0,"data":[]}',
  '{"chunkKeys":[]}',
])("the stored text `%s` is corrupt, not an empty journal", async (text) => {
  const storage = createPopulatedStorage();
  storage.values.set("morrow:checkIns", text);

  const { state } = await launchStore(storage);

  expect(state.getState().failures).toEqual([{ collectionName: "checkIns", reason: "corrupt" }]);
});

describe("the entitlement", () => {
  test("is loaded from its cache", async () => {
    const entitlement = buildEntitlement();
    const { store } = await launchWithData({ ...DATA, entitlement });
    expect(store.state.getState().data.entitlement).toEqual(entitlement);
  });

  test.each([
    ["unreadable", failReads],
    ["corrupt", createOverwrite("{")],
    ["incomplete", createOverwrite('{"schemaVersion":1,"data":{"premium":true}}')],
  ])("means free when it is %s", async (_, injectFault) => {
    const storage = createPopulatedStorage();
    injectFault(storage, "morrow:entitlement");

    const store = await launchStore(storage);

    expect(store.state.getState()).toEqual(buildReadyState({ ...DATA, entitlement: null }));
  });
});

describe("a retry", () => {
  test.each([
    ["existing data", "ready", DATA],
    ["a fresh install", "empty", {}],
  ])('opens %s with status "%s" once reads work again', async (_, expectedStatus, data) => {
    const storage = createFakeStorage(buildStoredValues(data));
    storage.shouldFailRead = () => true;
    const store = await launchStore(storage);
    expect(store.state.getState().status).toBe("failed");

    storage.shouldFailRead = () => false;
    await store.load();

    expect(store.state.getState().status).toBe(expectedStatus);
  });

  test("opens a collection whose first read failed", async () => {
    const storage = createPopulatedStorage();
    failReads(storage, "morrow:checkIns");
    const store = await launchStore(storage);

    storage.shouldFailRead = () => false;
    await store.load();

    expect(store.state.getState()).toEqual(buildReadyState(DATA));
  });
});

describe("when iOS returns null for a key after its read failed", () => {
  test("the collection stays unreadable instead of missing", async () => {
    const storage = createPopulatedStorage();
    injectIosReadFault(storage, "morrow:checkIns");
    const store = await launchStore(storage);

    await store.load();
    await store.load();

    expect(store.state.getState().failures).toEqual([UNREADABLE_CHECK_INS]);
  });

  test("a chunked collection stays unreadable instead of corrupt", async () => {
    const { storage, store: firstStore } = await launchWithData(DATA);
    await firstStore.update(() => ({
      checkIns: buildFullLengthCheckIns(TWO_CHUNK_CHECK_IN_COUNT),
    }));
    injectIosReadFault(storage, listStoredChunkKeys(storage)[0]);
    const store = await launchStore(storage);

    await store.load();

    expect(store.state.getState().failures).toEqual([UNREADABLE_CHECK_INS]);
  });

  test("the collection stays unreadable across a retry that fails on another key", async () => {
    const storage = createPopulatedStorage();
    injectIosReadFault(storage, "morrow:checkIns");
    const store = await launchStore(storage);
    failReads(storage, "morrow:pendingTransaction");
    await store.load();

    storage.shouldFailRead = () => false;
    await store.load();

    expect(store.state.getState().failures).toEqual([UNREADABLE_CHECK_INS]);
  });
});
