import { DAY_MS } from "../../constants/time";
import { buildData, buildEntitlement } from "../../test/builders";
import { pressButtons } from "../support/app";
import { expect, test } from "../support/test";
import { dragPointer, selectTabs, startJourney } from "./steps";

test("saves toward a reward", async ({ page }) => {
  // 10 days at $20 a day.
  await startJourney(page, buildData({ entitlement: buildEntitlement() }));
  await selectTabs(page, "Motivation");
  const quote = page.getByTestId("quote-text");

  await test.step("choose a reward", async () => {
    await pressButtons(page, "Choose a reward");
    await page.getByRole("textbox", { name: "What would you like?" }).fill("A new bike");
    await page.getByRole("textbox", { name: "What does it cost?" }).fill("250");
    await pressButtons(page, "Save reward");
    await expect(page.getByTestId("goal-percent")).toHaveText("80%");
    await expect(page.getByRole("progressbar", { name: "Progress to A new bike" })).toBeVisible();
  });

  await test.step("reach it three days later", async () => {
    await page.clock.fastForward(3 * DAY_MS);
    await expect(page.getByText("Goal reached")).toBeVisible();
    await expect(page.getByTestId("goal-percent")).toHaveText("100%");
  });

  await test.step("swipe to the next quote", async () => {
    const firstQuoteText = await quote.textContent();
    await dragPointer(quote, 0.9, 0.1);
    await expect(quote).not.toHaveText(firstQuoteText);
  });

  await test.step("keep it as a favourite", async () => {
    const quoteText = (await quote.textContent()).replace(/^“|”$/g, "");
    await pressButtons(page, "Add to favourites", "Favourites");
    await expect(quote).toBeHidden();
    await expect(page.getByText(quoteText).filter({ visible: true })).toHaveCount(1);
  });
});
