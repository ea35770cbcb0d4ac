import { DAY_MS } from "../constants/time";
import { createDefaultCollections } from "../utils/initialData";
import { addReachedUnlocks } from "../utils/milestones";
import { createId, formatTimestamp } from "../utils/records";

/** A Wednesday. */
export const NOW = Date.parse("2026-05-20T12:00:00.000Z");

export const BASELINE = {
  drinksPerDay: 4,
  costPerDrink: 5,
  currency: "USD",
  caloriesPerDrink: 150,
};

export function getTimestampDaysAgo(dayCount) {
  return formatTimestamp(NOW - dayCount * DAY_MS);
}

export function buildProfile(overrides) {
  const createdAt = getTimestampDaysAgo(0);
  return {
    id: "profile",
    ...BASELINE,
    reasons: [],
    disclaimerAcceptedAt: createdAt,
    theme: "warm",
    createdAt,
    ...overrides,
  };
}

/** Consecutive streaks that begin at the given ISO timestamps. The last one is open. */
export function buildStreaks(...startTimestamps) {
  return startTimestamps.map((startAt, index) => ({
    id: `streak-${index + 1}`,
    startAt,
    endAt: startTimestamps[index + 1] ?? null,
    restartReason: null,
  }));
}

export function buildCheckIn(date, overrides) {
  const updatedAt = `${date}T08:00:00.000Z`;
  return {
    id: createId(),
    date,
    mood: 3,
    urge: 2,
    tags: [],
    gratitude: "",
    updatedAt,
    ...overrides,
  };
}

export function buildEntitlement(overrides) {
  return {
    premium: true,
    productId: "morrow_premium_yearly",
    expiresAt: null,
    checkedAt: getTimestampDaysAgo(0),
    ...overrides,
  };
}

/** Every user collection. By default the streak is 10 days old and its badges are celebrated. */
export function buildData(overrides = {}, now = NOW) {
  const streaks = overrides.streaks ?? buildStreaks(getTimestampDaysAgo(10));
  const milestoneUnlocks = streaks
    .flatMap((streak) => addReachedUnlocks([], streak, now))
    .map((unlock) => ({ ...unlock, celebratedAt: unlock.unlockedAt }));
  return {
    profile: buildProfile(),
    streaks,
    ...createDefaultCollections(),
    milestoneUnlocks,
    ...overrides,
  };
}

/** The raw storage values, in format version 1, that hold `data`. */
export function buildStoredValues(data) {
  return Object.fromEntries(
    Object.entries(data).map(([collectionName, value]) => [
      `morrow:${collectionName}`,
      JSON.stringify({ schemaVersion: 1, data: value }),
    ]),
  );
}
