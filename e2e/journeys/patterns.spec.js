import {
  buildCheckIn,
  buildData,
  buildEntitlement,
  buildStreaks,
  getTimestampDaysAgo,
} from "../../test/builders";
import { pressButtons } from "../support/app";
import { expect, test } from "../support/test";
import { selectTabs, startJourney } from "./steps";

const data = buildData({
  entitlement: buildEntitlement(),
  streaks: buildStreaks(getTimestampDaysAgo(40)),
  checkIns: [
    buildCheckIn("2026-04-28", { mood: 1, urge: 8, tags: ["Stress"] }),
    buildCheckIn("2026-05-06", { mood: 2, urge: 7, tags: ["Stress"] }),
    buildCheckIn("2026-05-16", { mood: 5, urge: 3, tags: ["Party"], gratitude: "Danced anyway" }),
    buildCheckIn("2026-05-18", { mood: 3, urge: 6, tags: ["Stress"] }),
  ],
});

test("reviews patterns", async ({ page }) => {
  const getChart = (name) => page.getByRole("img", { name });
  await startJourney(page, data);

  await test.step("look back at the previous month", async () => {
    await selectTabs(page, "Stats");
    await pressButtons(page, "Previous month");
    await expect(page.getByTestId("calendar-day-2026-04-28")).toHaveAccessibleName(/checked in/);
  });

  await test.step("read the week's mood and urge", async () => {
    await selectTabs(page, "Trends");
    await expect(getChart("Mood over 7 days, from 2 check-ins: average 4.0")).toBeVisible();
    await expect(getChart("Urge over 7 days, from 2 check-ins: average 4.5")).toBeVisible();
  });

  await test.step("find the recurring trigger over 30 days", async () => {
    await page.getByRole("radio", { name: "30 days" }).click();
    await expect(getChart("Stress, 3 check-ins, average mood 2.0")).toBeVisible();
    await expect(getChart("Party, 1 check-in, average mood 5.0")).toBeVisible();
    await expect(page.getByText("highest on days tagged Stress")).toBeVisible();
  });

  await test.step("search the journal for a trigger", async () => {
    await selectTabs(page, "Journal");
    await page.getByLabel("Search notes and triggers").fill("party");
    await expect(page.getByTestId(/^journal-entry-/)).toHaveText([/Danced anyway/]);
  });
});
