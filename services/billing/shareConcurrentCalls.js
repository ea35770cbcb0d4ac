/**
 * Wraps the async function `operation`. While a call is in progress, further calls return its
 * promise and their arguments are ignored.
 */
export function shareConcurrentCalls(operation) {
  let activePromise = null;
  return (...args) => {
    activePromise ??= operation(...args).finally(() => {
      activePromise = null;
    });
    return activePromise;
  };
}
