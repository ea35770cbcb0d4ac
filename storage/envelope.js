// Every stored value is the JSON of `{ schemaVersion, data }`.
import * as v from "valibot";
import { readValue, writeValue } from "./chunkedValues";
import { SCHEMA_VERSION } from "./schemas";
import { StorageReadError } from "./storageReadError";

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ schemaVersion: v.pipe(v.number(), v.minValue(1)) }),
);

/** Returns the validated data, or null when `key` is absent. */
export async function readEnvelope(storage, key, dataSchema) {
  const text = await readValue(storage, key);
  if (text === null) return null;

  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) throw new StorageReadError(key, "corrupt");
  const { schemaVersion, data } = envelope.output;
  if (schemaVersion > SCHEMA_VERSION) throw new StorageReadError(key, "newerVersion");

  const result = v.safeParse(dataSchema, data, { abortEarly: true });
  if (!result.success) throw new StorageReadError(key, "corrupt");
  return result.output;
}

export function writeEnvelope(storage, key, data) {
  return writeValue(storage, key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, data }));
}
