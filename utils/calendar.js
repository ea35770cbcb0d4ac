import { getWeekStartByLocale, getWeekStartByRegion } from "weekstart";
import { DAY_MS } from "../constants/time";
import { splitIntoRows } from "./arrays";
import { matchCheckIns } from "./checkIns";
import { formatDateKey, getMonthKey, getWeekdayIndex, listDatesOfMonth } from "./dateKeys";
import { getRegion } from "./locale";

/** 0 is Sunday. */
export function getFirstWeekdayIndex(locale) {
  const region = getRegion(locale);
  return region ? getWeekStartByRegion(region) : getWeekStartByLocale(locale);
}

/** Bounds that contain every instant of the ascending `dateKeys` in any time zone. */
export function getInstantBounds(dateKeys) {
  return {
    earliest: Date.parse(dateKeys[0]) - DAY_MS,
    latest: Date.parse(dateKeys.at(-1)) + 2 * DAY_MS,
  };
}

function getStreakDates({ startAt, endAt }, now, timeZone) {
  const firstInstant = Date.parse(startAt);
  const lastInstant = endAt === null ? now : Date.parse(endAt) - 1;
  return {
    isEmpty: lastInstant < firstInstant,
    firstDate: formatDateKey(firstInstant, timeZone),
    lastDate: formatDateKey(lastInstant, timeZone),
    restartDate: endAt === null ? null : formatDateKey(Date.parse(endAt), timeZone),
  };
}

/** Returns `{ date, checkIn, isCovered, isRestart }` for each date of the month. */
export function buildMonthDays(monthKey, { streaks, checkIns, now, timeZone }) {
  const dateKeys = listDatesOfMonth(monthKey);
  const { earliest, latest } = getInstantBounds(dateKeys);
  const streakDates = streaks
    .filter(({ startAt }) => Date.parse(startAt) <= latest)
    .filter(({ endAt }) => endAt === null || Date.parse(endAt) >= earliest)
    .map((streak) => getStreakDates(streak, now, timeZone));

  return matchCheckIns(checkIns, dateKeys).map(({ date, checkIn }) => {
    const isRestart = streakDates.some(({ restartDate }) => restartDate === date);
    const isInStreak = streakDates.some(
      ({ isEmpty, firstDate, lastDate }) => !isEmpty && firstDate <= date && date <= lastDate,
    );
    return { date, checkIn, isCovered: isInStreak && !isRestart, isRestart };
  });
}

/** Arranges a month's `days` in rows of seven. A cell outside the month is null. */
export function arrangeInWeeks(days, firstWeekdayIndex) {
  const leadingCount = (getWeekdayIndex(days[0].date) - firstWeekdayIndex + 7) % 7;
  const cellCount = Math.ceil((leadingCount + days.length) / 7) * 7;
  const cells = Array.from({ length: cellCount }, (_, index) => days[index - leadingCount] ?? null);
  return splitIntoRows(cells, 7);
}

/** The earliest month with a streak or a check-in, and no later than today's month. */
export function findFirstMonthKey({ streaks, checkIns, todayKey, timeZone }) {
  const startDate = formatDateKey(Date.parse(streaks[0].startAt), timeZone);
  const dateKeys = [startDate, todayKey, ...checkIns.map(({ date }) => date)];
  return getMonthKey(dateKeys.reduce((earliest, date) => (date < earliest ? date : earliest)));
}
