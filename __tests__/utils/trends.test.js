import { buildCheckIn } from "../../test/builders";
import { addDays, listRecentDates } from "../../utils/dateKeys";
import {
  calculateAverage,
  countUrgeEvents,
  findHighestUrge,
  summarizeTriggers,
  summarizeWeekdays,
} from "../../utils/trends";

function buildCheckIns(overridesList) {
  return overridesList.map((overrides, index) =>
    buildCheckIn(addDays("2026-05-01", index), overrides),
  );
}

describe("calculateAverage", () => {
  test.each([
    [[4, 2], 3],
    [[1, 1, 1, 2], 1.3],
    [[1, 1, 2], 1.3],
    [[], null],
  ])("of the moods %j is %s", (moods, expected) => {
    const checkIns = buildCheckIns(moods.map((mood) => ({ mood })));
    expect(calculateAverage(checkIns, "mood")).toBe(expected);
  });

  test("counts an urge of 0 as a value", () => {
    expect(calculateAverage(buildCheckIns([{ urge: 0 }, { urge: 5 }]), "urge")).toBe(2.5);
  });
});

describe("summarizeTriggers", () => {
  test("gives each tag's count and averages, most frequent first", () => {
    const checkIns = buildCheckIns([
      { tags: ["Party", "Stress"], mood: 4, urge: 8 },
      { tags: ["Stress"], mood: 2, urge: 6 },
      { tags: ["Stress"], mood: 1, urge: 1 },
      { tags: [], mood: 5, urge: 0 },
    ]);
    expect(summarizeTriggers(checkIns)).toEqual([
      { label: "Stress", count: 3, averageMood: 2.3, averageUrge: 5 },
      { label: "Party", count: 1, averageMood: 4, averageUrge: 8 },
    ]);
  });

  test("counts all spellings of a tag together, once for each check-in", () => {
    const checkIns = buildCheckIns([{ tags: ["Stress", "STRESS"] }, { tags: [" stress "] }]);
    expect(summarizeTriggers(checkIns)).toMatchObject([{ label: "Stress", count: 2 }]);
  });

  test.each(["constructor", "__proto__"])("counts the tag %s once", (label) => {
    const checkIns = buildCheckIns([{ tags: [label] }]);
    expect(summarizeTriggers(checkIns)).toMatchObject([{ label, count: 1 }]);
  });
});

test("summarizeWeekdays groups dates that are whole weeks apart", () => {
  const checkIns = [
    buildCheckIn("2026-05-01", { urge: 8 }),
    buildCheckIn("2026-05-02", { urge: 1 }),
    buildCheckIn("2026-05-15", { urge: 5 }),
  ];
  expect(summarizeWeekdays(checkIns)).toMatchObject([
    { sampleDate: "2026-05-01", count: 2, averageUrge: 6.5 },
    { sampleDate: "2026-05-02", count: 1, averageUrge: 1 },
  ]);
});

describe("findHighestUrge", () => {
  test("considers only summaries of at least three entries", () => {
    const summaries = [
      { count: 2, averageUrge: 10 },
      { count: 9, averageUrge: 4 },
      { count: 3, averageUrge: 6 },
    ];
    expect(findHighestUrge(summaries)).toEqual({ count: 3, averageUrge: 6 });
  });

  test("is null when two summaries tie", () => {
    const summaries = [3, 4].map((count) => ({ count, averageUrge: 6 }));
    expect(findHighestUrge(summaries)).toBeNull();
  });

  test("is null when no urge was recorded", () => {
    expect(findHighestUrge([{ count: 5, averageUrge: 0 }])).toBeNull();
  });

  test("is null without summaries", () => {
    expect(findHighestUrge([])).toBeNull();
  });
});

describe("countUrgeEvents for the 7 days ending 2026-03-10", () => {
  const dateKeys = listRecentDates("2026-03-10", 7);

  test.each([
    ["America/New_York", "2026-03-03T23:59:59-05:00", 0],
    ["America/New_York", "2026-03-04T00:00:00-05:00", 1],
    ["America/New_York", "2026-03-10T23:59:59-04:00", 1],
    ["America/New_York", "2026-03-11T00:00:00-04:00", 0],
    ["Pacific/Kiritimati", "2026-03-04T00:00:00+14:00", 1],
    ["Pacific/Pago_Pago", "2026-03-10T23:59:59-11:00", 1],
  ])("in %s gives an event at %s a count of %d", (timeZone, startedAt, expectedCount) => {
    const urgeEvents = [{ startedAt, passed: true }];
    expect(countUrgeEvents(urgeEvents, dateKeys, timeZone).totalCount).toBe(expectedCount);
  });

  test("counts only the answer yes as passed", () => {
    const startedAt = "2026-03-09T12:00:00.000Z";
    const urgeEvents = [true, false, null].map((passed) => ({ startedAt, passed }));
    expect(countUrgeEvents(urgeEvents, dateKeys, "UTC")).toEqual({ totalCount: 3, passedCount: 1 });
  });
});
