import { useMemo, useState } from "react";
import { useCollection } from "../context/DataContext";
import { useLocalSettings, useTimeValue } from "../context/TimeContext";
import { getInstantBounds } from "../utils/calendar";
import { isSupportDue, listHighUrgeCheckIns } from "../utils/checkIns";

// Excludes the check-ins that cannot be due today, so that a tick does not scan the whole history.
function listCandidates(checkIns, todayKey) {
  const { earliest } = getInstantBounds([todayKey]);
  return listHighUrgeCheckIns(checkIns).filter(
    ({ date, updatedAt }) => date === todayKey || Date.parse(updatedAt) >= earliest,
  );
}

/** `promptId` identifies the saved check-in that the support card is due for, or is null. */
export function useSupportPrompt() {
  const checkIns = useCollection("checkIns");
  const { todayKey } = useLocalSettings();
  const [dismissedId, setDismissedId] = useState(null);
  const candidates = useMemo(() => listCandidates(checkIns, todayKey), [checkIns, todayKey]);
  const dueId = useTimeValue(
    (now) =>
      candidates.find((checkIn) => isSupportDue(checkIn, { todayKey, now }))?.updatedAt ?? null,
  );
  return {
    promptId: dueId === dismissedId ? null : dueId,
    dismissPrompt: () => setDismissedId(dueId),
  };
}
