import * as fc from "fast-check";
import { DAY_MS } from "../constants/time";
import { formatTimestamp } from "../utils/records";
import { NOW } from "./builders";

/** A fixed seed makes every run, and every failure, repeatable. */
export const PROPERTY_OPTIONS = { seed: 20260520, numRuns: 200 };

const THIRTY_YEARS_MS = 10_957 * DAY_MS;

export const pastInstantArbitrary = fc.integer({ min: NOW - THIRTY_YEARS_MS, max: NOW });
export const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));

const timestampArbitrary = pastInstantArbitrary.map(formatTimestamp);
const characterArbitrary = fc.oneof(
  fc.constantFrom(..."\"\\,;\r\n\t =+-@'é感😊\u0000\u2028\ufeff"),
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
);

/** Up to `maxLength` code points, weighted toward those that JSON and CSV must escape. */
export function createTextArbitrary(maxLength, minLength = 0) {
  return fc.string({ unit: characterArbitrary, minLength, maxLength });
}

/** A number from `minimum` to `maximum` with at most two decimals. */
export function createAmountArbitrary(minimum, maximum) {
  return fc.integer({ min: minimum * 100, max: maximum * 100 }).map((value) => value / 100);
}

function createRecordsArbitrary(fields, { uniqueField = "id", maxLength = 5 } = {}) {
  return fc
    .uniqueArray(fc.record({ id: fc.uuid(), ...fields }), {
      maxLength,
      selector: (record) => record[uniqueField],
    })
    .map((records) => records.map((record, index) => ({ ...record, id: `${record.id}-${index}` })));
}

export const profileArbitrary = fc.record({
  id: fc.uuid(),
  drinksPerDay: createAmountArbitrary(0.5, 50),
  costPerDrink: fc.oneof(createAmountArbitrary(0, 20), createAmountArbitrary(0, 1_000_000)),
  currency: fc.constantFrom("USD", "EUR", "JPY", "KWD"),
  caloriesPerDrink: fc.integer({ min: 0, max: 2000 }),
  reasons: fc.array(createTextArbitrary(120, 1), { maxLength: 5 }),
  disclaimerAcceptedAt: timestampArbitrary,
  theme: fc.constantFrom("warm", "dusk", "forest", "system"),
  createdAt: timestampArbitrary,
});

const durationArbitrary = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 800 * DAY_MS }));

function buildStreakHistory(periods) {
  const totalMs = periods.reduce((total, { gapMs, durationMs }) => total + gapMs + durationMs, 0);
  let endInstant = NOW - totalMs;
  return periods.map(({ gapMs, durationMs, restartReason }, index) => {
    const startInstant = endInstant + gapMs;
    endInstant = startInstant + durationMs;
    const isOpen = index === periods.length - 1;
    return {
      id: `streak-${index + 1}`,
      startAt: formatTimestamp(startInstant),
      endAt: isOpen ? null : formatTimestamp(endInstant),
      restartReason: isOpen ? null : restartReason,
    };
  });
}

/** Chronological streaks up to NOW. Some have zero length, and some follow a gap. */
export const streaksArbitrary = fc
  .array(
    fc.record({
      gapMs: durationArbitrary,
      durationMs: durationArbitrary,
      restartReason: fc.option(createTextArbitrary(500, 1)),
    }),
    { minLength: 1, maxLength: 6 },
  )
  .map(buildStreakHistory);

export const checkInsArbitrary = createRecordsArbitrary(
  {
    date: timestampArbitrary.map((timestamp) => timestamp.slice(0, 10)),
    mood: fc.integer({ min: 1, max: 5 }),
    urge: fc.integer({ min: 0, max: 10 }),
    tags: fc.array(createTextArbitrary(30, 1), { maxLength: 4 }),
    gratitude: createTextArbitrary(500),
    updatedAt: timestampArbitrary,
  },
  { uniqueField: "date" },
);

/** Every user collection. */
export const collectionsArbitrary = fc.record({
  profile: profileArbitrary,
  streaks: streaksArbitrary,
  checkIns: checkInsArbitrary,
  triggerTags: createRecordsArbitrary({ label: createTextArbitrary(30, 1), builtIn: fc.boolean() }),
  urgeEvents: createRecordsArbitrary({
    startedAt: timestampArbitrary,
    stepsCompleted: fc.integer({ min: 0, max: 4 }),
    passed: fc.option(fc.boolean()),
  }),
  distractionItems: createRecordsArbitrary({ text: createTextArbitrary(80, 1), order: fc.nat() }),
  milestoneUnlocks: fc.uniqueArray(
    fc.record({
      days: fc.constantFrom(1, 3, 7, 14, 30, 60, 90, 180, 365),
      unlockedAt: timestampArbitrary,
      streakId: fc.constant("streak-1"),
      celebratedAt: fc.option(timestampArbitrary),
    }),
    { maxLength: 5, selector: ({ days }) => days },
  ),
  goals: createRecordsArbitrary(
    {
      title: createTextArbitrary(60, 1),
      targetAmount: createAmountArbitrary(0.01, 1_000_000_000),
      emoji: fc.constantFrom("", "🎁", "✈️"),
      createdAt: timestampArbitrary,
      reachedAt: fc.option(timestampArbitrary),
    },
    { maxLength: 1 },
  ),
  quoteFavourites: fc.uniqueArray(fc.record({ quoteId: fc.uuid() }), {
    maxLength: 5,
    selector: ({ quoteId }) => quoteId,
  }),
});
