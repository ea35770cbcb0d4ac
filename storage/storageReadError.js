/** `reason` is "unreadable", "missing", "corrupt" or "newerVersion". */
export class StorageReadError extends Error {
  constructor(key, reason) {
    super(`Cannot read key "${key}": ${reason}`);
    this.name = "StorageReadError";
    this.reason = reason;
  }
}
