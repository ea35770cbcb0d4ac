import { DAY_MS } from "../../constants/time";
import { BASELINE, buildStreaks, getTimestampDaysAgo, NOW } from "../../test/builders";
import {
  forecastGoalInstant,
  getGoalPercent,
  recordGoalReached,
  upsertGoal,
} from "../../utils/goal";

const FIELDS = { title: "Bicycle", targetAmount: 100, emoji: "🚲" };
const GOAL = { id: "goal", ...FIELDS, createdAt: "2026-05-01T00:00:00.000Z", reachedAt: null };
const REACHED_GOAL = { ...GOAL, reachedAt: "2026-05-10T00:00:00.000Z" };

function buildProgress(dayCount, baseline) {
  const streaks = buildStreaks(getTimestampDaysAgo(dayCount));
  return { streaks, profile: { ...BASELINE, ...baseline }, now: NOW };
}

describe("getGoalPercent", () => {
  test.each([
    [0, 0],
    [29, 29],
    [50, 50],
    [99.5, 99],
    [100, 100],
    [250, 100],
  ])("%d saved of 100 is %d percent", (savedAmount, expectedPercent) => {
    const progress = buildProgress(1, { drinksPerDay: 1, costPerDrink: savedAmount });
    expect(getGoalPercent(GOAL, progress)).toBe(expectedPercent);
  });

  test("3 days at 5 drinks and 8.20 reach a target of 123", () => {
    const progress = buildProgress(3, { drinksPerDay: 5, costPerDrink: 8.2 });
    expect(getGoalPercent({ ...GOAL, targetAmount: 123 }, progress)).toBe(100);
  });

  test("includes the savings of closed streaks", () => {
    const streaks = buildStreaks(getTimestampDaysAgo(3), getTimestampDaysAgo(0));
    expect(getGoalPercent(GOAL, { streaks, profile: BASELINE, now: NOW })).toBe(60);
  });

  test("follows the figures and ignores reachedAt", () => {
    expect(getGoalPercent(REACHED_GOAL, buildProgress(1))).toBe(20);
  });
});

describe("forecastGoalInstant", () => {
  test("is 3 days away with 60.00 left at 20.00 a day", () => {
    expect(forecastGoalInstant(GOAL, buildProgress(2))).toBe(NOW + 3 * DAY_MS);
  });

  test("is null when a drink costs nothing", () => {
    expect(forecastGoalInstant(GOAL, buildProgress(2, { costPerDrink: 0 }))).toBeNull();
  });

  test("is null when the target is centuries away", () => {
    const goal = { ...GOAL, targetAmount: 1_000_000_000 };
    expect(forecastGoalInstant(goal, buildProgress(2))).toBeNull();
  });
});

describe("upsertGoal", () => {
  const options = { id: "new-goal", now: NOW };

  test("creates the first goal", () => {
    expect(upsertGoal([], FIELDS, options)).toEqual([
      { id: "new-goal", ...FIELDS, createdAt: "2026-05-20T12:00:00.000Z", reachedAt: null },
    ]);
  });

  test("keeps reachedAt when only the title changes", () => {
    const goals = upsertGoal([REACHED_GOAL], { ...FIELDS, title: "Tandem" }, options);
    expect(goals).toEqual([{ ...REACHED_GOAL, title: "Tandem" }]);
  });

  test("clears reachedAt for a new target", () => {
    const goals = upsertGoal([REACHED_GOAL], { ...FIELDS, targetAmount: 900 }, options);
    expect(goals).toEqual([{ ...GOAL, targetAmount: 900, reachedAt: null }]);
  });
});

describe("recordGoalReached", () => {
  test("records when the goal is first seen reached", () => {
    expect(recordGoalReached({ ...buildProgress(9), goals: [GOAL] }, NOW)).toEqual({
      goals: [{ ...GOAL, reachedAt: "2026-05-20T12:00:00.000Z" }],
    });
  });

  test.each([
    ["there is no goal", 9, []],
    ["the target is not reached", 4, [GOAL]],
    ["reachedAt is already set", 9, [REACHED_GOAL]],
  ])("changes nothing when %s", (_, dayCount, goals) => {
    expect(recordGoalReached({ ...buildProgress(dayCount), goals }, NOW)).toEqual({});
  });
});
