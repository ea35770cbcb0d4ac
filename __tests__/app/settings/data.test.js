import { router } from "expo-router";
import { screen } from "expo-router/testing-library";
import { serializeBackup } from "../../../storage/backup";
import {
  buildCheckIn,
  buildData,
  buildEntitlement,
  buildStreaks,
  getTimestampDaysAgo,
  NOW,
} from "../../../test/builders";
import { resumeApp } from "../../../test/deviceEvents";
import {
  readStoredCollection,
  renderApp,
  renderFreeApp,
  renderPremiumApp,
} from "../../../test/renderApp";
import {
  fillField,
  getButton,
  pressButtons,
  pressTabs,
  queryButton,
} from "../../../test/userActions";
import { deleteAllData, pickFile, submitOnboarding } from "../../../test/userFlows";

const BACKUP_DATA = buildData({
  streaks: buildStreaks(getTimestampDaysAgo(40)),
  checkIns: [buildCheckIn("2026-05-18", { tags: ["Stress"], gratitude: "Tea" })],
});
const BACKUP_TEXT = serializeBackup(BACKUP_DATA, NOW);

describe("export", () => {
  test("has a button for the JSON file and one for the CSV file", async () => {
    const { files } = await renderPremiumApp("/settings/export", BACKUP_DATA);
    await pressButtons("Export backup", "Export spreadsheet");

    const [jsonFile, csvFile] = files.shareFile.mock.calls.flat();
    expect(jsonFile.mimeType).toBe("application/json");
    expect(JSON.parse(jsonFile.text)).toMatchObject({ app: "Morrow", ...BACKUP_DATA });
    expect(csvFile).toMatchObject({
      name: "morrow-check-ins-2026-05-20.csv",
      mimeType: "text/csv",
    });
    expect(csvFile.text).toContain("2026-05-18,3,2,Stress,Tea,");
  });

  test("shows a toast when the file cannot be written", async () => {
    const { files } = await renderPremiumApp("/settings/export");
    files.shareFile.mockRejectedValue(new Error("ENOSPC"));
    await pressButtons("Export backup");

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t create the file/);
    expect(getButton("Export backup")).toBeEnabled();
  });

  test("is locked after premium has expired", async () => {
    const entitlement = buildEntitlement({ expiresAt: getTimestampDaysAgo(1) });
    await renderPremiumApp("/settings/export", { entitlement });

    expect(getButton("See Premium")).toBeOnTheScreen();
    expect(queryButton(/^Export/)).not.toBeOnTheScreen();
  });
});

describe("import", () => {
  test("previews the backup, and changes nothing if it is cancelled", async () => {
    const { files, storage } = await renderFreeApp("/settings/import");
    const previousValues = new Map(storage.values);
    await pickFile(files, BACKUP_TEXT);
    expect(screen.getByText("Apr 10, 2026")).toBeOnTheScreen();
    expect(screen.getByRole("alert")).toHaveTextContent(/replaces everything/);

    await pressButtons("Cancel");
    expect(getButton("Choose a file")).toBeOnTheScreen();
    expect(storage.values).toEqual(previousValues);
  });

  test("replaces every collection after confirmation", async () => {
    const { files, storage } = await renderFreeApp("/settings", {
      checkIns: [buildCheckIn("2026-05-01")],
    });
    await pressButtons("Import a backup");
    await pickFile(files, BACKUP_TEXT);
    await pressButtons("Replace with this backup", "Go to Home");

    expect(screen.getByTestId("counter-days")).toHaveTextContent("40");
    for (const [collectionName, expected] of Object.entries(BACKUP_DATA)) {
      expect(readStoredCollection(storage, collectionName)).toEqual(expected);
    }
  });

  test("is offered on the welcome screen", async () => {
    const { files } = await renderApp();
    await pressButtons("Import a backup");
    await pickFile(files, BACKUP_TEXT);
    await pressButtons("Import this backup", "Go to Home");

    expect(screen.getByTestId("counter-days")).toHaveTextContent("40");
    expect(router.canGoBack()).toBe(false);
  });

  test("never imports the entitlement", async () => {
    const { files, storage } = await renderFreeApp("/settings/import");
    await pickFile(
      files,
      serializeBackup({ ...BACKUP_DATA, entitlement: buildEntitlement() }, NOW),
    );
    await pressButtons("Replace with this backup", "Go to Home", "I want to drink right now");

    expect(getButton("See Premium")).toBeOnTheScreen();
    expect(readStoredCollection(storage, "entitlement")).toBeUndefined();
  });

  test.each([
    { cause: "isn’t a Morrow backup", text: "{}" },
    { cause: "cut short", text: BACKUP_TEXT.slice(0, 200) },
    { cause: "newer version", text: '{"app":"Morrow","schemaVersion":2}' },
    { cause: "larger than 50 MB", text: BACKUP_TEXT, size: 60_000_000 },
  ])('names the cause "$cause" and changes nothing', async ({ cause, text, size }) => {
    const { files, storage } = await renderFreeApp("/settings/import");
    const previousValues = new Map(storage.values);
    await pickFile(files, text, size);

    expect(screen.getByRole("alert")).toHaveTextContent(cause, { exact: false });
    expect(storage.values).toEqual(previousValues);
  });

  test("shows no error when the file picker is cancelled", async () => {
    await renderFreeApp("/settings/import");
    await pressButtons("Choose a file");

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
    expect(getButton("Choose a file")).toBeEnabled();
  });

  test("reports a failed write and keeps the preview", async () => {
    const { files, storage } = await renderFreeApp("/settings/import");
    await pickFile(files, BACKUP_TEXT);
    storage.shouldFailWrite = () => true;
    await pressButtons("Replace with this backup");

    expect(screen.getByRole("alert", { name: /couldn’t save/ })).toBeOnTheScreen();
    expect(getButton("Replace with this backup")).toBeEnabled();
  });
});

describe("Delete all", () => {
  test("is disabled until DELETE is typed", async () => {
    await renderFreeApp("/settings/delete");
    await fillField("Type DELETE to confirm", "DELET");
    expect(getButton("Delete everything")).toBeDisabled();
  });

  test("removes every key and exported file, and leaves no way back", async () => {
    const { files, storage } = await renderPremiumApp("/settings", BACKUP_DATA);
    storage.values.set("morrow:damaged:1:checkIns", "{");
    files.removeSharedFiles.mockClear();
    await deleteAllData();
    await resumeApp();

    expect([...storage.values.keys()]).toEqual([]);
    expect(files.removeSharedFiles).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname("/onboarding");
    expect(router.canGoBack()).toBe(false);
  });

  test("leaves the purchase restorable", async () => {
    const { billing } = await renderPremiumApp("/settings", {}, { billingMode: "unavailable" });
    await deleteAllData();
    await submitOnboarding(getTimestampDaysAgo(0));
    await pressTabs("Settings");
    expect(getButton("Morrow Premium, Not active")).toBeOnTheScreen();

    billing.setMode("success");
    await pressButtons("Restore purchases");
    expect(getButton("Morrow Premium, Active, yearly")).toBeOnTheScreen();
  });
});
