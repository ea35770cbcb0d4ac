import { DAY_MS } from "../../constants/time";
import { createSampleData } from "../../dev/sampleData";
import {
  buildCheckIn,
  buildData,
  buildEntitlement,
  buildProfile,
  buildStreaks,
} from "../../test/builders";
import { formatTimestamp } from "../../utils/records";

export const SCENE_TODAY = "2027-01-20";
export const SCENE_NOW = Date.parse(`${SCENE_TODAY}T09:41:00.000Z`);

const entitlement = buildEntitlement();

function createText(length) {
  const sentence = "A long walk by the river before anyone else was up, and coffee on the step. ";
  return `${sentence.repeat(7).slice(0, length - 1)}.`;
}

/** A premium user with one streak of `dayCount` days. */
export function createStreakData(dayCount, overrides) {
  const streaks = buildStreaks(formatTimestamp(SCENE_NOW - dayCount * DAY_MS));
  return buildData({ streaks, entitlement, ...overrides }, SCENE_NOW);
}

export function createPremiumData(dayCount) {
  return { ...createSampleData({ dayCount, now: SCENE_NOW, timeZone: "UTC" }), entitlement };
}

export const freeData = createSampleData({ dayCount: 68, now: SCENE_NOW, timeZone: "UTC" });

export const premiumData = {
  ...freeData,
  checkIns: freeData.checkIns.filter(({ date }) => !/-(05|11|18)$/.test(date)),
  entitlement,
};

/** A five-digit day count, savings in the billions, and every text at its limit. */
export const extremeData = createStreakData(11_323, {
  profile: buildProfile({
    drinksPerDay: 50,
    costPerDrink: 1_000_000,
    caloriesPerDrink: 2000,
    reasons: [createText(120)],
  }),
  checkIns: [
    buildCheckIn(SCENE_TODAY, {
      urge: 8,
      tags: [createText(30), "Stress"],
      gratitude: createText(500),
    }),
  ],
  distractionItems: [{ id: "long", text: createText(80), order: 0 }],
  goals: [{ ...freeData.goals[0], title: createText(60), targetAmount: 1_000_000_000 }],
});
