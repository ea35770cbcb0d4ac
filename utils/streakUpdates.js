// Each function takes the stored data and returns the collections that change.
import { addReachedUnlocks } from "./milestones";
import { formatTimestamp } from "./records";
import { findActiveStreak } from "./streaks";

export function createStreak(id, startInstant) {
  return { id, startAt: formatTimestamp(startInstant), endAt: null, restartReason: null };
}

/** Closes streak `streakId` at `slipInstant`. Changes nothing if it is already closed. */
export function restartStreak(data, { streakId, newStreakId, slipInstant, reason, now }) {
  const activeStreak = findActiveStreak(data.streaks);
  if (activeStreak.id !== streakId) return {};
  const closedStreak = {
    ...activeStreak,
    endAt: formatTimestamp(slipInstant),
    restartReason: reason.trim() || null,
  };
  return {
    streaks: [...data.streaks.slice(0, -1), closedStreak, createStreak(newStreakId, slipInstant)],
    milestoneUnlocks: addReachedUnlocks(data.milestoneUnlocks, activeStreak, now),
  };
}

/** Removes streak `streakId` and reopens the previous one. Changes nothing unless it is active. */
export function undoRestart({ streaks, milestoneUnlocks }, { streakId }) {
  if (streaks.length < 2 || findActiveStreak(streaks).id !== streakId) return {};
  return {
    streaks: [...streaks.slice(0, -2), { ...streaks.at(-2), endAt: null, restartReason: null }],
    milestoneUnlocks: milestoneUnlocks.filter((unlock) => unlock.streakId !== streakId),
  };
}

/** Moves the active streak's start and recomputes its unlocks, which stay celebrated. */
export function changeStreakStart({ streaks, milestoneUnlocks }, { startInstant, now }) {
  const movedStreak = { ...findActiveStreak(streaks), startAt: formatTimestamp(startInstant) };
  const previousUnlocks = milestoneUnlocks.filter(({ streakId }) => streakId === movedStreak.id);
  const otherUnlocks = milestoneUnlocks.filter(({ streakId }) => streakId !== movedStreak.id);
  const recomputedUnlocks = addReachedUnlocks([], movedStreak, now).map((unlock) => ({
    ...unlock,
    celebratedAt: previousUnlocks.find(({ days }) => days === unlock.days)?.celebratedAt ?? null,
  }));
  return {
    streaks: [...streaks.slice(0, -1), movedStreak],
    milestoneUnlocks: [...otherUnlocks, ...recomputedUnlocks],
  };
}
