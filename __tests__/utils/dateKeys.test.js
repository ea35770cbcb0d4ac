import {
  addDays,
  addMonths,
  formatDateKey,
  isDateKey,
  listRecentDates,
} from "../../utils/dateKeys";

describe("formatDateKey", () => {
  test.each([
    ["America/Chicago", "2026-01-15T20:00-06:00", "2026-01-15"],
    ["America/Chicago", "2026-01-15T23:59:59.999-06:00", "2026-01-15"],
    ["America/Chicago", "2026-01-16T00:00-06:00", "2026-01-16"],
    ["Pacific/Auckland", "2026-06-10T09:00+12:00", "2026-06-10"],
    ["Pacific/Honolulu", "2026-06-09T22:00-10:00", "2026-06-09"],
    ["Asia/Kathmandu", "2026-01-01T00:00+05:45", "2026-01-01"],
    ["America/Santiago", "2026-09-06T01:00-03:00", "2026-09-06"],
    ["UTC", "1965-07-04T12:00Z", "1965-07-04"],
  ])("in %s, %s is on %s", (timeZone, timestamp, expected) => {
    expect(formatDateKey(Date.parse(timestamp), timeZone)).toBe(expected);
  });
});

describe("isDateKey", () => {
  test.each(["2026-01-31", "2024-02-29", "2000-02-29"])("accepts %j", (value) => {
    expect(isDateKey(value)).toBe(true);
  });

  test.each([
    "2026-02-29",
    "2026-04-31",
    "2026-13-01",
    "2026-01-00",
    "2026-1-5",
    "2026-01-05T00:00Z",
    "",
    null,
    20260105,
  ])("rejects %j", (value) => {
    expect(isDateKey(value)).toBe(false);
  });
});

test.each([
  ["2024-02-28", 1, "2024-02-29"],
  ["2026-01-01", -1, "2025-12-31"],
  ["2026-09-05", 1, "2026-09-06"],
])("addDays(%j, %d) is %s", (dateKey, dayCount, expected) => {
  expect(addDays(dateKey, dayCount)).toBe(expected);
});

test.each([
  ["2026-12", 1, "2027-01"],
  ["2026-03", -13, "2025-02"],
])("addMonths(%j, %d) is %s", (monthKey, monthCount, expected) => {
  expect(addMonths(monthKey, monthCount)).toBe(expected);
});

test.each([
  [7, "2026-03-04"],
  [30, "2026-02-09"],
  [90, "2025-12-11"],
])("a range of %d days ending 2026-03-10 starts on %s", (dayCount, expectedFirstDate) => {
  const dateKeys = listRecentDates("2026-03-10", dayCount);
  expect([dateKeys[0], dateKeys.at(-1)]).toEqual([expectedFirstDate, "2026-03-10"]);
  expect(new Set(dateKeys).size).toBe(dayCount);
});
