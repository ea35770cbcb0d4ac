import * as v from "valibot";
import { MAX_LENGTHS } from "../constants/limits";
import { baselineFields, createTextSchema, goalFields } from "./fieldSchemas";
import { parseNumberInput } from "./numberInput";

function acceptTypedNumber(numberSchema, locale) {
  return v.pipe(
    v.string(),
    v.transform((text) => parseNumberInput(text, locale)),
    numberSchema,
  );
}

function acceptTypedText(textSchema) {
  return v.pipe(v.string(), v.trim(), textSchema);
}

export function createBaselineFormSchema(locale) {
  return v.object({
    drinksPerDay: acceptTypedNumber(baselineFields.drinksPerDay, locale),
    costPerDrink: acceptTypedNumber(baselineFields.costPerDrink, locale),
    currency: baselineFields.currency,
    caloriesPerDrink: acceptTypedNumber(baselineFields.caloriesPerDrink, locale),
  });
}

export function createGoalFormSchema(locale) {
  return v.object({
    title: acceptTypedText(goalFields.title),
    targetAmount: acceptTypedNumber(goalFields.targetAmount, locale),
    emoji: goalFields.emoji,
  });
}

export const reasonsFormSchema = v.object({
  reasons: v.pipe(
    v.array(acceptTypedText(createTextSchema(MAX_LENGTHS.reason))),
    v.filterItems((reason) => reason !== ""),
  ),
});
