import currencyCodes from "currency-codes";
import { COMMON_CURRENCIES, FALLBACK_CURRENCY, REGIONS_BY_CURRENCY } from "../constants/currencies";
import { getRegion } from "./locale";
import { normalizeText } from "./text";

export function getFractionDigits(currency) {
  return currencyCodes.code(currency)?.digits === 0 ? 0 : 2;
}

export function getDefaultCurrency(locale) {
  const region = getRegion(locale);
  const currencies = Object.keys(REGIONS_BY_CURRENCY);
  return currencies.find((code) => REGIONS_BY_CURRENCY[code].includes(region)) ?? FALLBACK_CURRENCY;
}

/** The ISO 4217 entries whose code, name or country contains `query`, common ones first. */
export function searchCurrencies(query) {
  const normalizedQuery = normalizeText(query);
  const commonEntries = COMMON_CURRENCIES.map((code) => currencyCodes.code(code));
  const otherEntries = currencyCodes.data.filter(({ code }) => !COMMON_CURRENCIES.includes(code));
  return [...commonEntries, ...otherEntries].filter(({ code, currency, countries }) =>
    normalizeText([code, currency, ...countries].join(" ")).includes(normalizedQuery),
  );
}
