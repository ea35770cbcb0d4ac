import { BUILT_IN_TAGS } from "../constants/checkIn";
import { DAY_MS, HOUR_MS } from "../constants/time";
import { addDays, formatDateKey, listRecentDates } from "../utils/dateKeys";
import { createInitialData } from "../utils/initialData";
import { addReachedUnlocks } from "../utils/milestones";
import { formatTimestamp } from "../utils/records";

const NOTES = [
  "Woke up before the alarm and walked the dog while it got light.",
  "A long call with my sister.",
  "Pancakes, and a whole morning with a clear head.",
  "Left the party early and felt fine about it.",
  "Rain on the window and nowhere to be.",
  "Finished the book I started in spring.",
  "A hard day, but I cooked a proper dinner and went to bed on time.",
  "Someone at work said I seem calmer.",
  "",
];
const RESTART_REASONS = ["A wedding, and no plan for the toast.", "A long week.", null];
const CURRENT_STREAK_FRACTION = 0.7;

/** A Lehmer generator. The returned function gives an integer from 0 to `limit` - 1. */
function createRandomInteger(seed) {
  let state = seed;
  return (limit) => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
}

function createStreaks(startInstant, dayCount) {
  const restartCount = dayCount < 30 ? 0 : Math.ceil(dayCount / 300);
  const pastDayCount = Math.ceil(dayCount * (1 - CURRENT_STREAK_FRACTION));
  const getStartAt = (index) =>
    formatTimestamp(
      startInstant + Math.floor((index * pastDayCount) / (restartCount || 1)) * DAY_MS,
    );
  return Array.from({ length: restartCount + 1 }, (_, index) => ({
    id: `streak-${index}`,
    startAt: getStartAt(index),
    endAt: index < restartCount ? getStartAt(index + 1) : null,
    restartReason: index < restartCount ? RESTART_REASONS[index % RESTART_REASONS.length] : null,
  }));
}

function createCheckIn(date, getRandomInteger) {
  const mood = [1, 2, 3, 3, 4, 4, 4, 5, 5][getRandomInteger(9)];
  const urge = 5 - mood + getRandomInteger(5);
  const tags = BUILT_IN_TAGS.filter((_, index) => getRandomInteger(12 + 9 * index) < urge);
  const gratitude = NOTES[getRandomInteger(NOTES.length)];
  return { id: date, date, mood, urge, tags, gratitude, updatedAt: `${date}T12:00:00.000Z` };
}

/** Every user collection for `dayCount` days, with a check-in on each date before today. */
export function createSampleData({ dayCount, now, timeZone, seed = 7 }) {
  const getRandomInteger = createRandomInteger(seed);
  const startInstant = now - dayCount * DAY_MS - 12 * HOUR_MS;
  const streaks = createStreaks(startInstant, dayCount);
  const dates = listRecentDates(addDays(formatDateKey(now, timeZone), -1), dayCount);
  const checkIns = dates.map((date) => createCheckIn(date, getRandomInteger));

  return {
    ...createInitialData({
      baseline: { drinksPerDay: 4, costPerDrink: 5, currency: "USD", caloriesPerDrink: 150 },
      reasons: ["Clearer mornings", "To be there for the people I love", "To keep my word"],
      startInstant,
      now: startInstant,
    }),
    streaks,
    checkIns,
    urgeEvents: checkIns
      .filter(({ urge }) => urge >= 6)
      .map(({ id, updatedAt, urge }) => ({
        id,
        startedAt: updatedAt,
        stepsCompleted: 4,
        passed: urge < 8,
      })),
    milestoneUnlocks: streaks
      .flatMap((streak) => addReachedUnlocks([], streak, now))
      .map((unlock) => ({ ...unlock, celebratedAt: unlock.unlockedAt })),
    goals: [
      {
        id: "goal",
        title: "A new bike",
        targetAmount: 1800,
        emoji: "🚲",
        createdAt: formatTimestamp(startInstant),
        reachedAt: null,
      },
    ],
  };
}
