import { addReachedUnlocks } from "./milestones";
import { formatTimestamp } from "./records";
import { findActiveStreak } from "./streaks";

export function createStreak(id, startInstant) {
  return { id, startAt: formatTimestamp(startInstant), endAt: null, restartReason: null };
}

/** Returns `streaks` with the active one closed at `slipInstant` and a new one opened there. */
export function splitActiveStreak(streaks, { newStreakId, slipInstant, reason }) {
  const closedStreak = {
    ...findActiveStreak(streaks),
    endAt: formatTimestamp(slipInstant),
    restartReason: reason.trim() || null,
  };
  return [...streaks.slice(0, -1), closedStreak, createStreak(newStreakId, slipInstant)];
}

export function moveActiveStart(streaks, startInstant) {
  const startAt = formatTimestamp(startInstant);
  return [...streaks.slice(0, -1), { ...findActiveStreak(streaks), startAt }];
}

// Each function below takes the stored data and returns the collections that change.

/** Closes streak `streakId` at `slipInstant`. Changes nothing if it is already closed. */
export function restartStreak(data, { streakId, newStreakId, slipInstant, reason, now }) {
  const activeStreak = findActiveStreak(data.streaks);
  if (activeStreak.id !== streakId) return {};
  return {
    streaks: splitActiveStreak(data.streaks, { newStreakId, slipInstant, reason }),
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
  const movedStreaks = moveActiveStart(streaks, startInstant);
  const movedStreak = findActiveStreak(movedStreaks);
  const previousUnlocks = milestoneUnlocks.filter(({ streakId }) => streakId === movedStreak.id);
  const otherUnlocks = milestoneUnlocks.filter(({ streakId }) => streakId !== movedStreak.id);
  const recomputedUnlocks = addReachedUnlocks([], movedStreak, now).map((unlock) => ({
    ...unlock,
    celebratedAt: previousUnlocks.find(({ days }) => days === unlock.days)?.celebratedAt ?? null,
  }));
  return {
    streaks: movedStreaks,
    milestoneUnlocks: [...otherUnlocks, ...recomputedUnlocks],
  };
}
