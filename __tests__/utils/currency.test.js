import { getDefaultCurrency, searchCurrencies } from "../../utils/currency";

function searchCodes(query) {
  return searchCurrencies(query).map(({ code }) => code);
}

test.each([
  ["en-GB", "GBP"],
  ["de-DE", "EUR"],
  ["de-CH", "CHF"],
  ["ja-JP-u-ca-japanese", "JPY"],
  ["en-US-u-rg-gbzzzz", "GBP"],
  ["en", "USD"],
])("the default currency of %s is %s", (locale, expected) => {
  expect(getDefaultCurrency(locale)).toBe(expected);
});

describe("searchCurrencies", () => {
  test.each(["jpy", " Yen ", "japan"])("finds JPY by %j", (query) => {
    expect(searchCodes(query)).toContain("JPY");
  });

  test("lists the ISO 4217 codes once each for an empty query", () => {
    const codes = searchCodes("");
    expect(codes.length).toBeGreaterThan(150);
    expect(new Set(codes).size).toBe(codes.length);
  });

  test("finds nothing for a code outside ISO 4217", () => {
    expect(searchCodes("QQQ")).toEqual([]);
  });
});
