import * as fc from "fast-check";
import { DAY_MS, HOUR_MS } from "../../constants/time";
import {
  createAmountArbitrary,
  profileArbitrary,
  PROPERTY_OPTIONS,
  streaksArbitrary,
} from "../../test/arbitraries";
import { BASELINE, buildStreaks, getTimestampDaysAgo, NOW } from "../../test/builders";
import { countWholeDays, splitDuration } from "../../utils/duration";
import { getGoalPercent } from "../../utils/goal";
import { getNextTargetPercent } from "../../utils/milestones";
import { formatTimestamp } from "../../utils/records";
import {
  calculateCaloriesAvoided,
  calculateDrinksAvoided,
  calculateMoneySaved,
} from "../../utils/savings";
import {
  getActiveDuration,
  getEarliestStart,
  getLongestDuration,
  getTotalDuration,
  isClockBeforeStart,
} from "../../utils/streaks";

function buildStreaksHoursAgo(...hourCounts) {
  return buildStreaks(...hourCounts.map((hourCount) => formatTimestamp(NOW - hourCount * HOUR_MS)));
}

function listFigures({ streaks, profile, targetAmount, now }) {
  const activeMs = getActiveDuration(streaks, now);
  const totalMs = getTotalDuration(streaks, now);
  return [
    ...Object.values(splitDuration(activeMs)),
    calculateMoneySaved(activeMs, profile),
    calculateCaloriesAvoided(activeMs, profile),
    calculateDrinksAvoided(activeMs, profile),
    getNextTargetPercent(activeMs),
    countWholeDays(totalMs),
    calculateMoneySaved(totalMs, profile),
    countWholeDays(getLongestDuration(streaks, now)),
    getGoalPercent({ targetAmount }, { streaks, profile, now }),
  ];
}

describe("the counter", () => {
  test.each([
    ["3,000 ms", "2026-05-20T12:00:00Z", "2026-05-20T12:00:03Z", [0, 0, 0, 3]],
    ["a day less 1 ms", "2026-05-20T00:00Z", "2026-05-20T23:59:59.999Z", [0, 23, 59, 59]],
    ["22:30 to 07:30", "2026-05-19T22:30Z", "2026-05-20T07:30Z", [0, 9, 0, 0]],
    ["New York's 23-hour day", "2026-03-07T12:00-05:00", "2026-03-08T12:00-04:00", [0, 23, 0, 0]],
    ["New York's 25-hour day", "2026-10-31T12:00-04:00", "2026-11-01T11:00-05:00", [1, 0, 0, 0]],
    ["31 years", "1995-05-20T12:00Z", "2026-05-20T12:00Z", [11_323, 0, 0, 0]],
  ])("measures elapsed time over %s", (_, startAt, nowTimestamp, expected) => {
    const durationMs = getActiveDuration(buildStreaks(startAt), Date.parse(nowTimestamp));
    const { days, hours, minutes, seconds } = splitDuration(durationMs);
    expect([days, hours, minutes, seconds]).toEqual(expected);
  });
});

describe("totals", () => {
  test("streaks of 4, 16 and 4 hours make one whole day", () => {
    const streaks = buildStreaksHoursAgo(24, 20, 4);
    expect(countWholeDays(getTotalDuration(streaks, NOW))).toBe(1);
  });

  test("three streaks of 8 hours save 20.00", () => {
    const streaks = buildStreaksHoursAgo(24, 16, 8);
    expect(calculateMoneySaved(getTotalDuration(streaks, NOW), BASELINE)).toBe(20);
  });

  test.each([
    ["a closed streak", [24, 20, 4], 16],
    ["the open streak", [24, 20], 20],
  ])("the longest streak can be %s", (_, hourCounts, expectedHours) => {
    const streaks = buildStreaksHoursAgo(...hourCounts);
    expect(getLongestDuration(streaks, NOW)).toBe(expectedHours * HOUR_MS);
  });
});

describe("a clock before the start", () => {
  const streaks = buildStreaksHoursAgo(0);

  test("makes every figure 0", () => {
    const now = NOW - HOUR_MS;
    const figures = listFigures({ streaks, profile: BASELINE, targetAmount: 100, now });
    expect(figures).toEqual(figures.map(() => 0));
  });

  test("is reported at a difference of one hour", () => {
    expect(isClockBeforeStart(streaks, NOW - HOUR_MS)).toBe(true);
  });

  test("is not reported for a streak opened since the last tick", () => {
    expect(isClockBeforeStart(streaks, NOW - 999)).toBe(false);
  });
});

test("no figure is negative or NaN for any history, baseline and clock", () => {
  const inputArbitrary = fc.record({
    streaks: streaksArbitrary,
    profile: profileArbitrary,
    targetAmount: createAmountArbitrary(0.01, 1_000_000_000),
    now: fc.integer({ min: NOW - 4000 * DAY_MS, max: NOW + 4000 * DAY_MS }),
  });
  const property = fc.property(inputArbitrary, (input) => {
    // Intl displays -0 with a minus sign.
    const invalidFigures = listFigures(input).filter(
      (figure) => !Number.isFinite(figure) || figure < 0 || Object.is(figure, -0),
    );
    expect(invalidFigures).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

describe("getEarliestStart", () => {
  test("is the end of the previous streak", () => {
    const streaks = buildStreaks(getTimestampDaysAgo(31), getTimestampDaysAgo(3));
    expect(getEarliestStart(streaks)).toBe(NOW - 3 * DAY_MS);
  });

  test("lets a first streak start decades ago", () => {
    expect(getEarliestStart(buildStreaksHoursAgo(1))).toBeLessThan(Date.parse("1960-01-01"));
  });
});
