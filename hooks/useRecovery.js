import { useState } from "react";
import { useDataStore, useReadFailures } from "../context/DataContext";
import { useTask } from "./useTask";

export function useRecovery() {
  const dataStore = useDataStore();
  const failures = useReadFailures();
  const { runTask, isRunning } = useTask();
  const [hasRetried, setHasRetried] = useState(false);

  async function retryLoad() {
    if (await runTask(dataStore.load)) setHasRetried(true);
  }

  const isNewerVersion = failures.some(({ reason }) => reason === "newerVersion");
  return { isNewerVersion, retryLoad, isRetrying: isRunning, hasRetried };
}
