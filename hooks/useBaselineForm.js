import { RANGES } from "../constants/limits";
import { useLocalSettings } from "../context/TimeContext";
import { getDefaultCurrency, getFractionDigits } from "../utils/currency";
import { createBaselineFormSchema } from "../utils/formSchemas";
import { formatNumberInput, parseNumberInput } from "../utils/numberInput";
import { useForm } from "./useForm";

const DEFAULT_DRINKS_PER_DAY = 3;
const DEFAULT_CALORIES_PER_DRINK = 150;

/** The baseline form, filled from `profile`, or with defaults when there is none. */
export function useBaselineForm(profile) {
  const { locale } = useLocalSettings();
  const formatQuantity = (value) => formatNumberInput(value, locale);
  const formatCost = (value, currency) =>
    formatNumberInput(value, locale, getFractionDigits(currency));

  const form = useForm(createBaselineFormSchema(locale), {
    drinksPerDay: formatQuantity(profile?.drinksPerDay ?? DEFAULT_DRINKS_PER_DAY),
    costPerDrink: profile ? formatCost(profile.costPerDrink, profile.currency) : "",
    currency: profile?.currency ?? getDefaultCurrency(locale),
    caloriesPerDrink: formatQuantity(profile?.caloriesPerDrink ?? DEFAULT_CALORIES_PER_DRINK),
  });

  /** Moves to the next whole number of drinks. `direction` is 1 or -1. */
  function stepDrinks(direction) {
    const { minimum, maximum } = RANGES.drinksPerDay;
    const drinks = parseNumberInput(form.values.drinksPerDay, locale) ?? 0;
    const nextDrinks = direction > 0 ? Math.floor(drinks) + 1 : Math.ceil(drinks) - 1;
    form.setValue("drinksPerDay", formatQuantity(Math.min(maximum, Math.max(minimum, nextDrinks))));
  }

  return {
    ...form,
    stepDrinks,
    drinksProps: form.getFieldProps("drinksPerDay", formatQuantity),
    costProps: form.getFieldProps("costPerDrink", (cost) => formatCost(cost, form.values.currency)),
    caloriesProps: form.getFieldProps("caloriesPerDrink", formatQuantity),
  };
}
