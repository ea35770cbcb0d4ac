import { buildData, buildStreaks, getTimestampDaysAgo } from "../../test/builders";
import { pressButtons } from "../support/app";
import { expect, test } from "../support/test";
import { selectTabs, startJourney } from "./steps";

test("buys premium", async ({ page, context }) => {
  const badge = page.getByTestId("badge-14");
  const celebration = page.getByTestId("celebration-dialog");
  const streaks = buildStreaks(getTimestampDaysAgo(20));
  await startJourney(page, buildData({ streaks, milestoneUnlocks: [] }));

  await test.step("celebrate only the highest free badge", async () => {
    await expect(celebration).toContainText("7 days");
    await pressButtons(page, "Keep going");
  });

  await test.step("open the Paywall from a premium badge and choose a plan", async () => {
    await selectTabs(page, "Milestones");
    await expect(badge).toHaveAccessibleName(/Premium$/);
    await badge.click();
    await page.getByRole("radio", { name: "Monthly, $4.99 a month" }).click();
  });

  await test.step("see that the store is unavailable offline", async () => {
    await context.setOffline(true);
    await pressButtons(page, "Subscribe for $4.99 a month");
    await expect(page.getByText("Store unavailable, try again later")).toBeVisible();
    await context.setOffline(false);
  });

  await test.step("subscribe, and return to the unlocked badge", async () => {
    await pressButtons(page, "Subscribe for $4.99 a month");
    await expect(celebration).toContainText("14 days");
    await pressButtons(page, "Keep going");
    await expect(page).toHaveURL("/milestones");
    await expect(badge).toHaveAccessibleName(/unlocked/);
  });

  await test.step("keep premium after a reload", async () => {
    await page.reload();
    await selectTabs(page, "Motivation");
    await expect(page.getByTestId("quote-text")).toBeVisible();
  });
});
