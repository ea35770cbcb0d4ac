import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useCollection } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { useIsPremium } from "../context/useIsPremium";
import { findUnlockToCelebrate, markCelebrated } from "../utils/milestones";
import { findActiveStreak } from "../utils/streaks";
import { useUpdateData } from "./useUpdateData";

// iOS cannot present a dialog while the screen above the tabs is still closing.
const FOCUS_DELAY_MS = 600;

function useIsFocusSettled() {
  const [isSettled, setIsSettled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => setIsSettled(true), FOCUS_DELAY_MS);
      return () => {
        clearTimeout(timeoutId);
        setIsSettled(false);
      };
    }, []),
  );
  return isSettled;
}

/** `unlock` is the one to celebrate now, if any. It waits while another screen covers the caller. */
export function useCelebration() {
  const { clock } = useServices();
  const updateData = useUpdateData();
  const isFocusSettled = useIsFocusSettled();
  const streakId = findActiveStreak(useCollection("streaks")).id;
  const unlock = findUnlockToCelebrate(useCollection("milestoneUnlocks"), streakId, useIsPremium());
  // Closes the dialog even if the write fails.
  const [dismissedUnlock, setDismissedUnlock] = useState(null);

  function dismissCelebration() {
    setDismissedUnlock(unlock);
    const now = clock.getNow();
    updateData((data) => ({
      milestoneUnlocks: markCelebrated(data.milestoneUnlocks, unlock, now),
    }));
  }

  const isDue = isFocusSettled && unlock !== dismissedUnlock;
  return { unlock: isDue ? unlock : undefined, dismissCelebration };
}
