import { useMemo, useState } from "react";
import { useCollection } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { useLocalSettings } from "../context/TimeContext";
import { useIsPremium } from "../context/useIsPremium";
import {
  arrangeInWeeks,
  buildMonthDays,
  findFirstMonthKey,
  getFirstWeekdayIndex,
} from "../utils/calendar";
import { getMonthKey } from "../utils/dateKeys";

/** The displayed month and its bounds. Without premium it is always the current month. */
export function useMonthSelection() {
  const streaks = useCollection("streaks");
  const checkIns = useCollection("checkIns");
  const isPremium = useIsPremium();
  const { todayKey, timeZone } = useLocalSettings();
  const [selectedMonthKey, setSelectedMonthKey] = useState(null);
  const lastMonthKey = getMonthKey(todayKey);
  const firstMonthKey = useMemo(
    () => findFirstMonthKey({ streaks, checkIns, todayKey, timeZone }),
    [streaks, checkIns, todayKey, timeZone],
  );

  function selectMonth(monthKey) {
    // Null follows the current month when it rolls over.
    if (monthKey >= lastMonthKey) setSelectedMonthKey(null);
    else setSelectedMonthKey(monthKey < firstMonthKey ? firstMonthKey : monthKey);
  }

  const monthKey = isPremium && selectedMonthKey ? selectedMonthKey : lastMonthKey;
  return { monthKey, firstMonthKey, lastMonthKey, selectMonth };
}

/** The rows of the month's grid. */
export function useMonthWeeks(monthKey) {
  const streaks = useCollection("streaks");
  const checkIns = useCollection("checkIns");
  const { clock } = useServices();
  // This object changes at midnight, which is when coverage changes.
  const localSettings = useLocalSettings();

  return useMemo(() => {
    const { locale, timeZone } = localSettings;
    const days = buildMonthDays(monthKey, { streaks, checkIns, now: clock.getNow(), timeZone });
    return arrangeInWeeks(days, getFirstWeekdayIndex(locale));
  }, [monthKey, streaks, checkIns, clock, localSettings]);
}
