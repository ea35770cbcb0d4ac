import { useEffect } from "react";
import { useDataStore } from "../context/DataContext";
import { useIsForeground } from "../context/TimeContext";

function storeDraft(dataStore, date, fields) {
  // After a failed write the form still holds its input, and Save reports its own failure.
  dataStore.setDraft(date, fields).catch(() => {});
}

/**
 * Stores `unsavedFields` when the app enters the background, where the system can terminate it.
 * The draft is removed when the screen closes, which requires a save or a confirmed discard.
 */
export function useStoredDraft(date, unsavedFields) {
  const dataStore = useDataStore();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) storeDraft(dataStore, date, unsavedFields);
  }, [dataStore, date, unsavedFields, isForeground]);

  useEffect(() => () => storeDraft(dataStore, date, null), [dataStore, date]);
}
