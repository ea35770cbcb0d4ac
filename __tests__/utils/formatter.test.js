import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../constants/time";
import { createFormatter } from "../../utils/formatter";

function buildFormatter(locale, timeZone = "UTC") {
  return createFormatter({ locale, timeZone, todayKey: "2026-05-20" });
}

test.each([
  [7.5, "USD", "en-US", "$7.50"],
  [226_460, "USD", "en-US", "$226,460.00"],
  [4000, "JPY", "en-US", "¥4,000"],
  [7.5, "KWD", "en-US", "KWD\u00a07.50"],
  [1200.5, "EUR", "de-DE", "1.200,50\u00a0€"],
])("%d %s in %s is %s", (amount, currency, locale, expected) => {
  expect(buildFormatter(locale).formatMoney(amount, currency)).toBe(expected);
});

test("a whole average shows one decimal", () => {
  expect(buildFormatter("en-US").formatAverage(3)).toBe("3.0");
});

test.each([
  ["5 minutes", 5 * MINUTE_MS],
  ["1 hour", HOUR_MS],
  ["23 hours", DAY_MS - 1],
  ["1 day", DAY_MS],
  ["11,323 days", 11_323 * DAY_MS],
])("formatDuration gives %s", (expected, durationMs) => {
  expect(buildFormatter("en-US").formatDuration(durationMs)).toBe(expected);
});

describe("formatDay", () => {
  test.each([
    ["en-US", "February 1"],
    ["en-GB", "1 February"],
  ])("follows the field order of %s", (locale, expected) => {
    expect(buildFormatter(locale).formatDay("2026-02-01", "long")).toBe(expected);
  });

  test("shows the year of a date in another year", () => {
    expect(buildFormatter("en-US").formatDay("1995-05-20", "long")).toBe("May 20, 1995");
  });

  test.each(["Pacific/Honolulu", "Pacific/Kiritimati"])("keeps the date in %s", (timeZone) => {
    expect(buildFormatter("en-US", timeZone).formatDay("2026-05-01", "long")).toBe("May 1");
  });
});

test("formatDateTime shows the local date and time of an instant", () => {
  const formatter = buildFormatter("en-GB", "America/Chicago");
  expect(formatter.formatDateTime("2026-01-16T02:00:00.000Z")).toBe("15 Jan, 20:00");
});

test.each([
  ["2026-05-21", null],
  ["2026-05-20", "Today"],
  ["2026-05-19", "Yesterday"],
  ["2026-05-18", null],
])("on 2026-05-20, the relative name of %s is %s", (dateKey, expected) => {
  expect(buildFormatter("en-US").getRelativeDayName(dateKey)).toBe(expected);
});
