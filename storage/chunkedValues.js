// Android cannot read a value above about 2 MB. A longer text is stored as chunks under new keys,
// and its own key holds a manifest that lists them.
import * as v from "valibot";
import { createId } from "../utils/records";
import { getChunkKeyPrefix } from "./keys";
import { StorageReadError } from "./storageReadError";

const MAX_VALUE_CODE_UNITS = 500_000;
const MANIFEST_PREFIX = '{"chunkKeys":';
const manifestSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ chunkKeys: v.array(v.string()) }),
);

function splitIntoChunks(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_VALUE_CODE_UNITS;
    const splitsSurrogatePair = text.codePointAt(limit - 1) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export async function listChunkKeys(storage, key) {
  const allKeys = await storage.getAllKeys();
  return allKeys.filter((otherKey) => otherKey.startsWith(getChunkKeyPrefix(key)));
}

async function removeUnusedChunks(storage, key, usedChunkKeys) {
  try {
    for (const chunkKey of await listChunkKeys(storage, key)) {
      if (!usedChunkKeys.includes(chunkKey)) await storage.removeItem(chunkKey);
    }
  } catch {
    // The value is already committed, and the next write of `key` removes what remains.
  }
}

/** Returns null when `key` is absent. */
export async function readValue(storage, key) {
  const text = await storage.getItem(key);
  if (!text?.startsWith(MANIFEST_PREFIX)) return text;

  const manifest = v.safeParse(manifestSchema, text);
  if (!manifest.success) throw new StorageReadError(key, "corrupt");
  const { chunkKeys } = manifest.output;
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
  if (chunks.includes(null)) throw new StorageReadError(key, "corrupt");
  return chunks.join("");
}

/** Returns the new keys that hold `chunks`. */
async function writeChunks(storage, key, chunks) {
  const generationId = createId();
  const chunkKeys = chunks.map((_, index) => `${getChunkKeyPrefix(key)}${generationId}:${index}`);
  try {
    for (const [index, chunk] of chunks.entries()) {
      await storage.setItem(chunkKeys[index], chunk);
    }
  } catch (error) {
    // On a full disk, partial chunks would occupy the space that smaller writes need.
    await Promise.allSettled(chunkKeys.map((chunkKey) => storage.removeItem(chunkKey)));
    throw error;
  }
  return chunkKeys;
}

/** Atomic: the previous value stays readable until the single write of `key` succeeds. */
export async function writeValue(storage, key, text) {
  const isChunked = text.length > MAX_VALUE_CODE_UNITS;
  const chunkKeys = isChunked ? await writeChunks(storage, key, splitIntoChunks(text)) : [];
  await storage.setItem(key, isChunked ? JSON.stringify({ chunkKeys }) : text);
  await removeUnusedChunks(storage, key, chunkKeys);
}

export async function removeValue(storage, key) {
  await storage.removeItem(key);
  await removeUnusedChunks(storage, key, []);
}
