import { DAY_MS } from "../constants/time";
import { calculatePercent, Decimal, roundHalfUp } from "./decimal";
import { formatTimestamp } from "./records";
import { calculateMoneySaved } from "./savings";
import { getTotalDuration } from "./streaks";

const MAX_FORECAST_MS = 100 * 365 * DAY_MS;

export function getGoalPercent(goal, { streaks, profile, now }) {
  const savedAmount = calculateMoneySaved(getTotalDuration(streaks, now), profile);
  return calculatePercent(savedAmount, goal.targetAmount);
}

/** The instant at which savings reach the target. Null if that is never, or 100 years away. */
export function forecastGoalInstant(goal, { streaks, profile, now }) {
  const dailyAmount = Decimal(profile.drinksPerDay).times(profile.costPerDrink);
  if (dailyAmount.eq(0)) return null;
  const requiredMs = roundHalfUp(Decimal(goal.targetAmount).times(DAY_MS).div(dailyAmount));
  const remainingMs = Math.max(0, requiredMs - getTotalDuration(streaks, now));
  return remainingMs > MAX_FORECAST_MS ? null : now + remainingMs;
}

/** Creates the single goal with ID `id`, or edits it. A new target clears `reachedAt`. */
export function upsertGoal([goal], fields, { id, now }) {
  if (!goal) return [{ id, ...fields, createdAt: formatTimestamp(now), reachedAt: null }];
  const reachedAt = fields.targetAmount === goal.targetAmount ? goal.reachedAt : null;
  return [{ ...goal, ...fields, reachedAt }];
}

export function isGoalNewlyReached({ goals: [goal], streaks, profile }, now) {
  return goal?.reachedAt === null && getGoalPercent(goal, { streaks, profile, now }) === 100;
}

export function recordGoalReached(data, now) {
  if (!isGoalNewlyReached(data, now)) return {};
  return { goals: [{ ...data.goals[0], reachedAt: formatTimestamp(now) }] };
}
