import { useMemo, useState } from "react";
import { useCollection } from "../context/DataContext";
import { useLocalSettings, useTimeValue } from "../context/TimeContext";
import { findHighUrgeCheckIn, isSupportDue } from "../utils/checkIns";

/** `promptId` identifies the saved check-in that the support card is due for, or is null. */
export function useSupportPrompt() {
  const checkIns = useCollection("checkIns");
  const { todayKey } = useLocalSettings();
  const [dismissedId, setDismissedId] = useState(null);
  const checkIn = useMemo(() => findHighUrgeCheckIn(checkIns, todayKey), [checkIns, todayKey]);
  const dueId = useTimeValue((now) =>
    checkIn && isSupportDue(checkIn, { todayKey, now }) ? checkIn.updatedAt : null,
  );
  return {
    promptId: dueId === dismissedId ? null : dueId,
    dismissPrompt: () => setDismissedId(dueId),
  };
}
