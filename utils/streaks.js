// `streaks` is always in chronological order, and only its last element is open.
import { EARLIEST_INSTANT, MINUTE_MS } from "../constants/time";

export function findActiveStreak(streaks) {
  return streaks.at(-1);
}

export function getStreakDuration({ startAt, endAt }, now) {
  return Math.max(0, (endAt === null ? now : Date.parse(endAt)) - Date.parse(startAt));
}

export function getActiveDuration(streaks, now) {
  return getStreakDuration(findActiveStreak(streaks), now);
}

export function getTotalDuration(streaks, now) {
  return streaks.reduce((total, streak) => total + getStreakDuration(streak, now), 0);
}

export function getLongestDuration(streaks, now) {
  return streaks.reduce((longest, streak) => Math.max(longest, getStreakDuration(streak, now)), 0);
}

/** The earliest instant to which the active streak's start can move. */
export function getEarliestStart(streaks) {
  return streaks.length > 1 ? Date.parse(streaks.at(-2).endAt) : EARLIEST_INSTANT;
}

/** Tolerates a minute, because `now` is the last tick and can precede a streak opened since. */
export function isClockBeforeStart(streaks, now) {
  return Date.parse(findActiveStreak(streaks).startAt) - now > MINUTE_MS;
}
