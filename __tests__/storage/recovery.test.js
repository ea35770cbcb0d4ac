import { canQuarantine, dumpStoredText } from "../../storage/recovery";
import { buildCheckIn, buildData, buildStoredValues } from "../../test/builders";
import { createFakeStorage } from "../../test/fakeStorage";
import { injectIosReadFault, injectWriteFault, WRITE_FAULTS } from "../../test/storage/faults";
import {
  buildReadyState,
  getStoredValues,
  launchStore,
  readStateAfterRelaunch,
} from "../../test/storage/launch";

const DATA = buildData({ checkIns: [buildCheckIn("2026-05-19")] });
const DAMAGED_TEXT = '{"schemaVersion":1,"data":[{"gratitude":"A walk by the ri';

async function launchWithDamage(damagedValues = { "morrow:checkIns": DAMAGED_TEXT }) {
  const storage = createFakeStorage({ ...buildStoredValues(DATA), ...damagedValues });
  return { storage, store: await launchStore(storage) };
}

/** The quarantined copies, by the key that each was copied from. */
function getQuarantinedValues(storage) {
  const entries = [...storage.values]
    .filter(([key]) => key.startsWith("morrow:damaged:"))
    .map(([key, text]) => [key.replace(/damaged:[^:]+:/, ""), text]);
  return Object.fromEntries(entries);
}

describe("dumpStoredText", () => {
  test("holds the exact text of each of the app's keys, and no other key", async () => {
    const appValues = { ...buildStoredValues(DATA), "morrow:checkIns": DAMAGED_TEXT };
    const storage = createFakeStorage({ ...appValues, "library:setting": "on" });
    expect(JSON.parse(await dumpStoredText(storage))).toEqual(appValues);
  });

  test("maps an unreadable key to null and keeps the rest", async () => {
    const storage = createFakeStorage(buildStoredValues(DATA));
    storage.shouldFailRead = (key) => key === "morrow:streaks";
    expect(JSON.parse(await dumpStoredText(storage))).toEqual({
      ...buildStoredValues(DATA),
      "morrow:streaks": null,
    });
  });
});

describe("canQuarantine", () => {
  test.each([
    [true, "checkIns", "corrupt"],
    [true, "goals", "missing"],
    [false, "checkIns", "unreadable"],
    [false, "checkIns", "newerVersion"],
    [false, "profile", "corrupt"],
    [false, "streaks", "missing"],
    [false, "pendingTransaction", "corrupt"],
  ])("is %s when %s fails as %s", (expected, collectionName, reason) => {
    expect(canQuarantine([{ collectionName, reason }])).toBe(expected);
  });
});

describe("quarantineFailures", () => {
  test("opens the intact collections, now and at the next launch", async () => {
    const { storage, store } = await launchWithDamage();

    await store.quarantineFailures();

    const expectedState = buildReadyState({ ...DATA, checkIns: [] });
    expect(store.state.getState()).toEqual(expectedState);
    expect(await readStateAfterRelaunch(storage)).toEqual(expectedState);
  });

  test.each([
    ["one collection", { "morrow:checkIns": DAMAGED_TEXT }],
    ["several collections", { "morrow:checkIns": DAMAGED_TEXT, "morrow:goals": "" }],
    [
      "a chunked collection",
      {
        "morrow:checkIns":
          '{"chunkKeys":["morrow:checkIns:chunk:a:0","morrow:checkIns:chunk:a:1"]}',
        "morrow:checkIns:chunk:a:0": DAMAGED_TEXT,
      },
    ],
  ])("keeps the exact text of %s under new keys", async (_, damagedValues) => {
    const { storage, store } = await launchWithDamage(damagedValues);
    await store.quarantineFailures();
    expect(getQuarantinedValues(storage)).toEqual(damagedValues);
  });

  test("restores the built-in tags when their collection is missing", async () => {
    const { triggerTags, ...otherCollections } = DATA;
    const store = await launchStore(createFakeStorage(buildStoredValues(otherCollections)));

    await store.quarantineFailures();

    const labels = store.state.getState().data.triggerTags.map(({ label }) => label);
    expect(labels).toEqual(expect.arrayContaining(["Stress", "Party"]));
  });

  test("does not overwrite the copy of an earlier quarantine", async () => {
    const { storage, store } = await launchWithDamage();
    await store.quarantineFailures();
    storage.values.set("morrow:checkIns", "damaged again");
    await store.load();

    await store.quarantineFailures();

    expect([...storage.values.values()]).toEqual(
      expect.arrayContaining([DAMAGED_TEXT, "damaged again"]),
    );
  });

  test("changes nothing when the streaks are damaged too", async () => {
    const { storage, store } = await launchWithDamage({
      "morrow:checkIns": "{",
      "morrow:streaks": "{",
    });
    const previousValues = getStoredValues(storage);

    await expect(store.quarantineFailures()).rejects.toThrow("Cannot quarantine");

    expect(getStoredValues(storage)).toEqual(previousValues);
  });

  test.each([
    ["copy", 0],
    ["replacement", 1],
  ])("keeps the damaged value when writing its %s fails", async (_, faultIndex) => {
    const { storage, store } = await launchWithDamage();
    injectWriteFault(storage, WRITE_FAULTS.singleFailure, faultIndex);

    await expect(store.quarantineFailures()).rejects.toThrow("Injected");

    expect(storage.values.get("morrow:checkIns")).toBe(DAMAGED_TEXT);
  });

  test("keeps the damaged value when iOS fails to read it and then returns null", async () => {
    const { storage, store } = await launchWithDamage();
    injectIosReadFault(storage, "morrow:checkIns");

    await Promise.allSettled([store.quarantineFailures(), store.quarantineFailures()]);

    expect(storage.values.get("morrow:checkIns")).toBe(DAMAGED_TEXT);
  });
});

describe.each(["morrow:profile", "morrow:pendingTransaction"])("with %s damaged", (key) => {
  test("an import restores the app", async () => {
    const { storage, store } = await launchWithDamage({ [key]: DAMAGED_TEXT });
    const importedData = buildData();

    await store.replaceAll(importedData);

    expect(store.state.getState()).toEqual(buildReadyState(importedData));
    expect(await readStateAfterRelaunch(storage)).toEqual(buildReadyState(importedData));
  });

  test("Delete all removes every key", async () => {
    const { storage, store } = await launchWithDamage({ [key]: DAMAGED_TEXT });
    await store.deleteAll();
    expect(getStoredValues(storage)).toEqual({});
  });
});
