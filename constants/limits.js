/** Text limits, in code points. */
export const MAX_LENGTHS = {
  reason: 120,
  restartReason: 500,
  gratitude: 500,
  tag: 30,
  distraction: 80,
  goalTitle: 60,
};

/** Inclusive numeric ranges. */
export const RANGES = {
  drinksPerDay: { minimum: 0.5, maximum: 50 },
  costPerDrink: { minimum: 0, maximum: 1_000_000 },
  caloriesPerDrink: { minimum: 0, maximum: 2000 },
  mood: { minimum: 1, maximum: 5 },
  urge: { minimum: 0, maximum: 10 },
  stepsCompleted: { minimum: 0, maximum: 4 },
};

export const MAX_REASON_COUNT = 5;
export const MAX_GOAL_AMOUNT = 1_000_000_000;
export const MAX_BACKUP_MEGABYTES = 50;
