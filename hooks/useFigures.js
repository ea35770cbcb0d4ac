import { useCollection } from "../context/DataContext";
import { useFormatter } from "../context/TimeContext";
import { countWholeDays } from "../utils/duration";
import {
  calculateCaloriesAvoided,
  calculateDrinksAvoided,
  calculateMoneySaved,
} from "../utils/savings";
import { getActiveDuration, getLongestDuration, getTotalDuration } from "../utils/streaks";

/** Returns a function from `now` to display text for each figure of `streaks`. */
export function useFigures(streaks) {
  const profile = useCollection("profile");
  const { formatMoney, formatNumber } = useFormatter();

  function formatDays(durationMs) {
    return formatNumber(countWholeDays(durationMs));
  }

  function formatSavings(durationMs) {
    return formatMoney(calculateMoneySaved(durationMs, profile), profile.currency);
  }

  return {
    formatActiveDays: (now) => formatDays(getActiveDuration(streaks, now)),
    formatTotalDays: (now) => formatDays(getTotalDuration(streaks, now)),
    formatLongestDays: (now) => formatDays(getLongestDuration(streaks, now)),
    formatActiveMoney: (now) => formatSavings(getActiveDuration(streaks, now)),
    formatTotalMoney: (now) => formatSavings(getTotalDuration(streaks, now)),
    formatCalories: (now) =>
      formatNumber(calculateCaloriesAvoided(getActiveDuration(streaks, now), profile)),
    formatDrinks: (now) =>
      formatNumber(calculateDrinksAvoided(getActiveDuration(streaks, now), profile)),
  };
}
