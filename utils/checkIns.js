import { HIGH_URGE_LEVEL } from "../constants/checkIn";
import { HOUR_MS } from "../constants/time";

const SUPPORT_CARD_DURATION_MS = 3 * HOUR_MS;

export function findCheckIn(checkIns, dateKey) {
  return checkIns.find(({ date }) => date === dateKey);
}

export function removeCheckIn(checkIns, dateKey) {
  return checkIns.filter(({ date }) => date !== dateKey);
}

/** Replaces the entry of the same date, which keeps its ID, or appends `checkIn`. */
export function upsertCheckIn(checkIns, checkIn) {
  const existing = findCheckIn(checkIns, checkIn.date);
  if (!existing) return [...checkIns, checkIn];
  return checkIns.map((other) => (other === existing ? { ...checkIn, id: existing.id } : other));
}

/** Pairs each of the ascending `dateKeys` with its check-in, which may be undefined. */
export function matchCheckIns(checkIns, dateKeys) {
  const firstDate = dateKeys[0];
  const lastDate = dateKeys.at(-1);
  const checkInsInRange = checkIns.filter(({ date }) => date >= firstDate && date <= lastDate);
  const checkInsByDate = new Map(checkInsInRange.map((checkIn) => [checkIn.date, checkIn]));
  return dateKeys.map((date) => ({ date, checkIn: checkInsByDate.get(date) }));
}

export function describeUrge(urge) {
  if (urge === 0) return "none";
  if (urge <= 3) return "mild";
  if (urge <= 6) return "moderate";
  return urge < HIGH_URGE_LEVEL ? "strong" : "overwhelming";
}

/** The check-ins with a high urge, last saved first. */
export function listHighUrgeCheckIns(checkIns) {
  return checkIns
    .filter(({ urge }) => urge >= HIGH_URGE_LEVEL)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** True on the check-in's own date, and for three hours after any save. */
export function isSupportDue(checkIn, { todayKey, now }) {
  const ageMs = Math.abs(now - Date.parse(checkIn.updatedAt));
  return checkIn.date === todayKey || ageMs < SUPPORT_CARD_DURATION_MS;
}
