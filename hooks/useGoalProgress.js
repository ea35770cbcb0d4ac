import { useCollection } from "../context/DataContext";
import { useFormatter, useTimeValue } from "../context/TimeContext";
import { forecastGoalInstant, getGoalPercent } from "../utils/goal";

/** `forecastDate` is the date key on which savings reach the target, or null. */
export function useGoalProgress(goal) {
  const streaks = useCollection("streaks");
  const profile = useCollection("profile");
  const { getLocalDate } = useFormatter();
  const percent = useTimeValue((now) => getGoalPercent(goal, { streaks, profile, now }));
  const forecastDate = useTimeValue((now) => {
    const instant = forecastGoalInstant(goal, { streaks, profile, now });
    return instant === null ? null : getLocalDate(instant);
  });
  return { percent, forecastDate };
}
