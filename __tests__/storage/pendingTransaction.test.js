import { buildCheckIn, buildData, buildProfile, buildStoredValues } from "../../test/builders";
import { createFakeStorage } from "../../test/fakeStorage";
import { injectIosReadFault } from "../../test/storage/faults";
import {
  buildReadyState,
  EMPTY_STORE_STATE,
  getStoredValues,
  launchStore,
  readStateAfterRelaunch,
} from "../../test/storage/launch";

const PENDING_KEY = "morrow:pendingTransaction";
const CHANGES = {
  profile: buildProfile({ currency: "EUR" }),
  checkIns: [buildCheckIn("2026-05-19")],
};
const NEXT_DATA = buildData(CHANGES);

/** The profile of CHANGES is applied, and its check-ins are not. */
function createHalfAppliedStorage() {
  const pendingTransaction = { changes: CHANGES, removesAllKeys: false };
  return createFakeStorage(buildStoredValues({ ...NEXT_DATA, checkIns: [], pendingTransaction }));
}

test("a launch applies the pending transaction and removes its key", async () => {
  const storage = createHalfAppliedStorage();

  const store = await launchStore(storage);

  expect(store.state.getState()).toEqual(buildReadyState(NEXT_DATA));
  expect(getStoredValues(storage)).toEqual(buildStoredValues(NEXT_DATA));
});

test.each([
  ["corrupt", '{"schemaVersion":1,"data":{"changes":{"prof'],
  ["corrupt", '{"schemaVersion":1,"data":{"changes":{"streaks":[]},"removesAllKeys":false}}'],
  ["newerVersion", '{"schemaVersion":2,"data":{"changes":{},"removesAllKeys":true}}'],
])("a launch fails as %s and writes nothing for the transaction %s", async (reason, text) => {
  const storedValues = { ...buildStoredValues(NEXT_DATA), [PENDING_KEY]: text };
  const storage = createFakeStorage(storedValues);

  const store = await launchStore(storage);

  expect(store.state.getState()).toMatchObject({
    status: "failed",
    failures: [{ collectionName: "pendingTransaction", reason }],
  });
  expect(getStoredValues(storage)).toEqual(storedValues);
});

describe("when the replay cannot write", () => {
  async function launchWithBlockedReplay() {
    const storage = createHalfAppliedStorage();
    const setItem = storage.setItem;
    const setItemSpy = jest.spyOn(storage, "setItem").mockImplementation(async (key, text) => {
      if (key === "morrow:checkIns") throw new Error("database or disk is full");
      await setItem(key, text);
    });
    return { storage, setItemSpy, store: await launchStore(storage) };
  }

  test("the half-applied data is not shown", async () => {
    const { store } = await launchWithBlockedReplay();
    expect(store.state.getState().status).toBe("failed");
  });

  test("a retry finishes it once writes work again", async () => {
    const { store, setItemSpy } = await launchWithBlockedReplay();

    setItemSpy.mockRestore();
    await store.load();

    expect(store.state.getState()).toEqual(buildReadyState(NEXT_DATA));
  });

  test("Delete all still works", async () => {
    const { storage, store } = await launchWithBlockedReplay();
    await store.deleteAll();
    expect(getStoredValues(storage)).toEqual({});
  });
});

describe("when the pending transaction cannot be read", () => {
  test("a retry does not take iOS's null for the absence of a transaction", async () => {
    const storage = createHalfAppliedStorage();
    injectIosReadFault(storage, PENDING_KEY);
    const store = await launchStore(storage);

    await store.load();
    await store.load();

    expect(store.state.getState()).toMatchObject({
      status: "failed",
      failures: [{ collectionName: "pendingTransaction", reason: "unreadable" }],
    });
  });

  test("imports that fail leave it for the next launch", async () => {
    const storage = createHalfAppliedStorage();
    storage.shouldFailRead = (key) => key === PENDING_KEY;
    jest.spyOn(storage, "setItem").mockRejectedValue(new Error("database or disk is full"));
    const store = await launchStore(storage);

    await Promise.allSettled([store.replaceAll(buildData()), store.replaceAll(buildData())]);

    expect(await readStateAfterRelaunch(storage)).toEqual(buildReadyState(NEXT_DATA));
  });

  test("Delete all supersedes it", async () => {
    const storage = createHalfAppliedStorage();
    injectIosReadFault(storage, PENDING_KEY);
    const store = await launchStore(storage);

    await store.deleteAll();
    await store.load();

    expect(store.state.getState()).toEqual(EMPTY_STORE_STATE);
    expect(getStoredValues(storage)).toEqual({});
  });
});
