/** `baseClock` plus an offset that lasts until the next reload. */
export function createAdjustableClock(baseClock) {
  let offsetMs = 0;
  return {
    ...baseClock,
    getNow: () => baseClock.getNow() + offsetMs,
    addOffset(durationMs) {
      offsetMs += durationMs;
    },
    resetOffset() {
      offsetMs = 0;
    },
  };
}
