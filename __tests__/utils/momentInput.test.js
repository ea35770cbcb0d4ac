import { resolveMoment } from "../../utils/momentInput";

const minimum = Date.parse("2026-05-10T08:15:42.500Z");
const now = Date.parse("2026-05-20T12:00:30.250Z");

test("an untouched picker means the moment of confirmation", () => {
  expect(resolveMoment(null, { minimum, now })).toEqual({ instant: now, error: null });
});

test("a result in the same minute as the minimum is clamped to the minimum", () => {
  const result = resolveMoment(Date.parse("2026-05-10T08:15Z"), { minimum, now });
  expect(result).toEqual({ instant: minimum, error: null });
});

test.each([
  ["2026-05-10T08:14Z", "beforeMinimum"],
  ["2026-05-10T08:16Z", null],
  ["2026-05-20T12:00Z", null],
  ["2026-05-20T12:01Z", "future"],
])("the result %s has the error %s", (timestamp, error) => {
  const instant = Date.parse(timestamp);
  expect(resolveMoment(instant, { minimum, now })).toEqual({ instant, error });
});

test("an untouched picker is rejected while the clock is before the minimum", () => {
  expect(resolveMoment(null, { minimum, now: minimum - 3_600_000 }).error).toBe("beforeMinimum");
});
