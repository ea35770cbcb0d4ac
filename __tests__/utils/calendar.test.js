import * as fc from "fast-check";
import { pastInstantArbitrary, PROPERTY_OPTIONS, timeZoneArbitrary } from "../../test/arbitraries";
import { buildCheckIn, buildStreaks, NOW } from "../../test/builders";
import {
  arrangeInWeeks,
  buildMonthDays,
  findFirstMonthKey,
  getFirstWeekdayIndex,
} from "../../utils/calendar";
import { formatTimestamp } from "../../utils/records";

function buildDays(monthKey, overrides) {
  const streaks = buildStreaks("2026-05-18T12:00Z");
  return buildMonthDays(monthKey, {
    streaks,
    checkIns: [],
    now: NOW,
    timeZone: "UTC",
    ...overrides,
  });
}

function listMarkedDays(days, field) {
  return days.filter((day) => day[field]).map(({ date }) => Number(date.slice(8)));
}

function listExpectedDates(monthKey, dayCount) {
  return Array.from(
    { length: dayCount },
    (_, index) => `${monthKey}-${String(index + 1).padStart(2, "0")}`,
  );
}

describe("covered days", () => {
  test("include the partial first day and today, and nothing later", () => {
    const days = buildDays("2026-05", { streaks: buildStreaks("2026-05-18T23:59Z") });
    expect(listMarkedDays(days, "isCovered")).toEqual([18, 19, 20]);
  });

  test.each([
    ["Pacific/Honolulu", [17, 18, 19, 20]],
    ["Pacific/Auckland", [18, 19, 20, 21]],
  ])("are local dates in %s", (timeZone, expectedDays) => {
    const days = buildDays("2026-05", { streaks: buildStreaks("2026-05-18T03:00Z"), timeZone });
    expect(listMarkedDays(days, "isCovered")).toEqual(expectedDays);
  });

  test("fill a month that lies inside a streak", () => {
    const days = buildDays("2026-02", { streaks: buildStreaks("2025-12-01T00:00Z") });
    expect(listMarkedDays(days, "isCovered")).toHaveLength(28);
  });

  test("exclude the gap between two streaks", () => {
    const [closedStreak, openStreak] = buildStreaks("2026-05-12T12:00Z", "2026-05-14T21:00Z");
    const streaks = [closedStreak, { ...openStreak, startAt: "2026-05-19T08:00Z" }];
    expect(listMarkedDays(buildDays("2026-05", { streaks }), "isCovered")).toEqual([
      12, 13, 19, 20,
    ]);
  });

  test("are absent while the clock is before the start", () => {
    const days = buildDays("2026-05", { streaks: buildStreaks("2026-05-20T13:00Z") });
    expect(listMarkedDays(days, "isCovered")).toEqual([]);
  });

  test("are exactly the local date for a streak that starts now, in any zone", () => {
    const property = fc.property(pastInstantArbitrary, timeZoneArbitrary, (now, timeZone) => {
      // Swedish dates have the form YYYY-MM-DD.
      const date = new Date(now).toLocaleDateString("sv-SE", { timeZone });
      const streaks = buildStreaks(formatTimestamp(now));

      const days = buildDays(date.slice(0, 7), { streaks, now, timeZone });

      expect(days.filter(({ isCovered }) => isCovered)).toMatchObject([{ date }]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("the restart mark", () => {
  test.each(["2026-05-18T00:00Z", "2026-05-18T21:00Z"])(
    "replaces the covered mark on the day of a slip at %s",
    (slipAt) => {
      const days = buildDays("2026-05", { streaks: buildStreaks("2026-05-16T12:00Z", slipAt) });
      expect(listMarkedDays(days, "isRestart")).toEqual([18]);
      expect(listMarkedDays(days, "isCovered")).toEqual([16, 17, 19, 20]);
    },
  );

  test.each([
    ["Pacific/Kiritimati", "2026-04-01T00:10+14:00", 1],
    ["Pacific/Pago_Pago", "2026-04-30T23:50-11:00", 30],
  ])("stays in the local month in %s for a slip at %s", (timeZone, slipAt, expectedDay) => {
    const streaks = buildStreaks("2026-01-01T00:00Z", slipAt);
    const days = buildDays("2026-04", { streaks, timeZone });
    expect(listMarkedDays(days, "isRestart")).toEqual([expectedDay]);
  });
});

test("exactly the days with a check-in carry one, inside a streak or not", () => {
  const checkIns = ["2026-04-30", "2026-05-01", "2026-05-19"].map((date) => buildCheckIn(date));
  expect(listMarkedDays(buildDays("2026-05", { checkIns }), "checkIn")).toEqual([1, 19]);
});

describe("the month grid", () => {
  test("has 30 days in Santiago's September 2026, which skips a midnight", () => {
    const now = Date.parse("2026-10-15");
    const days = buildDays("2026-09", { now, timeZone: "America/Santiago" });
    expect(days.map(({ date }) => date)).toEqual(listExpectedDates("2026-09", 30));
  });

  test("has each date exactly once for any month, zone and first weekday", () => {
    const inputArbitrary = fc.record({
      year: fc.integer({ min: 1930, max: 2100 }),
      month: fc.integer({ min: 1, max: 12 }),
      timeZone: timeZoneArbitrary,
      firstWeekdayIndex: fc.integer({ min: 0, max: 6 }),
    });
    const property = fc.property(inputArbitrary, ({ year, month, timeZone, firstWeekdayIndex }) => {
      const monthKey = `${year}-${String(month).padStart(2, "0")}`;
      const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();

      const cells = arrangeInWeeks(buildDays(monthKey, { timeZone }), firstWeekdayIndex).flat();

      const dates = cells.filter((cell) => cell !== null).map(({ date }) => date);
      expect(dates).toEqual(listExpectedDates(monthKey, dayCount));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ["en-GB", 7],
    ["en-US", 1],
    ["de", 7],
    ["zh-Hant-TW", 1],
    ["ar-EG", 2],
    ["en-US-u-rg-gbzzzz", 7],
  ])("in %s puts 2026-02-01 in column %d", (locale, expectedColumn) => {
    const [firstWeek] = arrangeInWeeks(buildDays("2026-02"), getFirstWeekdayIndex(locale));
    expect(firstWeek[expectedColumn - 1].date).toBe("2026-02-01");
  });

  test("pads every week to seven cells", () => {
    const weeks = arrangeInWeeks(buildDays("2026-03"), 1);
    expect(weeks.map((week) => week.length)).toEqual([7, 7, 7, 7, 7, 7]);
  });
});

describe("findFirstMonthKey", () => {
  test.each([
    ["the first streak", "2026-03-01T03:00Z", "2026-04-10", "2026-02"],
    ["an earlier check-in", "2026-03-15T12:00Z", "2025-12-31", "2025-12"],
    ["today when all records are later", "2026-07-15T12:00Z", "2026-06-01", "2026-05"],
  ])("is the local month of %s", (_, startAt, checkInDate, expected) => {
    const monthKey = findFirstMonthKey({
      streaks: buildStreaks(startAt),
      checkIns: [buildCheckIn(checkInDate)],
      todayKey: "2026-05-20",
      timeZone: "America/Chicago",
    });
    expect(monthKey).toBe(expected);
  });
});
