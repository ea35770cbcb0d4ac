import { pickDate, pressButtons } from "../support/app";
import { expect, test } from "../support/test";
import { startJourney } from "./steps";

async function expectTickingHome(page) {
  await expect(page.getByTestId("counter-days")).toHaveText("2");
  await expect(page.getByTestId("drinks-avoided")).toHaveText("8");
  // The last digit grows while the test runs.
  await expect(page.getByTestId("money-saved")).toHaveText(/^\$40\.0\d$/);
  await expect(page.getByTestId("calories-avoided")).toHaveText(/^1,20\d$/);

  const seconds = page.getByTestId("counter-seconds");
  await expect(seconds).not.toHaveText(await seconds.textContent());
}

test("sets a start and a baseline", async ({ page }) => {
  await startJourney(page);

  await test.step("start two days ago, at four drinks a day", async () => {
    await pressButtons(page, "Let’s begin");
    await pickDate(page, "2026-05-18");
    await pressButtons(page, "Continue");
    await page.getByRole("textbox", { name: "Drinks per day" }).fill("4");
    await page.getByRole("textbox", { name: "Cost per drink" }).fill("5");
    await pressButtons(page, "Continue", "Clearer mornings", "Continue");
  });

  await test.step("acknowledge the safety notice", async () => {
    await expect(page.getByRole("button", { name: "Start my counter" })).toBeDisabled();
    await page.getByRole("checkbox", { name: "not medical advice" }).click();
    await pressButtons(page, "Start my counter");
  });

  await test.step("arrive on a ticking Home", async () => {
    await pressButtons(page, "Keep going");
    await expectTickingHome(page);
  });

  await test.step("find the same Home after a reload", async () => {
    await page.reload();
    await expectTickingHome(page);
  });
});
