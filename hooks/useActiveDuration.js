import { DAY_MS } from "../constants/time";
import { useCollection } from "../context/DataContext";
import { useFormatter, useTimeValue } from "../context/TimeContext";
import { getActiveDuration } from "../utils/streaks";

/** Subscribes to `selectValue(durationMs)` of the active streak. It must return a primitive. */
export function useActiveDuration(selectValue) {
  const streaks = useCollection("streaks");
  return useTimeValue((now) => selectValue(getActiveDuration(streaks, now)));
}

/** The time until the active streak is `targetDays` long, as text. */
export function useRemainingText(targetDays) {
  const { formatDuration } = useFormatter();
  return useActiveDuration((durationMs) =>
    formatDuration(Math.max(0, targetDays * DAY_MS - durationMs), Math.ceil),
  );
}
