import { useCollection } from "../context/DataContext";
import { useFormatter } from "../context/TimeContext";
import { countWholeDays } from "../utils/duration";
import { calculateCaloriesAvoided, calculateDrinksAvoided } from "../utils/savings";
import { getActiveDuration, getLongestDuration, getTotalDuration } from "../utils/streaks";

/** Returns a function from `now` to display text for each figure of `streaks`. */
export function useFigures(streaks) {
  const profile = useCollection("profile");
  const { formatNumber, formatSavings } = useFormatter();

  function formatDays(durationMs) {
    return formatNumber(countWholeDays(durationMs));
  }

  return {
    formatActiveDays: (now) => formatDays(getActiveDuration(streaks, now)),
    formatTotalDays: (now) => formatDays(getTotalDuration(streaks, now)),
    formatLongestDays: (now) => formatDays(getLongestDuration(streaks, now)),
    formatActiveMoney: (now) => formatSavings(getActiveDuration(streaks, now), profile),
    formatTotalMoney: (now) => formatSavings(getTotalDuration(streaks, now), profile),
    formatCalories: (now) =>
      formatNumber(calculateCaloriesAvoided(getActiveDuration(streaks, now), profile)),
    formatDrinks: (now) =>
      formatNumber(calculateDrinksAvoided(getActiveDuration(streaks, now), profile)),
  };
}
