import { useState } from "react";
import { useDataStore } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { useTask } from "./useTask";

export const CONFIRMATION_WORD = "DELETE";

export function useDeleteAll() {
  const dataStore = useDataStore();
  const { files } = useServices();
  const { runTask, isRunning, error } = useTask();
  const [typedText, setTypedText] = useState("");

  async function deleteFilesAndData() {
    await files.removeSharedFiles();
    await dataStore.deleteAll();
  }

  return {
    typedText,
    setTypedText,
    isConfirmed: typedText.normalize("NFKC").trim() === CONFIRMATION_WORD,
    isDeleting: isRunning,
    error,
    deleteAll: () => runTask(deleteFilesAndData),
  };
}
