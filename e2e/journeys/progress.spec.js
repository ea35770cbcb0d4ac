import { DAY_MS } from "../../constants/time";
import { buildData, buildStreaks, getTimestampDaysAgo } from "../../test/builders";
import { findMilestone } from "../../utils/milestones";
import { pressButtons } from "../support/app";
import { expect, test } from "../support/test";
import { selectTabs, startJourney } from "./steps";

test("watches progress up to a milestone", async ({ page }) => {
  await startJourney(page, buildData({ streaks: buildStreaks(getTimestampDaysAgo(6.5)) }));

  await test.step("see the next milestone on day 6", async () => {
    await expect(page.getByTestId("counter-days")).toHaveText("6");
    await expect(page.getByText("Next: 7 days")).toBeVisible();
  });

  await test.step("celebrate it a day later", async () => {
    await page.clock.fastForward(DAY_MS);
    await expect(page.getByTestId("celebration-dialog")).toContainText("7 days");
    await pressButtons(page, "Keep going");
    await expect(page.getByTestId("counter-days")).toHaveText("7");
    await expect(page.getByTestId("drinks-avoided")).toHaveText("30");
  });

  await test.step("read the badge's note and date", async () => {
    await selectTabs(page, "Milestones");
    await pressButtons(page, /^7 days, .*unlocked/);
    await expect(page.getByRole("dialog")).toContainText(findMilestone(7).note);
    await expect(page.getByRole("dialog")).toContainText("Earned May 21, 2026");
    await pressButtons(page, "Close");
  });

  await test.step("find the streak in the calendar", async () => {
    await selectTabs(page, "Stats");
    await expect(page.getByTestId("total-days")).toHaveText("7");
    // May 14 to May 21.
    await expect(page.getByRole("button", { name: /May \d+, .*alcohol-free/ })).toHaveCount(8);
  });
});
