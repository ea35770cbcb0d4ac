export const MOOD_LABELS = { 1: "Rough", 2: "Low", 3: "Okay", 4: "Good", 5: "Great" };

/** The lowest urge level that shows the support card. */
export const HIGH_URGE_LEVEL = 9;

export const BUILT_IN_TAGS = [
  "Stress",
  "Party",
  "Tired",
  "Lonely",
  "Bored",
  "After work",
  "Conflict",
  "Worry",
  "Hungry",
  "Good news",
];
