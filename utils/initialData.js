import { BUILT_IN_TAGS } from "../constants/checkIn";
import { DEFAULT_THEME } from "../constants/themes";
import { DEFAULT_DISTRACTIONS } from "../constants/urge";
import { createId, formatTimestamp } from "./records";
import { createStreak } from "./streakUpdates";

/** The initial value of each collection that does not depend on the user's answers. */
export function createDefaultCollections() {
  return {
    checkIns: [],
    triggerTags: BUILT_IN_TAGS.map((label) => ({ id: createId(), label, builtIn: true })),
    urgeEvents: [],
    distractionItems: DEFAULT_DISTRACTIONS.map((text, order) => ({ id: createId(), text, order })),
    milestoneUnlocks: [],
    goals: [],
    quoteFavourites: [],
  };
}

/** Everything that onboarding writes. */
export function createInitialData({ baseline, reasons, startInstant, now }) {
  return {
    profile: {
      id: createId(),
      ...baseline,
      reasons,
      disclaimerAcceptedAt: formatTimestamp(now),
      theme: DEFAULT_THEME,
      createdAt: formatTimestamp(now),
    },
    streaks: [createStreak(createId(), startInstant)],
    ...createDefaultCollections(),
  };
}
