import { useState } from "react";
import { MAX_LENGTHS } from "../constants/limits";
import { useCollection } from "../context/DataContext";
import { useRecentRestart } from "../context/RecentRestartContext";
import { useServices } from "../context/ServicesContext";
import { createId } from "../utils/records";
import { findActiveStreak } from "../utils/streaks";
import { restartStreak, splitActiveStreak } from "../utils/streakUpdates";
import { getLengthError } from "../utils/text";
import { useEditor } from "./useEditor";
import { useMomentInput } from "./useMomentInput";

export function useRestart() {
  const { clock } = useServices();
  const { setRecentRestart } = useRecentRestart();
  // Fixed when the sheet opens, so that it describes the closing streak until it has closed.
  const [streaks] = useState(useCollection("streaks"));
  const { id: streakId, startAt } = findActiveStreak(streaks);
  const slip = useMomentInput(Date.parse(startAt));
  const isBackdated = slip.pickedInstant !== null;
  const [reason, setReason] = useState("");
  const hasReason = reason.trim() !== "";
  const editor = useEditor(hasReason);

  async function confirmRestart() {
    const now = clock.getNow();
    const newStreakId = createId();
    const restart = { streakId, newStreakId, slipInstant: slip.getInstant(now), reason, now };
    if (await editor.saveAndLeave((data) => restartStreak(data, restart))) {
      setRecentRestart({ streakId: newStreakId, isBackdated });
    }
  }

  // A backdated slip can shorten the longest streak.
  const previewStreaks =
    isBackdated && !slip.error
      ? splitActiveStreak(streaks, { slipInstant: slip.getInstant(clock.getNow()), reason })
      : streaks;
  const canRestart = !slip.error && !getLengthError(reason, MAX_LENGTHS.restartReason);
  return { previewStreaks, slip, reason, setReason, hasReason, editor, canRestart, confirmRestart };
}
