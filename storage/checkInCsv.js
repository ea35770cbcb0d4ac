import Papa from "papaparse";
import { sortNewestFirst } from "../utils/journal";

const BYTE_ORDER_MARK = "\ufeff";
const COLUMNS = ["date", "mood", "urge", "tags", "gratitude", "updatedAt"];
// Papa Parse's default pattern does not match text that has several lines.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** RFC 4180 text, oldest check-in first. */
export function serializeCheckInsCsv(checkIns) {
  const records = sortNewestFirst(checkIns)
    .reverse()
    .map((checkIn) => ({ ...checkIn, tags: checkIn.tags.join("; ") }));
  const rows = records.map((record) => COLUMNS.map((column) => record[column]));
  return BYTE_ORDER_MARK + Papa.unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA_PREFIX });
}
