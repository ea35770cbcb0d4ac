import { DAY_MS } from "../../constants/time";
import { buildStreaks, getTimestampDaysAgo, NOW } from "../../test/builders";
import {
  addReachedUnlocks,
  findUnlockToCelebrate,
  getNextTargetDays,
  getNextTargetPercent,
  listBadges,
  markCelebrated,
} from "../../utils/milestones";

const MILESTONE_DAYS = [1, 3, 7, 14, 30, 60, 90, 180, 365];
const STREAK_ID = "streak-1";
const FREE = false;
const PREMIUM = true;

function buildUnlocks(startAt, now = NOW) {
  return addReachedUnlocks([], buildStreaks(startAt)[0], now);
}

function listDays(records) {
  return records.map(({ days }) => days);
}

function listDaysByState(badges) {
  return {
    unlocked: listDays(badges.filter(({ state }) => state === "unlocked")),
    locked: listDays(badges.filter(({ state }) => state === "locked")),
    premium: listDays(badges.filter(({ state }) => state === "premium")),
  };
}

describe("addReachedUnlocks", () => {
  test.each(MILESTONE_DAYS)("unlocks day %d at that exact instant", (days) => {
    const startAt = getTimestampDaysAgo(days);
    expect(listDays(buildUnlocks(startAt, NOW - 1))).not.toContain(days);
    expect(listDays(buildUnlocks(startAt, NOW))).toContain(days);
  });

  test("unlocks nothing from noon to noon of New York's 23-hour day", () => {
    expect(buildUnlocks("2026-03-07T12:00-05:00", Date.parse("2026-03-08T12:00-04:00"))).toEqual(
      [],
    );
  });

  test("dates an unlock from the start, however late it is noticed", () => {
    const [firstUnlock] = buildUnlocks("2020-01-01T00:00Z", Date.parse("2026-01-01"));
    expect(firstUnlock).toEqual({
      days: 1,
      unlockedAt: "2020-01-02T00:00:00.000Z",
      streakId: STREAK_ID,
      celebratedAt: null,
    });
  });

  test("has no badge after 365 days", () => {
    expect(listDays(buildUnlocks(getTimestampDaysAgo(2000)))).toEqual(MILESTONE_DAYS);
  });

  test.each([
    ["the unlocks are already recorded", NOW],
    ["the clock moves before the start", NOW - 20 * DAY_MS],
  ])("returns the same array when %s", (_, now) => {
    const [streak] = buildStreaks(getTimestampDaysAgo(10));
    const unlocks = addReachedUnlocks([], streak, NOW);
    expect(addReachedUnlocks(unlocks, streak, now)).toBe(unlocks);
  });
});

describe("listBadges", () => {
  test("shows a free user at day 3 two unlocked badges and one locked", () => {
    expect(listDaysByState(listBadges(buildUnlocks(getTimestampDaysAgo(3)), FREE))).toEqual({
      unlocked: [1, 3],
      locked: [7],
      premium: [14, 30, 60, 90, 180, 365],
    });
  });

  test("keeps earned badges from 14 days premium-locked for a free user", () => {
    const badges = listBadges(buildUnlocks(getTimestampDaysAgo(31)), FREE);
    expect(listDaysByState(badges).premium).toEqual([14, 30, 60, 90, 180, 365]);
  });

  test("shows 14 and 30 at once after an upgrade at day 31", () => {
    expect(listDaysByState(listBadges(buildUnlocks(getTimestampDaysAgo(31)), PREMIUM))).toEqual({
      unlocked: [1, 3, 7, 14, 30],
      locked: [60, 90, 180, 365],
      premium: [],
    });
  });

  describe("with an 8-day streak followed by a 2-day streak", () => {
    const streaks = buildStreaks(getTimestampDaysAgo(10), getTimestampDaysAgo(2));
    const unlocks = addReachedUnlocks(addReachedUnlocks([], streaks[1], NOW), streaks[0], NOW);

    test("shows a badge earned in either streak as unlocked", () => {
      expect(listDaysByState(listBadges(unlocks, FREE)).unlocked).toEqual([1, 3, 7]);
    });

    test("lists each streak that earned a badge, oldest first", () => {
      const [oneDayBadge] = listBadges(unlocks, FREE);
      expect(oneDayBadge.unlocks.map(({ streakId }) => streakId)).toEqual(["streak-1", "streak-2"]);
    });
  });
});

describe("celebrations", () => {
  const unlocks = buildUnlocks("2020-01-01T00:00Z", Date.parse("2026-01-01"));

  test.each([
    ["free", 7, FREE],
    ["premium", 365, PREMIUM],
  ])("a %s user six years in gets one celebration, for day %d", (_, expectedDays, isPremium) => {
    const unlock = findUnlockToCelebrate(unlocks, STREAK_ID, isPremium);
    const celebratedUnlocks = markCelebrated(unlocks, unlock, NOW);

    expect(unlock.days).toBe(expectedDays);
    expect(findUnlockToCelebrate(celebratedUnlocks, STREAK_ID, isPremium)).toBeUndefined();
  });

  test("another streak's unlocks are not celebrated", () => {
    expect(findUnlockToCelebrate(unlocks, "streak-2", PREMIUM)).toBeUndefined();
  });

  test("celebrating in one streak leaves another streak's unlocks unchanged", () => {
    expect(markCelebrated(unlocks, { streakId: "streak-2", days: 365 }, NOW)).toEqual(unlocks);
  });
});

describe("the next target", () => {
  test.each([
    [0, 1, 0],
    [0.5, 1, 50],
    [1, 3, 33],
    [2, 3, 66],
    [10, 14, 71],
    [364, 365, 99],
    [365, 730, 50],
    [730, 1095, 66],
    [11_323, 11_680, 96],
  ])("at day %d it is day %d, with progress of %d percent", (days, targetDays, percent) => {
    expect(getNextTargetDays(days * DAY_MS)).toBe(targetDays);
    expect(getNextTargetPercent(days * DAY_MS)).toBe(percent);
  });

  test("progress is 99 percent one millisecond before it", () => {
    expect(getNextTargetPercent(365 * DAY_MS - 1)).toBe(99);
  });
});
