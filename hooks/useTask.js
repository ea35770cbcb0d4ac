import { useRef, useState } from "react";

/**
 * Runs one asynchronous task at a time, so that a double tap starts it once. `runTask` resolves
 * to true on success; on failure it passes the error to `onError` and keeps it in `error`.
 */
export function useTask(onError) {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function runTask(task) {
    if (isLocked.current) return false;
    isLocked.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await task();
      return true;
    } catch (taskError) {
      setError(taskError);
      onError?.(taskError);
      return false;
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { runTask, isRunning, error };
}
