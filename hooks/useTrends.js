import { useMemo } from "react";
import { useCollection } from "../context/DataContext";
import { useLocalSettings } from "../context/TimeContext";
import { matchCheckIns } from "../utils/checkIns";
import { listRecentDates } from "../utils/dateKeys";
import {
  countUrgeEvents,
  findHighestUrge,
  summarizeTriggers,
  summarizeWeekdays,
} from "../utils/trends";

/** The statistics of today and the `dayCount` - 1 dates before it. */
export function useTrends(dayCount) {
  const allCheckIns = useCollection("checkIns");
  const urgeEvents = useCollection("urgeEvents");
  const { todayKey, timeZone } = useLocalSettings();

  return useMemo(() => {
    const dateKeys = listRecentDates(todayKey, dayCount);
    const days = matchCheckIns(allCheckIns, dateKeys);
    const checkIns = days.map(({ checkIn }) => checkIn).filter(Boolean);
    const triggers = summarizeTriggers(checkIns);
    return {
      days,
      checkIns,
      triggers,
      highestUrgeTrigger: findHighestUrge(triggers),
      highestUrgeWeekday: findHighestUrge(summarizeWeekdays(checkIns)),
      urgeCounts: countUrgeEvents(urgeEvents, dateKeys, timeZone),
    };
  }, [allCheckIns, urgeEvents, todayKey, timeZone, dayCount]);
}
