import { groupBy } from "./arrays";
import { getInstantBounds } from "./calendar";
import { formatDateKey, getWeekdayIndex } from "./dateKeys";
import { Decimal, roundHalfUp } from "./decimal";
import { deduplicateLabels } from "./tags";
import { normalizeText } from "./text";

const MIN_ENTRIES_FOR_INSIGHT = 3;

/** The mean of `field` to one decimal, or null without check-ins. */
export function calculateAverage(checkIns, field) {
  if (checkIns.length === 0) return null;
  const sum = checkIns.reduce((total, checkIn) => total + checkIn[field], 0);
  return roundHalfUp(Decimal(sum).div(checkIns.length), 1);
}

function summarizeGroup(checkIns) {
  return {
    count: checkIns.length,
    averageMood: calculateAverage(checkIns, "mood"),
    averageUrge: calculateAverage(checkIns, "urge"),
  };
}

/** Returns `{ label, count, averageMood, averageUrge }` for each tag, most frequent first. */
export function summarizeTriggers(checkIns) {
  const tagUses = checkIns.flatMap((checkIn) =>
    deduplicateLabels(checkIn.tags).map((label) => ({ label, checkIn })),
  );
  return [...groupBy(tagUses, ({ label }) => normalizeText(label)).values()]
    .map((uses) => ({ label: uses[0].label, ...summarizeGroup(uses.map((use) => use.checkIn)) }))
    .sort((first, second) => second.count - first.count || (first.label < second.label ? -1 : 1));
}

/** Returns `{ sampleDate, count, averageMood, averageUrge }` for each weekday with a check-in. */
export function summarizeWeekdays(checkIns) {
  return [...groupBy(checkIns, ({ date }) => getWeekdayIndex(date)).values()].map((group) => ({
    sampleDate: group[0].date,
    ...summarizeGroup(group),
  }));
}

/** Among summaries of at least three entries, the one with the highest urge. Null on a tie or 0. */
export function findHighestUrge(summaries) {
  const [highest, secondHighest] = summaries
    .filter(({ count }) => count >= MIN_ENTRIES_FOR_INSIGHT)
    .sort((first, second) => second.averageUrge - first.averageUrge);
  return highest?.averageUrge > (secondHighest?.averageUrge ?? 0) ? highest : null;
}

/** Counts the urge events that started on one of the ascending `dateKeys`. */
export function countUrgeEvents(urgeEvents, dateKeys, timeZone) {
  const { earliest, latest } = getInstantBounds(dateKeys);
  const eventsInRange = urgeEvents.filter(({ startedAt }) => {
    const instant = Date.parse(startedAt);
    if (instant < earliest || instant > latest) return false;
    return dateKeys.includes(formatDateKey(instant, timeZone));
  });
  return {
    totalCount: eventsInRange.length,
    passedCount: eventsInRange.filter(({ passed }) => passed === true).length,
  };
}
