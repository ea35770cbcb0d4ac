import * as fc from "fast-check";
import { DAY_MS, HOUR_MS } from "../../constants/time";
import { profileArbitrary, PROPERTY_OPTIONS } from "../../test/arbitraries";
import { BASELINE } from "../../test/builders";
import {
  calculateCaloriesAvoided,
  calculateDrinksAvoided,
  calculateMoneySaved,
} from "../../utils/savings";

test.each([
  ["no time", 0, { money: 0, calories: 0, drinks: 0 }],
  ["9 hours", 9 * HOUR_MS, { money: 7.5, calories: 225, drinks: 1 }],
  ["2 days", 2 * DAY_MS, { money: 40, calories: 1200, drinks: 8 }],
  ["11,323 days", 11_323 * DAY_MS, { money: 226_460, calories: 6_793_800, drinks: 45_292 }],
])("calculates the savings of %s at 4 drinks, 5.00 and 150 kcal", (_, durationMs, expected) => {
  expect({
    money: calculateMoneySaved(durationMs, BASELINE),
    calories: calculateCaloriesAvoided(durationMs, BASELINE),
    drinks: calculateDrinksAvoided(durationMs, BASELINE),
  }).toEqual(expected);
});

describe("calculateMoneySaved", () => {
  test("rounds exactly half a cent up", () => {
    const baseline = { ...BASELINE, drinksPerDay: 1.5, costPerDrink: 3.05 };
    expect(calculateMoneySaved(DAY_MS, baseline)).toBe(4.58);
  });

  test("rounds just under half a cent down", () => {
    const baseline = { ...BASELINE, drinksPerDay: 1.5, costPerDrink: 3.05 };
    expect(calculateMoneySaved(DAY_MS - 1, baseline)).toBe(4.57);
  });

  test("gives 4,000 for 2 days at 500 JPY", () => {
    const baseline = { ...BASELINE, costPerDrink: 500, currency: "JPY" };
    expect(calculateMoneySaved(2 * DAY_MS, baseline)).toBe(4000);
  });

  test("rounds a currency without a minor unit only once", () => {
    const baseline = { drinksPerDay: 1, costPerDrink: 100.495, currency: "JPY" };
    expect(calculateMoneySaved(DAY_MS, baseline)).toBe(100);
  });

  test("equals exact integer arithmetic for any duration and baseline", () => {
    const durationArbitrary = fc.integer({ min: 0, max: 36_500 * DAY_MS });
    const property = fc.property(durationArbitrary, profileArbitrary, (durationMs, profile) => {
      const drinkHundredths = BigInt(Math.round(profile.drinksPerDay * 100));
      const costCents = BigInt(Math.round(profile.costPerDrink * 100));
      const dividend = BigInt(durationMs) * drinkHundredths * costCents;
      const divisor = 100n * 86_400_000n;
      const expectedCents = (dividend + divisor / 2n) / divisor;

      const amount = calculateMoneySaved(durationMs, { ...profile, currency: "USD" });

      expect(amount).toBe(Number(expectedCents) / 100);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("calculateDrinksAvoided", () => {
  test("gives 115 for 25 days at 4.6 drinks", () => {
    expect(calculateDrinksAvoided(25 * DAY_MS, { drinksPerDay: 4.6 })).toBe(115);
  });

  test("counts only whole drinks", () => {
    expect(calculateDrinksAvoided(DAY_MS - 1, BASELINE)).toBe(3);
  });
});

test("calculateCaloriesAvoided rounds exactly half a calorie up", () => {
  expect(calculateCaloriesAvoided(2 * HOUR_MS, { ...BASELINE, drinksPerDay: 5 })).toBe(63);
});
