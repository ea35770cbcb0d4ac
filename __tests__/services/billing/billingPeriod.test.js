import { getNextPeriodBoundary } from "../../../services/billing/billingPeriod";

function getBoundary(periodMonths, purchasedAt, now) {
  const purchaseTime = Date.parse(purchasedAt);
  return new Date(getNextPeriodBoundary({ purchaseTime, periodMonths, now: Date.parse(now) }));
}

test.each([
  ["at purchaseTime", "2026-01-15", "2026-01-15", "2026-02-15"],
  ["before purchaseTime", "2026-01-15", "2025-06-01", "2026-02-15"],
  ["1 ms before a boundary", "2026-01-15", "2026-02-14T23:59:59.999Z", "2026-02-15"],
  ["at a boundary", "2026-01-15", "2026-02-15", "2026-03-15"],
  ["across a year end", "2025-12-31", "2026-01-01", "2026-01-31"],
  ["in a 30-day month", "2026-03-31", "2026-04-01", "2026-04-30"],
  ["in February", "2026-01-31", "2026-02-01", "2026-02-28"],
  ["in February of a leap year", "2028-01-31", "2028-02-01", "2028-02-29"],
  ["after a clamped month", "2026-01-31", "2026-02-28", "2026-03-31"],
  ["across a daylight saving change", "2026-03-01T23:30Z", "2026-03-02", "2026-04-01T23:30Z"],
  ["after 10 years", "2026-01-15", "2036-01-20", "2036-02-15"],
])("monthly boundary %s", (_, purchasedAt, now, expected) => {
  expect(getBoundary(1, purchasedAt, now)).toEqual(new Date(expected));
});

test.each([
  ["in the first period", "2026-05-20", "2026-11-01", "2027-05-20"],
  ["at a boundary", "2026-05-20", "2027-05-20", "2028-05-20"],
  ["from a leap day, in a common year", "2028-02-29", "2028-03-01", "2029-02-28"],
  ["from a leap day, in a leap year", "2028-02-29", "2031-03-01", "2032-02-29"],
])("yearly boundary %s", (_, purchasedAt, now, expected) => {
  expect(getBoundary(12, purchasedAt, now)).toEqual(new Date(expected));
});
