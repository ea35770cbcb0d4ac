import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { useDataStore } from "../context/DataContext";
import { useGoBack } from "./useGoBack";
import { useTask } from "./useTask";

/**
 * The life cycle of a screen that saves once and closes. While `hasUnsavedChanges`, every way of
 * leaving is blocked until the user confirms. A failed save keeps the screen and its input.
 */
export function useEditor(hasUnsavedChanges) {
  const dataStore = useDataStore();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { runTask, isRunning, error } = useTask();
  const isSaved = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isSaved.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  /** Resolves to true if this call saved. */
  async function saveAndLeave(getChanges, leaveScreen = goBack) {
    if (isSaved.current) return false;
    return runTask(async () => {
      await dataStore.update(getChanges);
      isSaved.current = true;
      leaveScreen();
    });
  }

  function confirmDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return {
    saveAndLeave,
    isSaving: isRunning,
    saveError: error,
    isConfirmingDiscard: blockedAction !== null,
    confirmDiscard,
    cancelDiscard: () => setBlockedAction(null),
  };
}
