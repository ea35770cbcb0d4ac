import { readValue, removeValue, writeValue } from "../../storage/chunkedValues";
import { createFakeStorage } from "../../test/fakeStorage";
import { injectWriteFault, WRITE_FAULTS } from "../../test/storage/faults";
import { listStoredChunkKeys } from "../../test/storage/largeData";
import { getStoredValues } from "../../test/storage/launch";

const KEY = "morrow:checkIns";
const MAX_CODE_UNITS = 500_000;
const TWO_CHUNK_TEXT = "a".repeat(MAX_CODE_UNITS + 1);

async function createStorageWithText(text) {
  const storage = createFakeStorage();
  await writeValue(storage, KEY, text);
  return storage;
}

// Compares here, because a failed toBe would print a diff of a million characters.
async function isTextStored(storage, expectedText) {
  return (await readValue(storage, KEY)) === expectedText;
}

test("an absent key reads as null", async () => {
  expect(await readValue(createFakeStorage(), KEY)).toBeNull();
});

test.each([
  [500_000, 0],
  [500_001, 2],
  [1_000_000, 2],
  [1_000_001, 3],
])("a text of %d code units is stored whole in %d chunks", async (length, expectedChunkCount) => {
  const text = "".padEnd(length, "静かな朝に感謝");

  const storage = await createStorageWithText(text);

  expect(listStoredChunkKeys(storage)).toHaveLength(expectedChunkCount);
  expect(await isTextStored(storage, text)).toBe(true);
});

test.each([
  ["ends at", MAX_CODE_UNITS - 2],
  ["spans", MAX_CODE_UNITS - 1],
  ["starts at", MAX_CODE_UNITS],
])("a surrogate pair that %s the chunk boundary survives", async (_, pairIndex) => {
  const text = `${"a".repeat(pairIndex)}😊b`;
  expect(await isTextStored(await createStorageWithText(text), text)).toBe(true);
});

test("surrogate pairs that span consecutive chunk boundaries survive", async () => {
  const text = `${"a".repeat(MAX_CODE_UNITS - 1)}😊${"b".repeat(MAX_CODE_UNITS - 3)}😊`;
  expect(await isTextStored(await createStorageWithText(text), text)).toBe(true);
});

describe("unused chunks", () => {
  test("are removed when a chunked value is rewritten", async () => {
    const storage = await createStorageWithText(TWO_CHUNK_TEXT);
    await writeValue(storage, KEY, `${TWO_CHUNK_TEXT}b`);
    expect(listStoredChunkKeys(storage)).toHaveLength(2);
  });

  test("are removed when the value becomes short", async () => {
    const storage = await createStorageWithText(TWO_CHUNK_TEXT);
    await writeValue(storage, KEY, "short");
    expect([...storage.values.keys()]).toEqual([KEY]);
  });

  test("are removed with their value", async () => {
    const storage = await createStorageWithText(TWO_CHUNK_TEXT);
    await removeValue(storage, KEY);
    expect([...storage.values.keys()]).toEqual([]);
  });

  test("are not left behind by a write that fails partway", async () => {
    const storage = await createStorageWithText(TWO_CHUNK_TEXT);
    const previousKeys = Object.keys(getStoredValues(storage));
    injectWriteFault(storage, WRITE_FAULTS.singleFailure, 1);

    await expect(writeValue(storage, KEY, `${TWO_CHUNK_TEXT}b`)).rejects.toThrow("setItem");

    expect(Object.keys(getStoredValues(storage))).toEqual(previousKeys);
  });

  test("from a killed write are removed by the next write", async () => {
    const storage = createFakeStorage({ [`${KEY}:chunk:killed:0`]: "partial" });
    await writeValue(storage, KEY, "short");
    expect(getStoredValues(storage)).toEqual({ [KEY]: "short" });
  });

  test("do not include the chunks of another key", async () => {
    const storage = await createStorageWithText(TWO_CHUNK_TEXT);
    await writeValue(storage, "morrow:streaks", "short");
    expect(await isTextStored(storage, TWO_CHUNK_TEXT)).toBe(true);
  });
});

test("a value with a missing chunk is corrupt", async () => {
  const storage = await createStorageWithText(TWO_CHUNK_TEXT);
  storage.values.delete(listStoredChunkKeys(storage)[0]);
  await expect(readValue(storage, KEY)).rejects.toMatchObject({ reason: "corrupt" });
});

test("a truncated manifest is corrupt", async () => {
  const storage = createFakeStorage({ [KEY]: '{"chunkKeys":["morrow:chec' });
  await expect(readValue(storage, KEY)).rejects.toMatchObject({ reason: "corrupt" });
});
