import { useState } from "react";
import { useDataStore } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { BackupError, readBackupFile } from "../storage/backup";
import { useTask } from "./useTask";

const UNREADABLE_FILE_MESSAGE =
  "Morrow couldn’t open that file as text. Choose the .json file that Morrow exported.";

function describePickError(error) {
  if (!error) return null;
  return error instanceof BackupError ? error.message : UNREADABLE_FILE_MESSAGE;
}

/** Validate, preview, confirm, replace. `backup` is the validated file that awaits confirmation. */
export function useImport() {
  const dataStore = useDataStore();
  const { files } = useServices();
  const pickTask = useTask();
  const replaceTask = useTask();
  const [backup, setBackup] = useState(null);
  const [isImported, setIsImported] = useState(false);

  async function pickBackup() {
    const file = await files.pickFile();
    if (file) setBackup(await readBackupFile(file));
  }

  async function replaceData() {
    await dataStore.replaceAll(backup.collections);
    setIsImported(true);
  }

  return {
    backup,
    isImported,
    isBusy: pickTask.isRunning || replaceTask.isRunning,
    pickErrorMessage: describePickError(pickTask.error),
    saveError: replaceTask.error,
    pickBackup: () => pickTask.runTask(pickBackup),
    confirmImport: () => replaceTask.runTask(replaceData),
    cancelImport: () => setBackup(null),
  };
}
