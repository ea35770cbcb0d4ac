// The export file format, and its validation on import. Users see the BackupError messages.
import * as v from "valibot";
import { MAX_BACKUP_MEGABYTES } from "../constants/limits";
import { formatTimestamp } from "../utils/records";
import { SCHEMA_VERSION, timestampSchema, userCollectionSchemas } from "./schemas";

const APP_NAME = "Morrow";
const FILE_ADVICE = "Choose the .json file that Morrow exported.";
const MAX_QUOTED_VALUE_LENGTH = 40;

const backupSchema = v.object({ exportedAt: timestampSchema, ...userCollectionSchemas });

export class BackupError extends Error {}

export function serializeBackup(data, now) {
  const header = { app: APP_NAME, schemaVersion: SCHEMA_VERSION, exportedAt: formatTimestamp(now) };
  return JSON.stringify({ ...header, ...data }, null, 2);
}

function describeInvalidJson(text) {
  if (text === "") return `This file is empty. ${FILE_ADVICE}`;
  if (/^"?date"?[,;\t]/.test(text)) {
    return `This is the CSV spreadsheet, which holds only check-ins. ${FILE_ADVICE}`;
  }
  if (text.startsWith("{")) {
    return "This file is cut short or damaged, so it isn’t valid JSON. Try saving or sending the backup again.";
  }
  return `This file isn’t JSON text in UTF-8. ${FILE_ADVICE}`;
}

function describeIssue(issue) {
  const path = v.getDotPath(issue);
  const isCollectionCheck = issue.kind === "validation" && path in userCollectionSchemas;
  if (isCollectionCheck) return `This backup is damaged. ${issue.message}`;
  if (issue.input === undefined) return `This backup is damaged. Its field “${path}” is missing.`;
  const value = typeof issue.input === "number" ? String(issue.input) : JSON.stringify(issue.input);
  const valueSuffix = value.length <= MAX_QUOTED_VALUE_LENGTH ? `: ${value}` : "";
  return `This backup is damaged. Its field “${path}” has a value that Morrow can’t use${valueSuffix}.`;
}

function hasUnlockWithoutStreak({ streaks, milestoneUnlocks }) {
  const streakIds = new Set(streaks.map(({ id }) => id));
  return milestoneUnlocks.some(({ streakId }) => !streakIds.has(streakId));
}

/** Returns `{ exportedAt, collections }`, without the entitlement. Throws a BackupError. */
export function parseBackup(fileText) {
  // trim also removes a byte order mark.
  const text = fileText.trim();
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success) throw new BackupError(describeInvalidJson(text));
  if (json.output?.app !== APP_NAME) {
    throw new BackupError(`This file isn’t a Morrow backup. ${FILE_ADVICE}`);
  }
  const { schemaVersion } = json.output;
  if (schemaVersion > SCHEMA_VERSION) {
    throw new BackupError("This backup is from a newer version of Morrow. Update the app first.");
  }
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new BackupError("This backup is damaged. It has no valid format version.");
  }

  const result = v.safeParse(backupSchema, json.output, { abortEarly: true });
  if (!result.success) throw new BackupError(describeIssue(result.issues[0]));
  const { exportedAt, ...collections } = result.output;
  if (hasUnlockWithoutStreak(collections)) {
    throw new BackupError("This backup is damaged. One of its badges belongs to a missing streak.");
  }
  return { exportedAt, collections };
}

/** `file` is `{ size, readText }`. An oversized file is rejected without being read. */
export async function readBackupFile(file) {
  if (file.size > MAX_BACKUP_MEGABYTES * 1_000_000) {
    throw new BackupError(
      `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, too large for a backup. ${FILE_ADVICE}`,
    );
  }
  return parseBackup(await file.readText());
}
