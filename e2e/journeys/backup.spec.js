import { readFile } from "node:fs/promises";
import { buildCheckIn, buildData, buildEntitlement } from "../../test/builders";
import { pickFile, pressButtons } from "../support/app";
import { expect, test } from "../support/test";
import { selectTabs, startJourney } from "./steps";

const checkIns = [
  buildCheckIn("2026-05-18", { gratitude: "Pancakes" }),
  buildCheckIn("2026-05-19", { gratitude: "Tea at the café ☕", tags: ["Stress"] }),
];

async function downloadText(page, buttonName) {
  const downloadPromise = page.waitForEvent("download");
  await pressButtons(page, buttonName);
  const download = await downloadPromise;
  return readFile(await download.path(), "utf8");
}

test("exports data, deletes it all and imports it again", async ({ page }) => {
  await startJourney(page, buildData({ checkIns, entitlement: buildEntitlement() }));
  await selectTabs(page, "Settings");
  await pressButtons(page, "Export");

  const backupText = await test.step("export the backup", async () => {
    const text = await downloadText(page, "Export backup");
    expect(JSON.parse(text)).toMatchObject({ schemaVersion: 1, checkIns });
    return text;
  });

  await test.step("export the spreadsheet", async () => {
    const text = await downloadText(page, "Export spreadsheet");
    expect(text).toMatch(/2026-05-18.*Pancakes/);
    expect(text).toMatch(/2026-05-19.*Stress.*Tea at the café ☕/);
  });

  await test.step("delete all data", async () => {
    await pressButtons(page, "Back", "Delete all data");
    await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELETE");
    await pressButtons(page, "Delete everything");
    await expect(page.getByRole("button", { name: "Let’s begin" })).toBeVisible();
    expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  });

  await test.step("import the backup from onboarding", async () => {
    await pressButtons(page, "Import a backup");
    await pickFile(page, backupText);
    await pressButtons(page, "Import this backup", "Go to Home");
    await expect(page.getByTestId("counter-days")).toHaveText("10");
    await selectTabs(page, "Stats", "Journal");
    for (const { date, gratitude } of checkIns) {
      await expect(page.getByTestId(`journal-entry-${date}`)).toContainText(gratitude);
    }
  });
});
