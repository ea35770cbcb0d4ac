import { buildCheckIn } from "../../test/builders";
import { createCheckInDraft } from "../../utils/checkInDraft";
import { pickDate, pressButtons } from "../support/app";
import { createStreakData, extremeData, freeData, premiumData, SCENE_TODAY } from "./sceneData";

function openRestart(page) {
  return page.getByTestId("restart-open").click();
}

async function restartThreeDaysAgo(page) {
  await openRestart(page);
  await pickDate(page, "2027-01-17");
  await pressButtons(page, "Begin again");
  await page.getByTestId("celebration-dismiss").click();
}

function waitForCelebration(page) {
  return page.getByTestId("celebration-dialog").waitFor();
}

export const counterScenes = [
  { name: "home", data: premiumData },
  { name: "home-day-zero", data: createStreakData(0) },
  { name: "home-extreme", data: extremeData },
  { name: "home-clock-behind", data: createStreakData(-1) },
  {
    name: "home-support-card",
    data: { ...premiumData, checkIns: [buildCheckIn(SCENE_TODAY, { mood: 1, urge: 9 })] },
  },
  {
    name: "home-draft",
    data: {
      ...premiumData,
      checkInDrafts: [{ date: SCENE_TODAY, fields: createCheckInDraft({ mood: 4 }) }],
    },
  },
  { name: "home-after-restart", data: premiumData, arrange: restartThreeDaysAgo },
  { name: "restart", data: premiumData, arrange: openRestart },
  { name: "restart-extreme", data: extremeData, arrange: openRestart },
  {
    name: "restart-invalid",
    data: premiumData,
    async arrange(page) {
      await openRestart(page);
      await pickDate(page, "2020-01-01");
    },
  },
  { name: "milestones", path: "/milestones", data: premiumData },
  { name: "milestones-free", path: "/milestones", data: freeData },
  { name: "milestones-extreme", path: "/milestones", data: extremeData },
  ...Object.entries({ "badge-earned": 14, "badge-locked": 90 }).map(([name, days]) => ({
    name,
    path: "/milestones",
    data: premiumData,
    arrange: (page) => page.getByTestId(`badge-${days}`).click(),
  })),
  {
    name: "celebration",
    data: createStreakData(30, { milestoneUnlocks: [] }),
    arrange: waitForCelebration,
  },
];
