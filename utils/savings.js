import { DAY_MS } from "../constants/time";
import { getFractionDigits } from "./currency";
import { Decimal, roundDown, roundHalfUp } from "./decimal";

function accumulateAmount(durationMs, drinksPerDay, amountPerDrink) {
  return Decimal(durationMs).times(drinksPerDay).times(amountPerDrink).div(DAY_MS);
}

export function calculateMoneySaved(durationMs, { drinksPerDay, costPerDrink, currency }) {
  const amount = accumulateAmount(durationMs, drinksPerDay, costPerDrink);
  return roundHalfUp(amount, getFractionDigits(currency));
}

export function calculateCaloriesAvoided(durationMs, { drinksPerDay, caloriesPerDrink }) {
  return roundHalfUp(accumulateAmount(durationMs, drinksPerDay, caloriesPerDrink));
}

export function calculateDrinksAvoided(durationMs, { drinksPerDay }) {
  return roundDown(accumulateAmount(durationMs, drinksPerDay, 1));
}
