import { buildCheckIn } from "../../test/builders";
import { failStorageWrites, pressButtons } from "../support/app";
import {
  createPremiumData,
  createStreakData,
  extremeData,
  freeData,
  premiumData,
} from "./sceneData";

function createStatsScene(name, data, ...testIds) {
  async function arrange(page) {
    for (const testId of testIds) await page.getByTestId(testId).click();
  }
  return { name, path: "/stats", data, arrange };
}

function createTriggersScene(name, data) {
  async function arrange(page) {
    await page.getByTestId("stats-trends").click();
    await page.getByTestId("date-range-30").click();
    await page.getByTestId("urge-count").scrollIntoViewIfNeeded();
  }
  return { name, path: "/stats", data, arrange };
}

function createCalendarScene(name, data, ...buttonNames) {
  return { name, path: "/stats", data, arrange: (page) => pressButtons(page, ...buttonNames) };
}

const DATA_BY_ENTRY_COUNT = {
  0: createStreakData(2),
  1: createPremiumData(1),
  7: createPremiumData(7),
};

export const journalScenes = [
  { name: "check-in-new", path: "/check-in", data: premiumData },
  { name: "check-in-saved", path: "/check-in?date=2027-01-19", data: premiumData },
  {
    name: "check-in-extreme",
    path: "/check-in",
    data: extremeData,
    arrange: (page) => pressButtons(page, "Your own"),
  },
  {
    name: "check-in-discard",
    path: "/check-in",
    data: premiumData,
    async arrange(page) {
      await page.getByTestId("mood-4").click();
      await pressButtons(page, "Close");
    },
  },
  {
    name: "check-in-save-error",
    path: "/check-in",
    data: premiumData,
    async arrange(page) {
      await page.getByTestId("mood-4").click();
      await failStorageWrites(page);
      await pressButtons(page, "Save check-in");
    },
  },
  {
    name: "check-in-future",
    path: "/check-in?date=2027-01-21",
    data: createStreakData(2, {
      checkIns: [buildCheckIn("2027-01-21", { gratitude: "A calm flight." })],
    }),
  },
  { name: "check-in-invalid-date", path: "/check-in?date=2027-02-30", data: premiumData },
  createStatsScene("stats-overview", premiumData),
  createStatsScene("stats-extreme", extremeData),
  createCalendarScene("stats-restart-month", premiumData, "Previous month"),
  createCalendarScene("stats-year", createPremiumData(300), /whole year/, "Previous year"),
  createCalendarScene("stats-history-locked", freeData, "Previous month"),
  createStatsScene("trends", premiumData, "stats-trends"),
  createStatsScene("trends-30-days", premiumData, "stats-trends", "date-range-30"),
  createStatsScene("trends-90-entries", createPremiumData(90), "stats-trends", "date-range-90"),
  createTriggersScene("trends-triggers", premiumData),
  createTriggersScene("trends-extreme", extremeData),
  createStatsScene("trends-locked", freeData, "stats-trends"),
  ...Object.entries(DATA_BY_ENTRY_COUNT).flatMap(([entryCount, data]) => [
    createStatsScene(`trends-${entryCount}-entries`, data, "stats-trends"),
    createStatsScene(`journal-${entryCount}-entries`, data, "stats-journal"),
  ]),
  createStatsScene("journal-90-entries", createPremiumData(90), "stats-journal"),
  createStatsScene("journal-extreme", extremeData, "stats-journal"),
  {
    name: "journal-no-match",
    path: "/stats",
    data: premiumData,
    async arrange(page) {
      await page.getByTestId("stats-journal").click();
      await page.getByLabel("Search notes and triggers").fill("zebra");
    },
  },
];
