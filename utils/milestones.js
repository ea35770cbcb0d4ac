import { MAX_FREE_MILESTONE_DAYS, MILESTONES } from "../constants/milestones";
import { DAY_MS } from "../constants/time";
import { calculatePercent } from "./decimal";
import { countWholeDays } from "./duration";
import { formatTimestamp } from "./records";
import { getStreakDuration } from "./streaks";

const YEAR_DAYS = 365;

export function findMilestone(days) {
  return MILESTONES.find((milestone) => milestone.days === days);
}

function isMilestoneVisible(days, isPremium) {
  return isPremium || days <= MAX_FREE_MILESTONE_DAYS;
}

/** After the last badge, the target is the next multiple of 365 days. */
export function getNextTargetDays(durationMs) {
  const wholeDays = countWholeDays(durationMs);
  const nextMilestone = MILESTONES.find(({ days }) => days > wholeDays);
  return nextMilestone?.days ?? (Math.floor(wholeDays / YEAR_DAYS) + 1) * YEAR_DAYS;
}

export function getTargetName(targetDays) {
  return findMilestone(targetDays)?.name ?? `Year ${targetDays / YEAR_DAYS}`;
}

export function getNextTargetPercent(durationMs) {
  return calculatePercent(durationMs, getNextTargetDays(durationMs) * DAY_MS);
}

/** Appends the unlocks that `streak` has reached. Returns `unlocks` itself if there are none. */
export function addReachedUnlocks(unlocks, streak, now) {
  const wholeDays = countWholeDays(getStreakDuration(streak, now));
  const recordedDays = unlocks
    .filter(({ streakId }) => streakId === streak.id)
    .map(({ days }) => days);
  const newUnlocks = MILESTONES.filter(
    ({ days }) => days <= wholeDays && !recordedDays.includes(days),
  ).map(({ days }) => ({
    days,
    unlockedAt: formatTimestamp(Date.parse(streak.startAt) + days * DAY_MS),
    streakId: streak.id,
    celebratedAt: null,
  }));
  return newUnlocks.length > 0 ? [...unlocks, ...newUnlocks] : unlocks;
}

/** Each milestone with its `unlocks`, oldest first, and `state`: unlocked, locked or premium. */
export function listBadges(unlocks, isPremium) {
  return MILESTONES.map((milestone) => {
    const badgeUnlocks = unlocks
      .filter(({ days }) => days === milestone.days)
      .sort((first, second) => Date.parse(first.unlockedAt) - Date.parse(second.unlockedAt));
    const earnedState = badgeUnlocks.length > 0 ? "unlocked" : "locked";
    const state = isMilestoneVisible(milestone.days, isPremium) ? earnedState : "premium";
    return { ...milestone, unlocks: badgeUnlocks, state };
  });
}

/** The highest visible, uncelebrated unlock of streak `streakId`, or undefined. */
export function findUnlockToCelebrate(unlocks, streakId, isPremium) {
  return unlocks
    .filter((unlock) => unlock.streakId === streakId && unlock.celebratedAt === null)
    .filter(({ days }) => isMilestoneVisible(days, isPremium))
    .sort((first, second) => first.days - second.days)
    .at(-1);
}

/** Marks the given unlock, and the lower ones of its streak, as celebrated. */
export function markCelebrated(unlocks, { streakId, days }, now) {
  return unlocks.map((unlock) =>
    unlock.streakId === streakId && unlock.days <= days && unlock.celebratedAt === null
      ? { ...unlock, celebratedAt: formatTimestamp(now) }
      : unlock,
  );
}
