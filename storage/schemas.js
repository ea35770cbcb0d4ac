import * as v from "valibot";
import { MAX_LENGTHS, MAX_REASON_COUNT, RANGES } from "../constants/limits";
import { MILESTONES } from "../constants/milestones";
import { THEME_OPTIONS } from "../constants/themes";
import { isDateKey } from "../utils/dateKeys";
import {
  baselineFields,
  createRangeSchema,
  createTextSchema,
  goalFields,
} from "../utils/fieldSchemas";

export const SCHEMA_VERSION = 1;

const id = v.pipe(v.string(), v.nonEmpty());

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  // Date.parse alone would read February 31 as a day in March.
  v.check((text) => isDateKey(text.slice(0, 10)) && !Number.isNaN(Date.parse(text))),
);

function createIntegerSchema(range) {
  return v.pipe(createRangeSchema(range), v.integer());
}

export const moodSchema = createIntegerSchema(RANGES.mood);
export const urgeSchema = createIntegerSchema(RANGES.urge);

function findDuplicateValue(records, field) {
  const seenValues = new Set();
  for (const record of records) {
    if (seenValues.has(record[field])) return record[field];
    seenValues.add(record[field]);
  }
  return null;
}

// Import shows the messages of the checks on whole arrays to the user.
function requireUnique(field, describeDuplicate) {
  return v.check(
    (records) => findDuplicateValue(records, field) === null,
    ({ input }) => describeDuplicate(findDuplicateValue(input, field)),
  );
}

function createRecordsSchema(fields) {
  return v.pipe(
    v.array(v.object({ id, ...fields })),
    requireUnique("id", (duplicateId) => `Two of its records share the ID “${duplicateId}”.`),
  );
}

function getEndInstant({ endAt }) {
  return endAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(endAt);
}

function compareStreaks(first, second) {
  const startDifference = Date.parse(first.startAt) - Date.parse(second.startAt);
  return startDifference || getEndInstant(first) - getEndInstant(second);
}

function areStreaksDisjoint(streaks) {
  return streaks
    .slice(1)
    .every((streak, index) => Date.parse(streak.startAt) >= getEndInstant(streaks[index]));
}

function areUnlocksUnique(unlocks) {
  return (
    new Set(unlocks.map(({ days, streakId }) => `${days}:${streakId}`)).size === unlocks.length
  );
}

const streaksSchema = v.pipe(
  createRecordsSchema({
    startAt: timestampSchema,
    endAt: v.nullable(timestampSchema),
    restartReason: v.nullable(createTextSchema(MAX_LENGTHS.restartReason)),
  }),
  v.sortItems(compareStreaks),
  v.someItem(({ endAt }) => endAt === null, "It has no current streak."),
  v.everyItem(
    (streak) => Date.parse(streak.startAt) <= getEndInstant(streak),
    "One of its streaks ends before it starts.",
  ),
  v.check(areStreaksDisjoint, "Two of its streaks overlap."),
);

/** The collections that hold the user's history. */
export const userCollectionSchemas = {
  profile: v.object({
    id,
    ...baselineFields,
    reasons: v.pipe(v.array(createTextSchema(MAX_LENGTHS.reason)), v.maxLength(MAX_REASON_COUNT)),
    disclaimerAcceptedAt: timestampSchema,
    theme: v.picklist(Object.keys(THEME_OPTIONS)),
    createdAt: timestampSchema,
  }),
  streaks: streaksSchema,
  checkIns: v.pipe(
    createRecordsSchema({
      date: v.custom(isDateKey),
      mood: moodSchema,
      urge: urgeSchema,
      tags: v.array(createTextSchema(MAX_LENGTHS.tag)),
      gratitude: createTextSchema(MAX_LENGTHS.gratitude),
      updatedAt: timestampSchema,
    }),
    requireUnique("date", (date) => `It has two check-ins on the same date, ${date}.`),
  ),
  triggerTags: createRecordsSchema({
    label: createTextSchema(MAX_LENGTHS.tag),
    builtIn: v.boolean(),
  }),
  urgeEvents: createRecordsSchema({
    startedAt: timestampSchema,
    stepsCompleted: createIntegerSchema(RANGES.stepsCompleted),
    passed: v.nullable(v.boolean()),
  }),
  distractionItems: createRecordsSchema({
    text: createTextSchema(MAX_LENGTHS.distraction),
    order: v.pipe(v.number(), v.finite()),
  }),
  milestoneUnlocks: v.pipe(
    v.array(
      v.object({
        days: v.picklist(MILESTONES.map(({ days }) => days)),
        unlockedAt: timestampSchema,
        streakId: id,
        celebratedAt: v.nullable(timestampSchema),
      }),
    ),
    v.check(areUnlocksUnique, "One of its streaks has the same badge twice."),
  ),
  goals: v.pipe(
    createRecordsSchema({
      ...goalFields,
      createdAt: timestampSchema,
      reachedAt: v.nullable(timestampSchema),
    }),
    v.maxLength(1, "It has more than one reward goal."),
  ),
  quoteFavourites: v.array(v.object({ quoteId: id })),
};

export const entitlementSchema = v.object({
  premium: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(timestampSchema),
  checkedAt: timestampSchema,
});

/** Any subset of the collections, by name. */
export const changesSchema = v.pipe(
  v.partial(v.strictObject({ ...userCollectionSchemas, entitlement: entitlementSchema })),
  v.check((changes) => !Object.values(changes).includes(undefined), "A collection is undefined"),
);
