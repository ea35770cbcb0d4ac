import { useCallback } from "react";
import { SAVE_ERROR_MESSAGE } from "../constants/errorMessages";
import { useDataStore } from "../context/DataContext";
import { useShowToast } from "../context/ToastContext";

/** Returns a function that queues an update, shows a toast on failure and resolves to success. */
export function useUpdateData() {
  const dataStore = useDataStore();
  const showToast = useShowToast();

  return useCallback(
    async (getChanges) => {
      try {
        await dataStore.update(getChanges);
        return true;
      } catch {
        showToast(SAVE_ERROR_MESSAGE);
        return false;
      }
    },
    [dataStore, showToast],
  );
}
