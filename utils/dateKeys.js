// A date key is "YYYY-MM-DD" and a month key is "YYYY-MM". Both compare as strings.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";
import { getDateTimeFormat } from "./locale";

dayjs.extend(utc);

/** The local date of `instant`. The only date function that depends on `timeZone`. */
export function formatDateKey(instant, timeZone) {
  const options = { timeZone, year: "numeric", month: "2-digit", day: "2-digit" };
  const [month, day, year] = getDateTimeFormat("en-US", options).format(instant).match(/\d+/g);
  return `${year.padStart(4, "0")}-${month}-${day}`;
}

export function isDateKey(value) {
  // An impossible day is invalid or overflows into the next month; either fails the comparison.
  return (
    typeof value === "string" &&
    /^\d{4}-\d{2}-\d{2}$/.test(value) &&
    new Date(value).getUTCDate() === getDayOfMonth(value)
  );
}

export function getDayOfMonth(dateKey) {
  return Number(dateKey.slice(8));
}

export function getMonthKey(dateKey) {
  return dateKey.slice(0, 7);
}

export function getYear(dateOrMonthKey) {
  return Number(dateOrMonthKey.slice(0, 4));
}

/** 0 is Sunday. */
export function getWeekdayIndex(dateKey) {
  return new Date(dateKey).getUTCDay();
}

export function addDays(dateKey, dayCount) {
  return dayjs.utc(dateKey).add(dayCount, "day").toISOString().slice(0, 10);
}

export function addMonths(monthKey, monthCount) {
  return dayjs.utc(`${monthKey}-01`).add(monthCount, "month").format("YYYY-MM");
}

export function listDatesOfMonth(monthKey) {
  return Array.from(
    { length: dayjs.utc(`${monthKey}-01`).daysInMonth() },
    (_, index) => `${monthKey}-${String(index + 1).padStart(2, "0")}`,
  );
}

/** `lastDateKey` and the `dayCount` - 1 dates before it, oldest first. */
export function listRecentDates(lastDateKey, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDateKey, index + 1 - dayCount));
}
