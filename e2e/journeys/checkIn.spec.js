import { buildData } from "../../test/builders";
import { pressButtons } from "../support/app";
import { expect, test } from "../support/test";
import { dragPointer, selectTabs, startJourney } from "./steps";

test("logs a daily check-in", async ({ page }) => {
  const slider = page.getByRole("slider", { name: "Urge to drink" });
  const journalEntries = page.getByTestId(/^journal-entry-/);
  await startJourney(page, buildData());

  await test.step("choose a mood", async () => {
    await pressButtons(page, "Check in");
    await expect(page.getByRole("button", { name: "Save check-in" })).toBeDisabled();
    await page.getByRole("radio", { name: "Good" }).click();
  });

  await test.step("drag the urge slider", async () => {
    await dragPointer(slider, 0.04, 0.6);
    await expect(slider).toHaveAttribute("aria-valuenow", "6");
  });

  await test.step("add triggers and a note", async () => {
    await page.getByRole("checkbox", { name: "Stress" }).click();
    await pressButtons(page, "Your own");
    await page.getByRole("textbox", { name: "Your own trigger" }).fill("Deadline");
    await page.keyboard.press("Enter");
    await expect(page.getByRole("checkbox", { name: "Deadline" })).toBeChecked();
    await page.getByRole("textbox", { name: "grateful" }).fill("A quiet walk");
  });

  await test.step("save, and see the status on Home", async () => {
    await pressButtons(page, "Save check-in");
    await expect(page.getByText("Feeling good · urge 6 of 10")).toBeVisible();
  });

  await test.step("find the entry in the journal after a reload", async () => {
    await page.reload();
    await selectTabs(page, "Stats", "Journal");
    await expect(journalEntries).toHaveAccessibleName(
      "Wednesday, May 20, Good, urge 6, Stress, Deadline, A quiet walk",
    );
  });

  await test.step("edit it without creating a second entry", async () => {
    await journalEntries.click();
    await page.getByRole("radio", { name: "Great" }).click();
    await pressButtons(page, "Save check-in");
    await expect(journalEntries).toHaveAccessibleName(/Great, urge 6/);
    await expect(journalEntries).toHaveCount(1);
  });
});
