import { isDeepStrictEqual } from "node:util";
import { readBackupFile, serializeBackup } from "../../storage/backup";
import { buildData, NOW } from "../../test/builders";
import { buildFullLengthCheckIns } from "../../test/storage/largeData";
import { launchWithData, readStateAfterRelaunch } from "../../test/storage/launch";

const DAY_COUNT = 10_957;
const CHECK_INS = buildFullLengthCheckIns(DAY_COUNT);

// Compares here, because a failed toEqual would print a diff of 20 MB.
function findChangedCheckIn(checkIns) {
  return CHECK_INS.find((checkIn, index) => !isDeepStrictEqual(checkIn, checkIns[index]));
}

describe("thirty years of daily 500-character Japanese notes", () => {
  test("exceed what the storage fake reads as one value", async () => {
    const { storage } = await launchWithData(buildData({ checkIns: CHECK_INS }));
    await expect(storage.getItem("morrow:checkIns")).rejects.toThrow("CursorWindow");
  });

  test("save and reload whole", async () => {
    const { storage, store } = await launchWithData(buildData());

    await store.update(() => ({ checkIns: CHECK_INS }));

    const { checkIns } = (await readStateAfterRelaunch(storage)).data;
    expect(checkIns.length).toBe(DAY_COUNT);
    expect(findChangedCheckIn(checkIns)).toBeUndefined();
  });

  test("export and import whole on a fresh install", async () => {
    const { storage, store } = await launchWithData({});
    const bytes = Buffer.from(serializeBackup(buildData({ checkIns: CHECK_INS }), NOW));

    const backup = await readBackupFile({
      size: bytes.length,
      readText: async () => bytes.toString(),
    });
    await store.replaceAll(backup.collections);

    const { checkIns } = (await readStateAfterRelaunch(storage)).data;
    expect(checkIns.length).toBe(DAY_COUNT);
    expect(findChangedCheckIn(checkIns)).toBeUndefined();
  });
});
