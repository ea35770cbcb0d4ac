import { router } from "expo-router";
import { useState } from "react";
import { HIGH_URGE_LEVEL } from "../constants/checkIn";
import { MAX_LENGTHS } from "../constants/limits";
import { useCheckInDrafts, useCollection } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { findCheckIn, removeCheckIn } from "../utils/checkIns";
import { applyCheckInDraft, createCheckInDraft } from "../utils/checkInDraft";
import { createId } from "../utils/records";
import { getLengthError } from "../utils/text";
import { useEditor } from "./useEditor";
import { useStoredDraft } from "./useStoredDraft";

export function useCheckInEditor(date) {
  const { clock, haptics } = useServices();
  const checkIns = useCollection("checkIns");
  const [savedCheckIn] = useState(() => findCheckIn(checkIns, date));
  const initialDraft = createCheckInDraft(savedCheckIn);
  const storedDraft = useCheckInDrafts().find((candidate) => candidate.date === date);
  const [draft, setDraft] = useState(storedDraft?.fields ?? initialDraft);
  const hasUnsavedChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  const editor = useEditor(hasUnsavedChanges);
  useStoredDraft(date, hasUnsavedChanges ? draft : null);

  function changeDraft(changes) {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  async function saveCheckIn() {
    const options = { date, now: clock.getNow(), checkInId: createId(), tagId: createId() };
    // The support card is on Home, so a high urge returns there from any screen.
    const leaveScreen = draft.urge >= HIGH_URGE_LEVEL ? () => router.dismissTo("/") : undefined;
    if (await editor.saveAndLeave((data) => applyCheckInDraft(data, draft, options), leaveScreen)) {
      haptics.playSuccess();
    }
  }

  function deleteCheckIn() {
    editor.saveAndLeave((data) => ({ checkIns: removeCheckIn(data.checkIns, date) }));
  }

  const canSave =
    draft.mood !== null &&
    !getLengthError(draft.gratitude, MAX_LENGTHS.gratitude) &&
    !getLengthError(draft.typedTag, MAX_LENGTHS.tag);
  const isExisting = savedCheckIn !== undefined;
  return { draft, changeDraft, editor, canSave, saveCheckIn, isExisting, deleteCheckIn };
}
