import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../constants/time";

export function countWholeDays(durationMs) {
  return Math.floor(durationMs / DAY_MS);
}

export function splitDuration(durationMs) {
  return {
    days: countWholeDays(durationMs),
    hours: Math.floor((durationMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}
