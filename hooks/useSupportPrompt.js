import { useMemo, useState } from "react";
import { useCollection } from "../context/DataContext";
import { useLocalSettings, useTimeValue } from "../context/TimeContext";
import { isSupportDue, listHighUrgeCheckIns } from "../utils/checkIns";

/** `promptId` identifies the saved check-in that the support card is due for, or is null. */
export function useSupportPrompt() {
  const checkIns = useCollection("checkIns");
  const { todayKey } = useLocalSettings();
  const [dismissedId, setDismissedId] = useState(null);
  const candidates = useMemo(() => listHighUrgeCheckIns(checkIns), [checkIns]);
  const dueId = useTimeValue(
    (now) =>
      candidates.find((checkIn) => isSupportDue(checkIn, { todayKey, now }))?.updatedAt ?? null,
  );
  return {
    promptId: dueId === dismissedId ? null : dueId,
    dismissPrompt: () => setDismissedId(dueId),
  };
}
