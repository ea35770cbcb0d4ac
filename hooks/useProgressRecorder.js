import { useEffect } from "react";
import { useCollection, useDataStore } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { useIsForeground, useTimeValue } from "../context/TimeContext";
import { useShowToast } from "../context/ToastContext";
import { countWholeDays } from "../utils/duration";
import { isGoalNewlyReached, recordGoalReached } from "../utils/goal";
import { addReachedUnlocks } from "../utils/milestones";
import { findActiveStreak } from "../utils/streaks";
import { useActiveDuration } from "./useActiveDuration";

const FAILURE_MESSAGE =
  "Morrow couldn’t save your latest milestone and will try again. Check that your phone has free space.";

/** Stores milestone unlocks and the goal's `reachedAt` when time passes them. */
export function useProgressRecorder() {
  const dataStore = useDataStore();
  const { clock } = useServices();
  const showToast = useShowToast();
  const isForeground = useIsForeground();
  const streaks = useCollection("streaks");
  const profile = useCollection("profile");
  const goals = useCollection("goals");
  const wholeDays = useActiveDuration(countWholeDays);
  const isGoalDue = useTimeValue((now) => isGoalNewlyReached({ goals, streaks, profile }, now));

  useEffect(() => {
    if (!isForeground) return;
    const now = clock.getNow();
    dataStore
      .update((data) => ({
        milestoneUnlocks: addReachedUnlocks(
          data.milestoneUnlocks,
          findActiveStreak(data.streaks),
          now,
        ),
        ...recordGoalReached(data, now),
      }))
      .catch(() => showToast(FAILURE_MESSAGE));
  }, [dataStore, clock, showToast, isForeground, streaks, wholeDays, isGoalDue]);
}
