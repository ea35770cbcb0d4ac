// The rules of each typed field, shared by forms, storage and import. Users see the messages.
import * as v from "valibot";
import { MAX_GOAL_AMOUNT, MAX_LENGTHS, RANGES } from "../constants/limits";
import { getLengthError, isWithinLength } from "./text";

export function createRangeSchema({ minimum, maximum }) {
  const getMessage = () =>
    `Enter a number from ${minimum.toLocaleString()} to ${maximum.toLocaleString()}.`;
  return v.pipe(
    v.number(getMessage),
    v.minValue(minimum, getMessage),
    v.maxValue(maximum, getMessage),
  );
}

export function createTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.check(
      (text) => isWithinLength(text, maxLength),
      ({ input }) => getLengthError(input, maxLength),
    ),
  );
}

export const baselineFields = {
  drinksPerDay: createRangeSchema(RANGES.drinksPerDay),
  costPerDrink: createRangeSchema(RANGES.costPerDrink),
  // Checked by shape, so that a code withdrawn from ISO 4217 still loads.
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
  caloriesPerDrink: createRangeSchema(RANGES.caloriesPerDrink),
};

const getTargetMessage = () =>
  `Enter an amount above 0, up to ${MAX_GOAL_AMOUNT.toLocaleString()}.`;

export const goalFields = {
  title: v.pipe(createTextSchema(MAX_LENGTHS.goalTitle), v.nonEmpty("Give your reward a name.")),
  targetAmount: v.pipe(
    v.number(getTargetMessage),
    v.gtValue(0, getTargetMessage),
    v.maxValue(MAX_GOAL_AMOUNT, getTargetMessage),
  ),
  emoji: v.string(),
};
