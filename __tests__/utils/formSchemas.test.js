import * as v from "valibot";
import {
  createBaselineFormSchema,
  createGoalFormSchema,
  reasonsFormSchema,
} from "../../utils/formSchemas";

function getFieldErrors(schema, values) {
  return v.flatten(v.safeParse(schema, values).issues ?? []).nested ?? {};
}

describe("the baseline form", () => {
  const schema = createBaselineFormSchema("en-US");
  const values = {
    drinksPerDay: "4",
    costPerDrink: "4,50",
    currency: "USD",
    caloriesPerDrink: "150",
  };

  test("converts typed text to numbers", () => {
    expect(v.parse(schema, values)).toEqual({
      drinksPerDay: 4,
      costPerDrink: 4.5,
      currency: "USD",
      caloriesPerDrink: 150,
    });
  });

  test.each([
    ["drinksPerDay", "0.5"],
    ["drinksPerDay", "50"],
    ["costPerDrink", "0"],
    ["costPerDrink", "1,000,000"],
    ["caloriesPerDrink", "0"],
    ["caloriesPerDrink", "2000"],
  ])("accepts %s at its limit of %s", (field, text) => {
    expect(getFieldErrors(schema, { ...values, [field]: text })).toEqual({});
  });

  test.each([
    ["drinksPerDay", "0.49"],
    ["drinksPerDay", "50.01"],
    ["costPerDrink", "1000000.01"],
    ["caloriesPerDrink", "2001"],
    ["costPerDrink", ""],
    ["costPerDrink", "1e3"],
    ["costPerDrink", "0x10"],
    ["costPerDrink", "-2"],
    ["costPerDrink", "4..5"],
  ])("gives only %s a message for %j", (field, text) => {
    expect(getFieldErrors(schema, { ...values, [field]: text })).toEqual({
      [field]: [expect.stringContaining("Enter a number")],
    });
  });
});

describe("the goal form", () => {
  const schema = createGoalFormSchema("en-US");
  const values = { title: "Bicycle", targetAmount: "100", emoji: "🚲" };

  test.each([
    ["a target of 0.01", { targetAmount: "0.01" }],
    ["a target of 1,000,000,000", { targetAmount: "1,000,000,000" }],
    ["a title of 60 code points", { title: "🚲".repeat(60) }],
  ])("accepts %s", (_, overrides) => {
    expect(getFieldErrors(schema, { ...values, ...overrides })).toEqual({});
  });

  test.each([
    ["a target of 0", "targetAmount", "0"],
    ["a target above 1,000,000,000", "targetAmount", "1000000000.01"],
    ["a blank title", "title", "  "],
    ["a title of 61 code points", "title", "a".repeat(61)],
  ])("rejects %s", (_, field, text) => {
    const errors = getFieldErrors(schema, { ...values, [field]: text });
    expect(errors).toEqual({ [field]: [expect.any(String)] });
  });
});

describe("the reasons form", () => {
  test("trims reasons and drops blank ones", () => {
    const { reasons } = v.parse(reasonsFormSchema, { reasons: [" Sleep ", "", " ", "Health"] });
    expect(reasons).toEqual(["Sleep", "Health"]);
  });

  test("limits each reason to 120 code points", () => {
    const reasons = ["😊".repeat(120), "😊".repeat(121)];
    expect(getFieldErrors(reasonsFormSchema, { reasons })).toEqual({
      "reasons.1": [expect.stringContaining("1 character too long")],
    });
  });
});
