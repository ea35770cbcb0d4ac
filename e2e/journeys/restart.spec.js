import { buildData, buildStreaks, getTimestampDaysAgo } from "../../test/builders";
import { pressButtons } from "../support/app";
import { expect, test } from "../support/test";
import { selectTabs, startJourney } from "./steps";

test("restarts and keeps the totals", async ({ page }) => {
  const streaks = buildStreaks(getTimestampDaysAgo(30), getTimestampDaysAgo(10));
  await startJourney(page, buildData({ streaks }));
  await expect(page.getByTestId("counter-days")).toHaveText("10");

  await test.step("restart with a reason", async () => {
    await pressButtons(page, /Restart gently/);
    await page.getByRole("textbox", { name: "What was going on?" }).fill("A hard week");
    await pressButtons(page, "Begin again");
    await expect(page.getByRole("heading", { name: "A new beginning" })).toBeVisible();
    await expect(page.getByTestId("counter-days")).toHaveText("0");
  });

  await test.step("find the totals and the past streak in Stats", async () => {
    await selectTabs(page, "Stats");
    await expect(page.getByTestId("total-days")).toHaveText("30");
    await expect(page.getByTestId("longest-streak")).toHaveText("20");
    await expect(page.getByText("A hard week")).toBeVisible();
  });
});
