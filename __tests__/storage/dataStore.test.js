import { createDataStore } from "../../storage/dataStore";
import {
  BASELINE,
  buildCheckIn,
  buildData,
  buildEntitlement,
  buildStoredValues,
  buildStreaks,
  getTimestampDaysAgo,
  NOW,
} from "../../test/builders";
import { createFakeStorage } from "../../test/fakeStorage";
import {
  buildReadyState,
  EMPTY_STORE_STATE,
  getStoredValues,
  launchStore,
  launchWithData,
  readStateAfterRelaunch,
} from "../../test/storage/launch";
import { upsertCheckIn } from "../../utils/checkIns";
import { listRecentDates } from "../../utils/dateKeys";
import { createInitialData } from "../../utils/initialData";
import { addReachedUnlocks, findUnlockToCelebrate, markCelebrated } from "../../utils/milestones";
import { changeStreakStart, restartStreak } from "../../utils/streakUpdates";

const DATA = buildData();
const CHECK_IN = buildCheckIn("2026-05-20");
const RESTART = {
  streakId: "streak-1",
  newStreakId: "new",
  slipInstant: NOW,
  reason: "",
  now: NOW,
};

function saveCheckIn(store, checkIn) {
  return store.update(({ checkIns }) => ({ checkIns: upsertCheckIn(checkIns, checkIn) }));
}

function saveReachedUnlocks(store) {
  return store.update(({ milestoneUnlocks, streaks }) => ({
    milestoneUnlocks: addReachedUnlocks(milestoneUnlocks, streaks.at(-1), NOW),
  }));
}

describe("a first launch", () => {
  test('has status "loading" until storage is read', () => {
    expect(createDataStore(createFakeStorage()).state.getState().status).toBe("loading");
  });

  test('ends with status "empty" and writes nothing', async () => {
    const { storage, store } = await launchWithData({});
    expect(store.state.getState()).toEqual(EMPTY_STORE_STATE);
    expect(getStoredValues(storage)).toEqual({});
  });

  test("stores the profile and every array collection at onboarding", async () => {
    const { storage, store } = await launchWithData({});
    const startInstant = Date.parse("2026-05-18T09:30Z");
    const data = createInitialData({
      baseline: BASELINE,
      reasons: ["Sleep"],
      startInstant,
      now: NOW,
    });

    await store.replaceAll(data);

    expect(getStoredValues(storage)).toEqual(buildStoredValues(data));
    expect((await readStateAfterRelaunch(storage)).data).toMatchObject({
      profile: { ...BASELINE, reasons: ["Sleep"], theme: "warm" },
      streaks: [{ startAt: "2026-05-18T09:30:00.000Z", endAt: null }],
      checkIns: [],
      triggerTags: expect.arrayContaining([expect.objectContaining({ label: "Stress" })]),
      urgeEvents: [],
      distractionItems: expect.arrayContaining([expect.objectContaining({ order: 0 })]),
      milestoneUnlocks: [],
      goals: [],
      quoteFavourites: [],
    });
  });
});

describe("concurrent updates", () => {
  test("fifty to one collection all survive", async () => {
    const { storage, store } = await launchWithData(DATA);
    const checkIns = listRecentDates("2026-05-20", 50).map((date) => buildCheckIn(date));

    await Promise.all(checkIns.map((checkIn) => saveCheckIn(store, checkIn)));

    expect((await readStateAfterRelaunch(storage)).data.checkIns).toEqual(checkIns);
  });

  test("one that fails does not block the next", async () => {
    const { storage, store } = await launchWithData(DATA);
    storage.shouldFailWrite = jest.fn().mockReturnValueOnce(true);

    await Promise.allSettled([
      saveCheckIn(store, buildCheckIn("2026-05-19")),
      saveCheckIn(store, CHECK_IN),
    ]);

    expect((await readStateAfterRelaunch(storage)).data.checkIns).toEqual([CHECK_IN]);
  });

  test("a double tap restarts once", async () => {
    const { store } = await launchWithData(DATA);

    await Promise.all([
      store.update((data) => restartStreak(data, { ...RESTART, newStreakId: "first" })),
      store.update((data) => restartStreak(data, { ...RESTART, newStreakId: "second" })),
    ]);

    expect(store.state.getState().data.streaks).toMatchObject([
      { id: "streak-1" },
      { id: "first" },
    ]);
  });

  test("a tick and a foreground event at day 3, then a relaunch, celebrate once", async () => {
    const streaks = buildStreaks(getTimestampDaysAgo(3));
    const { storage, store } = await launchWithData(buildData({ streaks, milestoneUnlocks: [] }));
    const findCelebration = ({ state }) =>
      findUnlockToCelebrate(state.getState().data.milestoneUnlocks, "streak-1", false);

    await Promise.all([saveReachedUnlocks(store), saveReachedUnlocks(store)]);
    const unlock = findCelebration(store);
    await store.update((data) => ({
      milestoneUnlocks: markCelebrated(data.milestoneUnlocks, unlock, NOW),
    }));
    const relaunchedStore = await launchStore(storage);
    await saveReachedUnlocks(relaunchedStore);

    expect(unlock.days).toBe(3);
    expect(findCelebration(relaunchedStore)).toBeUndefined();
  });
});

describe("update", () => {
  test("keeps the previous value in memory and in storage when the write fails", async () => {
    const { storage, store } = await launchWithData(DATA);
    storage.shouldFailWrite = () => true;

    await expect(saveCheckIn(store, CHECK_IN)).rejects.toThrow("Injected write failure");

    expect(store.state.getState()).toEqual(buildReadyState(DATA));
    expect(getStoredValues(storage)).toEqual(buildStoredValues(DATA));
  });

  test("writes only the collections that changed", async () => {
    const { storage, store } = await launchWithData(DATA);
    const setItem = jest.spyOn(storage, "setItem");

    await store.update((data) => ({ ...data, checkIns: [CHECK_IN] }));

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(["morrow:checkIns"]);
  });

  test("publishes nothing when nothing changed", async () => {
    const { store } = await launchWithData(DATA);
    const listener = jest.fn();
    store.state.subscribe(listener);

    await saveReachedUnlocks(store);

    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    ["a mood of 6", () => ({ checkIns: [{ ...CHECK_IN, mood: 6 }] })],
    ["a cost of NaN", ({ profile }) => ({ profile: { ...profile, costPerDrink: NaN } })],
    ["an undefined collection", () => ({ checkIns: undefined })],
    ["an unknown collection", () => ({ checkins: [CHECK_IN] })],
    ["a slip before the start", (data) => restartStreak(data, { ...RESTART, slipInstant: 0 })],
    [
      "a 501-character reason",
      (data) => restartStreak(data, { ...RESTART, reason: "a".repeat(501) }),
    ],
    [
      "a start inside the previous streak",
      (data) =>
        changeStreakStart(restartStreak(data, RESTART), { startInstant: NOW - 1, now: NOW }),
    ],
  ])("rejects %s and writes nothing", async (_, getChanges) => {
    const { storage, store } = await launchWithData(DATA);

    await expect(store.update(getChanges)).rejects.toMatchObject({ name: "ValiError" });

    expect(getStoredValues(storage)).toEqual(buildStoredValues(DATA));
  });

  test("counts text limits in code points", async () => {
    const { storage, store } = await launchWithData(DATA);
    const checkIn = { ...CHECK_IN, tags: [`${"a".repeat(29)}😊`], gratitude: "😊".repeat(500) };

    await saveCheckIn(store, checkIn);

    expect((await readStateAfterRelaunch(storage)).data.checkIns).toEqual([checkIn]);
  });
});

describe("deleteAll", () => {
  test("removes every key of the app and no other", async () => {
    const { storage, store } = await launchWithData({ ...DATA, entitlement: buildEntitlement() });
    storage.values.set("morrow:checkIns:chunk:unused:0", "[");
    storage.values.set("morrow:damaged:copy:checkIns", "[");
    storage.values.set("library:setting", "on");

    await store.deleteAll();

    expect(getStoredValues(storage)).toEqual({ "library:setting": "on" });
    expect(store.state.getState()).toEqual(EMPTY_STORE_STATE);
  });

  test("leaves nothing from updates queued before or after it", async () => {
    const { storage, store } = await launchWithData(DATA);

    await Promise.allSettled([
      saveCheckIn(store, CHECK_IN),
      store.deleteAll(),
      store.update(() => ({ checkIns: [CHECK_IN] })),
    ]);

    expect(getStoredValues(storage)).toEqual({});
  });
});
