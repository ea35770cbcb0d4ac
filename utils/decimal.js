import { Big } from "big.js";

/** Division truncates at 20 decimals, so that a later `round` is the only rounding. */
export const Decimal = Big();
Decimal.RM = Big.roundDown;

export function roundHalfUp(decimal, fractionDigits = 0) {
  return decimal.round(fractionDigits, Big.roundHalfUp).toNumber();
}

export function roundDown(decimal) {
  return decimal.round(0, Big.roundDown).toNumber();
}

/** Floored and capped, so that 100 means `value` has reached `target`. */
export function calculatePercent(value, target) {
  return Math.min(100, roundDown(Decimal(value).times(100).div(target)));
}
