import { Decimal } from "./decimal";
import { getNumberFormat } from "./locale";

const UNGROUPED_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d*([.,])\d{3}$/;
// Groups of two digits before the last group are Indian grouping. Swiss locales group with an
// apostrophe, and Arabic ones with U+066C.
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,'’\u066c])(?:\d{2,3}\1)*\d{3}(?:(?!\1)[.,]\d*)?$/;

// Arabic and Persian keypads type their own digits, whose code points end in the digit's value.
function convertToAsciiDigits(text) {
  return text
    .normalize("NFKC")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace("\u066b", ".");
}

function findGroupingSeparator(text, locale) {
  const ambiguousSeparator = text.match(AMBIGUOUS_NUMBER)?.[1];
  if (!ambiguousSeparator) return text.match(GROUPED_NUMBER)?.[1] ?? null;
  const groupedSample = getNumberFormat(locale).format(1_000_000);
  return groupedSample.includes(ambiguousSeparator) ? ambiguousSeparator : null;
}

/** Parses a typed non-negative number. Returns null when `text` is not one. */
export function parseNumberInput(text, locale) {
  const compactText = convertToAsciiDigits(text).replace(/\s/g, "");
  const separator = findGroupingSeparator(compactText, locale);
  const ungroupedText = separator ? compactText.replaceAll(separator, "") : compactText;
  if (!UNGROUPED_NUMBER.test(ungroupedText)) return null;
  const value = Number(ungroupedText.replace(",", "."));
  return Number.isFinite(value) ? value : null;
}

/** Returns ungrouped text that parseNumberInput reads back as exactly `value`. */
export function formatNumberInput(value, locale, minimumFractionDigits = 0) {
  const [integerPart, fractionPart = ""] = Decimal(value).toFixed().split(".");
  const paddedFraction = fractionPart.padEnd(minimumFractionDigits, "0");
  const separator = getNumberFormat(locale).format(0.5).includes(",") ? "," : ".";
  return paddedFraction ? `${integerPart}${separator}${paddedFraction}` : integerPart;
}
