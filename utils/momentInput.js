import { MINUTE_MS } from "../constants/time";

export function floorToMinute(instant) {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/**
 * Resolves a picker result against its bounds. A null `pickedInstant` means `now`. Pickers have
 * no seconds, so a result in the same minute as `minimum` becomes `minimum`.
 * `error` is "beforeMinimum", "future" or null.
 */
export function resolveMoment(pickedInstant, { minimum, now }) {
  const isInMinimumMinute =
    pickedInstant !== null && floorToMinute(pickedInstant) === floorToMinute(minimum);
  const instant = isInMinimumMinute ? minimum : (pickedInstant ?? now);
  if (instant < minimum) return { instant, error: "beforeMinimum" };
  return { instant, error: instant > now ? "future" : null };
}
