import * as fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/arbitraries";
import { formatNumberInput, parseNumberInput } from "../../utils/numberInput";

const LOCALES = ["en-US", "en-IN", "de-DE", "de-CH", "fr-FR", "es-ES", "ja-JP", "ar-EG", "fa-IR"];

describe.each(["en-US", "de-DE"])("parseNumberInput in %s", (locale) => {
  test.each([
    ["4,50", 4.5],
    ["0,5", 0.5],
    [" 4.50 ", 4.5],
    ["1.200,50", 1200.5],
    ["1,200.50", 1200.5],
    ["1 200,50", 1200.5],
    ["４．５", 4.5],
    ["0,125", 0.125],
    ["0.125", 0.125],
    [".5", 0.5],
    ["4.", 4],
    ["0", 0],
  ])("reads %j as %d", (text, expected) => {
    expect(parseNumberInput(text, locale)).toBe(expected);
  });

  test.each(["", " ", "1e3", "0x10", "-2", "4..5", "1,2,3", ".", "Infinity", "4 drinks", "1½"])(
    "rejects %j",
    (text) => {
      expect(parseNumberInput(text, locale)).toBeNull();
    },
  );

  test("does not drop an apostrophe that cannot be a grouping separator", () => {
    expect(parseNumberInput("4'50", locale)).toBeNull();
  });
});

describe("a lone separator before three digits", () => {
  test.each([
    ["1,200", "en-US", 1200],
    ["1,200", "ja-JP", 1200],
    ["１，２００", "ja-JP", 1200],
    ["1.200", "de-DE", 1200],
    ["1.200", "en-US", 1.2],
    ["1,200", "de-DE", 1.2],
    ["1,200", "fr-FR", 1.2],
    ["1.200", "fr-FR", 1.2],
  ])("%j in %s is %d", (text, locale, expected) => {
    expect(parseNumberInput(text, locale)).toBe(expected);
  });
});

test("parseNumberInput rejects a number that overflows to Infinity", () => {
  expect(parseNumberInput("9".repeat(400), "en-US")).toBeNull();
});

test.each([
  [1200.5, "en-US", 2, "1200.50"],
  [1200.5, "de-DE", 2, "1200,50"],
  [4, "en-US", 0, "4"],
  [0.0000001, "en-US", 2, "0.0000001"],
])("formatNumberInput(%d, %j, %d) is %j", (value, locale, fractionDigits, expected) => {
  expect(formatNumberInput(value, locale, fractionDigits)).toBe(expected);
});

describe.each(LOCALES)("any number round-trips in %s", (locale) => {
  const valueArbitrary = fc
    .tuple(fc.oneof(fc.nat(999_999), fc.nat(1_000_000_000)), fc.constantFrom(1, 10, 100, 1000))
    .map(([dividend, divisor]) => dividend / divisor);

  test("as a form prefills it", () => {
    const property = fc.property(valueArbitrary, fc.nat(3), (value, fractionDigits) => {
      const text = formatNumberInput(value, locale, fractionDigits);
      expect(parseNumberInput(text, locale)).toBe(value);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("as the locale writes it", () => {
    const numberFormat = new Intl.NumberFormat(locale);
    const property = fc.property(valueArbitrary, (value) => {
      expect(parseNumberInput(numberFormat.format(value), locale)).toBe(value);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
