import { DAY_MS } from "../../constants/time";
import { formatTimestamp } from "../../utils/records";
import { buildCheckIn, NOW } from "../builders";

/** The JSON of this many full-length check-ins needs two chunks. */
export const TWO_CHUNK_CHECK_IN_COUNT = 800;

/** One check-in a day up to yesterday, each with a distinct 500-character Japanese note. */
export function buildFullLengthCheckIns(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = formatTimestamp(NOW - (dayCount - index) * DAY_MS).slice(0, 10);
    return buildCheckIn(date, { gratitude: `${index + 1}日目。`.padEnd(500, "静かな朝に感謝。") });
  });
}

export function listStoredChunkKeys(storage) {
  return [...storage.values.keys()].filter((key) => key.includes(":chunk:"));
}
