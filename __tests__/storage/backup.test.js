import * as fc from "fast-check";
import { BackupError, parseBackup, readBackupFile, serializeBackup } from "../../storage/backup";
import { serializeCheckInsCsv } from "../../storage/checkInCsv";
import { collectionsArbitrary, PROPERTY_OPTIONS } from "../../test/arbitraries";
import { buildData, buildEntitlement, NOW } from "../../test/builders";
import backup from "../../test/fixtures/export-v1.json";
import { buildReadyState, launchWithData, readStateAfterRelaunch } from "../../test/storage/launch";

const { app, schemaVersion, exportedAt, entitlement, ...COLLECTIONS } = backup;
const BACKUP_TEXT = JSON.stringify(backup, null, 2);

function buildBackupText(overrides) {
  return JSON.stringify({ ...backup, ...overrides });
}

function editFirstRecord(collectionName, overrides) {
  const [firstRecord, ...otherRecords] = backup[collectionName];
  return buildBackupText({ [collectionName]: [{ ...firstRecord, ...overrides }, ...otherRecords] });
}

function expectRejection(text, expectedCause) {
  expect(() => parseBackup(text)).toThrow(BackupError);
  expect(() => parseBackup(text)).toThrow(expectedCause);
}

test("an export has the header and one property for each collection", () => {
  expect(JSON.parse(serializeBackup({ ...COLLECTIONS, entitlement }, NOW))).toEqual({
    app: "Morrow",
    schemaVersion: 1,
    exportedAt: "2026-05-20T12:00:00.000Z",
    ...COLLECTIONS,
    entitlement,
  });
});

test("export, Delete all and import return the same records for any data", async () => {
  const property = fc.asyncProperty(collectionsArbitrary, async (collections) => {
    const { storage, store } = await launchWithData(collections);

    const text = serializeBackup(store.state.getState().data, NOW);
    await store.deleteAll();
    await store.replaceAll(parseBackup(text).collections);

    expect(await readStateAfterRelaunch(storage)).toEqual(buildReadyState(collections));
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
});

test.each([
  ["free", null],
  ["premium", buildEntitlement({ productId: "morrow_premium_monthly" })],
])("an import leaves a %s user's entitlement as it was", async (_, ownEntitlement) => {
  const { storage, store } = await launchWithData({ ...buildData(), entitlement: ownEntitlement });

  await store.replaceAll(parseBackup(BACKUP_TEXT).collections);

  expect((await readStateAfterRelaunch(storage)).data.entitlement).toEqual(ownEntitlement);
});

test.each([
  ["a byte order mark", `\ufeff${BACKUP_TEXT}`],
  ["CRLF", BACKUP_TEXT.replaceAll("\n", "\r\n")],
  ["tab indentation", JSON.stringify(backup, null, "\t")],
  ["no indentation", JSON.stringify(backup)],
  ["an unknown property", buildBackupText({ comment: "Old phone" })],
  ["the streaks in reverse order", buildBackupText({ streaks: [...backup.streaks].reverse() })],
])("an export saved again with %s gives the same records", (_, text) => {
  expect(parseBackup(text)).toEqual({ exportedAt, collections: COLLECTIONS });
});

test("a timestamp with a UTC offset keeps its instant", () => {
  const text = editFirstRecord("streaks", { startAt: "2026-04-20T17:30:00+05:30" });
  const [streak] = parseBackup(text).collections.streaks;
  expect(Date.parse(streak.startAt)).toBe(Date.UTC(2026, 3, 20, 12));
});

describe("the rejection names the cause", () => {
  test.each([
    ["an empty file", "", "is empty"],
    ["an empty object", "{}", "isn’t a Morrow backup"],
    ["JSON null", "null", "isn’t a Morrow backup"],
    ["another app's JSON", '{"app":"Habits","schemaVersion":1}', "isn’t a Morrow backup"],
    ["the CSV export", serializeCheckInsCsv(backup.checkIns), "CSV"],
    ["a PDF", "%PDF-1.7", "isn’t JSON"],
    ["a truncated file", BACKUP_TEXT.slice(0, 1000), "cut short"],
    ["a trailing comma", BACKUP_TEXT.replace(/}$/, ",}"), "isn’t valid JSON"],
    ["schemaVersion 2", buildBackupText({ schemaVersion: 2 }), "newer version"],
    ["no schemaVersion", buildBackupText({ schemaVersion: undefined }), "format version"],
    ["an absent collection", buildBackupText({ checkIns: undefined }), "“checkIns” is missing"],
    ["a null collection", buildBackupText({ checkIns: null }), "“checkIns”"],
    ["a null record", buildBackupText({ milestoneUnlocks: [null] }), "“milestoneUnlocks.0”"],
    ["no open streak", buildBackupText({ streaks: [backup.streaks[0]] }), "no current streak"],
    [
      "two goals",
      buildBackupText({ goals: [...backup.goals, { ...backup.goals[0], id: "goal-2" }] }),
      "more than one reward goal",
    ],
  ])("for %s", (_, text, expectedCause) => {
    expectRejection(text, expectedCause);
  });

  test.each([
    ["checkIns", { date: "2026-05-18" }, "two check-ins on the same date, 2026-05-18"],
    ["checkIns", { id: "check-in-2" }, "share the ID “check-in-2”"],
    ["checkIns", { date: "09/05/2026" }, /“checkIns\.0\.date”.*09\/05\/2026/],
    ["checkIns", { mood: 2.5 }, /“checkIns\.0\.mood”.*2\.5/],
    ["checkIns", { urge: 11 }, /“checkIns\.0\.urge”.*11/],
    ["streaks", { endAt: "2026-05-16T12:00:00.001Z" }, "streaks overlap"],
    ["streaks", { endAt: null }, "streaks overlap"],
    ["streaks", { endAt: "2026-04-01T00:00:00.000Z" }, "ends before it starts"],
    ["streaks", { startAt: "2026-02-31T12:00:00.000Z" }, "“streaks.0.startAt”"],
    ["streaks", { startAt: "2026-04-20T12:00:00" }, "“streaks.0.startAt”"],
    ["urgeEvents", { stepsCompleted: 5 }, "“urgeEvents.0.stepsCompleted”"],
    ["milestoneUnlocks", { days: 2 }, "“milestoneUnlocks.0.days”"],
    ["milestoneUnlocks", { days: 3 }, "same badge twice"],
    ["milestoneUnlocks", { streakId: "streak-9" }, "missing streak"],
    ["goals", { targetAmount: 0 }, "“goals.0.targetAmount”"],
  ])("for a record of %s with %j", (collectionName, overrides, expectedCause) => {
    expectRejection(editFirstRecord(collectionName, overrides), expectedCause);
  });

  test("without quoting a long value", () => {
    const text = editFirstRecord("checkIns", { gratitude: "a".repeat(501) });
    expectRejection(text, /“checkIns\.0\.gratitude” has a value that Morrow can’t use\.$/);
  });
});

describe("readBackupFile", () => {
  test("reads a file of exactly 50 MB", async () => {
    const file = { size: 50_000_000, readText: async () => BACKUP_TEXT };
    expect((await readBackupFile(file)).collections).toEqual(COLLECTIONS);
  });

  test("rejects a larger file without reading it", async () => {
    const file = { size: 50_000_001, readText: jest.fn() };
    await expect(readBackupFile(file)).rejects.toThrow("larger than 50 MB");
    expect(file.readText).not.toHaveBeenCalled();
  });
});
