export const FALLBACK_CURRENCY = "USD";

/** Listed before the other currencies. */
export const COMMON_CURRENCIES = ["USD", "EUR", "GBP", "CAD", "AUD", "NZD"];

/** The ISO 3166 regions in which onboarding preselects each currency. */
export const REGIONS_BY_CURRENCY = {
  AUD: ["AU"],
  BRL: ["BR"],
  CAD: ["CA"],
  CHF: ["CH"],
  DKK: ["DK"],
  EUR: "AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK".split(" "),
  GBP: ["GB"],
  INR: ["IN"],
  JPY: ["JP"],
  KRW: ["KR"],
  MXN: ["MX"],
  NOK: ["NO"],
  NZD: ["NZ"],
  PLN: ["PL"],
  SEK: ["SE"],
  ZAR: ["ZA"],
};
