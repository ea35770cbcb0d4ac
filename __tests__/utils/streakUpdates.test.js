import * as fc from "fast-check";
import { DAY_MS } from "../../constants/time";
import { profileArbitrary, PROPERTY_OPTIONS, streaksArbitrary } from "../../test/arbitraries";
import { BASELINE, buildData, buildStreaks, getTimestampDaysAgo, NOW } from "../../test/builders";
import { findUnlockToCelebrate } from "../../utils/milestones";
import { calculateMoneySaved } from "../../utils/savings";
import { getActiveDuration, getLongestDuration, getTotalDuration } from "../../utils/streaks";
import { changeStreakStart, restartStreak, undoRestart } from "../../utils/streakUpdates";

function buildDataDaysAgo(...dayCounts) {
  return buildData({ streaks: buildStreaks(...dayCounts.map(getTimestampDaysAgo)) });
}

function applyRestart(data, options) {
  const defaultOptions = {
    streakId: data.streaks.at(-1).id,
    newStreakId: "new-streak",
    slipInstant: NOW,
    reason: "",
    now: NOW,
  };
  return { ...data, ...restartStreak(data, { ...defaultOptions, ...options }) };
}

function countDays({ streaks }) {
  return {
    current: getActiveDuration(streaks, NOW) / DAY_MS,
    longest: getLongestDuration(streaks, NOW) / DAY_MS,
    total: getTotalDuration(streaks, NOW) / DAY_MS,
  };
}

function calculateTotalMoney({ streaks }, baseline) {
  return calculateMoneySaved(getTotalDuration(streaks, NOW), baseline);
}

function listUnlockDays({ milestoneUnlocks }) {
  return milestoneUnlocks.map(({ days }) => days);
}

describe("restartStreak", () => {
  test("closes the streak and opens a new one at the slip", () => {
    const options = { slipInstant: Date.parse("2026-05-17T21:30Z"), reason: " A hard week " };
    expect(applyRestart(buildDataDaysAgo(10), options).streaks).toEqual([
      {
        id: "streak-1",
        startAt: "2026-05-10T12:00:00.000Z",
        endAt: "2026-05-17T21:30:00.000Z",
        restartReason: "A hard week",
      },
      { id: "new-streak", startAt: "2026-05-17T21:30:00.000Z", endAt: null, restartReason: null },
    ]);
  });

  test("stores a blank reason as null", () => {
    const { streaks } = applyRestart(buildDataDaysAgo(10), { reason: " \n" });
    expect(streaks[0].restartReason).toBeNull();
  });

  test("keeps the totals of a 20-day and a 10-day streak", () => {
    const data = applyRestart(buildDataDaysAgo(30, 10));
    expect(countDays(data)).toEqual({ current: 0, longest: 20, total: 30 });
  });

  test("counts the days since a backdated slip toward the new streak", () => {
    const data = applyRestart(buildDataDaysAgo(10), { slipInstant: NOW - 3 * DAY_MS });
    expect(countDays(data)).toEqual({ current: 3, longest: 7, total: 10 });
  });

  test("restarts a streak only once", () => {
    const data = applyRestart(buildDataDaysAgo(10));
    expect(applyRestart(data, { streakId: "streak-1", newStreakId: "duplicate" })).toEqual(data);
  });

  test("keeps an unlock that is dated after a backdated slip", () => {
    const now = Date.parse("2026-01-09");
    const data = buildData({ streaks: buildStreaks("2026-01-01T00:00:00.000Z") }, now);

    const restartedData = applyRestart(data, { slipInstant: Date.parse("2026-01-06"), now });

    expect(listUnlockDays(restartedData)).toEqual([1, 3, 7]);
  });

  test("records what the closing streak reached while the app was closed", () => {
    const streaks = buildStreaks("2026-01-01T00:00:00.000Z");
    const data = buildData({ streaks }, Date.parse("2026-01-06"));
    const options = { slipInstant: Date.parse("2026-01-10"), now: Date.parse("2026-01-11") };

    expect(applyRestart(data, options).milestoneUnlocks.at(-1)).toMatchObject({
      days: 7,
      unlockedAt: "2026-01-08T00:00:00.000Z",
      streakId: "streak-1",
    });
  });

  describe("for any history and any valid slip", () => {
    const restartArbitrary = streaksArbitrary.chain((streaks) =>
      fc.record({
        data: fc.constant(buildData({ streaks })),
        slipInstant: fc.integer({ min: Date.parse(streaks.at(-1).startAt), max: NOW }),
      }),
    );

    test("leaves total days and total money unchanged", () => {
      const property = fc.property(restartArbitrary, profileArbitrary, (restart, profile) => {
        const { data, slipInstant } = restart;
        const restartedData = applyRestart(data, { slipInstant });

        expect(countDays(restartedData).total).toBe(countDays(data).total);
        expect(calculateTotalMoney(restartedData, profile)).toBe(
          calculateTotalMoney(data, profile),
        );
      });
      fc.assert(property, PROPERTY_OPTIONS);
    });

    test("removes no unlock", () => {
      const property = fc.property(restartArbitrary, ({ data, slipInstant }) => {
        const { milestoneUnlocks } = applyRestart(data, { slipInstant });
        expect(milestoneUnlocks).toEqual(data.milestoneUnlocks);
      });
      fc.assert(property, PROPERTY_OPTIONS);
    });

    test("is reversed by undoRestart", () => {
      const property = fc.property(restartArbitrary, ({ data, slipInstant }) => {
        const restartedData = applyRestart(data, { slipInstant, reason: "A mistaken tap" });
        const { streaks } = undoRestart(restartedData, { streakId: "new-streak" });
        expect(streaks).toEqual(data.streaks);
      });
      fc.assert(property, PROPERTY_OPTIONS);
    });
  });
});

describe("undoRestart", () => {
  test("restores one streak of 10 days after a restart at day 10", () => {
    const changes = undoRestart(applyRestart(buildDataDaysAgo(10)), { streakId: "new-streak" });
    expect(changes.streaks).toHaveLength(1);
    expect(countDays(changes).current).toBe(10);
  });

  test("repeats no celebration", () => {
    const changes = undoRestart(applyRestart(buildDataDaysAgo(10)), { streakId: "new-streak" });
    expect(listUnlockDays(changes)).toEqual([1, 3, 7]);
    expect(findUnlockToCelebrate(changes.milestoneUnlocks, "streak-1", true)).toBeUndefined();
  });

  test("drops the unlocks of the removed streak", () => {
    const changes = undoRestart(buildDataDaysAgo(10, 8), { streakId: "streak-2" });
    expect(changes.milestoneUnlocks).toMatchObject([{ streakId: "streak-1", days: 1 }]);
  });

  test("never removes the only streak", () => {
    expect(undoRestart(buildDataDaysAgo(10), { streakId: "streak-1" })).toEqual({});
  });

  test("undoes a restart only once", () => {
    const changes = undoRestart(buildDataDaysAgo(30, 20, 10), { streakId: "streak-3" });
    expect(undoRestart(changes, { streakId: "streak-3" })).toEqual({});
  });
});

describe("changeStreakStart", () => {
  test("keeps the days between the slip and the new start out of the totals", () => {
    const data = applyRestart(buildDataDaysAgo(31), { slipInstant: NOW - 3 * DAY_MS });

    const changes = changeStreakStart(data, { startInstant: NOW, now: NOW });

    expect(countDays(changes)).toEqual({ current: 0, longest: 28, total: 28 });
    expect(calculateTotalMoney(changes, BASELINE)).toBe(560);
  });

  test("recomputes the unlocks from a later start", () => {
    const options = { startInstant: Date.parse("2026-05-16T12:00Z"), now: NOW };
    expect(changeStreakStart(buildDataDaysAgo(10), options).milestoneUnlocks).toMatchObject([
      { days: 1, unlockedAt: "2026-05-17T12:00:00.000Z" },
      { days: 3, unlockedAt: "2026-05-19T12:00:00.000Z" },
    ]);
  });

  test("leaves only the newly reached unlocks to celebrate after an earlier start", () => {
    const options = { startInstant: NOW - 15 * DAY_MS, now: NOW };
    const { milestoneUnlocks } = changeStreakStart(buildDataDaysAgo(10), options);
    const uncelebratedUnlocks = milestoneUnlocks.filter(({ celebratedAt }) => !celebratedAt);
    expect(uncelebratedUnlocks).toMatchObject([{ days: 14 }]);
  });

  test("keeps the unlocks of earlier streaks", () => {
    const changes = changeStreakStart(buildDataDaysAgo(10, 8), { startInstant: NOW, now: NOW });
    expect(changes.milestoneUnlocks).toMatchObject([{ streakId: "streak-1", days: 1 }]);
  });
});
