import { buildData, buildEntitlement, buildProfile } from "../../test/builders";
import { pressButtons } from "../support/app";
import { expect, test } from "../support/test";
import { selectTabs, startJourney } from "./steps";

test("gets through an urge", async ({ page }) => {
  const profile = buildProfile({ reasons: ["Clearer mornings", "To keep my word"] });
  await startJourney(page, buildData({ profile, entitlement: buildEntitlement() }));

  await test.step("follow the breathing into its second phase, then skip", async () => {
    await pressButtons(page, "I want to drink right now");
    await page.getByText("Hold", { exact: true }).waitFor();
    await pressButtons(page, "Skip breathing");
  });

  await test.step("read the supportive message", async () => {
    await expect(page.getByRole("heading", { name: "Read this slowly." })).toBeVisible();
    await pressButtons(page, "Continue");
  });

  await test.step("add a distraction and tick it off", async () => {
    await page.getByRole("textbox", { name: "Your own distraction" }).fill("Water the plants");
    await page.keyboard.press("Enter");
    const distraction = page.getByRole("checkbox", { name: "Water the plants" });
    await distraction.click();
    await expect(distraction).toBeChecked();
    await pressButtons(page, "Continue");
  });

  await test.step("read each reason", async () => {
    await expect(page.getByText("Clearer mornings")).toBeVisible();
    await pressButtons(page, "Next reason");
    await expect(page.getByText("To keep my word")).toBeVisible();
    await pressButtons(page, "Continue");
  });

  await test.step("record that it passed, and find it counted in Trends", async () => {
    await pressButtons(page, "Yes, it passed", "Done");
    await selectTabs(page, "Stats", "Trends");
    await expect(page.getByTestId("urge-count")).toHaveText("1");
    await expect(page.getByTestId("urge-passed-count")).toHaveText("1");
  });
});
