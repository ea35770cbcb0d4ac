import { getMonthKey } from "./dateKeys";
import { normalizeText } from "./text";

const searchTextCache = new WeakMap();

// iOS types a curly apostrophe and Android a straight one, and users omit accents in a search.
function normalizeSearchText(text) {
  return normalizeText(text)
    .replaceAll("’", "'")
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC");
}

// Records are immutable, so each is normalized once and not on every keystroke.
function getSearchText(checkIn) {
  if (!searchTextCache.has(checkIn)) {
    const text = [checkIn.gratitude, ...checkIn.tags].join(" ");
    searchTextCache.set(checkIn, normalizeSearchText(text));
  }
  return searchTextCache.get(checkIn);
}

export function sortNewestFirst(checkIns) {
  return [...checkIns].sort((first, second) => (first.date < second.date ? 1 : -1));
}

/** The check-ins whose note and tags contain every word of `query`. */
export function searchCheckIns(checkIns, query) {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === "") return checkIns;
  const words = normalizedQuery.split(" ");
  return checkIns.filter((checkIn) => words.every((word) => getSearchText(checkIn).includes(word)));
}

/** Flattens `sortedCheckIns` into list rows, with a heading row before each month. */
export function buildJournalRows(sortedCheckIns) {
  const rows = [];
  let currentMonthKey = null;
  for (const checkIn of sortedCheckIns) {
    const monthKey = getMonthKey(checkIn.date);
    if (monthKey !== currentMonthKey) rows.push({ type: "heading", key: monthKey });
    rows.push({ type: "entry", key: checkIn.date, checkIn });
    currentMonthKey = monthKey;
  }
  return rows;
}
