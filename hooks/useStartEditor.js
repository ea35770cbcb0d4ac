import { useCollection } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { useTimeValue } from "../context/TimeContext";
import { findActiveStreak, getEarliestStart } from "../utils/streaks";
import { changeStreakStart, moveActiveStart } from "../utils/streakUpdates";
import { useEditor } from "./useEditor";
import { useMomentInput } from "./useMomentInput";

export function useStartEditor() {
  const { clock } = useServices();
  const streaks = useCollection("streaks");
  const savedInstant = Date.parse(findActiveStreak(streaks).startAt);
  const start = useMomentInput(getEarliestStart(streaks), savedInstant);
  const editor = useEditor(start.pickedInstant !== savedInstant);
  const previewInstant = useTimeValue(start.getInstant);

  function saveStart() {
    const now = clock.getNow();
    const startInstant = start.getInstant(now);
    editor.saveAndLeave((data) => changeStreakStart(data, { startInstant, now }));
  }

  return { start, editor, previewStreaks: moveActiveStart(streaks, previewInstant), saveStart };
}
