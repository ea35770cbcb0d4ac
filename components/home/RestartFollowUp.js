import { router } from "expo-router";
import { useState } from "react";
import { useCollection } from "../../context/DataContext";
import { useRecentRestart } from "../../context/RecentRestartContext";
import { findActiveStreak } from "../../utils/streaks";
import { UndoRestartDialog } from "../restart/UndoRestartDialog";
import { Button } from "../ui";
import { PromptCard } from "./PromptCard";

export function RestartFollowUp() {
  const streaks = useCollection("streaks");
  const { recentRestart, setRecentRestart } = useRecentRestart();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  if (recentRestart?.streakId !== findActiveStreak(streaks).id) return null;

  return (
    <PromptCard
      icon="sprout"
      tone="success"
      title="A new beginning"
      message={
        recentRestart.isBackdated
          ? "Every day before this still counts. If you stopped again later, you can move your start."
          : "Every day before this still counts. Be gentle with yourself today."
      }
      onDismiss={() => setRecentRestart(null)}
    >
      <Button
        grow
        compact
        variant="soft"
        label="Undo restart"
        onPress={() => setIsConfirmingUndo(true)}
      />
      {recentRestart.isBackdated && (
        <Button
          grow
          compact
          variant="soft"
          label="Change start"
          onPress={() => router.navigate("/settings/start")}
        />
      )}
      {isConfirmingUndo && <UndoRestartDialog onClose={() => setIsConfirmingUndo(false)} />}
    </PromptCard>
  );
}
