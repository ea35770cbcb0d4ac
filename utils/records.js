import { nanoid } from "nanoid/non-secure";

export function createId() {
  return nanoid();
}

export function formatTimestamp(instant) {
  return new Date(instant).toISOString();
}
