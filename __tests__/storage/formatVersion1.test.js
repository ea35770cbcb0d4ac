// The fixtures stand for data on users' phones. Never edit them: see docs/data-format.md.
import { readFileSync } from "node:fs";
import { DAY_MS } from "../../constants/time";
import { parseBackup } from "../../storage/backup";
import { createFakeStorage } from "../../test/fakeStorage";
import storedValues from "../../test/fixtures/storage-v1.json";
import {
  buildReadyState,
  getStoredValues,
  launchStore,
  launchWithData,
  readStateAfterRelaunch,
} from "../../test/storage/launch";
import { calculateMoneySaved } from "../../utils/savings";
import { getActiveDuration, getLongestDuration, getTotalDuration } from "../../utils/streaks";

const exportText = readFileSync(require.resolve("../../test/fixtures/export-v1.json"), "utf8");
// Both fixtures hold the same records.
const { app, schemaVersion, exportedAt, entitlement, ...collections } = JSON.parse(exportText);

describe("the stored sample", () => {
  test("opens whole, including its chunked check-ins", async () => {
    const store = await launchStore(createFakeStorage(storedValues));
    expect(store.state.getState()).toEqual(buildReadyState({ ...collections, entitlement }));
  });

  test("is not rewritten by a launch", async () => {
    const storage = createFakeStorage(storedValues);
    await launchStore(storage);
    expect(getStoredValues(storage)).toEqual(storedValues);
  });

  test("gives a current streak of 4 days, a longest of 20 and 288.00 saved", async () => {
    const store = await launchStore(createFakeStorage(storedValues));
    const { streaks, profile } = store.state.getState().data;
    const now = Date.parse(exportedAt);

    expect(getActiveDuration(streaks, now)).toBe(4 * DAY_MS);
    expect(getLongestDuration(streaks, now)).toBe(20 * DAY_MS);
    expect(calculateMoneySaved(getTotalDuration(streaks, now), profile)).toBe(288);
  });
});

test("the exported sample imports whole on a fresh install", async () => {
  const { storage, store } = await launchWithData({});

  await store.replaceAll(parseBackup(exportText).collections);

  expect(await readStateAfterRelaunch(storage)).toEqual(buildReadyState(collections));
});
