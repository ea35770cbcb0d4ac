import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../constants/time";
import { createFormatter } from "../../utils/formatter";

const formatter = createFormatter({ locale: "en-US", timeZone: "UTC", todayKey: "2026-05-20" });

test.each([
  [1, "1 minute"],
  [59 * MINUTE_MS, "59 minutes"],
  [59 * MINUTE_MS + 1, "1 hour"],
  [HOUR_MS + 1, "2 hours"],
  [23 * HOUR_MS + 1, "1 day"],
  [DAY_MS, "1 day"],
  [DAY_MS + 1, "2 days"],
])("formatDuration with Math.ceil shows %d ms as %s", (durationMs, expected) => {
  expect(formatter.formatDuration(durationMs, Math.ceil)).toBe(expected);
});
