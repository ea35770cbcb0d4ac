import { useState } from "react";
import { useCollection, useDataStore } from "../../context/DataContext";
import { useFormatter, useTimeValue } from "../../context/TimeContext";
import { countWholeDays } from "../../utils/duration";
import { getStreakDuration } from "../../utils/streaks";
import { undoRestart } from "../../utils/streakUpdates";
import { ConfirmDialog, Notice } from "../ui";

export function UndoRestartDialog({ onClose }) {
  const dataStore = useDataStore();
  const streaks = useCollection("streaks");
  const { formatCount, formatDateTime } = useFormatter();
  // Fixed when the dialog opens, so that a second tap cannot undo an earlier restart.
  const [[previousStreak, activeStreak]] = useState(streaks.slice(-2));
  const dayCount = useTimeValue((now) =>
    countWholeDays(getStreakDuration({ ...previousStreak, endAt: null }, now)),
  );

  async function confirmUndo() {
    await dataStore.update((data) => undoRestart(data, { streakId: activeStreak.id }));
    onClose();
  }

  return (
    <ConfirmDialog
      title="Undo the last restart?"
      message={`Your counter goes back to ${formatCount(dayCount, "day")}, counted from ${formatDateTime(previousStreak.startAt)}.`}
      confirmLabel="Yes, undo it"
      confirmTestID="restart-undo-confirm"
      onConfirm={confirmUndo}
      onCancel={onClose}
    >
      {Boolean(previousStreak.restartReason) && (
        <Notice
          message={`This also removes your restart note: “${previousStreak.restartReason}”`}
        />
      )}
    </ConfirmDialog>
  );
}
